import { useT } from '../../../state/language.js';
import Card from '../../Shared/Card.js';
import IconCircle from '../../Shared/IconCircle.js';
import Row from '../../Shared/Row.js';
import Tag from '../../Shared/Tag.js';
import { BOARDING_LOOKS } from '../../Shared/statusLooks.js';

/** A student with their stops, and whatever keeps notices from going out. */
const StudentCard = ({ student: { name, absent, rides, guardians }, onPress }) => {
  const t = useT();
  const flag = [
    absent && { ...BOARDING_LOOKS.absent, label: t('academy.student.absent') },
    !rides.length && { icon: 'alert', tone: 'warn', label: t('academy.student.noStops') },
    !guardians.length && { icon: 'alert', tone: 'warn', label: t('academy.guardian.none') },
  ].find(Boolean);
  return (
    <Card flush onPress={onPress}>
      <Row
        chevron
        left={<IconCircle icon="account" />}
        title={name}
        detail={[...new Set(rides.map(({ stopName }) => stopName))].join(', ')}
        right={flag && <Tag {...flag} />}
      />
    </Card>
  );
};

export default StudentCard;
