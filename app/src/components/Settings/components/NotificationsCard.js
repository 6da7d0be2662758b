import { useCore } from '../../../state/core.js';
import { useT } from '../../../state/language.js';
import { useReadiness } from '../../../state/readiness.js';
import Card from '../../Shared/Card.js';
import CheckRow from '../../Shared/CheckRow.js';

/** Whether the phone may show alerts, and what is missed while it may not. */
const NotificationsCard = ({ role }) => {
  const t = useT();
  const { readiness, services } = useCore();
  const { notifications } = useReadiness();
  const isOn = notifications === 'granted';
  const action =
    notifications === 'denied'
      ? { label: t('common.openSettings'), onPress: services.system.openSettings }
      : { label: t('settings.allowNotifications'), onPress: readiness.askNotifications };
  return (
    <Card flush>
      <CheckRow
        icon={isOn ? 'bell' : 'bell-off'}
        title={t('settings.notifications')}
        detail={t(`settings.${isOn ? 'notified' : 'notNotified'}.${role}`)}
        isMet={isOn}
        status={t(isOn ? 'settings.on' : 'settings.off')}
        action={{ kind: 'secondary', ...action }}
      />
    </Card>
  );
};

export default NotificationsCard;
