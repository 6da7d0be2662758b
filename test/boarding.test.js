import { distanceM } from '@majung/rules/geo';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openDemo } from './support/demo.js';
import { mark, startTrip } from './support/driver.js';
import { until } from '../server/test/support/site.js';

test('checks 6 and 7: one approach notice each, and everyone boards but the absent', async (t) => {
  const { phoneOf, driver, routes, latestTrip, textsAbout } = await openDemo(t);
  const { legs, stops, name } = routes.pickup;
  const phone = await phoneOf(driver);
  await phone.tap(name);
  await phone.tap('Start Trip');
  await phone.sees('Next stop');
  await phone.button('김하린,').click({ delay: 800 });
  await phone.tap('Not riding on this trip');

  const within400 = legs[1].findIndex(({ to }) => distanceM(to, stops[1]) <= 400);
  await phone.drive([...legs[0], ...legs[1].slice(0, within400 + 1), { haltMs: 20_000 }]);

  const { events } = await latestTrip();
  assert.deepEqual(
    events.filter(({ stopId }) => stopId === stops[1].id).map(({ type }) => type),
    ['approaching']
  );
  await until('every notice is out', async () =>
    (await latestTrip('/notifications')).every(({ state }) => state !== 'pending')
  );
  assert.deepEqual(
    ['이서윤', '정도윤', '김하린'].map((student) => textsAbout(student).length),
    [1, 1, 0]
  );
  assert.match(textsAbout('김하준').at(-1), /승차/);
  assert.match(textsAbout('Emma Park').at(-1), /boarded/);
  for (const row of ['김하준, Boarded', 'Emma Park, Boarded', '김하린, Absent'])
    await phone.button(row).waitFor();
});

test('a mark can be undone for two minutes, and no longer', async (t) => {
  const { phoneOf, driver, routes, latestTrip } = await openDemo(t);
  const phone = await phoneOf(driver);
  await startTrip(phone, routes.pickup);
  await mark(phone, '김하린', 'not_boarded');
  await mark(phone, '김하준', 'absent');
  await phone.advance(110_000);
  await phone.tap('Undo: 김하린');
  await phone.advance(15_000);
  await phone.seesNo('Undo');
  await phone.tap('김하준, Absent');
  await phone.sees('This mark is over 2 minutes old.');

  const { boardings } = await latestTrip();
  assert.deepEqual(
    boardings.map(({ status }) => status).filter((status) => status !== 'expected'),
    ['absent']
  );
});

test('a stop driven through is flagged, and its child is confirmed by hand', async (t) => {
  const { phoneOf, driver, routes, textsAbout } = await openDemo(t);
  const { legs } = routes.pickup;
  const phone = await phoneOf(driver);
  await startTrip(phone, routes.pickup);
  await phone.drive([
    ...legs[0],
    ...legs[1],
    ...legs[2].filter(({ to }) => to),
    ...legs[3],
    ...legs[4],
  ]);

  await phone.tap('End Trip');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: '최지우, Unconfirmed' })
    .waitFor();
  await phone.tap('Seats checked');
  await phone.sees('Please check');
  await phone.sees('Skipped');
  for (const name of ['Stops done 4 / 5', 'Boarded 7'])
    await phone.page.getByRole('group', { name }).waitFor();
  const boardedTexts = () => textsAbout('최지우').filter((text) => text.includes('승차'));
  assert.deepEqual(boardedTexts(), []);

  await mark(phone, '최지우', 'boarded');
  await until('the boarding text', () => boardedTexts().length === 1);
  await phone.tap('Done');
  await phone.sees('Today’s routes');
});
