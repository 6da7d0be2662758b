import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { endTrip, startTrip } from './support/driver.js';

const underWay = async (t) => {
  const demo = await openDemo(t);
  const phone = await demo.phoneOf(demo.driver);
  await startTrip(phone, demo.routes.pickup);
  await phone.setOff(demo.routes.pickup.legs.flat());
  return { ...demo, phone };
};

const longestGapMs = (times) => Math.max(...times.slice(1).map((at, i) => at - times[i]));
const timesOf = (points) => points.map(({ recordedAt }) => Date.parse(recordedAt));
const uploadsOf = async ({ page }) =>
  (await page.evaluate(() => window.handset.phone.requests)).filter(({ url }) =>
    url.endsWith('/points')
  );

test('check 4: with the screen off and timers frozen, points keep arriving', async (t) => {
  const { phone, latestTrip } = await underWay(t);
  await phone.set({ screenOn: false });
  await phone.advance(120_000);

  const times = timesOf(await latestTrip('/points'));
  assert.ok(times.at(-1) - times[0] >= 105_000);
  assert.ok(longestGapMs(times) <= 5000);
  assert.equal(longestGapMs((await uploadsOf(phone)).map(({ at }) => at)), 10_000);
  assert.equal(
    (await phone.state()).serviceNotification.title,
    'Trip in progress – location sharing'
  );
});

test('check 5: after End Trip nothing is tracked or sent', async (t) => {
  const { phone, latestTrip } = await underWay(t);
  await phone.advance(30_000);
  await endTrip(phone);
  assert.equal((await phone.state()).serviceNotification, null);
  await phone.advance(0);
  const [points, uploads] = [await latestTrip('/points'), await uploadsOf(phone)];
  assert.ok(points.length > 5);

  await phone.advance(180_000);
  assert.deepEqual([await latestTrip('/points'), await uploadsOf(phone)], [points, uploads]);
  assert.equal((await phone.state()).tracking, false);
  const { state, seatsChecked } = await latestTrip();
  assert.deepEqual([state, seatsChecked], ['ended', true]);
});

test('check 8: three minutes offline are counted, then arrive in order and once', async (t) => {
  const { phone, latestTrip } = await underWay(t);
  const shownCount = async () =>
    Number((await phone.page.getByText(/Offline · \d+ queued/).textContent()).match(/\d+/)[0]);
  await phone.advance(20_000);
  await phone.set({ airplane: true });
  await phone.advance(60_000);
  const early = await shownCount();
  await phone.advance(120_000);
  assert.ok(early >= 12 && (await shownCount()) >= early + 24);

  await phone.set({ airplane: false });
  await phone.sees('Sending');
  await phone.advance(0);
  const points = await latestTrip('/points');
  const times = timesOf(points);
  assert.deepEqual(
    points.map(({ seq }) => seq),
    points.map((_, i) => i + 1)
  );
  assert.deepEqual(times, [...new Set(times)].sort());
  assert.ok(times.at(-1) - times[0] >= 194_000 && longestGapMs(times) <= 5000);
});

test('check 11: a killed app resumes its trip and says so', async (t) => {
  const { phone, latestTrip } = await underWay(t);
  await phone.advance(27_000);
  await phone.forceQuit();
  await phone.launch();
  await phone.sees('Your trip has resumed.');
  await phone.advance(60_000);
  await phone.sees('Sending');

  const times = timesOf(await latestTrip('/points'));
  assert.ok(times.at(-1) - times[0] >= 70_000 && longestGapMs(times) <= 5000);
});

test('a new fix redraws the bus and the distance, and no row', async (t) => {
  const { phoneOf, driver, routes } = await openDemo(t);
  const phone = await phoneOf(driver, { watchRedraws: true });
  await startTrip(phone, routes.pickup);
  await phone.drive(routes.pickup.legs[0].slice(0, 30));
  await phone.page.evaluate(() => window.redrawn.clear());
  await phone.drive(routes.pickup.legs[0].slice(30, 60));

  const redrawn = await phone.page.evaluate(() => [...window.redrawn]);
  assert.ok(redrawn.includes('Distance') && redrawn.includes('DiagramMarker'));
  const lists = ['TripStops', 'StopRow', 'StudentRow', 'DiagramStops', 'DiagramLines'];
  assert.deepEqual(
    redrawn.filter((name) => lists.includes(name)),
    []
  );
});
