import { weekdayOf } from '@majung/rules/day';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startBus } from './support/bus.js';
import { refusal } from './support/refusal.js';
import { openSite, place } from './support/site.js';
import { connect } from './support/socket.js';

const DAY = 24 * 3_600_000;

let site;
before(async () => (site = await openSite()));
after(() => site.close());

const routeFor = (driver, changes) => ({
  ...{ name: '등원 1호', direction: 'pickup', plannedStart: '15:30', driverId: driver.id },
  ...changes,
});

test('a route runs every day by default, and its stops keep their order', async () => {
  const stops = [place(900), { ...place(300), radiusM: 80 }];
  const { route } = await site.newRoute({ stops, plannedStart: '730' });
  assert.deepEqual(
    [route.version, route.plannedStart, route.weekdays],
    [1, '07:30', [1, 2, 3, 4, 5, 6, 7]]
  );
  assert.deepEqual(
    route.stops.map(({ order, lat, radiusM }) => [order, lat, radiusM]),
    [
      [1, stops[0].lat, 50],
      [2, stops[1].lat, 80],
    ]
  );
});

test('a bad route is refused by the field at fault, and nothing of it is stored', async () => {
  const director = await site.newDirector();
  const driver = await site.newDriver(director);
  const stop = { name: '정문', ...place(0) };
  const cases = [
    ['name', { name: ' \u200b ' }],
    ['name', { name: 'a\0b' }],
    ['direction', { direction: 'both' }],
    ['plannedStart', { plannedStart: '24:00' }],
    ['weekdays.1', { weekdays: [1, 8] }],
    ['pathPolyline', { pathPolyline: 'not a path' }],
    ['stops.1.lat', { stops: [stop, { ...stop, lat: 127.03 }] }],
    ['stops.0.radiusM', { stops: [{ ...stop, radiusM: 0 }] }],
  ];
  for (const [field, changes] of cases) {
    const answer = director.try('POST', '/routes', routeFor(driver, changes));
    assert.equal(await refusal(answer), `400 bad_input ${field}`);
  }
  assert.deepEqual(await director.get('/routes'), []);
});

test('routes that are added at once each get a number of their own', async () => {
  const { director, driver } = await site.newRoute({ stops: [] });
  const made = await Promise.all([1, 2, 3].map(() => director.post('/routes', routeFor(driver))));
  assert.deepEqual(made.map(({ number }) => number).sort(), [2, 3, 4]);
});

test("today is the academy's, and its routes come by start time", async () => {
  // 16:00 UTC, when Seoul is already in the next day.
  site.clock.advance(DAY - (site.clock.now() % DAY) + (16 * DAY) / 24);
  const inUtc = weekdayOf(new Date(site.clock.now()).toISOString().slice(0, 10));
  const inSeoul = (inUtc % 7) + 1;
  const director = await site.newDirector({ timezone: 'Asia/Seoul' });
  const driver = await site.newDriver(director);
  for (const [name, plannedStart, weekdays] of [
    ['evening', '19:00', [inSeoul]],
    ['yesterday', '12:00', [inUtc]],
    ['resting', '12:00', []],
    ['morning', '9:00', [inUtc, inSeoul]],
  ]) {
    await director.post('/routes', routeFor(driver, { name, plannedStart, weekdays }));
  }
  assert.deepEqual(
    (await driver.get('/routes/today')).map(({ name }) => name),
    ['morning', 'evening']
  );
});

test('a route that changes hands keeps the rest, and both drivers hear of it', async () => {
  const { director, driver, route } = await site.newRoute({ weekdays: [0, 3] });
  const relief = await site.newDriver(director, { displayName: '최기사' });
  const lines = [await connect(site.url, driver), await connect(site.url, relief)];
  assert.deepEqual(await director.patch(`/routes/${route.id}`, { driverId: relief.id }), {
    ...route,
    ...{ weekdays: [3, 7], driverId: relief.id, driverName: '최기사' },
  });
  for (const line of lines) assert.equal((await line.next('changed')).what, 'routes');
  assert.deepEqual(await driver.get('/routes'), []);
  assert.equal((await relief.get(`/routes/${route.id}`)).students.length, 3);
});

test('a running trip keeps the route, stops and students that it started with', async () => {
  const bus = await startBus(site);
  const { director, route, students } = bus;
  const { plan } = await director.get(bus.path);
  await director.patch(`/routes/${route.id}`, { name: '하원', direction: 'dropoff' });
  await director.patch(`/stops/${route.stops[0].id}`, { name: '후문', radiusM: 120 });
  await director.patch(`/students/${students[0].id}`, { stopIds: [route.stops[2].id] });

  const { stops } = await director.get(`/routes/${route.id}`);
  assert.deepEqual(stops[0], { ...route.stops[0], name: '후문', radiusM: 120 });
  assert.deepEqual((await director.get(bus.path)).plan, plan);
});

test('only a route that was never driven can be deleted, and its students stay', async () => {
  const { director, driver, route: driven } = await startBus(site);
  assert.equal(await refusal(director.try('DELETE', `/routes/${driven.id}`)), '409 route_driven');
  const { route, students } = await site.newRoute({ director, driver });
  await director.delete(`/routes/${route.id}`);
  assert.deepEqual(await director.get('/routes'), [driven]);
  assert.deepEqual((await director.get(`/students/${students[0].id}`)).rides, []);
});
