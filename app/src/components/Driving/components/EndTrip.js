import { useState } from 'react';

import EndTripDialog from './EndTripDialog.js';
import { useT } from '../../../state/language.js';
import { useNextStopId } from '../../../state/trip.js';
import Button from '../../Shared/Button.js';

/** End Trip. It turns yellow once no stop is left. */
const EndTrip = ({ plan }) => {
  const t = useT();
  const isDue = useNextStopId() === null;
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        large
        kind={isDue ? 'primary' : 'secondary'}
        icon="flag-checkered"
        label={t('driving.endTrip')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <EndTripDialog plan={plan} onClose={() => setAsking(false)} />}
    </>
  );
};

export default EndTrip;
