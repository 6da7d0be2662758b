import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { endTrip, markStops, signedIn, startTrip } from './support/driver.js';
import { openProduct } from './support/product.js';
import { ROUTES } from '../dev/demo/academy.js';
import { legsByStop } from '../dev/demo/legs.js';
import { deploy } from '../server/test/support/deployment.js';
import { runScript } from '../server/test/support/processes.js';
import { until } from '../server/test/support/site.js';

const [DIRECTOR, DRIVER, ROUTE] = ['010-0000-3001', '010-0000-3002', '1호차 등원'];
const STUDENTS = [
  ['문가온', '010-0000-4001', ROUTE, 'Stop 1'],
  ['서이든', '010-0000-4002', ROUTE, 'Stop 2'],
];

test('from an empty database to the first texts, by the documented commands and screens', async (t) => {
  const { site, openPhone, close } = await openProduct(deploy);
  const folder = await mkdtemp(join(tmpdir(), 'majung-'));
  t.after(() => Promise.all([close(), rm(folder, { recursive: true })]));
  const admin = async (...args) => {
    const { code, stdout, stderr } = await runScript(['server/admin.js', ...args], site.env);
    assert.equal(code, 0, stderr);
    return stdout;
  };
  const textsTo = (number) =>
    site.texts.filter(({ to }) => to === number.replaceAll('-', '')).map(({ text }) => text);

  assert.match(await admin('list-academies'), /no academy yet/);
  const made = await admin(
    ...['create-academy', '--name', '새봄학원', '--timezone', 'Asia/Seoul'],
    ...['--director-name', '원장', '--director-phone', DIRECTOR]
  );
  const [, academyId, pin] = made.match(/^Academy: (\S+)\nPIN: (\d+)/);

  const office = await signedIn(openPhone, { phone: DIRECTOR, pin });
  await office.tap('Set up');
  await office.tap('Add a driver');
  await office.fill('Name', '정기사');
  await office.fill('Mobile number', DRIVER);
  await office.tap('Save');
  await office.sees('It is also being texted to the driver.');
  await office.tap('Done');
  await office.choose('tab', 'Routes');
  await office.tap('Add a route');
  await office.fill('Route name', ROUTE);
  await office.choose('radio', 'Pickup');
  await office.fill('Start time', '1530');
  for (const day of ['Sat', 'Sun']) await office.choose('checkbox', day);
  await office.choose('radio', '정기사');
  await office.tap('Save');
  await office.sees('Needs recording');
  await office.back();

  const invitation = await until('the PIN is texted', () => textsTo(DRIVER)[0]);
  const [driverPin] = invitation.match(/\d{6}/);
  const phone = await signedIn(openPhone, { phone: DRIVER, pin: driverPin });
  const { road, stops } = ROUTES.pickup;
  const legs = legsByStop(road, stops).slice(0, 3);
  await phone.moveTo(road[0]);
  await phone.tap('Needs recording');
  await phone.tap('Start Recording');
  await phone.sees('No stop marked yet');
  await markStops(phone, legs);
  await phone.confirm('recording.stop');
  await phone.tap('Save');
  await office.tap(/3 stops/);
  await office.tap('Approve');
  await phone.sees('was approved.');

  const roster = join(folder, 'roster.csv');
  await writeFile(roster, ['학생 이름,보호자 연락처,노선,정류장', ...STUDENTS].join('\n'));
  await admin('import-roster', '--academy', academyId, roster);
  await phone.sees('2 students');

  await startTrip(phone, { name: /Pickup/, road });
  await phone.drive(legs.flat());
  await endTrip(phone);
  for (const [name, guardian] of STUDENTS) {
    await until(`both texts about ${name} arrive`, () => textsTo(guardian).length === 2);
    const [approach, boarding] = textsTo(guardian);
    assert.match(approach, new RegExp(`새봄학원.*${name}.*남았어요.*\nhttps://`));
    assert.match(boarding, new RegExp(`새봄학원.*${name}.*승차했어요`));
  }
});
