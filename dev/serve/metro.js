import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { spawnExpo } from '../tools/expo.js';

/** Whether a request is for the bundler: the stand-in phone's page, its code and its assets. */
export const isForMetro = (url) =>
  /^\/(handset|assets|hot|message|symbolicate|_expo|favicon\.ico)\b|^[^?]*\.(bundle|map)\b/.test(
    url
  );

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/** Starts the bundler for as long as this process lives. Returns its address once the app is built. */
export const startMetro = async () => {
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const metro = spawnExpo('dev', ['start', '--port', port], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill('SIGKILL'));
  metro.on('exit', (code) => process.exit(code ?? 1));

  let page;
  while (!page) page = await fetch(`${url}/handset`).catch(() => sleep(300));
  const [, bundle] = (await page.text()).match(/<script src="([^"]+)"/);
  await (await fetch(url + bundle)).arrayBuffer();
  return url;
};
