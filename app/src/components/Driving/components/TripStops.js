import { memo } from 'react';

import Rider from './Rider.js';
import { useT } from '../../../state/language.js';
import { useCurrentStopId, useNextStopId, useStopStatuses } from '../../../state/trip.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import StopTag from '../../Shared/StopTag.js';
import StopList from '../../Trip/StopList.js';

/** The students of the stop at hand, and under them every stop with the others. */
const TripStops = ({ plan }) => {
  const t = useT();
  const statuses = useStopStatuses();
  const [currentId, nextId] = [useCurrentStopId(), useNextStopId()];
  const atHandId = currentId ?? nextId;
  const atHand = plan.students.filter(({ stopId }) => stopId === atHandId);
  const isSkipped = ({ stopId }) => statuses.find(({ id }) => id === stopId)?.status === 'skipped';
  const rider = (student) => (
    <Rider key={student.id} isPast={isSkipped(student)} plan={plan} student={student} />
  );

  return (
    <>
      {atHandId && (
        <SectionTitle inset>
          {t(`driving.atHand.${plan.direction}`, { count: atHand.length })}
        </SectionTitle>
      )}
      {atHand.map(rider)}
      <SectionTitle inset>{t('driving.allStops')}</SectionTitle>
      <StopList
        plan={plan}
        describe={({ id }, i) => ({
          right: statuses[i] && <StopTag status={statuses[i].status} />,
          detail: id === atHandId && atHand.map(({ name }) => name).join(', '),
        })}
        renderStudent={(student) => student.stopId !== atHandId && rider(student)}
      />
    </>
  );
};

export default memo(TripStops);
