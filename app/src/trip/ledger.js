import { QUEUE_MAX_POINTS } from '@majung/rules/limits';
import { Mutex } from 'async-mutex';

import { countPoints, countWaiting, readPoints, releasePoints, tidyLog } from './pointLog.js';
import { isRunning, isWaiting } from './record.js';
import { ignore, untilDone } from '../promises.js';
import { openShelf } from '../shelf.js';
import { createStore } from '../store.js';

const isSpent = (trip) => trip.dismissed && !isWaiting(trip) && trip.problems.length === 0;
const planName = ({ id, planVersion }) => `${id}/plan/${planVersion}`;
const ownerOf = (name) => name.split('/')[0];

/**
 * Every trip that this phone still holds, oldest first, whoever drove it. Memory is the truth while
 * the app lives: a write that fails loses nothing, and is made again with the next one.
 */
export const createLedger = (storage) => {
  const shelf = openShelf(storage, 'trips');
  const store = createStore({ trips: [], changes: 0, failing: false });
  const disk = new Mutex();
  const unsaved = new Set();
  const storedPlans = new WeakMap();

  const all = () => store.get().trips;
  const ofDriver = (driverId) => all().filter((trip) => trip.driverId === driverId);

  const readTrip = async (id) => {
    const record = await shelf.read(id);
    const plan = record && (await shelf.read(planName(record)));
    if (!plan) return [];
    const trip = { ...record, plan };
    storedPlans.set(trip, plan);
    return trip;
  };

  const sweep = async () => {
    const isStray = (name) => !all().some(({ id }) => id === ownerOf(name));
    // A trip's own record sorts first, so a kill in between leaves only strays.
    await shelf.remove((await shelf.names()).filter(isStray).sort());
  };

  const write = async (trip) => {
    if (!all().includes(trip)) return sweep();
    while (storedPlans.get(trip) !== trip.plan) {
      const { plan } = trip;
      await shelf.write(planName(trip), plan);
      storedPlans.set(trip, plan);
    }
    const { gone } = trip.log;
    await shelf.write(trip.id, { ...trip, plan: undefined });
    return tidyLog(shelf, trip, gone);
  };

  const writeUnsaved = async () => {
    let failing = false;
    for (const trip of [...unsaved]) {
      unsaved.delete(trip);
      await write(trip).catch(() => {
        unsaved.add(trip);
        failing = true;
      });
    }
    store.set({ failing });
  };

  const dropOldestPoints = (driverId) => {
    let room = QUEUE_MAX_POINTS;
    for (const trip of ofDriver(driverId).reverse()) {
      if (countWaiting(trip) > room) {
        releasePoints(trip, countPoints(trip) - room);
        unsaved.add(trip);
      }
      room -= countWaiting(trip);
    }
  };

  /** Makes the writes that are still owed. */
  const settle = () => disk.runExclusive(writeUnsaved);

  /** Announces and stores a trip that has changed. One with nothing left to do is forgotten. */
  const save = (trip) => {
    unsaved.add(trip);
    dropOldestPoints(trip.driverId);
    const trips = isSpent(trip) ? all().filter((other) => other !== trip) : all();
    store.set({ trips, changes: store.get().changes + 1 });
    return settle();
  };

  return {
    store,
    ofDriver,
    save,
    settle,
    running: () => all().find(isRunning),
    readPoints: (trip, from, to) => readPoints(shelf, trip, from, to),

    /** Rejects if storage cannot be read, which never counts as "no trip". */
    load: untilDone(async () => {
      const ids = (await shelf.names()).filter((name) => name === ownerOf(name));
      const trips = (await Promise.all(ids.map(readTrip))).flat();
      store.set({ trips: trips.sort((a, b) => a.order - b.order) });
    }),

    add(trip) {
      trip.order = (all().at(-1)?.order ?? 0) + 1;
      store.set({ trips: [...all().filter(({ id }) => id !== trip.id), trip] });
      return save(trip).then(() => disk.runExclusive(sweep).catch(ignore));
    },
  };
};
