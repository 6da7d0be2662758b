import Tag from './Tag.js';
import { STOP_LOOKS } from './statusLooks.js';
import { useT } from '../../state/language.js';

/** A stop's status on a trip. */
const StopTag = ({ status }) => {
  const t = useT();
  return <Tag {...STOP_LOOKS[status]} label={t(`common.stop.${status}`)} />;
};

export default StopTag;
