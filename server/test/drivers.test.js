import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startBus } from './support/bus.js';
import { refusal } from './support/refusal.js';
import { openSite } from './support/site.js';

let site;
before(async () => (site = await openSite()));
after(() => site.close());

const login = (phone, pin) => site.stranger.try('POST', '/auth/login', { phone, pin });
const add = (director, phone, displayName = '정기사') =>
  director.try('POST', '/drivers', { phone, displayName });

test('drivers are listed by name with their state, those who left last, and with no PIN', async () => {
  const { director } = await startBus(site);
  const { body: leaver } = await add(director, site.newPhone(), '가기사');
  await add(director, site.newPhone(), '나기사');
  await director.post(`/drivers/${leaver.id}/deactivate`);

  const drivers = await director.get('/drivers');
  assert.deepEqual(
    drivers.map(({ displayName, status, driving }) => [displayName, status, driving]),
    [
      ['나기사', 'invited', false],
      ['박기사', 'active', true],
      ['가기사', 'deactivated', false],
    ]
  );
  assert.doesNotMatch(JSON.stringify(drivers), /"pin"|hash/i);
});

test('a number has one account, however it is written and whoever races for it', async () => {
  const directors = [await site.newDirector(), await site.newDirector()];
  const phone = site.newPhone();
  const answers = await Promise.all(directors.map((director) => refusal(add(director, phone))));
  assert.deepEqual(answers.sort(), ['200', '409 phone_taken phone']);

  const [director] = directors;
  assert.equal(await refusal(add(director, `+82 ${phone.slice(1)}`)), '409 phone_taken phone');
  const { id } = await site.newDriver(director);
  const change = director.try('PATCH', `/drivers/${id}`, { phone: director.phone });
  assert.equal(await refusal(change), '409 phone_taken phone');
});

test('a corrected number signs in with the same PIN, and the old one does not', async () => {
  const director = await site.newDirector();
  const [driver, phone] = [await site.newDriver(director), site.newPhone()];
  await director.patch(`/drivers/${driver.id}`, { phone });
  assert.equal((await login(phone, driver.pin)).body.displayName, driver.displayName);
  assert.equal((await login(driver.phone, driver.pin)).status, 401);
});

test("a new PIN voids the old one and its sessions, and the driver's trip waits", async () => {
  const bus = await startBus(site);
  const { director, driver } = bus;
  const { pin } = await director.post(`/drivers/${driver.id}/pin`);
  const batch = bus.drive(60).batch();
  assert.equal(await refusal(driver.try('POST', `${bus.path}/points`, batch)), '401 signed_out');
  assert.equal((await driver.try('POST', '/auth/refresh', driver.login)).status, 401);
  assert.equal((await login(driver.phone, driver.pin)).status, 401);

  await (await site.signIn({ phone: driver.phone, pin })).post(`${bus.path}/points`, batch);
  assert.deepEqual(await bus.seqs(), [1, 2, 3]);
});

test('a deactivated driver is shut out and gets no route, until a new PIN takes them back', async () => {
  const { director, route } = await site.newRoute({ stops: [] });
  const driver = await site.newDriver(director);
  const assign = () => director.try('PATCH', `/routes/${route.id}`, { driverId: driver.id });
  await director.post(`/drivers/${driver.id}/deactivate`);
  assert.equal(await refusal(driver.try('GET', '/routes')), '401 signed_out');
  assert.equal(await refusal(login(driver.phone, driver.pin)), '401 wrong_pin');
  assert.equal(await refusal(assign()), '409 driver_deactivated driverId');

  const { pin } = await director.post(`/drivers/${driver.id}/pin`);
  assert.equal((await login(driver.phone, pin)).status, 200);
  assert.equal((await assign()).status, 200);
});

test('a driver who left can join another academy, and the first cannot take them back', async () => {
  const [first, second] = [await site.newDirector(), await site.newDirector()];
  const { id, phone } = await site.newDriver(first);
  await first.post(`/drivers/${id}/deactivate`);
  const moved = await site.newDriver(second, { phone });
  assert.equal(await refusal(first.try('POST', `/drivers/${id}/pin`)), '409 phone_taken phone');
  assert.equal((await login(phone, moved.pin)).body.academyId, second.academyId);
});

test('a director cannot be deactivated as if they were a driver', async () => {
  const director = await site.newDirector();
  assert.equal((await director.try('POST', `/drivers/${director.id}/deactivate`)).status, 404);
});
