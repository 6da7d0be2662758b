import { zodResolver } from '@hookform/resolvers/zod';
import { RADIUS_RANGE_M, stopDetails } from '@majung/rules/academyInputs';
import { DEFAULT_RADIUS_M } from '@majung/rules/limits';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import Note from '../../Shared/Note.js';
import FormField from '../components/FormField.js';
import FormScreen from '../components/FormScreen.js';
import NameField from '../components/NameField.js';

const typedStop = stopDetails.extend({
  radiusM: z.coerce.number().pipe(stopDetails.shape.radiusM),
});

/** Renames a stop or resizes its circle. */
const StopForm = ({ route: { params } }) => {
  const t = useT();
  const { id, name, radiusM } = params.stop;
  const form = useForm({
    resolver: zodResolver(typedStop),
    defaultValues: { name, radiusM: String(radiusM) },
  });
  return (
    <FormScreen
      title={t('academy.stop.edit')}
      form={form}
      send={(api, values) => api.patch(`/stops/${id}`, values)}>
      <Card>
        <NameField
          control={form.control}
          label={t('academy.stop.name')}
          hint={t('academy.stop.nameHint')}
        />
        <FormField
          control={form.control}
          name="radiusM"
          label={t('academy.stop.radius')}
          hint={t('academy.stop.radiusHint', { usual: DEFAULT_RADIUS_M })}
          problem={t('academy.stop.badRadius', RADIUS_RANGE_M)}
          inputMode="numeric"
        />
      </Card>
      <Note center>{t('academy.route.nextTrip')}</Note>
    </FormScreen>
  );
};

export default StopForm;
