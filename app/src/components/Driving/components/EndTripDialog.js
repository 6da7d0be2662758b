import { unresolvedStudents } from '@majung/rules/progress';
import { View } from 'react-native';

import Rider from './Rider.js';
import { useAction } from '../../../state/action.js';
import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useBoardings, useCurrentStopId } from '../../../state/trip.js';
import Banner from '../../Shared/Banner.js';
import Button from '../../Shared/Button.js';
import Dialog from '../../Shared/Dialog.js';
import Text from '../../Shared/Text.js';

/** Lists the children who are not accounted for, and asks whether every seat was checked. */
const EndTripDialog = ({ plan, onClose }) => {
  const t = useT();
  const end = useAction(useCore().trips.end);
  const currentId = useCurrentStopId();
  const unresolved = unresolvedStudents(plan, { boardings: useBoardings() });
  const here = unresolved.filter(({ stopId }) => stopId === currentId);
  const elsewhere = unresolved.filter(({ stopId }) => stopId !== currentId);

  const list = (students, tone, topic) =>
    students.length > 0 && (
      <View>
        <Banner tone={tone} text={t(`driving.end.${topic}.${plan.direction}`)} />
        {students.map((student) => (
          <Rider
            key={student.id}
            flush
            isPast={student.stopId !== currentId}
            plan={plan}
            student={student}
          />
        ))}
      </View>
    );

  return (
    <Dialog
      title={t('driving.end.title')}
      onClose={onClose}
      actions={
        <>
          <Button
            large
            icon="check"
            label={t('driving.end.checked')}
            onPress={() => end.run({ seatsChecked: true })}
          />
          <Button
            large
            kind="danger"
            label={t('driving.end.unchecked')}
            onPress={() => end.run({ seatsChecked: false })}
          />
          <Button large kind="quiet" label={t('driving.end.keepDriving')} onPress={onClose} />
        </>
      }>
      {list(elsewhere, plan.direction === 'dropoff' ? 'danger' : 'warn', 'unresolved')}
      {list(here, 'info', 'here')}
      <Text variant="heading">{t('driving.end.seats')}</Text>
    </Dialog>
  );
};

export default EndTripDialog;
