import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createCaller } from './caller.js';
import { createScratchDatabase } from './database.js';
import { createPeople } from './people.js';
import { spawnServer } from './processes.js';
import { readConfig } from '../../src/config.js';
import { createPool } from '../../src/db/pool.js';
import { createLog } from '../../src/log.js';
import { jobs, startServer } from '../../src/server.js';

export { place } from './people.js';

const ERROR_LEVEL = 50;

/** Waits until `probe` gives something truthy, and returns that. */
export const until = async (what, probe, seconds = 30) => {
  for (const end = Date.now() + seconds * 1000; Date.now() < end; await sleep(25)) {
    const value = await probe();
    if (value) return value;
  }
  throw new Error(`Not within ${seconds} s: ${what}`);
};

/** A running clock that a test can also push forward. */
const createClock = () => {
  let ahead = 0;
  return { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
};

const logInto = (logs) =>
  createLog('info', {
    write(line) {
      logs.push(JSON.parse(line));
      if (logs.at(-1).level >= ERROR_LEVEL) console.error(logs.at(-1));
    },
  });

/**
 * The real server, in this process and on a scratch database. Texts land in `texts`, unless the
 * test hands in an `sms` of its own, or null for none.
 */
export const openSite = async ({ config: overrides, ...handedIn } = {}) => {
  const database = await createScratchDatabase();
  const env = {
    DATABASE_URL: database.url,
    APP_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
  };
  const [texts, logs, processes] = [[], [], []];
  const config = { ...readConfig(env), ...overrides };
  const log = logInto(logs);
  const pool = createPool(database.url, log);
  const sms = { send: async (text) => texts.push(text) };
  const server = await startServer({ config, pool, log, clock: createClock(), sms, ...handedIn });
  const { services } = server;
  const url = `http://127.0.0.1:${server.port}`;
  // The port is known only now.
  config.publicUrl = overrides?.publicUrl ?? url;
  env.PUBLIC_URL = config.publicUrl;

  return {
    ...createPeople(url, services),
    url,
    databaseUrl: database.url,
    env,
    pool,
    services,
    clock: services.clock,
    texts,
    logs,
    stranger: createCaller(url),
    /** A caller with exactly this access token. */
    as: (token) => createCaller(url, () => token),
    async runJobs() {
      for (const job of jobs) await job.run(services);
    },
    /** One more server process on the same database. It runs on the real clock. */
    async spawnServer(more, command) {
      const spawned = await spawnServer({ ...env, ...more }, command);
      processes.push(spawned);
      return spawned;
    },
    async close() {
      await Promise.all([server.close(), ...processes.map((spawned) => spawned.stop())]);
      await pool.end();
      await database.drop();
    },
  };
};
