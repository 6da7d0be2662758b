import { Mutex } from 'async-mutex';

import { ignore } from '../promises.js';
import { openShelf } from '../shelf.js';
import { sayWhileDriving } from '../trip/sayWhileDriving.js';

const REMEMBERED = 200;

const describeMessage = ({ message, thread }, t) => ({
  id: message.id,
  title: t(`messages.from.${message.fromDirector ? 'director' : thread.kind}`, {
    name: thread.title,
  }),
  body: message.text,
  data: { threadId: thread.id },
});

const describeAlert = ({ alert }, t) => ({
  id: alert.id,
  title: t(`messages.alerts.${alert.kind}`),
  body: [alert.students.map(({ name }) => name).join(', '), alert.routeName, alert.stopName].join(
    ' · '
  ),
  data: { tripId: alert.tripId },
});

/**
 * Brings new messages and trip alerts to the user's notice. The server hears of each one that was
 * really shown or spoken, and sends the director the rest by text or mail.
 */
export const createAnnouncer = (core, conversations) => {
  const { notifications, storage } = core.services;
  const shelf = openShelf(storage, 'phone');
  const oneAtATime = new Mutex();
  let shownIds;

  const notify = async (notification) => {
    if ((await notifications.getPermission()) !== 'granted') return false;
    await notifications.show(notification);
    return true;
  };

  const present = async (frame) => {
    if (frame.alert) return notify(describeAlert(frame, core.t));
    const spoken = sayWhileDriving(core, core.t('messages.spoken', { text: frame.message.text }));
    if (conversations.isBeingRead(frame.thread.id)) return true;
    return (await notify(describeMessage(frame, core.t)).catch(ignore)) || spoken;
  };

  const announce = async (frame) => {
    const { id, senderId } = frame.message ?? frame.alert;
    const { user } = core.session.store.get();
    if (!user || senderId === user.id) return;
    shownIds ??= (await shelf.read('announced').catch(ignore)) ?? [];
    if (!shownIds.includes(id)) {
      if (!(await present(frame))) return;
      shownIds = [...shownIds, id].slice(-REMEMBERED);
      await shelf.write('announced', shownIds).catch(ignore);
    }
    // If this is lost, the next catch-up offers it again, and it is confirmed then.
    core.api.post('/announcements/shown', { ids: [id] }).catch(ignore);
  };

  /** Shows a `message.new` or `alert.new` frame, once per id. What fails is left to the server. */
  const show = (frame) => oneAtATime.runExclusive(() => announce(frame)).catch(ignore);

  return {
    show,
    /** Shows what came while the socket was down. */
    catchUp: () => core.api.get('/announcements').then(({ data }) => data.forEach(show), ignore),
  };
};
