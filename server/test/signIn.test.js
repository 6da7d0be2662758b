import { LOCK_MS } from '@majung/rules/limits';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { refusal } from './support/refusal.js';
import { openSite, until } from './support/site.js';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

let site, director;
before(async () => {
  site = await openSite();
  director = await site.newDirector();
});
after(() => site.close());

const invite = async () => {
  const phone = site.newPhone();
  return { phone, ...(await director.post('/drivers', { phone, displayName: '박기사' })) };
};
const login = ({ phone, pin }) => site.stranger.try('POST', '/auth/login', { phone, pin });
const mistyped = ({ phone, pin }) => ({ phone, pin: pin === '000000' ? '000001' : '000000' });
const fail = async (account, times) => {
  const answers = [];
  while (answers.length < times) answers.push(await login(mistyped(account)));
  return answers;
};
const statuses = (answers) => answers.map(({ status }) => status);
const refresh = ({ refreshToken }) => site.stranger.try('POST', '/auth/refresh', { refreshToken });

test('a number and a PIN are taken as people type or paste them', async () => {
  const { phone, pin } = await invite();
  const [middle, last] = [phone.slice(3, 7), phone.slice(7)];
  for (const typed of [`010-${middle}-${last}`, `\u202a+82 10 ${middle} ${last}\u202c`]) {
    const { body } = await login({ phone: typed, pin: ` ${pin}\n` });
    assert.deepEqual(
      [body.role, body.academyId, body.displayName],
      ['driver', director.academyId, '박기사']
    );
  }
  assert.equal(await refusal(login({ phone: '02-555-0100', pin })), '400 bad_input phone');
  assert.equal(await refusal(login({ phone, pin: '12345' })), '400 bad_input pin');
});

test('a PIN is texted to its owner, and then no row holds it', async () => {
  const { phone, pin, texted } = await invite();
  assert.ok(texted);
  assert.match(
    (await until('the text', () => site.texts.find(({ to }) => to === phone))).text,
    RegExp(pin)
  );
  const holding = `select from users u where u::text ~ $1 union all select from texts where text ~ $1`;
  await until(
    'no trace',
    async () => !(await site.pool.query(holding, [`(?<![0-9a-f.])${pin}`])).rowCount
  );
});

test('the fifth wrong PIN locks for 10 minutes, which more tries do not extend', async () => {
  const account = await invite();
  const answers = await fail(account, 5);
  assert.deepEqual(statuses(answers), [401, 401, 401, 401, 423]);

  site.clock.advance(LOCK_MS - MINUTE);
  for (const answer of [...(await fail(account, 6)), await login(account)]) {
    assert.deepEqual(answer, answers[4]);
  }
  site.clock.advance(MINUTE);
  assert.ok(Date.parse(answers[4].body.pinLockedUntil) <= site.clock.now());
  assert.deepEqual(statuses(await fail(account, 4)), [401, 401, 401, 401]);
  assert.equal((await login(account)).status, 200);
  assert.deepEqual(statuses(await fail(account, 1)), [401], 'the right PIN began a new row');
});

test('an unknown number gets the answers of a wrong PIN, the lock included', async () => {
  const told = (answers) =>
    answers.map(({ status, body }) => [status, body.error, Object.keys(body)]);
  assert.deepEqual(
    told(await fail({ phone: site.newPhone() }, 6)),
    told(await fail(await invite(), 6))
  );
});

test('of guesses made all at once, only four are told that they were wrong', async () => {
  const guess = mistyped(await invite());
  const answers = await Promise.all(Array.from({ length: 12 }, () => login(guess)));
  assert.deepEqual(statuses(answers).sort(), [...Array(4).fill(401), ...Array(8).fill(423)]);
});

test('a lock leaves signed-in phones working, and the director can lift it', async () => {
  const driver = await site.newDriver(director);
  const listed = async () => (await director.get('/drivers')).find(({ id }) => id === driver.id);
  await fail(driver, 5);
  assert.equal((await refresh(driver.login)).status, 200);
  assert.deepEqual(await driver.get('/routes/today'), []);
  assert.equal((await listed()).status, 'locked');

  await director.post(`/drivers/${driver.id}/unlock`);
  assert.equal((await listed()).status, 'active');
  assert.equal((await login(driver)).status, 200);
});

test('a PIN expires after 72 hours, unless it has been used', async () => {
  const [used, unused] = [await invite(), await invite()];
  site.clock.advance(72 * HOUR - MINUTE);
  assert.equal((await login(used)).status, 200);
  site.clock.advance(MINUTE);
  assert.equal(await refusal(login(unused)), '401 wrong_pin');
  assert.equal((await login(used)).status, 200);
  const listed = (await director.get('/drivers')).find(({ id }) => id === unused.id);
  assert.equal(listed.status, 'pin_expired');
});

test('a refresh can be repeated until its successor has been used', async () => {
  const { login: first } = await site.newDriver(director);
  site.clock.advance(31 * MINUTE);
  assert.equal(await refusal(site.as(first.accessToken).try('GET', '/me')), '401 signed_out');

  const answers = [await refresh(first), ...(await Promise.all([refresh(first), refresh(first)]))];
  for (const { body } of answers) {
    assert.equal((await site.as(body.accessToken).get('/me')).userId, first.userId);
  }
  assert.equal((await refresh(answers[0].body)).status, 200);
  assert.equal(await refusal(refresh(first)), '401 signed_out');
  assert.equal((await refresh({ refreshToken: answers[0].body.accessToken })).status, 401);
});

test("signing out ends that phone's session, and no other", async () => {
  const one = await site.newDriver(director);
  const other = await site.signIn(one);
  await one.post('/auth/logout');
  assert.deepEqual(statuses([await refresh(one.login), await refresh(other.login)]), [401, 200]);
});

test('the first agreement to the disclosure is kept, and comes with the next sign-in', async () => {
  const driver = await site.newDriver(director);
  const disclosureAgreedAt = '2027-03-02T06:30:00.000Z';
  await driver.patch('/me', { disclosureAgreedAt });
  await driver.patch('/me', { disclosureAgreedAt: '2027-04-01T00:00:00Z', language: 'en' });
  const { body } = await login(driver);
  assert.deepEqual([body.disclosureAgreedAt, body.language], [disclosureAgreedAt, 'en']);
});

test('a session lasts for 90 days from its last refresh', async () => {
  const busy = await site.newDriver(director);
  const idle = await site.signIn(busy);
  site.clock.advance(89 * 24 * HOUR);
  const { body: renewed } = await refresh(busy.login);
  site.clock.advance(24 * HOUR);
  assert.deepEqual(statuses([await refresh(renewed), await refresh(idle.login)]), [200, 401]);
});
