import assert from 'node:assert/strict';
import { test } from 'node:test';

import { place } from './support/recorder.js';
import { bearingDeg, distanceM, flatMetres, pathLengthM } from '../src/geo.js';
import { decodePath, encodePath } from '../src/path.js';
import { fitView } from '../src/viewport.js';

const assertNear = (actual, expected, within = 0.5) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not about ${expected}`);

test('distance is the great circle, also across the date line and to the antipode', () => {
  assert.equal(distanceM(place(0), place(0)), 0);
  assertNear(distanceM(place(0), place(300, 400)), 500);
  assertNear(distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }), 111_195);
  assertNear(distanceM({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 }), 556);
  assertNear(distanceM({ lat: 37.5, lng: 127 }, { lat: -37.5, lng: -53 }), 20_015_087, 1);
});

test("a path's length counts the way back too", () => {
  assert.equal(pathLengthM([]), 0);
  assert.equal(pathLengthM([place(5)]), 0);
  assertNear(pathLengthM([place(0), place(100), place(0)]), 200);
});

test('a bearing runs clockwise from north', () => {
  const towards = [place(100), place(100, 100), place(0, 100), place(-100), place(0, -100)];
  assert.deepEqual(
    towards.map((to) => Math.round(bearingDeg(place(0), to))),
    [0, 45, 90, 180, 270]
  );
});

test('the flat map takes the short way across the date line', () => {
  assertNear(flatMetres({ lat: 0, lng: 179.999 })({ lat: 0, lng: -179.999 }).x, 222.4);
});

test('a path survives its polyline to within a metre', () => {
  const places = [place(0), place(123.4, -56.7), { lat: -33.865143, lng: -70.209901 }];
  const decoded = decodePath(encodePath(places));
  places.forEach((original, i) => assertNear(distanceM(original, decoded[i]), 0, 1));
  assert.deepEqual(decodePath(null), []);
});

test('a view fits its places inside the padding, north up and true to scale', () => {
  const frame = { width: 300, height: 500, padding: { top: 100, bottom: 200 } };
  const { toScreen, scale } = fitView([place(0), place(2000, 1000)], frame);
  const spotOf = (at) => Object.values(toScreen(at)).map(Math.round);
  assertNear(scale, 0.1, 0.001);
  assert.deepEqual(spotOf(place(0)), [100, 300]);
  assert.deepEqual(spotOf(place(2000, 1000)), [200, 100]);
});

test('a lone place stands in the middle, with some streets around it', () => {
  const { toScreen, scale } = fitView([place(0)], { width: 200, height: 200, padding: {} });
  assert.deepEqual(toScreen(place(0)), { x: 100, y: 100 });
  assert.equal(scale, 0.5);
});
