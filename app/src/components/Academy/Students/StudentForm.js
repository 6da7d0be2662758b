import { zodResolver } from '@hookform/resolvers/zod';
import { studentInput } from '@majung/rules/academyInputs';
import { useForm } from 'react-hook-form';

import GuardianFields, { NEW_GUARDIAN } from './GuardianFields.js';
import RideFields from './RideFields.js';
import { useT } from '../../../state/language.js';
import { useServerData } from '../../../state/server.js';
import Card from '../../Shared/Card.js';
import Loaded from '../../Shared/Loaded.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import FormScreen from '../components/FormScreen.js';
import NameField from '../components/NameField.js';

const valuesOf = ({ name, rides, guardians }) => ({
  name,
  stopIds: rides.map(({ stopId }) => stopId),
  guardians: guardians.map(({ phone, email, language }) => ({
    phone: phone ?? '',
    email: email ?? '',
    language,
  })),
});

/** Adds a student with their stops and guardians, or changes one. */
const StudentForm = ({ route: { params } }) => {
  const t = useT();
  const routes = useServerData('/routes');
  const id = params.student?.id;
  const form = useForm({
    resolver: zodResolver(studentInput),
    defaultValues: id
      ? valuesOf(params.student)
      : { name: '', stopIds: [], guardians: [NEW_GUARDIAN] },
  });
  return (
    <FormScreen
      title={t(id ? 'academy.student.edit' : 'academy.add.students')}
      form={form}
      send={(api, values) =>
        id ? api.patch(`/students/${id}`, values) : api.post('/students', values)
      }>
      <Card>
        <NameField control={form.control} label={t('academy.name')} />
      </Card>
      <SectionTitle>{t('academy.student.stops')}</SectionTitle>
      <Loaded query={routes}>{(all) => <RideFields control={form.control} routes={all} />}</Loaded>
      <SectionTitle>{t('academy.guardian.title')}</SectionTitle>
      <GuardianFields control={form.control} />
    </FormScreen>
  );
};

export default StudentForm;
