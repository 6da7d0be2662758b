import { EventEmitter } from 'node:events';

const CHANNEL = 'majung';
const GATHER_MS = 50;
const RECONNECT_MS = 1000;
// NOTIFY takes under 8,000 bytes, and an event is a few ids.
const EVENTS_PER_NOTIFY = 25;

/**
 * Carries small events to every server process, this one included, through LISTEN/NOTIFY. Publish
 * after the commit. An event is only a hint to read the database: whatever may have been missed
 * while the connection was down is announced as `reconnected`.
 */
export const openRelay = async ({ pool, log }) => {
  const events = new EventEmitter();
  let waiting = [];
  let listener, gathering, retrying;
  let closed = false;

  const flush = async () => {
    const payloads = [];
    for (let i = 0; i < waiting.length; i += EVENTS_PER_NOTIFY) {
      payloads.push(JSON.stringify(waiting.slice(i, i + EVENTS_PER_NOTIFY)));
    }
    [waiting, gathering] = [[], undefined];
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch((err) => log.warn({ err }, 'live events were not relayed'));
  };

  const reconnect = () => {
    listener?.release(true);
    listener = undefined;
    if (closed || retrying) return;
    retrying = setTimeout(() => {
      retrying = undefined;
      listen().then(() => events.emit('reconnected'), reconnect);
    }, RECONNECT_MS);
  };

  const listen = async () => {
    listener = await pool.connect();
    if (closed) return reconnect();
    listener.once('error', reconnect).on('notification', ({ payload }) => {
      for (const [topic, event] of JSON.parse(payload)) events.emit(topic, event);
    });
    return listener.query(`listen ${CHANNEL}`);
  };

  await listen();
  return {
    publish(topic, event) {
      waiting.push([topic, event]);
      gathering ??= setTimeout(flush, GATHER_MS);
    },
    /** Publishes with the commit of `client`'s transaction, so that no crash can come between. */
    publishOnCommit: (client, topic, event) =>
      client.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify([[topic, event]])]),
    subscribe(topic, handle) {
      events.on(topic, async (event) => {
        try {
          await handle(event);
        } catch (err) {
          log.error({ err, topic }, 'a live event failed');
        }
      });
    },
    async close() {
      closed = true;
      clearTimeout(retrying);
      clearTimeout(gathering);
      reconnect();
      if (waiting.length) await flush();
    },
  };
};
