import { useCore } from '../../state/core.js';
import { useT } from '../../state/language.js';
import { useReadiness } from '../../state/readiness.js';
import { isDenied } from '../../stores/readiness.js';
import Banner from '../Shared/Banner.js';

/** Leads to the system's settings once location has been refused, which only they can change. */
const DeniedBanner = () => {
  const t = useT();
  const { system } = useCore().services;
  if (!isDenied(useReadiness())) return null;
  return (
    <Banner
      tone="danger"
      icon="map-marker-off"
      text={t('ready.denied')}
      action={{ label: t('common.openSettings'), onPress: system.openSettings }}
    />
  );
};

export default DeniedBanner;
