import { NAME_MAX_LENGTH } from '@majung/rules/academyInputs';

import Field from './Field.js';
import { useT } from '../../state/language.js';

/** A box that finds students by name. */
const NameSearch = (props) => {
  const t = useT();
  return (
    <Field
      label={t('academy.student.search')}
      placeholder={t('academy.name')}
      inputMode="search"
      autoCorrect={false}
      maxLength={NAME_MAX_LENGTH}
      {...props}
    />
  );
};

export default NameSearch;
