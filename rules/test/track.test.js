import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { STOPS, anyDrive, play } from './support/anyDrive.js';
import { createRecorder } from './support/recorder.js';
import { planOf, pointsOf, startRide } from './support/ride.js';
import {
  applyPoint,
  circlesOf,
  cruise,
  readTrack,
  startProgress,
  withoutPlaces,
} from '../src/progress.js';

const SEEDED = { seed: 1, numRuns: 200 };

test('cruising answers for most points, and never otherwise than the whole rules', () => {
  const anyPlan = fc.record({
    riders: fc.subarray([...'ABCDE']),
    path: fc.constantFrom(null, [0, 2300]),
  });
  const agrees = (moves, options) => {
    const plan = planOf({ ...options, stops: STOPS });
    const points = pointsOf(play(createRecorder(0), moves));
    let progress = startProgress(plan);
    const cruised = points.filter((point) => {
      const track = cruise(circlesOf(plan), progress.track, [point]);
      const whole = applyPoint(plan, progress, point);
      progress = whole.progress;
      if (track) assert.deepEqual([track, []], [progress.track, whole.events]);
      return track;
    });
    assert.ok(cruised.length > points.length / 2);
  };
  fc.assert(fc.property(anyDrive, anyPlan, agrees), SEEDED);
});

test('on any drive a stop is approached at most once, and the track stays small', () => {
  const holds = (moves) => {
    const ride = play(startRide({ stops: STOPS }), moves);
    const approaches = ride.story().match(/approaching ./g);
    assert.deepEqual(approaches, [...new Set(approaches)]);
    assert.ok(JSON.stringify(ride.progress().track).length < 1500);
  };
  fc.assert(fc.property(anyDrive, holds), SEEDED);
});

test('a track without places keeps its stops and distance, and no position', () => {
  const ride = startRide({ stops: [500, 2000, 1200] })
    .drive(500)
    .halt()
    .drive(1200)
    .halt();
  const erased = withoutPlaces(ride.fix(1400).progress().track);
  assert.doesNotMatch(JSON.stringify(erased), /"lat"|"lng"/);
  assert.deepEqual(readTrack(ride.plan, erased), { ...ride.track(), position: null });
});
