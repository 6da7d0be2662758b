import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planOf, startRide } from './support/ride.js';
import { UNDO_WINDOW_MS } from '../src/limits.js';
import { startProgress, summarise, unresolvedStudents } from '../src/progress.js';

const serve = (ride, north = 1000) =>
  ride
    .drive(north)
    .halt()
    .drive(north + 90);
const oneStop = (options) => startRide({ stops: [1000], ...options }).drive(900);

for (const [direction, status] of [
  ['pickup', 'boarded'],
  ['dropoff', 'alighted'],
]) {
  test(`leaving a stop of a ${direction} makes its student ${status}`, () => {
    const ride = serve(oneStop({ direction }));
    assert.deepEqual(ride.progress().boardings.a, {
      status,
      source: 'auto',
      markedBy: null,
      at: ride.time,
    });
  });
}

for (const status of ['absent', 'not_boarded', 'boarded']) {
  test(`automation never overwrites the mark ${status}`, () => {
    const ride = oneStop();
    const marked = ride.mark('a', status).progress.boardings.a;
    assert.deepEqual(marked, { status, source: 'driver', markedBy: 'driver', at: ride.time });
    assert.deepEqual(serve(ride).end().progress().boardings.a, marked);
  });
}

test('a driver can undo for exactly two minutes, and then only the director can', () => {
  const ride = startRide();
  ride.mark('a', 'absent');
  ride.mark('b', 'absent');
  assert.equal(ride.wait(UNDO_WINDOW_MS).mark('a', 'expected').refusal, undefined);
  assert.equal(ride.wait(1).mark('b', 'expected').refusal, 'late_undo');
  assert.equal(ride.mark('b', 'boarded').refusal, 'late_undo');
  assert.equal(ride.riders(), 'expected absent expected');
  ride.mark('b', 'boarded', 'director');
  assert.equal(ride.riders(), 'expected boarded expected');
});

test('marking the same again changes nothing, and does not renew the window', () => {
  const ride = oneStop();
  ride.mark('a', 'absent');
  assert.deepEqual(ride.wait(UNDO_WINDOW_MS).mark('a', 'absent').changes, []);
  assert.equal(ride.wait(1).mark('a', 'expected').refusal, 'late_undo');
});

test('undo after the stop was served applies the automatic result, once', () => {
  const ride = oneStop();
  ride.mark('a', 'absent');
  const servedAt = serve(ride).time;
  const [{ from, status, source, at }] = ride.wait(5000).mark('a', 'expected').changes;
  assert.deepEqual([from, status, source, at], ['absent', 'boarded', 'auto', servedAt]);
  assert.deepEqual(ride.mark('a', 'expected').changes, []);
});

test('undo after the stop was only driven through boards nobody, until the bus comes back', () => {
  const ride = oneStop();
  ride.mark('a', 'absent');
  ride.drive(1200).mark('a', 'expected');
  assert.equal(ride.riders(), 'expected');
  assert.equal(serve(ride).riders(), 'boarded');
});

test('a driver can correct an automatic result at any time', () => {
  const ride = serve(oneStop());
  ride.wait(10 * UNDO_WINDOW_MS).mark('a', 'not_boarded');
  assert.equal(ride.riders(), 'not_boarded');
});

test("a driver cannot change the director's mark", () => {
  const ride = oneStop();
  ride.mark('a', 'absent', 'director');
  assert.equal(ride.mark('a', 'expected').refusal, 'late_undo');
});

test('a mark for a stranger, or against the direction, is refused', () => {
  assert.equal(oneStop().mark('z', 'absent').refusal, 'unknown_student');
  assert.equal(oneStop().mark('a', 'alighted').refusal, 'wrong_direction');
  assert.equal(oneStop({ direction: 'dropoff' }).mark('a', 'boarded').refusal, 'wrong_direction');
});

test("a trip starts with the day's absences", () => {
  const plan = planOf();
  const unresolved = unresolvedStudents(plan, startProgress(plan, ['b'], 0));
  assert.deepEqual(
    unresolved.map(({ id }) => id),
    ['a', 'c']
  );
});

test('the summary counts a skipped stop, and a boarding confirmed there by hand', () => {
  const ride = serve(startRide({ stops: [1000, 2000, 3000, 4000, 5000] })).drive(2200);
  ride.mark('b', 'boarded');
  ride.mark('c', 'absent');
  ride.mark('d', 'not_boarded');
  assert.deepEqual(summarise(ride.plan, ride.progress()), {
    stopsDone: 1,
    stopsSkipped: 1,
    boarded: 2,
    alighted: 0,
    absent: 1,
    notBoarded: 1,
    unresolved: 1,
  });
});
