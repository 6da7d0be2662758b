import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startBus } from './support/bus.js';
import { deploy } from './support/deployment.js';
import { until } from './support/site.js';
import { connect } from './support/socket.js';

test('logs hold no PIN, token, link, number or position, also when requests fail', async (t) => {
  const site = await deploy();
  t.after(site.close);
  const bus = await startBus(site);
  const { director, driver, students } = bus;
  const { link } = await director.post(`/guardians/${students[0].guardianId}/link`);
  const page = site.url + new URL(link).pathname;
  const login = { phone: driver.phone, pin: driver.pin };

  const useEverything = async (north) => {
    const line = await connect(site.url, driver);
    line.send({ type: 'message.send', threadId: driver.id, text: link, clientId: `${north}` });
    await until('an outcome', () => line.all('message.state')[0] || line.socket.readyState > 1);
    const answers = [
      await driver.try('POST', `${bus.path}/points`, bus.drive(north).halt().batch()),
      await driver.try('POST', '/auth/login', login),
      await driver.try('POST', '/auth/refresh', driver.login),
      await fetch(page, { method: 'POST', body: new URLSearchParams({ text: driver.pin }) }),
    ];
    return answers.map(({ status }) => status);
  };

  assert.deepEqual(await useEverything(1000), [200, 200, 200, 200]);
  // PostgreSQL quotes the whole row that breaks a constraint.
  for (const table of ['points', 'sign_in_failures', 'sessions', 'messages']) {
    await site.pool.query(`alter table ${table} add check (false) not valid`);
  }
  assert.deepEqual(await useEverything(2000), [500, 500, 500, 500]);
  const cutShort = await fetch(`${site.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(login).slice(0, -1),
  });
  assert.equal(cutShort.status, 400);
  await site.stop();
  await until('the last line', () => site.logs.some(({ msg }) => msg === 'stopping'));

  const failed = site.logs.filter(({ msg }) => msg === 'a request failed');
  assert.deepEqual(
    failed.map(({ route }) => route),
    ['/trips/:id/points', '/auth/login', '/auth/refresh', '/p/:token']
  );
  const logged = JSON.stringify(site.logs.map(({ time, pid, hostname, ...line }) => line));
  const { accessToken, refreshToken } = driver.login;
  const secrets = [driver.pin, driver.phone, students[0].phone, link.split('/').at(-1)];
  for (const secret of [...secrets, accessToken.slice(0, 30), refreshToken, '37.5', '127.03']) {
    assert.ok(!logged.includes(secret), `${secret} is in ${logged}`);
  }
});
