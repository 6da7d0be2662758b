const REMEMBERED = 200;
const SHOWN_KEY = 'announced';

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
  const { notifications, speech, storage } = core.services;
  let shownIds;
  let turn = Promise.resolve();

  const speak = ({ fromDirector, text }) => {
    const { speech: wanted, language } = core.settings.store.get();
    if (!fromDirector || !wanted || core.trips.store.get().trip?.state !== 'active') return false;
    speech.speak(core.t('messages.spoken', { text }), language);
    return true;
  };

  const notify = async (notification) => {
    if ((await notifications.getPermission()) !== 'granted') return false;
    await notifications.show(notification);
    return true;
  };

  const present = async (frame) => {
    if (frame.alert) return notify(describeAlert(frame, core.t));
    const spoken = speak(frame.message);
    if (conversations.isBeingRead(frame.thread.id)) return true;
    return (await notify(describeMessage(frame, core.t)).catch(() => false)) || spoken;
  };

  const announce = async (frame) => {
    const { id, senderId } = frame.message ?? frame.alert;
    const { user } = core.session.store.get();
    if (!user || senderId === user.id) return;
    shownIds ??= JSON.parse(await storage.getItem(SHOWN_KEY).catch(() => null)) ?? [];
    if (!shownIds.includes(id)) {
      if (!(await present(frame))) return;
      shownIds = [...shownIds, id].slice(-REMEMBERED);
      await storage.setItem(SHOWN_KEY, JSON.stringify(shownIds)).catch(() => {});
    }
    // If this is lost, the next catch-up offers it again, and it is confirmed then.
    core.api.post('/announcements/shown', { ids: [id] }).catch(() => {});
  };

  /** Shows a `message.new` or `alert.new` frame, once per id. What fails is left to the server. */
  const show = (frame) => (turn = turn.then(() => announce(frame)).catch(() => {}));

  return {
    show,
    /** Shows what came while the socket was down. */
    catchUp: () =>
      core.api.get('/announcements').then(
        ({ data }) => data.forEach(show),
        () => {}
      ),
  };
};
