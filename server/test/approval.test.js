import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { createBus } from './support/bus.js';
import { record } from './support/recording.js';
import { refusal } from './support/refusal.js';
import { openSite, place } from './support/site.js';

let site;
before(async () => (site = await openSite()));
after(() => site.close());

/** A route with stops at 1, 2 and 3 km, and a recording that waits for its director. */
const pending = async (recorded, routeOptions) => {
  const world = await site.newRoute(routeOptions);
  const { director, route, students } = world;
  const drive = await record(site, world, recorded);
  const path = `/recordings/${(await drive.save()).id}`;
  const routeNow = () => director.get(`/routes/${route.id}`);
  return {
    ...{ ...world, path, routeNow, saved: drive.body },
    decide: (how, body = {}) => director.try('POST', `${path}/${how}`, body),
    /** The number of each student's stop. */
    async stopNumbers() {
      const { stops, students: riders } = await routeNow();
      const stopIdOf = (student) => riders.find(({ id }) => id === student.id)?.stopId;
      return students.map((student) => stops.find(({ id }) => id === stopIdOf(student))?.order);
    },
  };
};

test('approval replaces the path and stops, and raises the version once', async () => {
  const stops = [{ ...place(1000), radiusM: 90 }, place(2000), place(3000)];
  const { decide, routeNow, saved, stopNumbers } = await pending(
    { norths: [500, 1095, 1990, 3020] },
    { stops }
  );
  const answers = await Promise.all([1, 2, 3].map(() => decide('approve')));
  assert.deepEqual(
    answers.map(({ body }) => body.state),
    Array(3).fill('approved')
  );
  assert.equal(await refusal(decide('reject')), '409 recording_decided');

  const route = await routeNow();
  assert.deepEqual([route.version, route.pathPolyline], [2, saved.pathPolyline]);
  assert.deepEqual(
    route.stops.map(({ name, lat, lng, order }) => ({ name, lat, lng, order })),
    saved.stops
  );
  assert.deepEqual(
    route.stops.map(({ radiusM }) => radiusM),
    [50, 90, 50, 50]
  );
  assert.deepEqual(await stopNumbers(), [2, 3, 4]);
});

test('students with no new stop within 100 m hold up the approval until they are placed', async () => {
  const { decide, director, path, route, routeNow, students, stopNumbers } = await pending({
    norths: [1020, 2105, 3300],
  });
  const { matches } = await director.get(path);
  assert.deepEqual(
    route.stopIds.map((id) => matches[id]),
    [1, null, null]
  );

  const placeAt = (...orders) =>
    decide('approve', {
      placements: orders.map((order, i) => ({ studentId: students[i].id, order })),
    });
  const { body } = await placeAt(1, 2);
  assert.deepEqual([body.error.code, body.studentIds], ['students_unplaced', [students[2].id]]);
  assert.equal(await refusal(placeAt(1, 2, 4)), '400 bad_input placements');
  assert.deepEqual(await routeNow(), route);

  assert.equal((await placeAt(3, 2, null)).status, 200);
  assert.deepEqual(await stopNumbers(), [3, 2, undefined]);
});

test("a placement cannot put someone else's student on the route", async () => {
  const { decide, routeNow } = await pending();
  const { students } = await site.newRoute();
  await decide('approve', { placements: [{ studentId: students[0].id, order: 1 }] });
  const route = await routeNow();
  assert.deepEqual([route.version, route.students.length], [2, 3]);
});

test('rejection keeps the route, and the driver sees the outcome until they have read it', async () => {
  const { decide, director, driver, path, route, routeNow } = await pending();
  const statesFor = async (user) => (await user.get('/recordings')).map(({ state }) => state);
  await driver.post(`${path}/seen`);
  assert.deepEqual(
    [await statesFor(director), await statesFor(driver)],
    [['pending'], ['pending']]
  );

  await decide('reject');
  assert.equal(await refusal(decide('approve')), '409 recording_decided');
  assert.deepEqual(await routeNow(), route);
  assert.deepEqual([await statesFor(director), await statesFor(driver)], [[], ['rejected']]);
  await driver.post(`${path}/seen`);
  assert.deepEqual(await statesFor(driver), []);
});

test('a new route gets its details at approval, is made once, and can be driven', async () => {
  const { decide, director, driver } = await pending({ isNew: true });
  assert.equal(await refusal(decide('approve')), '400 bad_input direction');
  const details = { direction: 'dropoff', plannedStart: '21:10', weekdays: [2, 4] };
  const { driver: outsider } = await site.newRoute({ stops: [] });
  assert.equal((await decide('approve', { ...details, driverId: outsider.id })).status, 404);

  const [one, other] = await Promise.all([decide('approve', details), decide('approve', details)]);
  assert.deepEqual(one, other);
  const [, route, ...more] = await driver.get('/routes');
  assert.deepEqual(
    [route, more],
    [{ ...route, ...details, id: one.body.routeId, name: '새 노선', version: 1 }, []]
  );

  const bus = createBus(site, { director, driver, route, students: [] });
  await bus.start();
  await bus.drive(1020).halt().send();
  assert.deepEqual((await bus.look()).stops, ['arrived', 'pending', 'pending']);
});

test('past and running trips keep their stops, and the running one still boards at them', async () => {
  const world = await pending({ norths: [1090, 2090, 3090] });
  const [past, running] = [createBus(site, world), createBus(site, world)];
  await past.start();
  await past.end();
  const { plan } = await running.start();
  assert.equal((await world.decide('approve')).status, 200);

  await running.drive(1000).halt().drive(1000, 200).send();
  assert.deepEqual((await running.look()).riders, ['boarded', 'expected', 'expected']);
  assert.ok((await running.told(0)).includes('boarded'));
  for (const bus of [past, running]) assert.deepEqual((await bus.look()).trip.plan, plan);
});
