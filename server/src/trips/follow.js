import { applyPoint, cruise, positionOf } from '@majung/rules/progress';

import { noticeWork } from '../notices/queue.js';

const detectInOutline = ({ circles, progress }, points) => {
  const track = cruise(circles, progress.track, points);
  return track && { progress: { track }, events: [], changes: [] };
};

const detect = ({ plan, progress }, points) => {
  const all = { progress, events: [], changes: [] };
  for (const point of points) {
    const { progress, events, changes } = applyPoint(plan, all.progress, point);
    all.progress = progress;
    if (events.length > 0) all.events.push(...events);
    if (changes.length > 0) all.changes.push(...changes);
  }
  return all;
};

/**
 * The step that sifted points make a trip take. All of them are stored. Those behind a later seq,
 * and those of a trip that is over, are history: they cause nothing. Null if `trip` is only an
 * outline, and the points do more than move its bus.
 */
export const followPoints = (trip, { points, sentAt }, now) => {
  const fresh = points.filter(({ seq }) => seq > trip.highestSeq);
  const step = { before: trip, after: trip, points };
  if (fresh.length === 0) return step;

  const at = fresh.findLast(({ late }) => !late)?.at ?? trip.lastPointAt;
  const after = { ...trip, highestSeq: fresh.at(-1).seq, lastPointAt: at };
  if (trip.state !== 'active') return { ...step, after };

  const { plan } = trip;
  const found = plan ? detect(trip, fresh) : detectInOutline(trip, fresh);
  if (!found) return null;
  const { progress, events, changes } = found;
  const ageOf = (time) => Math.max(0, sentAt - time);
  const position = positionOf(progress.track);
  Object.assign(after, {
    progress,
    heardAt: now,
    clockAheadMs: Math.max(sentAt, at) - now,
    positionAt: position && now - ageOf(position.at),
  });
  if (events.length + changes.length === 0) return { ...step, after };

  const notices = noticeWork({ plan, progress: trip.progress, events, changes, now, ageOf });
  return { ...step, after, outcome: { now, events, changes, notices } };
};
