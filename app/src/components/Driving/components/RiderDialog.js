import { canMark, servedStatus } from '@majung/rules/boarding';

import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useTripTime } from '../../../state/trip.js';
import Text from '../../Shared/Text.js';
import MarkDialog from '../../Trip/MarkDialog.js';

const RiderDialog = ({ plan, student, boarding, status, onClose }) => {
  const t = useT();
  const { trips } = useCore();
  const mark = useAction((choice) => trips.mark(student.id, choice));
  const isAllowed = canMark(boarding, useTripTime());
  const statuses = ['absent', 'not_boarded', servedStatus(plan.direction)];
  if (boarding.markedBy) statuses.push('expected');
  return (
    <MarkDialog
      student={student}
      status={status}
      statuses={isAllowed ? statuses : []}
      action={mark}
      onClose={onClose}>
      {!isAllowed && <Text tone="muted">{t(`driving.locked.${boarding.markedBy}`)}</Text>}
    </MarkDialog>
  );
};

export default RiderDialog;
