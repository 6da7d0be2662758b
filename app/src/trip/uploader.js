import { UPLOAD_EVERY_MS } from '@majung/rules/limits';
import { Mutex } from 'async-mutex';

import { heed, isFinal, setAside } from './answers.js';
import { CALLS, requestOf } from './calls.js';
import { countPoints, countWaiting, releasePoints } from './pointLog.js';
import { adopt, isRunning } from './record.js';
import { Refusal, failureOf } from '../api/failure.js';
import { createStore } from '../store.js';

// After a failure a batch starts small and grows, so that a backlog also fits through a slow link.
const [SMALL_BATCH, GROWTH, LARGE_BATCH] = [50, 4, 1000];
const MOST_PAUSES = 3;
// Deliveries come about every 5 s. One that is a moment early must not put an upload off to 15 s.
const EARLY_MS = 1000;
const BEFORE_POINTS = ['start', 'mark', 'permission'];

/** Sends the signed-in driver's queue, one call at a time. `store.failures` counts those in a row. */
export const createUploader = ({ api, session, services }, ledger, timeOf) => {
  const store = createStore({ failures: 0 });
  const line = new Mutex();
  let [batchSize, largestBatch] = [LARGE_BATCH, LARGE_BATCH];
  let triedAt = -Infinity;

  // Fixes keep coming while storage is read, and each must be played too.
  const adoptAnswer = async (trip, answer) => {
    const points = [];
    for (let from = trip.log.gone, to; from < (to = countPoints(trip)); from = to) {
      points.push(...(await ledger.readPoints(trip, from, to)));
    }
    adopt(trip, answer, points);
  };

  /** Resolves once the call needs no repeating. */
  const put = async (trip, call) => {
    try {
      const { data } = await api.request(requestOf(trip, call, timeOf(trip)));
      if (!CALLS[call.what].confirms(data, trip, call.body)) throw new Refusal('offline');
      if ('firstSeq' in data) heed(trip, data, timeOf(trip));
      if (data.progress) await adoptAnswer(trip, data);
    } catch (error) {
      if (!isFinal(failureOf(error))) throw error;
      setAside(trip, call, failureOf(error).code, timeOf(trip));
    }
    store.set({ failures: 0 });
  };

  const putCall = async (trip, call) => {
    await put(trip, call);
    trip.calls = trip.calls.filter((other) => other !== call);
    // It went ahead of points that the screen had already followed.
    if (call.what === 'mark' && countWaiting(trip) > 0) trip.outdated = true;
  };

  const putPoints = async (trip) => {
    const from = trip.log.gone;
    const to = Math.min(from + Math.min(batchSize, largestBatch), countPoints(trip));
    try {
      await put(trip, { what: 'points', body: await ledger.readPoints(trip, from, to) });
      releasePoints(trip, to);
      batchSize = Math.min(batchSize * GROWTH, LARGE_BATCH);
    } catch (error) {
      if (failureOf(error).status !== 413 || to - from === 1) throw error;
      largestBatch = Math.ceil((to - from) / 2);
    }
  };

  const sendTrip = async (trip) => {
    // Points taken meanwhile wait for the next turn, or a slow link would never rest.
    const goal = countPoints(trip);
    for (;;) {
      const urgent = trip.calls.find(({ what }) => BEFORE_POINTS.includes(what));
      if (urgent) await putCall(trip, urgent);
      else if (trip.log.gone < (isRunning(trip) ? goal : countPoints(trip))) await putPoints(trip);
      else if (trip.calls.length > 0) await putCall(trip, trip.calls[0]);
      else if (trip.outdated && !trip.dismissed) await put(trip, { what: 'fetch' });
      else return;
      await ledger.save(trip);
    }
  };

  const sendAll = async () => {
    triedAt = services.clock.now();
    try {
      await session.load();
      for (const trip of ledger.ofDriver(session.store.get().user?.id)) await sendTrip(trip);
    } catch {
      batchSize = SMALL_BATCH;
      store.set({ failures: store.get().failures + 1 });
    }
  };

  /** Tries now. It never rejects: what fails stays queued. */
  const flush = () => line.runExclusive(sendAll);

  return {
    store,
    flush,
    /** Tries if 10 s have passed, or up to 30 s while uploads fail. */
    async flushIfDue() {
      const pauses = Math.min(Math.max(store.get().failures, 1), MOST_PAUSES);
      const sinceMs = Math.abs(services.clock.now() - triedAt);
      if (!line.isLocked() && sinceMs >= pauses * UPLOAD_EVERY_MS - EARLY_MS) await flush();
    },
  };
};
