import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createScratchDatabase } from './database.js';
import { createPeople } from './people.js';
import { spawnServer } from './processes.js';
import { createTokens } from '../../src/auth/tokens.js';
import { createPool } from '../../src/db/pool.js';
import { createLog } from '../../src/log.js';

/**
 * The production server as the only process on a scratch database, so that no other worker can
 * cover for it. It connects to `via(databaseUrl)`, and its gateway keeps what it gets in `texts`.
 */
export const deploy = async (via = (url) => url) => {
  const texts = [];
  const gateway = createServer(async (request, response) => {
    texts.push(await json(request));
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');

  const database = await createScratchDatabase();
  const appSecret = randomBytes(32).toString('hex');
  const env = {
    DATABASE_URL: await via(database.url),
    APP_SECRET: appSecret,
    PUBLIC_URL: 'https://bus.example.com',
    SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}`,
    SMS_GATEWAY_SECRET: appSecret,
  };
  const server = await spawnServer(env);
  const pool = createPool(database.url, createLog('error'));
  const clock = { now: Date.now };
  const services = { config: { appSecret }, pool, clock, tokens: createTokens(appSecret, clock) };
  return {
    ...server,
    ...createPeople(server.url, services),
    ...{ env, pool, clock, texts },
    async close() {
      await server.stop();
      gateway.close();
      await pool.end();
      await database.drop();
    },
  };
};
