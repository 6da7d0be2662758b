import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { startBus } from './support/bus.js';
import { createCaller } from './support/caller.js';
import { createScratchDatabase } from './support/database.js';
import { openSite, until } from './support/site.js';

const manual = await readFile(new URL('../../docs/deploying.md', import.meta.url), 'utf8');

test('a server on a backup, taken and restored as documented, carries on a trip', async (t) => {
  const [site, restored] = [await openSite(), await createScratchDatabase()];
  const cwd = await mkdtemp(join(tmpdir(), 'majung-'));
  t.after(() => site.close().finally(restored.drop));
  t.after(() => rm(cwd, { recursive: true }));
  const runDocumented = (program, DATABASE_URL) => {
    const command = manual.split('\n').find((line) => line.startsWith(`${program} `));
    return promisify(exec)(command, { cwd, env: { ...process.env, DATABASE_URL } });
  };

  const bus = await startBus(site);
  const { link } = await bus.director.post(`/guardians/${bus.students[0].guardianId}/link`);
  const firstLeg = bus.drive(1000).halt().drive(1200).batch();
  await bus.send(firstLeg);
  await until('the first notices', async () =>
    (await bus.director.get(`${bus.path}/notifications`)).every(({ state }) => state !== 'pending')
  );
  await runDocumented('pg_dump', site.databaseUrl);
  // The phone's tokens move on after the backup.
  const renewed = await site.stranger.post('/auth/refresh', bus.driver.login);
  const latest = await site.stranger.post('/auth/refresh', renewed);

  await runDocumented('pg_restore', restored.url);
  const { url } = await site.spawnServer({ DATABASE_URL: restored.url });
  const { accessToken } = await createCaller(url).post('/auth/refresh', latest);
  const [driver, director] = [createCaller(url, () => accessToken), bus.director.at(url)];
  await driver.post(`${bus.path}/points`, firstLeg);
  await driver.post(`${bus.path}/points`, bus.drive(2000).halt().drive(3000).halt().batch());
  const trip = await driver.post(`${bus.path}/end`, { endedAt: bus.now(), seatsChecked: true });

  assert.equal(trip.state, 'ended');
  assert.equal((await director.get(`${bus.path}/points`)).length, bus.seq);
  const boarded = (await director.get(`${bus.path}/notifications`))
    .filter(({ kind }) => kind === 'boarded')
    .map(({ studentId }) => studentId);
  assert.deepEqual(boarded.sort(), bus.students.map(({ id }) => id).sort());
  assert.match(await createCaller(url).get(new URL(link).pathname), RegExp(bus.students[0].name));
  await driver.post('/trips', bus.startBody({ id: crypto.randomUUID() }));
  assert.equal((await director.get('/trips')).length, 2);
  assert.equal((await bus.look()).trip.state, 'active', 'the first database saw none of this');
});
