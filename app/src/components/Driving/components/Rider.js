import { memo, useState } from 'react';
import { View } from 'react-native';

import RiderDialog from './RiderDialog.js';
import UndoButton from './UndoButton.js';
import { useBoardings } from '../../../state/trip.js';
import { makeStyles } from '../../../styles/theme.js';
import { shownStatus } from '../../Shared/statusLooks.js';
import StudentRow from '../../Trip/StudentRow.js';

/** A student on the driver's trip, with the marks that can be made and undone. */
const Rider = ({ plan, student, isPast, flush }) => {
  const styles = useStyles();
  const boarding = useBoardings()[student.id];
  const [isOpen, setOpen] = useState(false);
  if (!boarding) return null;
  const status = shownStatus(boarding.status, isPast);
  return (
    <View style={styles.line}>
      <StudentRow
        student={student}
        status={status}
        onOpen={() => setOpen(true)}
        style={[styles.row, flush && styles.flush]}
      />
      {boarding.markedBy === 'driver' && <UndoButton student={student} boarding={boarding} />}
      {isOpen && (
        <RiderDialog
          status={status}
          plan={plan}
          student={student}
          boarding={boarding}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(() => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  row: { flexGrow: 1, flexBasis: '62%' },
  flush: { paddingHorizontal: 0 },
}));

export default memo(Rider);
