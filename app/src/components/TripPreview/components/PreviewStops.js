import { useState } from 'react';

import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { usePreviewMarks } from '../../../state/trip.js';
import SectionTitle from '../../Shared/SectionTitle.js';
import Text from '../../Shared/Text.js';
import MarkDialog from '../../Trip/MarkDialog.js';
import StopList from '../../Trip/StopList.js';
import StudentRow from '../../Trip/StudentRow.js';

const STATUSES = ['absent', 'not_boarded', 'expected'];

/** The stops with their students, who can be marked off before Start. */
const PreviewStops = ({ route }) => {
  const t = useT();
  const { trips } = useCore();
  const { [route.id]: marks, ...otherRoutes } = usePreviewMarks();
  const [chosen, choose] = useState(null);
  const mark = useAction((status) => trips.markBeforeStart(route.id, chosen.id, status));
  const statusOf = ({ id, absent }) => (absent ? 'absent' : (marks?.[id] ?? 'expected'));
  // A child who missed the pickup may have come by car, so the driver is only reminded to look.
  const isDoubtful = (student) =>
    statusOf(student) === 'expected' && Object.values(otherRoutes).some((off) => off[student.id]);

  return (
    <>
      {route.students.length > 0 && (
        <SectionTitle inset>{t(`routes.markHint.${route.direction}`)}</SectionTitle>
      )}
      <StopList
        plan={route}
        renderStudent={(student) => (
          <StudentRow
            key={student.id}
            student={student}
            status={statusOf(student)}
            detail={isDoubtful(student) ? t('routes.missedOther') : undefined}
            onOpen={() => choose(student)}
          />
        )}
      />
      {chosen && (
        <MarkDialog
          student={chosen}
          status={statusOf(chosen)}
          statuses={chosen.absent ? [] : STATUSES}
          action={mark}
          onClose={() => choose(null)}>
          {chosen.absent && <Text tone="muted">{t('driving.locked.director')}</Text>}
        </MarkDialog>
      )}
    </>
  );
};

export default PreviewStops;
