import { useT } from '../../../state/language.js';
import { useBoardings, useStopStatuses } from '../../../state/trip.js';
import Rider from '../../Driving/components/Rider.js';
import Banner from '../../Shared/Banner.js';
import Card from '../../Shared/Card.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import StopTag from '../../Shared/StopTag.js';
import StopRow from '../../Trip/StopRow.js';

const isOrdinary = ({ status, markedBy }) =>
  status === 'absent' || (status !== 'expected' && !markedBy);

/** The stops that were skipped, and the students whom no stop accounted for. */
const Flags = ({ plan }) => {
  const t = useT();
  const [statuses, boardings] = [useStopStatuses(), useBoardings()];
  const flagged = plan.stops
    .map((stop, i) => ({
      ...stop,
      number: i + 1,
      status: statuses[i].status,
      students: plan.students.filter(
        ({ id, stopId }) => stopId === stop.id && !isOrdinary(boardings[id])
      ),
    }))
    .filter(({ status, students }) => status === 'skipped' || students.length > 0);

  if (flagged.length === 0) return <Banner tone="good" text={t('driving.summary.allWell')} />;
  return (
    <>
      <SectionTitle>{t('driving.summary.flags')}</SectionTitle>
      {flagged.map(({ id, number, name, status, students }) => (
        <Card key={id} flush>
          <StopRow number={number} title={name} right={<StopTag status={status} />} />
          {students.map((student) => (
            <Rider key={student.id} isPast plan={plan} student={student} />
          ))}
        </Card>
      ))}
    </>
  );
};

export default Flags;
