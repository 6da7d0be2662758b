import { setImmediate as yieldTurn, setTimeout as sleep } from 'node:timers/promises';

import { attempt } from './attempt.js';
import { CLAIM_MS, claim, renew, settle } from './claims.js';

const MOST_IN_FLIGHT = 200;
// Retries and held notices come due with nobody to announce them.
const POLL_MS = 500;
// The least time between turns, so that under load each statement serves many messages.
const GATHER_MS = 60;
// A turn's messages leave in up to this many waves, and uploads are answered in between.
const WAVES = 10;

/**
 * Delivers the rows of a queue, and returns its stop. Each turn settles the attempts that have
 * finished and starts new ones without waiting for them, so a slow address holds up nobody else.
 *
 * A queue names its `table` and the `recipient` column whose rows go out in order. `details` is SQL
 * over `claimed`, `prepare(row, now, config)` gives `{subject, text, link?}` or the `{state}` to
 * close the row in, and `afterSettling(client, rows)` runs in the transaction that settles.
 */
export const startCourier = (services, queue) => {
  const { pool, clock, log, relay } = services;
  const flights = new Map();
  const outcomes = [];
  let bell = new AbortController();
  let renewedAt = clock.now();
  let stopping = false;

  // Without a reason, every call would build an exception and its stack.
  const wake = () => bell.abort('woken');

  const fly = async (row) => {
    const outcome = await attempt(services, queue, row);
    outcomes.push({ ...outcome, key: row.key, attempts: row.attempts });
    wake();
  };

  // Outcomes are kept until they are stored, so a database restart sends nothing twice.
  const settleFinished = async () => {
    const finished = [...outcomes];
    if (finished.length === 0) return;
    await settle(pool, queue, finished);
    for (const { key } of outcomes.splice(0, finished.length)) flights.delete(key);
  };

  const turn = async () => {
    await settleFinished();
    const [now, held] = [clock.now(), [...flights.keys()]];
    if (now - renewedAt > CLAIM_MS / 3) {
      if (held.length > 0) await renew(pool, queue, { now, held });
      renewedAt = now;
    }
    const rows = await claim(pool, queue, { now, held, limit: MOST_IN_FLIGHT - held.length });
    for (const size = Math.ceil(rows.length / WAVES); rows.length > 0; await yieldTurn()) {
      for (const row of rows.splice(0, size)) flights.set(row.key, fly(row));
    }
  };

  const report = (err) => log.error({ err, queue: queue.table }, 'delivery failed');

  const run = async () => {
    while (!stopping) {
      if (bell.signal.aborted) bell = new AbortController();
      await Promise.all([turn().catch(report), sleep(GATHER_MS)]);
      await sleep(POLL_MS, null, { signal: bell.signal }).catch(() => {});
    }
    await Promise.all(flights.values());
    await settleFinished().catch(report);
  };

  relay.subscribe('outbox', wake);
  const running = run();
  return () => {
    stopping = true;
    wake();
    return running;
  };
};
