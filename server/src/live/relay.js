import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const CHANNEL = 'majung';
const GATHER_MS = 50;
const RECONNECT_MS = 1000;
const PROBE_MS = 15_000;
const LISTEN = { text: `listen ${CHANNEL}`, query_timeout: PROBE_MS };
// NOTIFY takes under 8,000 bytes, and an event is a few ids.
const EVENTS_PER_NOTIFY = 25;

/**
 * Carries small events to every server process, this one included, through LISTEN/NOTIFY. An event
 * is only a hint to read the database: whatever may have been missed while the connection was down
 * is announced as `reconnected`.
 */
export const openRelay = async ({ pool, log }) => {
  const events = new EventEmitter();
  const closing = new AbortController();
  let waiting = [];
  let flushed = Promise.resolve();

  const flush = async () => {
    await sleep(GATHER_MS);
    const payloads = [];
    for (let i = 0; i < waiting.length; i += EVENTS_PER_NOTIFY) {
      payloads.push(JSON.stringify(waiting.slice(i, i + EVENTS_PER_NOTIFY)));
    }
    waiting = [];
    await pool
      .query('select pg_notify($1, payload) from unnest($2::text[]) payload', [CHANNEL, payloads])
      .catch((err) => log.warn({ err }, 'live events were not relayed'));
  };

  const hear = ({ payload }) => {
    try {
      for (const [topic, event] of JSON.parse(payload)) events.emit(topic, event);
    } catch (err) {
      log.warn({ err }, 'a notification was not a list of events');
    }
  };

  const listen = async () => {
    const client = await pool.connect();
    try {
      await client.on('notification', hear).query(LISTEN);
      return client;
    } catch (error) {
      client.release(true);
      throw error;
    }
  };

  // A connection that only listens would never learn that the network had dropped it.
  const holdUntilLost = async (client) => {
    const lost = new AbortController();
    const letGo = () => lost.abort();
    client.once('error', letGo);
    closing.signal.addEventListener('abort', letGo, { signal: lost.signal });
    try {
      while (!closing.signal.aborted) {
        await sleep(PROBE_MS, null, { signal: lost.signal });
        await client.query(LISTEN);
      }
    } catch {
      letGo();
    }
    client.release(true);
  };

  const keepListening = async (first) => {
    await holdUntilLost(first);
    while (await sleep(RECONNECT_MS, true, { signal: closing.signal }).catch(() => false)) {
      const client = await listen().catch(() => null);
      if (!client) continue;
      events.emit('reconnected');
      await holdUntilLost(client);
    }
  };

  const listening = keepListening(await listen());
  return {
    /** Call it after the commit. The events of the next 50 ms leave in one statement, in order. */
    publish(topic, event) {
      if (waiting.push([topic, event]) === 1) flushed = flushed.then(flush);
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
      closing.abort();
      await Promise.all([listening, flushed]);
    },
  };
};
