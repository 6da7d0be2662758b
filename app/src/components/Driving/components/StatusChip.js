import { useT } from '../../../state/language.js';
import { useLink, useQueued } from '../../../state/trip.js';
import Chip from '../../Shared/Chip.js';

const LOOKS = {
  starting: { icon: 'crosshairs-gps', tone: 'info' },
  sending: { icon: 'access-point', tone: 'good' },
  offline: { icon: 'cloud-off-outline', tone: 'warn' },
  weak_gps: { icon: 'crosshairs-question', tone: 'warn' },
  needs_pin: { icon: 'lock', tone: 'warn' },
  location_off: { icon: 'crosshairs-off', tone: 'danger' },
  permission_lost: { icon: 'map-marker-off', tone: 'danger' },
};

/** "Sending" while that is true, and otherwise the cause. */
const StatusChip = () => {
  const t = useT();
  const link = useLink();
  const queued = useQueued();
  return link && <Chip {...LOOKS[link]} label={t(`driving.link.${link}`, { queued })} />;
};

export default StatusChip;
