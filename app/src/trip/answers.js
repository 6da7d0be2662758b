// What the server's answers, and its refusals, do to a trip.

import { countPoints, releasePoints } from './pointLog.js';
import { isRunning } from './record.js';

const FINAL = [400, 404, 409];

const overrule = (trip, endedBy, now) => {
  if (isRunning(trip)) Object.assign(trip, { endedBy, endedAt: now });
};

/** Whether a failure is our own server's last word. After any other, the call is made again. */
export const isFinal = ({ status, body }) => body !== null && FINAL.includes(status);

/** Stops a trip that an answer shows to be over, or to be carried on by another phone. */
export const heed = (trip, { state, endedBy, firstSeq, marksVersion }, now) => {
  const wasRunning = isRunning(trip);
  if (firstSeq > trip.firstSeq) {
    overrule(trip, 'elsewhere', now);
    // It is no longer this phone's to end.
    trip.calls = trip.calls.filter(({ what }) => what !== 'end');
  } else if (state !== 'active') {
    overrule(trip, ['director', 'server'].includes(endedBy) ? endedBy : 'elsewhere', now);
  }
  trip.outdated ||= marksVersion !== trip.marksVersion || wasRunning !== isRunning(trip);
};

/** Sets a refused call aside for the driver to read. Without its start, a trip is nothing. */
export const setAside = (trip, { what, body }, code, now) => {
  const name = trip.plan.students.find(({ id }) => id === body?.studentId)?.name;
  const id = [trip.id, what, code, body?.studentId].join();
  if (what !== 'fetch' && !trip.problems.some((problem) => problem.id === id)) {
    trip.problems = [...trip.problems, { id, what, code, name: name ?? trip.plan.routeName }];
  }
  // The screen shows a refused mark until the server's own view replaces it.
  trip.outdated = what === 'mark';
  if (what === 'points' && code === 'not_found') overrule(trip, 'server', now);
  if (what !== 'start') return;
  Object.assign(trip, { endedBy: 'refused', endedAt: trip.endedAt ?? now, calls: [] });
  releasePoints(trip, countPoints(trip));
};
