import { useT } from '../../state/language.js';
import { useMessagesSheet, useUnreadCount } from '../../state/messages.js';
import Chip from '../Shared/Chip.js';

/** Opens the driver's Messages sheet, and shows how many are unread. */
const MessagesChip = ({ compact }) => {
  const t = useT();
  const unread = useUnreadCount();
  const [, setOpen] = useMessagesSheet();
  return (
    <Chip
      icon="message-text"
      label={!compact && t('messages.title')}
      spokenLabel={t(unread ? 'messages.titleWithUnread' : 'messages.title', { unread })}
      count={unread}
      onPress={() => setOpen(true)}
    />
  );
};

export default MessagesChip;
