import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { endTrip, mark, startTrip } from './support/driver.js';
import { until } from '../server/test/support/site.js';

test('revoking "always" warns the driver and flags the trip, which the director can end', async (t) => {
  const { phoneOf, driver, director, routes } = await openDemo(t);
  const [phone, office] = [await phoneOf(driver), await phoneOf(director)];
  await office.sees('No trips running.');
  await startTrip(phone, routes.pickup);
  await office.sees(`Next: ${routes.pickup.stops[0].name}`);

  await phone.set({ background: 'denied' });
  await phone.sees('The bus cannot be followed.');
  await office.sees('Permission lost');
  await phone.set({ background: 'granted' });
  await office.seesNo('Permission lost');

  await office.tap(routes.pickup.name);
  await office.confirm('director.end');
  await phone.sees('The director ended the trip');
  assert.equal((await phone.state()).tracking, false);
});

test('"may still be aboard" opens its trip, and stays until the director resolves it', async (t) => {
  const { phoneOf, driver, director, routes } = await openDemo(t);
  const { legs } = routes.dropoff;
  const [phone, office] = [await phoneOf(driver), await phoneOf(director)];
  await startTrip(phone, routes.dropoff);
  await phone.drive([...legs[0], ...legs[1].filter(({ to }) => to), ...legs[2]]);

  const alert = await until('the alert', async () => (await office.state()).shown[0]);
  assert.equal(alert.title, 'May still be aboard');
  await office.tapNotification(alert.id);
  await mark(office, '최지우', 'alighted');
  await phone.button('최지우, Alighted').waitFor();
  await office.back();
  await office.sees('May still be aboard');
  await office.confirm('director.resolve');
  await office.seesNo('May still be aboard');
});

test('an earlier trip shows what a parent was told in three taps, and can be corrected', async (t) => {
  const { phoneOf, driver, director, routes, latestTrip } = await openDemo(t);
  const phone = await phoneOf(driver);
  await startTrip(phone, routes.pickup);
  await phone.drive(routes.pickup.legs.flat());
  await endTrip(phone);

  const office = await phoneOf(director, { settings: { notifications: 'denied' } });
  await office.tap('Earlier trips');
  await office.tap(routes.pickup.name);
  await office.tap('Emma Park, Boarding notice · Sent');
  await office.sees(/Emma Park boarded/);
  await office.tap('Not riding on this trip');
  await until('a correction', async () =>
    (await latestTrip('/notifications')).some(({ kind }) => kind === 'correction')
  );

  await office.back();
  await office.back();
  await office.tap('Settings');
  await office.sees('The app still works, but');
});
