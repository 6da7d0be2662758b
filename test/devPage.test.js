import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { test } from 'node:test';

import { launchChromium } from '../dev/tools/chromium.js';
import { createScratchDatabase } from '../server/test/support/database.js';
import { runScript } from '../server/test/support/processes.js';
import { until } from '../server/test/support/site.js';

/** `npm run dev` in a process group of its own, as a terminal would start it. */
const startDev = async (t) => {
  const database = await createScratchDatabase();
  const { pid, stdout } = spawn('npm', ['run', 'dev'], {
    env: { ...process.env, DEV_DATABASE_URL: database.url, DEV_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const isRunning = () =>
    new RegExp(`^ *${pid} [^Z]`, 'm').test(execFileSync('ps', ['-A', '-o', 'pgid=,stat=']));
  t.after(() => {
    if (isRunning()) process.kill(-pid, 'SIGKILL');
    return database.drop();
  });
  for await (const line of createInterface(stdout)) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) return { url, isRunning, pressCtrlC: () => process.kill(-pid, 'SIGINT') };
  }
  assert.fail('It stopped without printing an address.');
};

test('the dev page runs the main job, and Ctrl-C leaves nothing running', async (t) => {
  const dev = await startDev(t);
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 1600, height: 960 }, locale: 'en' });
  page.setDefaultTimeout(90_000);
  const app = page.frameLocator('#driver iframe');
  const textWith = (hasText) => page.locator('#texts li', { hasText }).first();

  await page.goto(dev.url);
  await page.getByRole('button', { name: 'Show me a trip' }).click();
  await app.getByRole('button', { name: 'End Trip' }).waitFor();
  await page.getByLabel('Screen off').check();
  await textWith(/김하준.*\dm/).waitFor();
  await textWith(/김하준.*승차/).waitFor();

  const opened = page.waitForEvent('popup');
  await textWith('김하준').getByRole('link').click();
  await (await opened).getByText('김하준').first().waitFor();
  await (await opened).close();

  await page.getByLabel('Airplane mode').check();
  await page.getByLabel('Screen off').uncheck();
  await app.getByText(/Offline.*\d\d/).waitFor();
  await page.getByLabel('Airplane mode').uncheck();
  await textWith(/솔바람초등학교.*승차/).waitFor();

  await app.getByRole('button', { name: 'End Trip' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Seats checked' }).click();
  await app.getByText('Trip finished').waitFor();

  dev.pressCtrlC();
  await until('every process has stopped', () => !dev.isRunning());
});

test('a taken port, or a PostgreSQL that is down, gets one sentence on what to do', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  const { port } = squatter.address();
  const taken = await runScript(['dev/start.js'], { DEV_PORT: port });
  await once(squatter.close(), 'close');
  assert.equal(taken.stderr, `Port ${port} is taken: free it, or set DEV_PORT to another.\n`);

  const down = await runScript(['dev/start.js'], {
    DEV_PORT: 0,
    DEV_DATABASE_URL: `postgres://127.0.0.1:${port}/majung_dev`,
  });
  assert.match(down.stderr, /^PostgreSQL cannot be reached .*: start it, .*\.\n$/);
  assert.deepEqual([taken.code, down.code], [1, 1]);
});
