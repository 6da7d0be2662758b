import FormField from './FormField.js';
import { useT } from '../../../state/language.js';

/** A mobile number, in any form that people type or paste. */
const PhoneField = (props) => {
  const t = useT();
  return (
    <FormField
      label={t('academy.phone')}
      problem={t('academy.badPhone')}
      inputMode="tel"
      {...props}
    />
  );
};

export default PhoneField;
