// A trip on the phone, as plain JSON, and what can happen to it. These change it in place and at
// once, so that overlapping runs of the task never see half a change. The ledger then stores it.

import { toPoint } from '@majung/rules/fix';
import { applyEnd, applyMark, applyPoint } from '@majung/rules/progress';

import { dateFixes, startDating } from './dating.js';
import { deadlineOf } from './forgotten.js';
import { appendPoint, countWaiting, newLog } from './pointLog.js';
import { isGood, sample } from './sampling.js';
import { Refusal } from '../api/failure.js';

/** A trip that this phone tracks from `now`. */
export const newTrip = ({ id, driverId, kind, routeId, plan, progress, ...from }, now) => ({
  ...{ id, driverId, kind, routeId, plan, progress },
  planVersion: 0,
  marksVersion: from.marksVersion ?? 0,
  startedAt: from.startedAt ?? now,
  endedAt: null,
  endedBy: null,
  // Whether the server knows of it, and whether its view of it should be fetched.
  confirmed: false,
  outdated: false,
  dismissed: false,

  readAt: now,
  clockShiftMs: 0,
  dating: startDating(now),
  taken: [],
  firstSeq: from.firstSeq ?? 1,
  nextSeq: from.firstSeq ?? 1,
  lastFix: null,

  // The queue: points, and every other call as `{what, body}`.
  log: newLog(),
  calls: [{ what: 'start' }],
  problems: [],

  permissionLost: false,
  reminded: null,
  spokenStopId: null,
  recordedStops: [],
});

/** Whether the trip is being tracked. */
export const isRunning = (trip) => trip.endedBy === null;

/** Whether anything of the trip has yet to reach the server. */
export const isWaiting = (trip) => trip.calls.length + countWaiting(trip) > 0;

/** Takes one delivery of fixes: dates them, picks the points, and follows the stops. */
export const takeFixes = (trip, delivered, now) => {
  const { dating, fixes } = dateFixes(trip.dating, delivered.filter(isGood), now);
  const { taken, due } = sample(trip.taken, fixes);
  const lastFix = fixes.findLast(({ late }) => !late) ?? trip.lastFix;
  Object.assign(trip, { dating, taken, lastFix });
  for (const fix of due) {
    if (fix.at > deadlineOf(trip)) continue;
    const point = toPoint(fix, trip.nextSeq++, fix.at);
    appendPoint(trip, point);
    trip.progress = applyPoint(trip.plan, trip.progress, point).progress;
  }
  return due.length + dating.lone.length > 0;
};

const withMark = (plan, progress, mark) => applyMark(plan, progress, { ...mark, by: 'driver' });

const withEnd = (plan, progress, { endedAt, endedBy }) =>
  applyEnd(plan, progress, { at: endedAt, byDriver: endedBy === 'driver' }).progress;

/** Takes the driver's mark, `{id, studentId, status, at}`, or throws why it is not allowed. */
export const takeMark = (trip, mark) => {
  const { progress, changes, refusal } = withMark(trip.plan, trip.progress, mark);
  if (refusal) throw new Refusal(refusal);
  if (changes.length === 0) return;
  // A mistake that is mended before it goes up must not reach a parent. Only a first mark can be
  // left out: the server times the undo window from each of the others.
  const mistake = trip.calls.find((call) => call.isFirst && call.body.studentId === mark.studentId);
  const isFirst = Boolean(mistake) || !trip.progress.boardings[mark.studentId].markedBy;
  trip.calls = trip.calls.filter((call) => call !== mistake);
  trip.calls.push({ what: 'mark', body: mark, isFirst: isFirst && mark.status !== 'expected' });
  trip.progress = progress;
};

/** Ends the trip from this phone: by the `driver`, or by the `phone` itself. */
export const endHere = (trip, { endedBy, endedAt, seatsChecked = false }) => {
  Object.assign(trip, { endedBy, endedAt });
  trip.progress = withEnd(trip.plan, trip.progress, trip);
  trip.calls.push({ what: 'end', body: { endedAt, seatsChecked, automatic: endedBy === 'phone' } });
};

/**
 * Takes over the server's view of the trip, and plays on it what the server has not had yet, in the
 * order in which it will get it. So the screen shows what the server will conclude.
 */
export const adopt = (trip, { plan, progress, highestSeq, marksVersion, state }, waitingPoints) => {
  if (JSON.stringify(plan) !== JSON.stringify(trip.plan)) {
    Object.assign(trip, { plan, planVersion: trip.planVersion + 1 });
  }
  Object.assign(trip, { progress, marksVersion, confirmed: true, outdated: false });
  for (const { what, body } of trip.calls) {
    if (what === 'mark') trip.progress = withMark(trip.plan, trip.progress, body).progress;
  }
  if (state !== 'active') return;
  for (const point of waitingPoints.filter(({ seq }) => seq > highestSeq)) {
    trip.progress = applyPoint(trip.plan, trip.progress, point).progress;
  }
  if (trip.calls.some(({ what }) => what === 'end')) {
    trip.progress = withEnd(trip.plan, trip.progress, trip);
  }
};
