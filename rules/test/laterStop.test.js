import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { startRide } from './support/ride.js';

// North past A and B, and back down the other side of the road to C.
const OUT_AND_BACK = { stops: [500, 2000, [1200, 20]], path: [0, 2000, [2000, 20], [0, 20]] };
// Three sides of a long block. The short cut from A to C is 400 m, and the way through B 4 km.
const HORSESHOE = { stops: [500, [2500, 200], [500, 400]], path: [0, 2500, [2500, 400], [0, 400]] };
const LOOP = { stops: [1000, [1000, 1000], 0], path: [0, 1000, [1000, 1000], [0, 1000], 0] };
const STRAIGHT = { stops: [1000, 2000, 3000], path: [0, 3200] };

const goAround = (ride, north) =>
  ride
    .drive(north - 300)
    .drive(north - 200, 200)
    .drive(north + 200, 200)
    .drive(north + 300);

for (const hasPath of [false, true]) {
  const start = ({ stops, path }) => startRide({ stops, path: hasPath ? path : null }).fix(0);

  describe(hasPath ? 'with a recorded path' : 'without a recorded path', () => {
    test('a red light across the road from a later stop is no arrival', () => {
      const ride = start(OUT_AND_BACK).drive(500).halt().drive(1200).halt(90_000).drive(1700);
      assert.equal(ride.stops(), 'departed approaching pending');
      assert.equal(ride.drive(2000).halt().drive(1400, 20).riders(), 'boarded boarded expected');
      assert.equal(ride.drive(1200, 20).halt().drive(1000, 20).riders(), 'boarded boarded boarded');
    });

    test('standing where a loop starts and ends arrives only at the end', () => {
      const ride = start(LOOP).halt(600_000).drive(300);
      assert.equal(ride.story(), '');
      ride.drive(1000).halt().drive(1000, 1000).halt().drive(0, 1000).drive(0);
      assert.equal(ride.stops(), 'departed departed arrived');
    });

    test('a bus from the garage may call at the last stop before it begins', () => {
      const ride = start({ stops: [2000, 3000, 600], path: [600, 3000, 600] });
      assert.equal(ride.drive(600).halt(300_000).drive(2000).stops(), 'arrived pending pending');
    });

    test('a stop left out is skipped when a later one is served, and the trip goes on', () => {
      const ride = goAround(start(STRAIGHT), 1000).drive(2000).halt(10_000);
      assert.equal(ride.stops(), 'skipped arrived pending');
      assert.equal(ride.drive(3000).halt().drive(3200).riders(), 'expected boarded boarded');
    });

    test('a later stop needs a halt of 10 s', () => {
      const ride = goAround(start(STRAIGHT), 1000).drive(2000).halt(5000).drive(2300);
      assert.equal(ride.stops(), 'approaching pending pending');
    });

    test('a short cut far shorter than the route still reaches a later stop', () => {
      const ride = start(HORSESHOE).drive(500).halt().drive(500, 400).halt().drive(200, 400);
      assert.equal(ride.stops(), 'departed skipped departed');
    });

    test('an unsure halt counts, with its own times, once the bus has turned away', () => {
      const ride = start(OUT_AND_BACK).drive(500).halt().drive(1200).drive(1200, 20).halt();
      assert.equal(ride.stops(), 'departed approaching pending');
      const leftAt = ride.drive(1115, 20).time;
      assert.equal(ride.drive(800, 20).stops(), 'departed skipped departed');
      assert.equal(ride.progress().boardings.c.at, leftAt);
    });

    test("the driver's End Trip settles an unsure halt, and no other ending does", () => {
      const halted = () => start(OUT_AND_BACK).drive(500).halt().drive(1200).halt();
      assert.equal(halted().end().riders(), 'boarded expected boarded');
      assert.equal(halted().end(false).riders(), 'boarded expected expected');
    });

    test('halting at a skipped stop reopens it, with no second approach', () => {
      const ride = start(STRAIGHT).drive(1300).drive(700);
      assert.equal(ride.stops(), 'skipped approaching pending');
      assert.equal(
        ride.drive(1000).halt().drive(1200).story(),
        'approaching A, arrived A, skipped A, approaching B, arrived A, departed A'
      );
      assert.equal(ride.riders(), 'boarded expected expected');
    });

    test('a halt that serves another stop reopens nothing', () => {
      const ride = start({ ...OUT_AND_BACK, stops: [1200, 2000, [1200, 20]] });
      ride.drive(2000).halt().drive(1200, 20).halt().drive(900, 20);
      assert.equal(ride.stops(), 'skipped departed departed');
    });
  });
}

test('the recorded path shows that a road which turns away still leads to the next stop', () => {
  const path = [0, 1200, [1200, 900], [2000, 900], 2000, [1200, 20]];
  const ride = startRide({ ...OUT_AND_BACK, path });
  ride.drive(500).halt().drive(1200).halt().drive(1200, 900).drive(2000, 900).drive(2000);
  assert.equal(ride.stops(), 'departed arrived pending');
});
