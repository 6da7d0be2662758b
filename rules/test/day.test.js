import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clockTimeIn, dayIn, weekdayOf } from '../src/day.js';

const inZone = (zone, iso) =>
  `${dayIn(zone, Date.parse(iso))} ${clockTimeIn(zone, Date.parse(iso))}`;

test("the day turns at the academy's midnight, which is 00:00", () => {
  assert.equal(inZone('Asia/Seoul', '2026-12-31T14:59:59.999Z'), '2026-12-31 23:59');
  assert.equal(inZone('Asia/Seoul', '2026-12-31T15:00:00Z'), '2027-01-01 00:00');
  assert.equal(inZone('America/Los_Angeles', '2027-01-01T07:59:00Z'), '2026-12-31 23:59');
});

test('clocks follow summer time', () => {
  assert.equal(inZone('America/New_York', '2027-03-14T06:59:00Z'), '2027-03-14 01:59');
  assert.equal(inZone('America/New_York', '2027-03-14T07:00:00Z'), '2027-03-14 03:00');
});

test('the week runs from Monday, 1, to Sunday, 7', () => {
  assert.deepEqual(['2027-03-01', '2027-03-06', '2027-03-07'].map(weekdayOf), [1, 6, 7]);
});
