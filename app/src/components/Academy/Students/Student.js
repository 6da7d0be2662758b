import GuardianCard from './GuardianCard.js';
import RideCard from './RideCard.js';
import { useT } from '../../../state/language.js';
import { useServerAction, useServerData } from '../../../state/server.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import Confirm from '../../Shared/Confirm.js';
import Failure from '../../Shared/Failure.js';
import Fetching from '../../Shared/Fetching.js';
import Screen from '../../Shared/Screen.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import EditButton from '../components/EditButton.js';

/** One student: today's absence, their stops and their guardians. */
const Student = ({ navigation, route: { params } }) => {
  const t = useT();
  const path = `/students/${params.id}`;
  const query = useServerData(path);
  const absence = useServerAction((api, absent) => api.post(`${path}/absence`, { absent }));
  const remove = useServerAction((api) => api.delete(path));
  const student = query.data;
  if (!student) return <Fetching title={t('academy.tab.students')} query={query} />;

  const { name, absent, rides, guardians } = student;
  const footer = (
    <>
      <Failure error={absence.error} />
      <Button
        kind={absent ? 'secondary' : 'primary'}
        icon={absent ? 'undo' : 'account-off'}
        label={t(absent ? 'academy.student.undoAbsent' : 'academy.student.markAbsent')}
        busy={absence.busy}
        onPress={() => absence.run(!absent)}
      />
    </>
  );

  return (
    <Screen
      back
      title={name}
      right={
        <EditButton label={t('academy.student.edit')} form="StudentForm" params={{ student }} />
      }
      footer={footer}>
      {absent && <Banner text={t('academy.student.absentNote')} />}
      <SectionTitle>{t('academy.student.stops')}</SectionTitle>
      {rides.length === 0 && <Banner tone="warn" text={t('academy.student.noStopsNote')} />}
      {rides.map((ride) => (
        <RideCard key={ride.routeId} ride={ride} />
      ))}
      <SectionTitle>{t('academy.guardian.title')}</SectionTitle>
      {guardians.length === 0 && <Banner tone="warn" text={t('academy.guardian.noneNote')} />}
      {guardians.map((guardian) => (
        <GuardianCard key={guardian.id} guardian={guardian} />
      ))}
      <Confirm
        danger
        topic="academy.student.remove"
        values={{ name }}
        action={remove}
        onDone={navigation.goBack}
      />
    </Screen>
  );
};

export default Student;
