import { createAnnouncer } from './announcer.js';
import { createConversations } from './conversations.js';
import { createOutbox } from './outbox.js';
import { createSocket } from '../api/socket.js';
import { NO_PUSH } from '../device/pushChannel.js';
import { ignore } from '../promises.js';
import { sayWhileDriving } from '../trip/sayWhileDriving.js';

/**
 * Messages and live updates, with no React. Nothing connects before `launch`, so a location task
 * that the system starts with no screen opens no socket.
 */
export const createMessaging = (core) => {
  const { lifecycle, network, push = NO_PUSH } = core.services;
  const socket = createSocket(core.services, core.session);
  const outbox = createOutbox(core.services, socket, (text) =>
    sayWhileDriving(core, core.t('messages.spokenFailure', { text }))
  );
  const conversations = createConversations(core, socket, outbox);
  const announcer = createAnnouncer(core, conversations);
  let userId;

  const followSession = ({ user, needsPin }) => {
    if (user?.id !== userId) {
      socket.close();
      if (userId) push.register(null);
      userId = user?.id;
      conversations.switchTo(user);
      outbox.switchTo(userId);
    }
    if (user && !needsPin) socket.open();
    else socket.close();
  };

  const registerPush = () =>
    core.session
      .accessToken()
      .then((token) => push.register(token))
      .catch(ignore);

  socket.onFrame('ready', announcer.catchUp);
  socket.onFrame('ready', registerPush);
  socket.onFrame('message.new', announcer.show);
  socket.onFrame('alert.new', announcer.show);

  return {
    conversations,
    outbox,
    onFrame: socket.onFrame,
    launch() {
      push.onMessage(announcer.show);
      // A suspended app's socket is often dead, and a new one's `ready` starts every catch-up.
      lifecycle.onChange((isForeground) => isForeground && socket.reconnect());
      network.onChange((isConnected) => isConnected && socket.wake());
      core.session.store.subscribe(followSession);
      followSession(core.session.store.get());
    },
  };
};
