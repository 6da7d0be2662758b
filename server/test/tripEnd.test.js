import { ABANDON_AFTER_MS } from '@majung/rules/limits';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startWatchedBus } from './support/notices.js';
import { openSite } from './support/site.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

let site;
before(async () => (site = await openSite()));
after(() => site.close());

const atFirstStop = async (options) => {
  const bus = await startWatchedBus(site, options);
  await bus.drive(1000).halt().upload();
  return bus;
};

const afterJobs = async (bus, ms) => {
  bus.pass(ms);
  await site.runJobs();
  return (await bus.look()).trip;
};

test("the driver's End Trip serves the stop at hand, once, and keeps the seat check", async () => {
  const bus = await atFirstStop();
  const endedAt = bus.now();
  await Promise.all([bus.end(), bus.end()]);
  await bus.wait(MINUTE).end({ seatsChecked: false });
  const { trip, stops, riders } = await bus.look();
  assert.deepEqual(
    [trip.state, trip.endedBy, trip.endedAt, trip.seatsChecked],
    ['ended', 'driver', endedAt, true]
  );
  assert.deepEqual([stops, riders], [['departed', 'skipped', 'skipped'], ['boarded']]);
  assert.equal((await bus.told(0)).filter((kind) => kind === 'boarded').length, 1);
});

const ENDINGS = {
  director: (bus) => bus.end({ seatsChecked: null }, bus.director),
  phone: (bus) => bus.end({ seatsChecked: null, automatic: true }),
  server: (bus) => afterJobs(bus, ABANDON_AFTER_MS + MINUTE),
};
for (const [endedBy, end] of Object.entries(ENDINGS)) {
  test(`an ending by the ${endedBy} drops nobody off, and alerts the director`, async () => {
    const bus = await atFirstStop({ direction: 'dropoff' });
    assert.equal((await end(bus)).endedBy, endedBy);
    assert.deepEqual(await bus.alerts(), [['may_be_aboard', 0]]);
    const trip = await bus.end();
    assert.deepEqual(
      [trip.endedBy, trip.seatsChecked, trip.boardings[0].status],
      [endedBy, true, 'expected']
    );
  });
}

test("points from before the driver's end are kept as history, and later ones are not", async () => {
  const bus = await startWatchedBus(site);
  await bus.drive(1000).halt().drive(1200).end();
  const { state, rejected } = await bus.fix(1200, 0, { afterMs: 1 }).upload();
  assert.deepEqual([state, rejected], ['ended', [{ seq: bus.seq, reason: 'after_end' }]]);
  assert.equal((await bus.seqs()).length, bus.seq - 1);
  assert.deepEqual((await bus.look()).trip.events, []);
});

for (const days of [0, -1, 1]) {
  test(`a director's end parts the points rightly on a phone ${days} days ahead`, async () => {
    const bus = await atFirstStop({ clockAheadMs: days * DAY });
    const { seq: lastBefore } = bus.drive(1500);
    bus.pass(1000);
    await bus.end({ endedAt: new Date(site.clock.now()) }, bus.director);
    const { state, endedBy } = await bus.wait(15_000).drive(2000).upload();
    assert.deepEqual([state, endedBy], ['ended', 'director']);
    assert.equal((await bus.seqs()).length, lastBefore);
  });
}

test('a trip is abandoned 6 hours after its last point, and its queue is still taken', async () => {
  const bus = await startWatchedBus(site);
  assert.equal((await afterJobs(bus, ABANDON_AFTER_MS - MINUTE)).state, 'active');
  await bus.fix(0).upload();
  const mark = bus.fix(20).markBody(0, 'absent');
  assert.equal((await afterJobs(bus, ABANDON_AFTER_MS - MINUTE)).state, 'active');
  assert.equal((await afterJobs(bus, 2 * MINUTE)).state, 'abandoned');

  assert.equal((await bus.driver.post(`${bus.path}/marks`, mark)).status, 'absent');
  assert.equal((await bus.upload()).state, 'abandoned');
  assert.deepEqual(await bus.seqs(), [1, 2]);
});

test('after 30 days every place is erased, and the events, boardings and distance stay', async () => {
  const bus = await atFirstStop();
  const kept = ({ events, boardings, stops, distanceM }) => ({
    events,
    boardings,
    stops,
    distanceM,
  });
  const ended = await bus.fix(1000).end();
  await afterJobs(bus, 30 * DAY - MINUTE);
  assert.equal((await bus.seqs()).length, bus.seq - 1);

  const erased = await afterJobs(bus, 2 * MINUTE);
  assert.deepEqual(kept(erased), kept(ended));
  assert.doesNotMatch(JSON.stringify({ ...erased, plan: null }), /"lat"/);
  assert.deepEqual((await bus.upload()).rejected, [{ seq: bus.seq, reason: 'erased' }]);
  assert.deepEqual(await bus.seqs(), []);
});
