import { toPoint } from '@majung/rules/fix';
import { WORST_ACCURACY_M } from '@majung/rules/limits';
import * as z from 'zod';

import { lastMomentOf, phoneTime } from './clocks.js';
import { LAST_SEQ } from './inputs.js';

const ISO_TIME = z.regexes.datetime({ offset: true });
// A fix is dated by the satellites and sent by the phone's clock, which differ a little.
const DRIFT_MS = 60_000;
// A time this far ahead of every clock that we know of is no time at all.
const ABSURD_MS = 24 * 3_600_000;

const within = (value, least, most) => typeof value === 'number' && value >= least && value <= most;

const readTime = (text) =>
  typeof text === 'string' && ISO_TIME.test(text) ? Date.parse(text) : NaN;

/** What a batch says of its phone's clock: the time now, and the latest that a fix can be dated. */
const readClock = (trip, batch, now) => {
  const horizon = Math.max(now, phoneTime(trip, now)) + ABSURD_MS;
  const stamped = batch.findLast((point) =>
    within(readTime(point?.sentAt), readTime(point?.recordedAt) - DRIFT_MS, horizon)
  );
  const sentAt = readTime(stamped?.sentAt);
  if (sentAt >= trip.startedAt) {
    return { sentAt, latest: Math.max(sentAt, phoneTime(trip, now)) + DRIFT_MS };
  }
  // Sent before it was recorded: the clock was set back, so the trip's own time stands in.
  if (batch.some((point) => point?.sentAt)) {
    return { sentAt: phoneTime(trip, now), latest: Math.max(now, phoneTime(trip, now)) + DRIFT_MS };
  }
  return { sentAt: now, latest: horizon };
};

const faultOf = (trip, point, at, { latest, end }) => {
  if (!Number.isInteger(point?.seq) || !within(point.seq, 1, LAST_SEQ)) return 'bad_seq';
  const tripId = point.tripId ?? trip.id;
  if (typeof tripId !== 'string' || tripId.toLowerCase() !== trip.id) return 'wrong_trip';
  if (!within(point.lat, -90, 90) || !within(point.lng, -180, 180)) return 'bad_position';
  if (!within(point.accuracyM, 0, WORST_ACCURACY_M)) return 'bad_accuracy';
  if (Number.isNaN(at)) return 'bad_time';
  if (at < trip.startedAt) return 'before_start';
  if (at > end) return 'after_end';
  if (at > latest) return 'in_future';
  return trip.pointsErased ? 'erased' : null;
};

/**
 * Parts a batch, which may hold anything, into the `points` to store (in seq order, each seq once)
 * and the `rejected`. `sentAt` is the time on the phone's clock as the batch arrives.
 */
export const siftBatch = (trip, batch, now) => {
  const { sentAt, latest } = readClock(trip, batch, now);
  const bounds = { latest, end: lastMomentOf(trip, sentAt - now) };
  const [good, rejected] = [[], []];
  for (const point of batch) {
    const at = readTime(point?.recordedAt);
    const reason = faultOf(trip, point, at, bounds);
    if (reason) {
      rejected.push({ seq: typeof point?.seq === 'number' ? point.seq : null, reason });
      continue;
    }
    good.push(toPoint(point, point.seq, at));
  }
  good.sort((a, b) => a.seq - b.seq);
  return {
    points: good.filter(({ seq }, i) => i === 0 || seq !== good[i - 1].seq),
    rejected,
    sentAt,
  };
};
