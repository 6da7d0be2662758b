import { readAlerts } from '../alerts/read.js';
import { readMessage } from '../messages/store.js';
import { findThread } from '../messages/threads.js';

const sendTo = (connections, frame) => connections.forEach((connection) => connection.send(frame));

/** Turns the relay's events into frames for this process's sockets. */
export const broadcast = ({ pool, relay }, audience) => {
  // One thread event at a time, or a slow read could put messages and counts out of order.
  let turn = Promise.resolve();
  const inTurn = (handle) => (event) => {
    const done = turn.then(() => audience.has(event.academyId) && handle(event));
    turn = done.catch(() => {});
    return done;
  };

  const sideOf = (academyId, threadId, role) =>
    role === 'director' ? audience.directors(academyId) : audience.user(academyId, threadId);

  const tellSide = async ({ academyId, threadId, role }, message) => {
    const side = sideOf(academyId, threadId, role);
    if (!side.length) return;
    const thread = await findThread(pool, side[0].user, threadId);
    if (message) sendTo(side, { type: 'message.new', message, thread });
    if (message?.fromDirector === (role === 'director')) return;
    sendTo(side, { type: 'unread', threadId, unread: thread.unread });
  };

  const tellBothSides = async ({ academyId, messageId }) => {
    const message = await readMessage(pool, messageId);
    for (const role of ['director', 'driver']) {
      await tellSide({ academyId, threadId: message.threadId, role }, message);
    }
  };

  const tellOfReading = ({ academyId, threadId, role, seq }) => {
    const writers = sideOf(academyId, threadId, role === 'director' ? 'driver' : 'director');
    sendTo(writers, { type: 'message.read', threadId, seq });
    return tellSide({ academyId, threadId, role });
  };

  relay.subscribe('message', inTurn(tellBothSides));
  relay.subscribe('read', inTurn(tellOfReading));
  relay.subscribe('trip', ({ academyId, driverId, tripId }) =>
    sendTo(audience.directors(academyId, driverId), { type: 'trip.updated', tripId })
  );
  relay.subscribe('changed', ({ academyId, userId, what }) =>
    sendTo(audience.directors(academyId, userId), { type: 'changed', what })
  );
  relay.subscribe('alert', async ({ academyId, alertId }) => {
    const directors = audience.directors(academyId);
    if (!directors.length) return;
    for (const alert of await readAlerts(pool, { ids: [alertId] })) {
      sendTo(directors, { type: 'alert.new', alert });
    }
  });
  // Events may have been missed, and `ready` is what makes a phone catch up.
  relay.subscribe('reconnected', () => sendTo(audience.everyone(), { type: 'ready' }));
};
