import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useLink, useReminder, useUnsaved } from '../../../state/trip.js';
import Banner from '../../Shared/Banner.js';
import PinBanner from '../../SignIn/PinBanner.js';
import Problems from '../../Trip/Problems.js';

/** What the driver must know now, the most pressing first. */
const TripBanners = ({ trip }) => {
  const t = useT();
  const { readiness, services, trips } = useCore();
  const link = useLink();
  const reminder = useReminder();
  const unsaved = useUnsaved();
  const mends = {
    permission_lost: { label: t('common.openSettings'), onPress: services.system.openSettings },
    location_off: { label: t('ready.services.mend'), onPress: readiness.enableServices },
  };
  const isUntold = trip.kind === 'service' && !trip.confirmed && link === 'offline';

  return (
    <>
      {mends[link] && (
        <Banner
          tone="danger"
          text={t(`driving.banner.${link}`)}
          action={{ large: true, ...mends[link] }}
        />
      )}
      <PinBanner />
      <Problems />
      {unsaved && (
        <Banner tone="danger" icon="content-save-alert" text={t('driving.banner.unsaved')} />
      )}
      {isUntold && <Banner tone="warn" icon="bell-off" text={t('driving.banner.untold')} />}
      {reminder && <Banner tone="warn" icon="bell-ring" text={t(`trip.reminder.${reminder}`)} />}
      {trip.resumed && (
        <Banner icon="restore" text={t('driving.banner.resumed')} onClose={trips.dismissResumed} />
      )}
    </>
  );
};

export default TripBanners;
