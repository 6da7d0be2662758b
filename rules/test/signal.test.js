import assert from 'node:assert/strict';
import { test } from 'node:test';

import { place } from './support/recorder.js';
import { startRide } from './support/ride.js';

const standAtStop = () => startRide().fix(0).drive(1000).halt();

const DOUBTFUL = {
  'whose accuracy circle reaches the stop': [1090, 0, { accuracyM: 45, speedMps: 10 }],
  'that leaps while the phone says it is standing': [1150, 0, { speedMps: 0 }],
  'that leaps further than its speed explains': [1100, 0, { speedMps: 2, afterMs: 3000 }],
  'from a cell tower': [1200, 0, { accuracyM: 40, speedMps: null }],
};
for (const [name, fix] of Object.entries(DOUBTFUL)) {
  test(`one fix ${name} is no departure, and the next decides`, () => {
    assert.equal(
      standAtStop()
        .fix(...fix)
        .stops(),
      'arrived pending pending'
    );
    assert.equal(
      standAtStop()
        .fix(...fix)
        .fix(1000)
        .halt()
        .stops(),
      'arrived pending pending'
    );
    assert.equal(
      standAtStop()
        .fix(...fix)
        .fix(...fix)
        .stops(),
      'departed approaching pending'
    );
  });
}

test('a stray fix inside the next stop is no arrival', () => {
  const ride = startRide().drive(800).halt().fix(1000).fix(800).halt();
  assert.equal(ride.story(), 'approaching A');
});

test('an impossible position moves neither the bus nor the distance', () => {
  const ride = standAtStop();
  const before = ride.track();
  assert.deepEqual(ride.fix(50_000).fix(50_010).track(), before);
  assert.equal(ride.fix(1000).track().distanceM, 1000);
});

test('a wrong first fix is outvoted, and adds no distance', () => {
  const ride = startRide().fix(90_000).fix(0).fix(0).drive(1000);
  assert.equal(ride.stops(), 'arrived pending pending');
  assert.equal(ride.track().distanceM, 1000);
});

test('a wrong first fix inside a stop boards nobody', () => {
  assert.equal(startRide().fix(1000).fix(-9000).halt().riders(), 'expected expected expected');
});

for (const speedMps of [0, null]) {
  test(`ten minutes of noise at rest, with speed ${speedMps}, move nothing`, () => {
    const ride = startRide().fix(0, 0, { speedMps });
    for (let i = 0; i < 120; i += 1)
      ride.fix(12 * Math.sin(i * 1.7), 12 * Math.sin(i * 2.9), { speedMps });
    const { position, distanceM } = ride.track();
    assert.deepEqual(position, { ...place(0), headingDeg: null, at: ride.time });
    assert.equal(distanceM, 0);
  });
}

test('a phone without speeds or headings still gives the distance and the direction', () => {
  const ride = startRide();
  for (let east = 0; east <= 1000; east += 20) ride.fix(0, east, { speedMps: null });
  assert.equal(ride.track().distanceM, 1000);
  assert.equal(ride.track().position.headingDeg, 90);
});

test('a late fix is history, and changes nothing', () => {
  const ride = standAtStop();
  const before = ride.progress();
  assert.deepEqual(ride.fix(800, 0, { speedMps: 10, late: true }).progress(), before);
});
