// A trip's progress as pure functions. The server runs them to decide, and the app to display.
//
//   plan      { direction, pathPolyline, stops: [{id, lat, lng, radiusM}], students: [{id, stopId}] }
//   progress  { track, boardings: {[studentId]: {status, source, markedBy, at}} }, plain JSON
//
// Each `apply` function returns the new progress, with the stop events and the boarding changes
// that it caused. Times are epoch milliseconds.

import { EXPECTED, automaticBoarding, refusalOf } from './boarding.js';
import { pathOf } from './detector/road.js';
import { NEW_TRACK, endTrack, followPoint, readTrack, servedAt } from './detector/track.js';

export { canMark, canUndo, servedStatus } from './boarding.js';
export { positionOf, readTrack, withoutPlaces } from './detector/track.js';

/** Writes `[student, boarding]` pairs. With none, `boardings` stays the same object. */
const record = (progress, events, entries) => {
  if (entries.length === 0) return { progress, events, changes: [] };
  const boardings = { ...progress.boardings };
  const changes = entries.map(([{ id, stopId }, boarding]) => {
    boardings[id] = boarding;
    return { studentId: id, stopId, from: progress.boardings[id].status, ...boarding };
  });
  return { progress: { ...progress, boardings }, events, changes };
};

/** The students whom neither a person nor a served stop has accounted for. */
export const unresolvedStudents = (plan, { boardings }) =>
  plan.students.filter(({ id }) => boardings[id].status === 'expected');

/** Runs one step of the detector, and boards the students expected at each stop that it served. */
const detect = (step, plan, progress, input) => {
  const waitingAt = (stopId) =>
    unresolvedStudents(plan, progress).filter((student) => student.stopId === stopId);
  const isAwaited = (stop) => waitingAt(stop.id).length > 0;
  const scene = { plan, track: progress.track, isAwaited, pathLeads: pathOf(plan) };
  const { track, events } = step(scene, input);
  const entries = events
    .filter(({ type }) => type === 'departed')
    .flatMap(({ stopId, at }) =>
      waitingAt(stopId).map((student) => [student, automaticBoarding(plan.direction, at)])
    );
  return record({ track, boardings: progress.boardings }, events, entries);
};

const marked = ({ status, by, at }) => ({ status, source: 'driver', markedBy: by, at });

/** The progress of a trip that starts `at`, with the students whom the director has called absent. */
export const startProgress = (plan, absentIds = [], at = null) => {
  const absent = marked({ status: 'absent', by: 'director', at });
  const entries = plan.students.map(({ id }) => [id, absentIds.includes(id) ? absent : EXPECTED]);
  return { track: NEW_TRACK, boardings: Object.fromEntries(entries) };
};

/** Takes the trip's next point (see `toPoint`). A late one is history, and causes nothing. */
export const applyPoint = (plan, progress, point) =>
  point.late ? record(progress, [], []) : detect(followPoint, plan, progress, point);

/** All that `cruise` needs of a plan: each stop's place and radius. */
export const circlesOf = (plan) =>
  plan.stops.map(({ lat, lng, radiusM }) => ({ lat, lng, radiusM }));

/**
 * The track after points that only move the bus, as most do. It is null if they cause an event, or
 * if the detector asks about the students or the path: then only `applyPoint` can tell.
 */
export const cruise = (circles, track, points) => {
  let hasAsked = false;
  const ask = () => {
    hasAsked = true;
  };
  let turn = { plan: { stops: circles }, track, isAwaited: ask, pathLeads: ask };
  for (const point of points.filter(({ late }) => !late)) {
    turn = followPoint(turn, point);
    if (hasAsked || turn.events.length > 0) return null;
  }
  return turn.track;
};

/** Ends the trip, `{at, byDriver}`. Only the driver's own End Trip serves the stop at hand. */
export const applyEnd = (plan, progress, end) => detect(endTrack, plan, progress, end);

/**
 * Takes a person's mark, `{studentId, status, at, by}`. The status `expected` undoes a mark, which
 * hands the student back to the detector. A mark that is not allowed comes back with a `refusal`.
 */
export const applyMark = (plan, progress, mark) => {
  const unchanged = record(progress, [], []);
  const student = plan.students.find(({ id }) => id === mark.studentId);
  if (!student) return { ...unchanged, refusal: 'unknown_student' };

  const before = progress.boardings[student.id];
  const refusal = refusalOf(plan.direction, before, mark);
  if (refusal) return { ...unchanged, refusal };

  const stopIndex = plan.stops.findIndex(({ id }) => id === student.stopId);
  const after =
    mark.status === 'expected'
      ? automaticBoarding(plan.direction, servedAt(progress.track, stopIndex))
      : marked(mark);
  return after.status === before.status ? unchanged : record(progress, [], [[student, after]]);
};

/** The counts of a trip's summary. */
export const summarise = (plan, { track, boardings }) => {
  const count = (items, ...statuses) =>
    items.filter(({ status }) => statuses.includes(status)).length;
  const { stops } = readTrack(plan, track);
  const students = Object.values(boardings);
  return {
    stopsDone: count(stops, 'arrived', 'departed'),
    stopsSkipped: count(stops, 'skipped'),
    boarded: count(students, 'boarded'),
    alighted: count(students, 'alighted'),
    absent: count(students, 'absent'),
    notBoarded: count(students, 'not_boarded'),
    unresolved: count(students, 'expected'),
  };
};
