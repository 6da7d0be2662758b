import { createRecorder, place } from './recorder.js';
import { toPoint } from '../../src/fix.js';
import { encodePath } from '../../src/path.js';
import { applyEnd, applyMark, applyPoint, readTrack, startProgress } from '../../src/progress.js';

const placeOf = (spot) => place(...[spot].flat());

/**
 * A plan whose stops are A, B, C… and whose students are a, b, c…, one at each stop that `riders`
 * names. A stop or a corner of the `path` is `north` or `[north, east]`.
 */
export const planOf = ({ stops = [1000, 2000, 3000], riders, path, direction = 'pickup' } = {}) => {
  const ids = [...'ABCDEFGH'].slice(0, stops.length);
  return {
    direction,
    pathPolyline: path && encodePath(path.map(placeOf)),
    stops: stops.map((spot, i) => ({ id: ids[i], radiusM: 50, ...placeOf(spot) })),
    students: [...(riders ?? ids)].map((stopId) => ({ id: stopId.toLowerCase(), stopId })),
  };
};

/** Takes what a recorder has queued, as the rules want it. */
export const pointsOf = (recorder) =>
  recorder.batch().map((fix) => toPoint(fix, fix.seq, Date.parse(fix.recordedAt)));

/** A recorder whose fixes go straight to the rules. It takes the options of `planOf`. */
export const startRide = (options) => {
  const plan = planOf(options);
  const ride = createRecorder(0);
  const events = [];
  let progress = startProgress(plan);

  const apply = (rule, input) => {
    const result = rule(plan, progress, input);
    // As the server and the phone store it.
    progress = JSON.parse(JSON.stringify(result.progress));
    events.push(...result.events);
    return result;
  };
  const caughtUp =
    (then) =>
    (...given) => {
      for (const point of pointsOf(ride)) apply(applyPoint, point);
      return then(...given);
    };
  const statusesOf = (items) => items.map(({ status }) => status).join(' ');

  return Object.assign(ride, {
    plan,
    progress: caughtUp(() => progress),
    track: caughtUp(() => readTrack(plan, progress.track)),
    event: caughtUp((type, id) => events.findLast((e) => e.type === type && e.stopId === id)),
    /** The events so far, as "approaching A, arrived A". */
    story: caughtUp(() => events.map(({ type, stopId }) => `${type} ${stopId}`).join(', ')),
    stops: () => statusesOf(ride.track().stops),
    riders: caughtUp(() => statusesOf(Object.values(progress.boardings))),
    mark: caughtUp((studentId, status, by = 'driver') =>
      apply(applyMark, { studentId, status, by, at: ride.time })
    ),
    end: caughtUp((byDriver = true) => apply(applyEnd, { byDriver, at: ride.time }) && ride),
  });
};
