import { useState } from 'react';

import StatusChip from './StatusChip.js';
import { useTheme } from '../../../styles/theme.js';
import MessagesChip from '../../Messages/MessagesChip.js';
import Wrap from '../../Shared/Wrap.js';
import { useHeight } from '../../Shared/useHeight.js';

/** The status and the messages. If they need two lines, the messages give up their word. */
const Chips = () => {
  const { size } = useTheme();
  const [height, measure] = useHeight();
  const [isCrowded, setCrowded] = useState(false);
  if (!isCrowded && height > 2 * size.drivingTouch) setCrowded(true);
  return (
    <Wrap onLayout={measure}>
      <StatusChip />
      <MessagesChip compact={isCrowded} />
    </Wrap>
  );
};

export default Chips;
