import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { startTrip } from './support/driver.js';

test('check 1: five wrong PINs lock sign-in for ten minutes', async (t) => {
  const { openPhone, driver, site } = await openDemo(t);
  const phone = await openPhone();
  const tryPin = async (pin) => {
    await phone.fill('PIN', pin);
    const answer = phone.page.waitForResponse('**/auth/login');
    await phone.tap('Sign in');
    return (await answer).status();
  };
  const wrong = driver.pin === '000000' ? '000001' : '000000';

  await phone.fill('Phone number', driver.phone);
  for (let tries = 0; tries < 4; tries += 1) await tryPin(wrong);
  await phone.sees('Phone number or PIN is incorrect.');
  await tryPin(wrong);
  await phone.sees('Locked for 10 minutes');

  site.clock.advance(9 * 60_000);
  assert.equal(await tryPin(driver.pin), 423);
  await phone.sees('Locked for 10 minutes');
  site.clock.advance(60_000);
  await tryPin(driver.pin);
  await phone.sees('Today’s routes');
});

test('check 2: a driver with no routes has no button that starts a trip', async (t) => {
  const { openPhone, idleDriver } = await openDemo(t);
  const phone = await openPhone({ settings: { airplane: true } });
  await phone.sees('No connection');
  assert.ok(await phone.button('Sign in').isDisabled());

  await phone.set({ airplane: false });
  await phone.signIn({ ...idleDriver, phone: `+82 ${idleDriver.phone.slice(1)}` });
  await phone.sees('No routes assigned today. Ask your academy.');
  assert.equal(await phone.button(/Start|Record/).count(), 0);

  await phone.tap('Settings');
  await phone.choose('radio', '한국어');
  await phone.tap('로그아웃');
  await phone.page.getByRole('dialog').getByRole('button', { name: '로그아웃' }).click();
  await phone.sees('비밀번호는 학원에서');
});

test('a lapsed session asks for the PIN in a banner, and the trip loses nothing', async (t) => {
  const { phoneOf, driver, director, routes, latestTrip } = await openDemo(t);
  const phone = await phoneOf(driver);
  await startTrip(phone, routes.pickup);
  await phone.tap('Settings');
  assert.ok(await phone.button('Sign out').isDisabled());
  await phone.back();

  const { pin } = await director.post(`/drivers/${driver.id}/pin`);
  await phone.drive(routes.pickup.legs[0]);
  await phone.sees(/PIN needed · \d\d queued/);
  await phone.tap('Enter PIN');
  await phone.fill('PIN', pin);
  await phone.tap('Sign in');
  await phone.sees('Sending');
  const seqs = (await latestTrip('/points')).map(({ seq }) => seq);
  assert.ok(seqs.length > 30);
  assert.equal(seqs.at(-1), seqs.length);
});
