import { useController } from 'react-hook-form';

import Choice from '../../Shared/Choice.js';

/** A form's choice. `usual` is shown as chosen while the form holds no value for it. */
const FormChoice = ({ control, name, problem, usual, ...rest }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choice
      value={field.value ?? usual}
      onChange={field.onChange}
      error={fieldState.error && problem}
      {...rest}
    />
  );
};

export default FormChoice;
