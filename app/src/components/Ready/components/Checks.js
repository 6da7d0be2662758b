import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useReadiness } from '../../../state/readiness.js';
import { isDenied, mayTrack } from '../../../stores/readiness.js';
import Card from '../../Shared/Card.js';
import CheckRow from '../../Shared/CheckRow.js';

/** Each permission and switch, with the button that mends it. */
const Checks = () => {
  const t = useT();
  const { readiness, services } = useCore();
  const state = useReadiness();
  const settings = { label: t('common.openSettings'), onPress: services.system.openSettings };
  const mend = (check, onPress) => ({ label: t(`ready.${check}.mend`), onPress });

  const checks = {
    location: {
      icon: 'map-marker',
      isMet: mayTrack(state),
      action:
        isDenied(state) || !state.precise ? settings : mend('location', readiness.askLocation),
    },
    services: {
      icon: 'crosshairs-gps',
      isMet: state.servicesOn,
      action: mend('services', readiness.enableServices),
    },
    notifications: {
      icon: 'bell',
      isMet: state.notifications === 'granted',
      action:
        state.notifications === 'denied'
          ? settings
          : mend('notifications', readiness.askNotifications),
    },
    battery: {
      icon: 'battery-charging',
      isMet: !state.batteryRestricted,
      action: mend('battery', services.battery.openSettings),
    },
  };

  return (
    <Card flush>
      {Object.entries(checks).map(([check, { icon, isMet, action }]) => (
        <CheckRow
          key={check}
          icon={icon}
          title={t(`ready.${check}.title`)}
          detail={t(`ready.${check}.detail`)}
          isMet={isMet}
          status={t(isMet ? 'ready.met' : 'ready.unmet')}
          action={state.agreed && { kind: 'secondary', ...action }}
        />
      ))}
    </Card>
  );
};

export default Checks;
