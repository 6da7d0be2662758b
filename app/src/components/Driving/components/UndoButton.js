import { canUndo } from '@majung/rules/boarding';

import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useTripTime } from '../../../state/trip.js';
import { makeStyles } from '../../../styles/theme.js';
import Button from '../../Shared/Button.js';

/** Takes a mark back, for the two minutes that the driver may. */
const UndoButton = ({ student, boarding }) => {
  const styles = useStyles();
  const t = useT();
  const { trips } = useCore();
  const undo = useAction(() => trips.mark(student.id, 'expected'));
  if (!canUndo(boarding, useTripTime())) return null;
  return (
    <Button
      large
      kind="secondary"
      label={t('common.undo')}
      spokenLabel={`${t('common.undo')}: ${student.name}`}
      onPress={undo.run}
      style={styles.button}
    />
  );
};

const useStyles = makeStyles(({ space }) => ({
  button: { marginRight: space.lg, marginVertical: space.xxs },
}));

export default UndoButton;
