import { formatPhone } from '@majung/rules/phone';

import { useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import IconCircle from '../../Shared/IconCircle.js';
import Row from '../../Shared/Row.js';
import Tag from '../../Shared/Tag.js';

const LOOKS = {
  driving: { icon: 'bus-school', tone: 'info' },
  active: { icon: 'check', tone: 'good' },
  invited: { icon: 'clock-outline', tone: 'neutral' },
  locked: { icon: 'lock', tone: 'danger' },
  pin_expired: { icon: 'timer-off-outline', tone: 'warn' },
  deactivated: { icon: 'cancel', tone: 'neutral' },
};

const DriverCard = ({ driver, onPress }) => {
  const t = useT();
  const status = driver.driving && driver.status === 'active' ? 'driving' : driver.status;
  return (
    <Card flush onPress={onPress}>
      <Row
        chevron={Boolean(onPress)}
        left={<IconCircle icon="steering" />}
        title={driver.displayName}
        detail={formatPhone(driver.phone)}
        right={<Tag {...LOOKS[status]} label={t(`academy.driver.status.${status}`)} />}
      />
    </Card>
  );
};

export default DriverCard;
