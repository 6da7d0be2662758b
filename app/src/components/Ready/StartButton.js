import { useNavigation } from '@react-navigation/native';

import { useReadiness } from '../../state/readiness.js';
import { useStart } from '../../state/start.js';
import { isDenied } from '../../stores/readiness.js';
import Button from '../Shared/Button.js';
import Failure from '../Shared/Failure.js';

/** Starts the trip that `wish` describes, by way of the guide if the phone is not ready. */
const StartButton = ({ wish, label, disabled }) => {
  const navigation = useNavigation();
  const readiness = useReadiness();
  const start = useStart();
  const guideIfNeeded = (hasBegun) => !hasBegun && navigation.navigate('Ready', { wish, label });
  return (
    <>
      <Failure error={start.error} />
      <Button
        large
        icon="play"
        label={label}
        busy={start.busy}
        disabled={disabled || isDenied(readiness)}
        onPress={() => start.run(wish, guideIfNeeded)}
      />
    </>
  );
};

export default StartButton;
