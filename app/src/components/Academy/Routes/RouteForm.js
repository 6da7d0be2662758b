import { zodResolver } from '@hookform/resolvers/zod';
import { routeDetails } from '@majung/rules/academyInputs';
import { useForm } from 'react-hook-form';

import { useT } from '../../../state/language.js';
import { useServerData } from '../../../state/server.js';
import Banner from '../../Shared/Banner.js';
import Card from '../../Shared/Card.js';
import Fetching from '../../Shared/Fetching.js';
import Note from '../../Shared/Note.js';
import FormScreen from '../components/FormScreen.js';
import NameField from '../components/NameField.js';
import RouteFields from '../components/RouteFields.js';
import { NEW_ROUTE } from '../newRoute.js';

/** Adds a route, whose stops come with its recording, or changes one. */
const RouteForm = ({ navigation, route: { params } }) => {
  const t = useT();
  const drivers = useServerData('/drivers');
  const id = params.route?.id;
  const form = useForm({
    resolver: zodResolver(routeDetails),
    defaultValues: id
      ? routeDetails.parse(params.route)
      : { ...NEW_ROUTE, direction: null, driverId: null },
  });
  const title = t(id ? 'academy.route.edit' : 'academy.add.routes');
  if (!drivers.data) return <Fetching title={title} query={drivers} />;

  return (
    <FormScreen
      title={title}
      form={form}
      send={(api, values) =>
        id ? api.patch(`/routes/${id}`, values) : api.post('/routes', values)
      }>
      {drivers.data.every(({ status }) => status === 'deactivated') && (
        <Banner
          text={t('academy.route.driverFirst')}
          action={{
            label: t('academy.add.drivers'),
            onPress: () => navigation.navigate('DriverForm', {}),
          }}
        />
      )}
      <Card>
        <NameField control={form.control} label={t('academy.route.name')} />
        <RouteFields control={form.control} drivers={drivers.data} />
      </Card>
      {id && <Note center>{t('academy.route.nextTrip')}</Note>}
    </FormScreen>
  );
};

export default RouteForm;
