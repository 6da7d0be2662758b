import { servedStatus } from '@majung/rules/boarding';
import { CLOCKS_AGREE_MS } from '@majung/rules/limits';
import { useState } from 'react';

import NoticeList from './NoticeList.js';
import { useCorrection, useTripNotices } from '../../../state/director.js';
import { useFormat, useT } from '../../../state/language.js';
import Inset from '../../Shared/Inset.js';
import Loaded from '../../Shared/Loaded.js';
import Note from '../../Shared/Note.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import StopTag from '../../Shared/StopTag.js';
import { shownStatus } from '../../Shared/statusLooks.js';
import MarkDialog from '../../Trip/MarkDialog.js';
import StopList from '../../Trip/StopList.js';
import StudentRow from '../../Trip/StudentRow.js';

/** Each stop with its times, and each student with the last thing that their parents were told. */
const TripRecord = ({ trip }) => {
  const t = useT();
  const format = useFormat();
  const { plan, progress, stops, events, clockAheadMs } = trip;
  const notices = useTripNotices(trip.id);
  const [chosen, choose] = useState(null);
  const correct = useCorrection(trip.id, chosen?.id);

  const timesAt = (stop) =>
    ['arrived', 'departed']
      .map((type) => events.findLast((event) => event.stopId === stop.id && event.type === type))
      .filter(Boolean)
      .map(({ type, at }) => t(`director.at.${type}`, { time: format.time(at) }))
      .join(' · ');
  const noticesOf = ({ id }) => (notices.data ?? []).filter(({ studentId }) => studentId === id);
  const lastWord = (student) => {
    const last = noticesOf(student).at(-1);
    return last && `${t(`director.notice.${last.kind}`)} · ${t(`director.delivery.${last.state}`)}`;
  };
  const statusOf = ({ id, stopId }) => {
    const isSkipped = stops.find((stop) => stop.id === stopId).status === 'skipped';
    return shownStatus(progress.boardings[id].status, isSkipped || trip.state !== 'active');
  };
  const boarding = progress.boardings[chosen?.id];

  return (
    <>
      <StopList
        plan={plan}
        describe={(stop, i) => ({
          detail: timesAt(stop),
          right: <StopTag status={stops[i].status} />,
        })}
        renderStudent={(student) => (
          <StudentRow
            key={student.id}
            student={student}
            status={statusOf(student)}
            detail={lastWord(student)}
            onOpen={() => choose(student)}
          />
        )}
      />
      {Math.abs(clockAheadMs) > CLOCKS_AGREE_MS && (
        <Inset>
          <Note>
            {t(clockAheadMs > 0 ? 'director.clockAhead' : 'director.clockBehind', {
              by: format.duration(Math.abs(clockAheadMs)),
            })}
          </Note>
        </Inset>
      )}
      {chosen && (
        <MarkDialog
          student={chosen}
          status={statusOf(chosen)}
          statuses={[
            servedStatus(plan.direction),
            'absent',
            'not_boarded',
            ...(boarding.markedBy ? ['expected'] : []),
          ]}
          action={correct}
          onClose={() => choose(null)}>
          <SectionTitle>{t('director.told')}</SectionTitle>
          <Loaded query={notices}>{() => <NoticeList notices={noticesOf(chosen)} />}</Loaded>
          <SectionTitle>{t('director.correct')}</SectionTitle>
          <Note>{t('driving.correctionFollows')}</Note>
        </MarkDialog>
      )}
    </>
  );
};

export default TripRecord;
