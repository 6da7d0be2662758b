import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startRide } from './support/ride.js';

const MOVING = { speedMps: 10 };

test('the first stop is approached at 500 m, once', () => {
  const ride = startRide().drive(495);
  assert.equal(ride.story(), '');
  ride.drive(505).drive(300).drive(700);
  assert.equal(ride.story(), 'approaching A');
  assert.equal(ride.event('approaching', 'A').distanceM, 495);
});

test('a stop arrives inside its radius and departs 30 m beyond, which approaches the next', () => {
  const ride = startRide().drive(949);
  assert.equal(ride.stops(), 'approaching pending pending');
  assert.equal(ride.drive(951).stops(), 'arrived pending pending');
  assert.equal(ride.halt().drive(1079).stops(), 'arrived pending pending');
  assert.deepEqual([ride.track().currentStopId, ride.track().nextStopId], ['A', 'B']);
  assert.equal(ride.drive(1081).stops(), 'departed approaching pending');
  assert.equal(ride.event('departed', 'A').at, ride.time);
});

test("both distances follow the stop's own radius", () => {
  const ride = startRide();
  ride.plan.stops[0].radiusM = 120;
  assert.equal(ride.drive(885).halt().drive(1149).stops(), 'arrived pending pending');
  assert.equal(ride.drive(1151).riders(), 'boarded expected expected');
});

for (const speedMps of [null, 0, 10]) {
  test(`three fixes, 400 m and 5 s apart, give their events at once with speed ${speedMps}`, () => {
    const ride = startRide();
    assert.equal(ride.fix(600, 0, { speedMps }).stops(), 'approaching pending pending');
    assert.equal(ride.fix(1000, 0, { speedMps }).stops(), 'arrived pending pending');
    assert.equal(ride.fix(1400, 0, { speedMps }).stops(), 'departed approaching pending');
  });
}

test('where circles overlap, the next stop arrives before the last is departed', () => {
  const ride = startRide({ stops: [1000, 1060] })
    .drive(1000)
    .halt()
    .drive(1060)
    .halt();
  assert.equal(ride.stops(), 'arrived arrived');
  assert.equal(ride.drive(1100).riders(), 'boarded expected');
  assert.equal(ride.drive(1200).riders(), 'boarded boarded');
});

test('driving through boards nobody, and skips a stop only if a student is expected', () => {
  const ride = startRide({ riders: 'AC' });
  ride.mark('c', 'absent');
  assert.equal(ride.drive(3200).stops(), 'skipped departed departed');
  assert.equal(ride.riders(), 'expected absent');
});

test('driving through a stop with a small radius boards nobody either, and halting there does', () => {
  const ride = startRide();
  for (const stop of ride.plan.stops) stop.radiusM = 25;
  ride.drive(10).drive(2010).halt().drive(2210);
  assert.equal(ride.riders(), 'expected boarded expected');
});

test('the stop beyond one where nobody waits is approached at 500 m, though that one is left out', () => {
  const bypass = (riders) =>
    startRide({ stops: [1000, [2000, 900], 3000], riders })
      .drive(1000)
      .halt()
      .drive(2490);
  assert.equal(bypass('AC').stops(), 'departed approaching pending');
  assert.equal(bypass('ABC').drive(2900).stops(), 'departed approaching pending');

  const ride = bypass('AC').drive(2510);
  assert.equal(ride.stops(), 'departed approaching approaching');
  assert.match(
    ride.drive(3000).halt().story(),
    /approaching B, approaching C, skipped B, arrived C$/
  );
});

test('after a silence at a stop, it was left when last seen, and the next waits for its 500 m', () => {
  const ride = startRide().drive(1000).halt();
  const lastSeenAt = ride.time;
  ride
    .wait(50 * 60_000)
    .fix(1300)
    .drive(1490);
  assert.equal(ride.event('departed', 'A').at, lastSeenAt);
  assert.equal(ride.stops(), 'departed pending pending');
  assert.equal(ride.drive(1510).stops(), 'departed approaching pending');
});

const WEAKER_EVIDENCE = {
  'a moment under 15 km/h': (ride) => ride.drive(990).drive(1010, 0, 4),
  'a gap of over 10 s': (ride) => ride.drive(980).fix(1040, 0, { ...MOVING, afterMs: 11_000 }),
  'only two fixes inside': (ride) => ride.drive(930).fix(980, 0, MOVING).fix(1040, 0, MOVING),
};
for (const [name, pass] of Object.entries(WEAKER_EVIDENCE)) {
  test(`with ${name}, the bus may have stopped, and the stop is served`, () => {
    assert.equal(pass(startRide()).drive(1200).riders(), 'boarded expected expected');
  });
}

test("the driver's End Trip departs the stop at hand, and skips those never reached", () => {
  const ride = startRide().drive(1000).end();
  assert.equal(ride.stops(), 'departed skipped skipped');
  assert.equal(ride.riders(), 'boarded expected expected');
});

test('any other ending invents no boarding', () => {
  assert.equal(startRide().drive(1000).halt().end(false).riders(), 'expected expected expected');
});

test('End Trip just past a stop that was driven through does not serve it', () => {
  assert.equal(startRide().drive(1070).end().stops(), 'skipped skipped skipped');
});

test('the route is finished when its last stop is reached', () => {
  const ride = startRide({ stops: [1000] }).drive(940);
  assert.equal(ride.track().finishedAt, null);
  assert.equal(ride.drive(960).track().finishedAt, ride.time);
});
