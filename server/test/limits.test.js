import { NAME_MAX_LENGTH, STUDENT_MAX_GUARDIANS } from '@majung/rules/academyInputs';
import { BATCH_MAX_POINTS, ROUTE_MAX_STOPS } from '@majung/rules/limits';
import { encodePath } from '@majung/rules/path';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { startBus } from './support/bus.js';
import { openSite, place } from './support/site.js';

let site, bus, director;
before(async () => {
  site = await openSite();
  bus = await startBus(site);
  ({ director } = bus);
});
after(() => site.close());

const times = (length, make) => Array.from({ length }, (_, i) => make(i));

const post = (path, headers) =>
  request(site.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    signal: AbortSignal.timeout(30_000),
  });

const answerTo = async (sent) => {
  const [response] = await once(sent, 'response');
  return [response.statusCode, (await json(response)).error?.code];
};

test('the largest route fits in a body, and one stop more is refused by name', async () => {
  const name = '가'.repeat(NAME_MAX_LENGTH);
  const route = (stopCount) => ({
    ...{ name, direction: 'pickup', plannedStart: '15:30', driverId: bus.driver.id },
    // Four hours of a point a second, none simplified away.
    pathPolyline: encodePath(times(14_400, (i) => place(i * 20, (i % 2) * 20))),
    stops: times(stopCount, (i) => ({ name, ...place(i * 300) })),
  });
  const made = await director.post('/routes', route(ROUTE_MAX_STOPS));
  assert.equal(made.stops.length, ROUTE_MAX_STOPS);
  const { status, body } = await director.try('POST', '/routes', route(ROUTE_MAX_STOPS + 1));
  assert.deepEqual([status, body.field], [400, 'stops']);
});

test("a phone's whole queue fits in one upload, with every field at its longest", async () => {
  const long = { tripId: bus.id, accuracyM: 100 / 3, speedMps: 1 / 3, headingDeg: 1000 / 3 };
  times(BATCH_MAX_POINTS + 1, (i) => bus.fix(-i / 3, i / 7, { afterMs: 1000, ...long }));
  const points = bus.batch();
  assert.equal((await bus.driver.try('POST', `${bus.path}/points`, points)).status, 400);
  await bus.send(points.slice(0, -1));
  assert.equal((await bus.seqs()).length, BATCH_MAX_POINTS);
});

test('a huge body is refused before any of it is sent', async () => {
  const headers = {
    authorization: `Bearer ${bus.driver.token}`,
    'content-length': 3 * 1024 * 1024 + 1,
  };
  for (const path of ['/auth/login', `${bus.path}/points`]) {
    const sent = post(path, headers);
    sent.flushHeaders();
    assert.deepEqual(await answerTo(sent).finally(() => sent.destroy()), [413, 'too_large']);
  }
});

test('an ordinary call takes 256 KB', async () => {
  const sendBytes = (count) => answerTo(post('/auth/refresh').end('{}'.padEnd(count)));
  assert.deepEqual(await sendBytes(256 * 1024), [400, 'bad_input']);
  assert.deepEqual(await sendBytes(256 * 1024 + 1), [413, 'too_large']);
});

test('a compressed body is measured as it unpacks', async () => {
  const sent = post('/auth/login', { 'content-encoding': 'gzip' });
  sent.end(gzipSync(JSON.stringify({ pin: '0'.repeat(5_000_000) })));
  assert.deepEqual(await answerTo(sent), [413, 'too_large']);
});

test('a page, a name and a list past their limits are refused by name', async () => {
  const student = { name: '김하늘', stopIds: [], guardians: [] };
  const guardians = times(STUDENT_MAX_GUARDIANS + 1, () => ({ phone: site.newPhone() }));
  const cases = [
    ['limit', 'GET', '/students?limit=501'],
    ['limit', 'GET', '/trips?limit=501'],
    ['limit', 'GET', '/threads?limit=501'],
    ['name', 'POST', '/students', { ...student, name: '가'.repeat(NAME_MAX_LENGTH + 1) }],
    ['guardians', 'POST', '/students', { ...student, guardians }],
  ];
  for (const [field, ...call] of cases) {
    const { status, body } = await director.try(...call);
    assert.deepEqual([status, body.field], [400, field]);
  }
});

test('an address is stopped after 1,000 refused sign-ins, and good ones do not count', async (t) => {
  // The limiter's minute is on the real clock, which must not run out on a slow machine.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const signIn = async (address, login) => {
    const sent = post('/auth/login', { 'x-forwarded-for': address }).end(JSON.stringify(login));
    return (await answerTo(sent))[0];
  };
  const [academy, elsewhere] = ['203.0.113.7', '203.0.113.8'];
  const right = { phone: director.phone, pin: director.pin };
  const wrong = { phone: site.newPhone(), pin: '000000' };

  for (let i = 0; i < 999; i += 1) assert.notEqual(await signIn(academy, wrong), 429);
  for (let i = 0; i < 3; i += 1) assert.equal(await signIn(academy, right), 200);
  assert.equal(await signIn(academy, wrong), 423);
  assert.equal(await signIn(academy, wrong), 429);
  assert.equal(await signIn(elsewhere, right), 200);
});
