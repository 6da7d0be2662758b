import { useState } from 'react';

import { useT } from '../../../state/language.js';
import Button from '../../Shared/Button.js';

const AT_FIRST = 4;

/** The first few of a list, so that it does not bury the next. Urgent items lead, and all show. */
const Folded = ({ items, isUrgent, children }) => {
  const t = useT();
  const [unfolded, setUnfolded] = useState(false);
  const urgent = items.filter(isUrgent);
  const ordered = [...urgent, ...items.filter((item) => !isUrgent(item))];
  const few = ordered.slice(0, Math.max(AT_FIRST, urgent.length));
  const more = items.length - few.length;
  return (
    <>
      {(unfolded ? ordered : few).map(children)}
      {more > 0 && (
        <Button
          kind="quiet"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={unfolded ? t('director.showFewer') : t('director.showMore', { more })}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
};

export default Folded;
