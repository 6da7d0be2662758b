import { createRandom } from './random.js';

const MINUTE_MS = 60_000;
const METRES_PER_DEGREE = 111_320;
const APPROXIMATE_M = 2000;
const CACHED_WITHIN_M = 3000;

/** How far back a receiver dates its fixes once its GPS week number has rolled over. */
export const ROLLOVER_MS = 1024 * 7 * 24 * 60 * MINUTE_MS;

/** The GPS chip. Each fix that it makes is entered in the phone's record. */
export const createReceiver = ({ bus, faults, record, seed, settings, time }) => {
  const random = createRandom(seed, 'receiver');
  let rolledOver = false;

  const near = ({ lat, lng }, metres) => {
    const stray = () => ((random.next() * 2 - 1) * metres) / METRES_PER_DEGREE;
    return { lat: lat + stray(), lng: lng + stray() };
  };

  const enter = (reading, trueAt, cached) => {
    const at = trueAt + settings.fixOffsetMs - (rolledOver ? ROLLOVER_MS : 0);
    const entry = { fix: { ...reading, at }, trueAt, cached, fate: 'waiting' };
    record.push(entry);
    return entry;
  };

  const read = (strayM) => {
    const { precise, accuracyM } = settings;
    const unknown = { speedMps: null, headingDeg: null };
    return precise
      ? { ...near(bus.place(), strayM), accuracyM, ...bus.motion() }
      : { ...near(bus.place(), APPROXIMATE_M / 2), accuracyM: APPROXIMATE_M, ...unknown };
  };

  return {
    /** Wakes the chip. Returns what it still remembers: nothing, or an old fix from elsewhere. */
    wake() {
      rolledOver = faults.strikes('rollover');
      if (!faults.strikes('cachedFirstFix')) return [];
      return [enter(read(CACHED_WITHIN_M), time.now() - random.between(2, 600) * MINUTE_MS, true)];
    },
    fix() {
      if (faults.strikes('clockJump')) {
        const jumpMs = random.pick([-1, 1]) * random.between(MINUTE_MS, 540 * MINUTE_MS);
        settings.clockOffsetMs += jumpMs;
        // Some phones date fixes by their own clock, and others by the satellites'.
        if (random.chance(0.5)) settings.fixOffsetMs += jumpMs;
      }
      return enter(read(settings.noiseM), time.now(), false);
    },
  };
};
