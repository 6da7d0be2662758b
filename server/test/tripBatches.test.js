import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createBus } from './support/bus.js';
import { openSite, place } from './support/site.js';
import { STOPS, anyDrive, play } from '../../rules/test/support/anyDrive.js';

let site;
before(async () => (site = await openSite()));
after(() => site.close());

/** The ways to send one batch, given what sends it to one server process and to the other. */
const WAYS = {
  once: (here) => here(),
  repeated: (here, there) => here().then(there),
  raced: (here, there) => Promise.all([here(), there()]),
  racedTwice: (here, there) => Promise.all([here(), there(), here()]),
};

const anyCut = fc.record({
  size: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 9, max: 60 })),
  overlap: fc.nat(3),
  way: fc.constantFrom(...Object.keys(WAYS)),
  first: fc.nat(1),
});

/** All that a trip has come to, with its times counted from its start. */
const outcomeOf = async (bus) => {
  const { startedAt, events, boardings, stops, distanceM } = await bus.end();
  const timed = ({ tripId, at, ...rest }) => ({
    ...rest,
    at: at && Date.parse(at) - Date.parse(startedAt),
  });
  const notices = await bus.director.get(`${bus.path}/notifications`);
  return {
    ...{ stops, distanceM, events: events.map(timed), boardings: boardings.map(timed) },
    // Whether an approach is still worth telling does depend on what came with it.
    notices: notices
      .filter(({ kind }) => kind !== 'approaching')
      .map(({ studentId, kind }) => [studentId, kind]),
    seqs: await bus.seqs(),
  };
};

test('however a drive is cut, repeated and raced on two processes, it comes to the same', async () => {
  const world = await site.newRoute({
    stops: STOPS.map((north) => place(north)),
    riders: [2, 1, 1, 0, 1],
  });
  const drivers = [world.driver, world.driver.at((await site.spawnServer()).url)];
  let told = 0;

  const drive = async (moves, cuts) => {
    const bus = createBus(site, world);
    await bus.start();
    const points = play(bus, moves).batch();
    for (let i = 0, sent = 0; sent < points.length; i += 1) {
      const { size, overlap, way, first } = cuts[i % cuts.length];
      const batch = points.slice(Math.max(0, sent - overlap), sent + size);
      const sendTo = (n) => () => drivers[n].post(`${bus.path}/points`, batch);
      await WAYS[way](sendTo(first), sendTo(1 - first));
      sent += size;
    }
    return outcomeOf(bus);
  };

  const comesToTheSame = async (moves, cuts) => {
    const whole = await drive(moves, [{ size: Infinity, overlap: 0, way: 'once', first: 0 }]);
    assert.deepEqual(await drive(moves, cuts), whole);
    told += whole.notices.length;
  };
  await fc.assert(fc.asyncProperty(anyDrive, fc.array(anyCut, { minLength: 1 }), comesToTheSame), {
    seed: 1,
    numRuns: 30,
  });
  assert.ok(told > 30, 'the drives have to board someone');
});
