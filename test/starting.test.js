import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { mark, startTrip } from './support/driver.js';

test('check 3: with location denied, Trip Preview leads to settings and cannot start', async (t) => {
  const { phoneOf, driver, routes } = await openDemo(t);
  const phone = await phoneOf(driver, { ready: false, settings: { foreground: 'denied' } });
  await phone.tap(routes.pickup.name);
  await phone.tap('Open phone settings');
  assert.ok(await phone.button('Start Trip').isDisabled());
  assert.deepEqual((await phone.state()).prompts, ['settings']);

  await phone.set({ foreground: 'granted', background: 'granted' });
  await phone.seesNo('Open phone settings');
  assert.ok(await phone.button('Start Trip').isEnabled());
});

test('the first trip goes through the disclosure, then each prompt in order', async (t) => {
  const { phoneOf, driver, routes, site } = await openDemo(t);
  const settings = { servicesOn: false, batteryRestricted: true };
  const phone = await phoneOf(driver, { ready: false, settings });
  await phone.tap(routes.pickup.name);
  await phone.tap('Start Trip');
  await phone.sees('Nothing is collected outside a trip.');
  assert.deepEqual((await phone.state()).prompts, []);

  await phone.tap('Agree and continue');
  await phone.tap('Open battery settings');
  assert.ok(await phone.button('Start Trip').isDisabled());
  await phone.tap('Turn on location');
  await phone.tap('Start Trip');
  await phone.sees('Next stop');
  await phone.advance(3000);

  const { prompts, awake, spoken } = await phone.state();
  assert.deepEqual(prompts, ['foreground', 'background', 'notifications', 'battery', 'services']);
  assert.ok(awake);
  assert.deepEqual(spoken, [`Next stop: ${routes.pickup.stops[0].name}. 3 students get on.`]);
  assert.ok((await site.signIn(driver)).login.disclosureAgreedAt);
});

test('a trip starts offline, and a mark from Trip Preview beats the automatic one', async (t) => {
  const { phoneOf, driver, routes, latestTrip } = await openDemo(t);
  const { dropoff } = routes;
  const phone = await phoneOf(driver);
  await phone.tap(dropoff.name);
  await phone.set({ airplane: true });
  await mark(phone, '한시우', 'absent');
  await phone.forceQuit();
  await phone.launch();
  await startTrip(phone, dropoff);
  await phone.sees('Parents are not being told yet');
  await phone.drive([...dropoff.legs[0], ...dropoff.legs[1]]);

  await phone.set({ airplane: false });
  await phone.sees('Sending');
  await phone.advance(1000);
  const notices = await latestTrip('/notifications');
  assert.ok(notices.some(({ kind, text }) => kind === 'alighted' && text.includes('윤아린')));
  assert.ok(!notices.some(({ text }) => text.includes('한시우')));
});

test('a second phone is offered the running trip, and the first one stops', async (t) => {
  const { phoneOf, driver, routes, latestTrip } = await openDemo(t);
  const { pickup } = routes;
  const first = await phoneOf(driver);
  await startTrip(first, pickup);
  await first.drive(pickup.legs[0]);

  const second = await phoneOf(driver);
  await second.moveTo(pickup.stops[0]);
  await second.tap('Continue on this phone');
  await second.sees('Now at');
  await second.drive(pickup.legs[1]);
  await first.sees('Taken over by another phone');
  assert.equal((await first.state()).tracking, false);
  const { state, stops } = await latestTrip();
  assert.deepEqual([state, stops[0].status, stops[1].status], ['active', 'departed', 'arrived']);
});
