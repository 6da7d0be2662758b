import { pathLengthM } from '@majung/rules/geo';
import { decodePath } from '@majung/rules/path';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { endTrip, markStops, startTrip } from './support/driver.js';

const startRecording = async (phone, choose) => {
  await phone.tap('Record new route');
  await choose();
  await phone.tap('Start Recording');
  await phone.sees('No stop marked yet');
};

const save = async (phone) => {
  await phone.confirm('recording.stop');
  await phone.tap('Save');
  await phone.sees('Today’s routes');
};

test('check 10: approving three stops replaces the path and stops, one version up', async (t) => {
  const { phoneOf, driver, director, routes } = await openDemo(t);
  const { id, name, legs, stops, version, pathPolyline } = routes.pickup;
  const [phone, office] = [await phoneOf(driver), await phoneOf(director)];
  await startRecording(phone, () => phone.choose('radio', name));
  await markStops(phone, legs.slice(0, 3));
  await phone.tap(stops[2].name);
  await phone.fill('Stop name', '도서관 후문');
  await phone.tap('Rename');
  await save(phone);

  await office.tap(/3 stops/);
  await office.sees('No new stop is nearby.');
  assert.ok(await office.button('Approve').isDisabled());
  await office.tap('한시우');
  await office.tap('3. 도서관 후문');
  await office.tap('윤아린');
  await office.tap('Take off this route');
  await office.tap('Approve');
  await phone.sees('was approved.');

  const route = await director.get(`/routes/${id}`);
  assert.equal(route.version, version + 1);
  assert.notEqual(route.pathPolyline, pathPolyline);
  assert.deepEqual(
    route.stops.map((stop) => stop.name),
    [stops[0].name, stops[1].name, '도서관 후문']
  );
  assert.deepEqual(
    route.stops.map((stop) => route.students.filter(({ stopId }) => stopId === stop.id).length),
    [3, 2, 2]
  );
});

test('a recording that is force-quit offline saves whole, and a rejection keeps the route', async (t) => {
  const { phoneOf, driver, director, routes } = await openDemo(t);
  const { id, name, legs, road } = routes.pickup;
  const before = await director.get(`/routes/${id}`);
  const phone = await phoneOf(driver);
  await phone.sees(name);
  await phone.set({ airplane: true });
  await startRecording(phone, () => phone.choose('radio', name));
  await markStops(phone, legs.slice(0, 2));
  await phone.forceQuit();
  await phone.launch();
  await phone.sees('2 stops marked');
  await markStops(phone, legs.slice(2, 5), 2);
  await save(phone);
  await phone.sees('still unsent');
  await phone.set({ airplane: false });
  await phone.sees('is waiting for approval');

  const [pending] = await director.get('/recordings');
  const saved = await director.get(`/recordings/${pending.id}`);
  assert.equal(saved.stops.length, 5);
  assert.ok(Math.abs(pathLengthM(decodePath(saved.pathPolyline)) / pathLengthM(road) - 1) < 0.03);

  const office = await phoneOf(director);
  await office.tap(/5 stops/);
  await office.confirm('recording.reject');
  await phone.sees('was rejected.');
  assert.deepEqual(await director.get(`/routes/${id}`), before);
});

test('a new route is recorded, approved and then driven', async (t) => {
  const { phoneOf, driver, director, routes, latestTrip } = await openDemo(t);
  const { legs, road } = routes.second;
  const [phone, office] = [await phoneOf(driver), await phoneOf(director)];
  await startRecording(phone, () => phone.fill('Route name', '주말 특강'));
  await markStops(phone, legs.slice(0, 2));
  await save(phone);

  await office.tap(/주말 특강.*2 stops/);
  await office.confirm('recording.approve');
  await office.sees('Choose pickup or drop-off.');
  await office.choose('radio', 'Pickup');
  await office.fill('Start time', '930');
  for (const day of ['Sat', 'Sun']) await office.choose('checkbox', day);
  await office.page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await phone.sees(/9:30\sAM · Pickup/);
  await startTrip(phone, { name: '주말 특강', road });
  await phone.drive(legs.slice(0, 2).flat());
  await endTrip(phone);
  await phone.advance(0);
  assert.deepEqual(
    (await latestTrip()).stops.map(({ status }) => status),
    ['departed', 'departed']
  );
});

test('with no fix nothing is marked, too little cannot be saved, and Discard erases', async (t) => {
  const { phoneOf, driver, routes, latestTrip } = await openDemo(t);
  const phone = await phoneOf(driver);
  await phone.tap('Needs recording');
  await phone.tap('Start Recording');
  await phone.sees('No stop marked yet');
  await markStops(phone, [routes.pickup.legs[0].slice(0, 12)]);
  await phone.set({ accuracyM: 120 });
  await phone.advance(25_000);
  await phone.sees('Weak GPS');
  await phone.tap('Mark stop here');
  await phone.sees('nothing was marked');

  await phone.confirm('recording.stop');
  await phone.sees(/at least 200 m.*at least 2 stops/);
  assert.ok(await phone.button('Save').isDisabled());
  assert.ok((await latestTrip('/points')).length > 0);
  await phone.confirm('recording.discard');
  await phone.sees('Today’s routes');
  await phone.advance(0);
  assert.deepEqual(await latestTrip('/points'), []);
});
