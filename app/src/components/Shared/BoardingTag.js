import Tag from './Tag.js';
import { BOARDING_LOOKS } from './statusLooks.js';
import { useT } from '../../state/language.js';

/** A student's status on a trip. */
const BoardingTag = ({ status }) => {
  const t = useT();
  return <Tag {...BOARDING_LOOKS[status]} label={t(`common.boarding.${status}`)} />;
};

export default BoardingTag;
