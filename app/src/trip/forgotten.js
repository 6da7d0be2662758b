// When a trip that nobody ended reminds its driver, and when it ends by itself.

import { FINISHED_END_MS } from '@majung/rules/limits';
import { unresolvedStudents } from '@majung/rules/progress';

const MINUTE_MS = 60_000;
const FINISHED_REMINDER_MS = 5 * MINUTE_MS;
const LONG_REMINDER_MS = 180 * MINUTE_MS;
const LONG_END_MS = 240 * MINUTE_MS;

const finishedAt = ({ progress }) => progress.track.finishedAt ?? Infinity;

// A pickup whose last stop has students has yet to bring them to the academy.
const mayCarryChildren = ({ plan, progress }) =>
  plan.direction === 'dropoff'
    ? unresolvedStudents(plan, progress).length > 0
    : plan.students.some(({ stopId }) => stopId === plan.stops.at(-1).id);

/** The time at which the trip ends by itself. */
export const deadlineOf = (trip) => {
  const latest = trip.startedAt + LONG_END_MS;
  const afterFinish = finishedAt(trip) + FINISHED_END_MS;
  return afterFinish < latest && !mayCarryChildren(trip) ? afterFinish : latest;
};

/** Why the driver should be reminded to end the trip: `long`, `finished` or null. */
export const reminderOf = (trip, now) => {
  if (now - trip.startedAt >= LONG_REMINDER_MS) return 'long';
  return now - finishedAt(trip) >= FINISHED_REMINDER_MS ? 'finished' : null;
};
