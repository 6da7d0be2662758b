// The production entry as a process: how it starts, and how it stops.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { startBus } from './support/bus.js';
import { createCaller } from './support/caller.js';
import { createScratchDatabase } from './support/database.js';
import { holdWrites } from './support/locks.js';
import { runScript, spawnServer } from './support/processes.js';
import { openSite, until } from './support/site.js';
import { readConfig } from '../src/config.js';

let site;
before(async () => (site = await openSite()));
after(() => site.close());

const failureWith = async (changes) => {
  const { code, stderr } = await runScript(['server/index.js'], { ...site.env, ...changes });
  assert.equal(code, 1);
  assert.match(stderr, /^[^\n]+\.\n$/, 'one sentence');
  return stderr;
};

test('a missing setting stops the start with a sentence that names it', async () => {
  for (const name of ['DATABASE_URL', 'APP_SECRET', 'PUBLIC_URL']) {
    assert.match(await failureWith({ [name]: undefined }), new RegExp(`^${name} is not set`));
  }
});

test('a wrong setting, or half a channel, is named and never quoted', () => {
  const cases = [
    ['APP_SECRET is wrong', { APP_SECRET: 'hunter2' }],
    ['DATABASE_URL is wrong', { DATABASE_URL: 'mysql://me:hunter2@db/majung' }],
    ['PUBLIC_URL is wrong', { PUBLIC_URL: 'bus.example.com' }],
    ['PUBLIC_URL is wrong', { PUBLIC_URL: 'https://bus.example.com/?hunter2' }],
    ['PORT is wrong', { PORT: '80a' }],
    ['RETENTION_DAYS is wrong', { RETENTION_DAYS: '0' }],
    ['SMS_GATEWAY_SECRET is not set', { SMS_GATEWAY_URL: 'https://sms.example.com' }],
    ['MAIL_FROM is not set', { SMTP_URL: 'smtps://me:hunter2@mail.example.com' }],
  ];
  for (const [opening, changes] of cases) {
    assert.throws(
      () => readConfig({ ...site.env, ...changes }),
      ({ message }) => message.startsWith(opening) && !message.includes('hunter2'),
      opening
    );
  }
});

test('a database that cannot be opened is blamed on its setting', async () => {
  const unescaped = 'postgres://me:hunter2/#@127.0.0.1/majung';
  for (const DATABASE_URL of [`${site.databaseUrl}_missing`, unescaped]) {
    const sentence = await failureWith({ DATABASE_URL });
    assert.match(sentence, /DATABASE_URL/);
    assert.doesNotMatch(sentence, /hunter2/);
  }
});

test('a port that is taken is blamed on its setting', async () => {
  assert.match(await failureWith({ PORT: new URL(site.url).port }), /PORT.*already in use/);
});

test('processes that start together on an empty database both come up', async (t) => {
  const database = await createScratchDatabase();
  t.after(database.drop);
  const start = () => spawnServer({ ...site.env, DATABASE_URL: database.url });
  for (const server of await Promise.all([start(), start()])) {
    const health = await createCaller(server.url).try('GET', '/health');
    assert.deepEqual([await server.stop(), health.status], [0, 200]);
  }
});

test('SIGTERM refuses new connections, and answers the upload under way', async () => {
  const server = await site.spawnServer();
  const bus = await startBus(site);
  const points = await holdWrites(site.pool, 'points');
  const upload = bus.driver.at(server.url).post(`${bus.path}/points`, bus.drive(60).batch());
  await points.blocked();

  const stopped = server.stop('SIGTERM');
  const isRefused = () =>
    fetch(`${server.url}/health`).then(
      () => false,
      ({ cause }) => cause.code === 'ECONNREFUSED'
    );
  await until('a refused connection', isRefused).finally(points.release);

  assert.equal((await upload).highestSeq, 3);
  assert.equal(await stopped, 0);
  assert.deepEqual(await bus.seqs(), [1, 2, 3]);
});
