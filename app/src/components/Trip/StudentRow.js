import { useT } from '../../state/language.js';
import BoardingTag from '../Shared/BoardingTag.js';
import Row from '../Shared/Row.js';
import { BOARDING_LOOKS } from '../Shared/statusLooks.js';

/** A student with their status. A tap and a long press both open what can be done. */
const StudentRow = ({ student, status, detail, onOpen, style }) => {
  const t = useT();
  return (
    <Row
      barTone={status === 'expected' ? 'brand' : BOARDING_LOOKS[status].tone}
      title={student.name}
      detail={detail}
      right={<BoardingTag status={status} />}
      label={[student.name, detail, t(`common.boarding.${status}`)].filter(Boolean).join(', ')}
      onPress={onOpen}
      onLongPress={onOpen}
      style={style}
    />
  );
};

export default StudentRow;
