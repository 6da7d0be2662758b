import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodePath, encodePath } from '../src/path.js';
import { matchStops, pathOfPoints, recordingFaults } from '../src/recording.js';

const EARTH_M = 6371000;
const RADIANS = Math.PI / 180;
const DEGREE_M = EARTH_M * RADIANS;
// Half of the polyline's last digit, both north and east.
const ROUNDING_M = 0.000005 * DEGREE_M * Math.SQRT2;
const SEOUL = { lat: 37.5, lng: 127.03 };

const moved = ({ lat, lng }, northM, eastM = 0) => ({
  lat: lat + northM / DEGREE_M,
  lng: ((lng + eastM / (DEGREE_M * Math.cos(lat * RADIANS)) + 540) % 360) - 180,
});

// Distances are judged in space, so that they share no projection with the code under test.
const inSpace = ({ lat, lng }) => {
  const [up, round] = [lat * RADIANS, lng * RADIANS];
  const unit = [Math.cos(up) * Math.cos(round), Math.cos(up) * Math.sin(round), Math.sin(up)];
  return unit.map((part) => part * EARTH_M);
};
const minus = (a, b) => a.map((part, i) => part - b[i]);
const dot = (a, b) => a.reduce((sum, part, i) => sum + part * b[i], 0);

const metresOff = (point, line) =>
  Math.min(
    ...line.map((from, i) => {
      const [along, out] = [minus(line[i + 1] ?? from, from), minus(point, from)];
      const share = Math.max(0, Math.min(1, dot(out, along) / dot(along, along) || 0));
      return Math.hypot(...out.map((part, axis) => part - share * along[axis]));
    })
  );

const savedPath = (points) => decodePath(encodePath(pathOfPoints(points)));

const worstMetresOff = (points) => {
  const line = savedPath(points).map(inSpace);
  return Math.max(...points.map((point) => metresOff(inSpace(point), line)));
};

/** The points of a bus that drives `legs`, each a turn and then steps of 20 m or 5 s. */
const drive = (start, legs, noise = [[0, 0]]) => {
  const points = [];
  let [here, heading, at] = [start, 0, 0];
  for (const { turn = 0, bend = 0, steps, speedMps = 10 } of legs) {
    heading += turn;
    const seconds = Math.min(5, 20 / speedMps);
    for (let step = 0; step < steps; step += 1) {
      heading += bend;
      at += seconds * 1000;
      const parts = [Math.cos(heading * RADIANS), Math.sin(heading * RADIANS)];
      here = moved(here, ...parts.map((part) => part * speedMps * seconds));
      const error = noise[points.length % noise.length];
      points.push({ ...moved(here, ...error), at, speedMps, accuracyM: 8 });
    }
  }
  return points;
};

// Evenly spread, unlike fast-check's doubles, which crowd around zero.
const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((n) => n / 1e6);

const starts = fc.record({
  lat: between(-89, 89),
  lng: fc.oneof(between(-180, 180), fc.constantFrom(-180, 180)),
});
const leg = fc.record({
  turn: fc.oneof(between(-180, 180), fc.constantFrom(0, 90, 180)),
  bend: fc.oneof(fc.constant(0), between(-6, 6)),
  steps: fc.integer({ min: 1, max: 40 }),
  speedMps: fc.oneof(between(0, 25), fc.constantFrom(0, 10)),
});
const noises = fc.oneof(
  fc.constant(undefined),
  fc.array(fc.tuple(between(-6, 6), between(-6, 6)), { minLength: 7, maxLength: 23 })
);

test('no recorded point lies more than 5 m and the rounding from the saved path', () => {
  const staysClose = (start, legs, noise) => {
    const offM = worstMetresOff(drive(start, legs, noise));
    assert.ok(offM <= 5 + ROUNDING_M, `${offM} m off`);
  };
  const roads = fc.array(leg, { minLength: 1, maxLength: 10 });
  fc.assert(fc.property(starts, roads, noises, staysClose), { seed: 5, numRuns: 500 });
});

test('a road that is driven out and back keeps its far end, and nothing between', () => {
  const steps = fc.integer({ min: 2, max: 150 });
  const keepsTheEnd = (start, out, back) => {
    const points = drive(start, [{ steps: out }, { turn: 180, steps: back }]);
    assert.ok(worstMetresOff(points) <= ROUNDING_M);
    assert.equal(savedPath(points).length, 3);
  };
  fc.assert(fc.property(starts, steps, steps, keepsTheEnd), { seed: 5 });
});

test('the 5 m are true metres, east as well as north, at any latitude', () => {
  for (const lat of [-70, 0, 37.5, 80]) {
    const road = [{ steps: 21 }];
    const withBulge = (eastM) =>
      Array.from({ length: 21 }, (_, i) => [0, eastM * (1 - Math.abs(i - 10) / 10)]);
    const cornersWith = (eastM) =>
      savedPath(drive({ lat, lng: 10 }, road, withBulge(eastM))).length;
    assert.deepEqual([cornersWith(4.9), cornersWith(5.1)], [2, 3]);
  }
});

test('a cached first fix, a leap and a late delivery leave the path as it was', () => {
  const points = drive(SEOUL, [{ steps: 30 }, { turn: 90, steps: 30 }]);
  const cached = { ...points[0], ...moved(SEOUL, -9000), at: 0 };
  const leap = { ...points[10], ...moved(points[10], 0, 3000), at: points[10].at + 1000 };
  assert.deepEqual(
    savedPath([...points.slice(20), leap, cached, ...points.slice(0, 20)]),
    savedPath(points)
  );
  assert.deepEqual(savedPath([]), []);
});

test('200 m and 2 stops are just enough to save', () => {
  assert.deepEqual(recordingFaults({ lengthM: 200, stopCount: 2 }), []);
  assert.deepEqual(recordingFaults({ lengthM: 199.9, stopCount: 1 }), [
    'path_too_short',
    'too_few_stops',
  ]);
});

const stopsAt = (...norths) => norths.map((north) => moved(SEOUL, north));

test('an old stop is matched with the nearest new one within 100 m', () => {
  assert.deepEqual(matchStops(stopsAt(0, 1000, 2000), stopsAt(-60, 20, 1099, 2101)), [1, 2, null]);
});

test('a place that is passed twice is matched pass by pass', () => {
  assert.deepEqual(matchStops(stopsAt(500, 2000, 510), stopsAt(512, 2000, 498)), [0, 1, 2]);
});
