import { STUDENT_MAX_GUARDIANS } from '@majung/rules/academyInputs';
import { language } from '@majung/rules/inputs';
import { useFieldArray } from 'react-hook-form';

import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';
import Card from '../../Shared/Card.js';
import FormChoice from '../components/FormChoice.js';
import FormField from '../components/FormField.js';
import PhoneField from '../components/PhoneField.js';

/** What is left untouched is not sent, so a sibling's guardian keeps their address and language. */
export const NEW_GUARDIAN = { phone: '', email: undefined, language: undefined };

const GuardianFields = ({ control }) => {
  const t = useT();
  const { fields, append, remove } = useFieldArray({ control, name: 'guardians' });
  const languages = language.options.map((value) => ({
    value,
    label: t(`academy.guardian.languages.${value}`),
  }));
  return (
    <>
      {fields.map(({ id }, i) => (
        <Card key={id}>
          <PhoneField
            control={control}
            name={`guardians.${i}.phone`}
            hint={t('academy.guardian.phoneHint')}
          />
          <FormField
            control={control}
            name={`guardians.${i}.email`}
            label={t('academy.guardian.email')}
            problem={t('academy.guardian.badEmail')}
            inputMode="email"
            autoCapitalize="none"
          />
          <FormChoice
            control={control}
            name={`guardians.${i}.language`}
            label={t('academy.guardian.language')}
            options={languages}
            usual="ko"
          />
          <Button
            kind="quiet"
            icon="close"
            label={t('academy.guardian.remove', { number: i + 1 })}
            onPress={() => remove(i)}
          />
        </Card>
      ))}
      {fields.length < STUDENT_MAX_GUARDIANS && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('academy.guardian.add')}
          onPress={() => append(NEW_GUARDIAN)}
        />
      )}
    </>
  );
};

export default GuardianFields;
