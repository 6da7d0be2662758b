import { zodResolver } from '@hookform/resolvers/zod';
import { driverInput } from '@majung/rules/academyInputs';
import { useForm } from 'react-hook-form';

import PinDialog from './PinDialog.js';
import { useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import FormScreen from '../components/FormScreen.js';
import NameField from '../components/NameField.js';
import PhoneField from '../components/PhoneField.js';

/** Adds a driver, which shows their first PIN, or corrects one. */
const DriverForm = ({ navigation, route: { params } }) => {
  const t = useT();
  const { id, displayName = '', phone = '' } = params.driver ?? {};
  const form = useForm({
    resolver: zodResolver(driverInput),
    defaultValues: { displayName, phone },
  });
  const showPin = (issued) => (
    <PinDialog name={form.getValues('displayName')} issued={issued} onClose={navigation.goBack} />
  );
  return (
    <FormScreen
      title={t(id ? 'academy.driver.edit' : 'academy.add.drivers')}
      form={form}
      send={(api, values) =>
        id ? api.patch(`/drivers/${id}`, values) : api.post('/drivers', values)
      }
      renderSaved={id ? undefined : showPin}>
      <Card>
        <NameField control={form.control} name="displayName" label={t('academy.name')} />
        <PhoneField control={form.control} name="phone" hint={t('academy.driver.phoneHint')} />
      </Card>
    </FormScreen>
  );
};

export default DriverForm;
