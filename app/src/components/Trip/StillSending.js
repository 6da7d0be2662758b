import { useT } from '../../state/language.js';
import { useQueued, useWaiting } from '../../state/trip.js';
import Banner from '../Shared/Banner.js';

/** Says so while an ended trip has not all reached the server. */
const StillSending = () => {
  const t = useT();
  const queued = useQueued();
  if (!useWaiting()) return null;
  return <Banner icon="cloud-upload" text={t('driving.stillSending', { count: queued })} />;
};

export default StillSending;
