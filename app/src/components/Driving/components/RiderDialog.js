import { canMark, servedStatus } from '@majung/rules/boarding';

import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useTripTime } from '../../../state/trip.js';
import Text from '../../Shared/Text.js';
import MarkDialog from '../../Trip/MarkDialog.js';

const RiderDialog = ({ plan, student, boarding, onClose }) => {
  const t = useT();
  const { trips } = useCore();
  const mark = useAction((status) => trips.mark(student.id, status));
  const isAllowed = canMark(boarding, useTripTime());
  const statuses = ['absent', 'not_boarded', servedStatus(plan.direction)];
  if (boarding.markedBy) statuses.push('expected');
  return (
    <MarkDialog
      student={student}
      status={boarding.status}
      statuses={isAllowed ? statuses : []}
      action={mark}
      onClose={onClose}>
      {!isAllowed && <Text tone="muted">{t(`driving.locked.${boarding.markedBy}`)}</Text>}
      {isAllowed && boarding.status === servedStatus(plan.direction) && (
        <Text tone="muted">{t('driving.correctionFollows')}</Text>
      )}
    </MarkDialog>
  );
};

export default RiderDialog;
