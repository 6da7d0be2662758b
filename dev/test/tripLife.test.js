import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, place, serve, shareSite } from './support/onTheRoad.js';

const signIn = shareSite();
const notified = (phone) => phone.state().shown.map(({ id }) => id.split('-')[0]);

const parkAtLastStop = async (routeOptions) => {
  const world = await signIn(routeOptions);
  await world.start();
  world.phone.set({ screenOn: false });
  world.phone.drive(serve(...world.route.stops));
  await world.phone.driveToEnd();
  return world;
};

test('a forgotten trip reminds 5 minutes after its last stop, and ends at 30', async () => {
  const { phone, read } = await parkAtLastStop({ riders: [1, 0] });
  await phone.advance(4 * MINUTE);
  assert.deepEqual(notified(phone), []);
  await phone.advance(25 * MINUTE);
  assert.deepEqual([notified(phone), phone.state().tracking], [['reminder'], true]);
  await phone.advance(MINUTE);
  assert.deepEqual([notified(phone), phone.state().tracking], [['reminder', 'stopped'], false]);
  assert.equal((await read()).endedBy, 'phone');
});

for (const direction of ['pickup', 'dropoff']) {
  test(`a ${direction} that may carry a child runs on until 4 hours, and invents no result`, async () => {
    const { phone, handset, read, students } = await parkAtLastStop({ direction });
    phone.set({ airplane: true });
    await phone.advance(230 * MINUTE);
    assert.deepEqual([notified(phone), phone.state().tracking], [['reminder', 'reminder'], true]);
    await phone.advance(10 * MINUTE);
    assert.equal(phone.state().tracking, false);

    phone.set({ airplane: false });
    await handset.act(({ trips }) => trips.flush());
    const { startedAt, endedAt, progress } = await read();
    assert.equal(Date.parse(endedAt) - Date.parse(startedAt), 240 * MINUTE);
    assert.equal(progress.boardings[students[1].id].status, 'expected');
  });
}

test('a start that the server refuses later stops tracking, and says why', async () => {
  const { phone, handset, start, director, route, site } = await signIn();
  phone.set({ airplane: true });
  await start();
  await director.patch(`/routes/${route.id}`, { driverId: (await site.newDriver(director)).id });
  phone.set({ screenOn: false, airplane: false });
  await phone.advance(MINUTE);

  const { trip, problems, queued } = handset.view();
  assert.deepEqual([trip.endedBy, problems[0].code, queued], ['refused', 'not_found', 0]);
  assert.deepEqual([notified(phone), phone.state().tracking], [['stopped'], false]);
});

test('a trip started offline adopts the students that the server had', async () => {
  const { phone, handset, start, director, route } = await signIn();
  phone.set({ airplane: true });
  await start();
  phone.drive(serve(...route.stops));
  await phone.driveToEnd();
  const { id } = await director.post('/students', {
    name: '새 학생',
    stopIds: [route.stops[0].id],
    guardians: [],
  });
  phone.set({ airplane: false });
  await phone.advance(1000);
  assert.equal(handset.view().boardings[id].status, 'boarded');
});

for (const accuracyM of [8, 200]) {
  test(`with the screen off and fixes good to ${accuracyM} m, a director's end stops the phone`, async () => {
    const { phone, handset, start, director } = await signIn();
    await start();
    phone.set({ screenOn: false, accuracyM });
    await phone.advance(MINUTE);
    await director.post(`/trips/${handset.view().trip.id}/end`, { endedAt: new Date() });
    await phone.advance(MINUTE);
    assert.deepEqual([handset.view().trip.endedBy, phone.state().tracking], ['director', false]);
  });
}

test('the chip names each cause, and a task gone silent is started again', async () => {
  const { phone, handset, start } = await signIn();
  await start();
  const linkAfter = async (change) => {
    phone.set(change);
    await phone.advance(MINUTE);
    return handset.view().link;
  };
  assert.equal(handset.view().link, 'starting');
  assert.equal(await linkAfter({ accuracyM: 90 }), 'weak_gps');
  assert.equal(await linkAfter({ accuracyM: 8, airplane: true }), 'offline');
  assert.equal(await linkAfter({ airplane: false, servicesOn: false }), 'location_off');
  assert.equal(await linkAfter({ servicesOn: true, precise: false }), 'permission_lost');
  assert.equal(await linkAfter({ precise: true }), 'sending');
  phone.faults.once('silentTask');
  assert.equal(await linkAfter({}), 'sending');
  assert.equal(phone.faults.happened.silentTask, 1);
});

test('a recording that outran the queue keeps its whole path', async () => {
  const { phone, handset, route, director } = await signIn();
  phone.set({ airplane: true });
  await handset.act(({ trips }) => trips.startRecording({ route }));
  for (const to of [place(0, 2000), place(130_000, 2000)]) {
    phone.set({ screenOn: false });
    phone.drive([{ to, speedMps: 25 }]);
    await phone.driveToEnd();
    await handset.act(({ trips }) => trips.markStop());
  }
  await handset.end();
  assert.equal(handset.view().queued, 5000);
  await handset.act(({ trips }) => trips.saveRecording());
  phone.set({ airplane: false });
  await phone.advance(1000);
  const [{ distanceM }] = await director.get('/recordings');
  assert.ok(Math.abs(distanceM - 132_000) < 60, `${distanceM} m`);
});
