import { useT } from '../../../state/language.js';
import Tag from '../../Shared/Tag.js';
import RouteCard from '../../Trip/RouteCard.js';

const NAMED_WEEKS = { '': 'none', 12345: 'weekdays', 67: 'weekends', 1234567: 'daily' };

/** A route's card with its days and its driver. */
const ScheduledRoute = ({ route, onPress }) => {
  const t = useT();
  const week = NAMED_WEEKS[route.weekdays.join('')];
  const days = week
    ? t(`academy.days.${week}`)
    : route.weekdays.map((day) => t(`academy.weekday.${day}`)).join(t('academy.days.joint'));
  return (
    <RouteCard route={route} more={[days, route.driverName]} onPress={onPress}>
      {route.driverDeactivated && (
        <Tag icon="alert" tone="danger" label={t('academy.route.needsDriver')} />
      )}
    </RouteCard>
  );
};

export default ScheduledRoute;
