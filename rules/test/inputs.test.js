import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toPoint } from '../src/fix.js';
import { instant, pathPolyline, place, signInInput, userText, uuid } from '../src/inputs.js';
import { encodePath } from '../src/path.js';

const assertRefuses = (schema, values) =>
  assert.deepEqual(
    values.filter((value) => schema.safeParse(value).success),
    []
  );

test('text is composed and trimmed, and counted in characters', () => {
  assert.equal(userText(2).parse(` ${'민준'.normalize('NFD')}\n`), '민준');
  assert.equal(userText(2).parse('🚌🚌'), '🚌🚌');
  assertRefuses(userText(2), ['', ' ', '\u200b', '김민준', 'a\0', 'a\ud800', 7, null]);
});

test('a sign-in takes a pasted number and PIN, and keeps leading zeros', () => {
  const phone = '01012345678';
  const pasted = { phone: '+82 10-1234-5678', pin: ' ００１２３４ ' };
  assert.deepEqual(signInInput.parse(pasted), { phone, pin: '001234' });
  assertRefuses(signInInput, [
    ...['12345', '1234567', '12345a', 123456].map((pin) => ({ phone, pin })),
    { phone: '02-123-4567', pin: '123456' },
  ]);
});

test('an id is a UUID, in lower case', () => {
  const id = '7b0c1d52-3f4e-4a6b-9c8d-0e1f2a3b4c5d';
  assert.equal(uuid.parse(id.toUpperCase()), id);
  assertRefuses(uuid, ['', id.slice(1), `${id}'`]);
});

test('a time needs its offset, a real day and a likely year', () => {
  assert.equal(instant.parse('2027-03-02T15:30:00+09:00'), Date.UTC(2027, 2, 2, 6, 30));
  assertRefuses(instant, [
    '2027-03-02T15:30:00',
    '2027-02-30T00:00:00Z',
    '9999-01-01T00:00:00Z',
    '1969-12-31T00:00:00Z',
    0,
  ]);
});

test('places and paths lie on Earth', () => {
  const seoul = { lat: 37.5, lng: 127 };
  const path = encodePath([seoul, { lat: -90, lng: -180 }]);
  assert.equal(pathPolyline.parse(path), path);
  assertRefuses(place, [
    { lat: 91, lng: 0 },
    { lat: 0, lng: -181 },
    { lat: '37', lng: 127 },
    { lat: NaN, lng: 0 },
  ]);
  assertRefuses(pathPolyline, [
    '',
    '한글',
    path.slice(0, -1),
    encodePath([{ lat: 127, lng: 37.5 }]),
    '??'.repeat(50_001),
  ]);
});

test('a negative or impossible speed or heading is unknown, and the fix is kept', () => {
  const read = (speedMps, headingDeg) => {
    const point = toPoint({ lat: 37.5, lng: 127, accuracyM: 5, speedMps, headingDeg }, 1, 0);
    return [point.lat, point.speedMps, point.headingDeg];
  };
  assert.deepEqual(read(8.126, 360), [37.5, 8.13, 0]);
  assert.deepEqual(read(1e-60, 0), [37.5, 0, 0]);
  for (const bad of [-1, 361, NaN, '5', undefined])
    assert.deepEqual(read(bad, bad), [37.5, null, null]);
});
