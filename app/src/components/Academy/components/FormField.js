import { useController } from 'react-hook-form';

import Field from '../../Shared/Field.js';

/** A form's text box. It shows `problem` when its rule is broken, or else the server's refusal. */
const FormField = ({ control, name, problem, ...rest }) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value = '', onChange, onBlur } = field;
  const { error } = fieldState;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoComplete="off"
      autoCorrect={false}
      error={error?.type === 'refused' ? error.message : error && problem}
      {...rest}
    />
  );
};

export default FormField;
