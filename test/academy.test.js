import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { startTrip } from './support/driver.js';

test('a student is added, found, marked absent on a running trip, and removed', async (t) => {
  const { phoneOf, driver, director, routes, site } = await openDemo(t);
  const office = await phoneOf(director);
  await office.tap('Academy');
  await office.tap('Add a student');
  await office.fill('Name', '문가온');
  await office.back();
  await office.tap('Keep editing');
  await office.tap('Add a stop');
  await office.tap(routes.pickup.name);
  await office.tap(routes.pickup.stops[0].name);
  await office.tap('Save');
  await office.sees('Enter a mobile number like');
  await office.fill('Mobile number', '+82 10-0000-2001');
  await office.tap('Save');

  await office.fill('Find a student by name', '가온');
  await office.seesNo('Emma Park');
  await office.tap('문가온');
  const phone = await phoneOf(driver);
  await startTrip(phone, routes.pickup);
  await phone.advance(3000);
  await office.tap('Mark absent today');
  await phone.button('문가온, Absent').waitFor();

  await office.confirm('academy.guardian.newLink');
  const link = await office.page.getByText(site.url).textContent();
  assert.equal((await fetch(link)).status, 200);
  await office.tap('Done');
  await office.confirm('academy.student.remove');
  await office.sees('No student matches');
  assert.equal((await fetch(link)).status, 404);
});

test('a route and its stop are changed, and a driver is unlocked and deactivated', async (t) => {
  const { phoneOf, idleDriver, director, routes, site } = await openDemo(t);
  const { id, name, stops } = routes.pickup;
  const [phone, office] = [await phoneOf(idleDriver), await phoneOf(director)];
  await office.tap('Academy');
  await office.choose('tab', 'Routes');
  await office.tap(name);
  await office.tap(stops[0].name);
  await office.fill('Arrival radius (m)', '5');
  await office.tap('Save');
  await office.sees('from 10 to 500');
  await office.fill('Arrival radius (m)', '80');
  await office.tap('Save');
  await office.tap('Edit route');
  await office.choose('radio', idleDriver.displayName);
  await office.tap('Save');
  await phone.sees(name);
  assert.equal((await director.get(`/routes/${id}`)).stops[0].radiusM, 80);

  const wrong = { phone: idleDriver.phone, pin: idleDriver.pin === '000000' ? '000001' : '000000' };
  for (let tries = 0; tries < 5; tries += 1) await site.stranger.try('POST', '/auth/login', wrong);
  await office.button('Edit route').waitFor();
  await office.back();
  await office.choose('tab', 'Drivers');
  await office.tap('Locked');
  await office.tap('Lift the lock');
  await office.sees('Active');
  await site.signIn(idleDriver);
  await office.confirm('academy.driver.deactivate');
  await phone.sees('your sign-in has expired');
});
