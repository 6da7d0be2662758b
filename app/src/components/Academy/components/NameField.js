import { NAME_MAX_LENGTH } from '@majung/rules/academyInputs';

import FormField from './FormField.js';
import { useT } from '../../../state/language.js';

/** The name of a person, a route or a stop. */
const NameField = (props) => {
  const t = useT();
  return (
    <FormField name="name" problem={t('academy.badName', { max: NAME_MAX_LENGTH })} {...props} />
  );
};

export default NameField;
