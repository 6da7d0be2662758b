import { prepareDatabase } from './database.js';
import { hashPin } from '../../server/src/auth/pins.js';
import { readConfig } from '../../server/src/config.js';
import { createPool } from '../../server/src/db/pool.js';
import { createLog } from '../../server/src/log.js';
import { startServer } from '../../server/src/server.js';
import { createPeople } from '../../server/test/support/people.js';
import { LOGINS } from '../demo/academy.js';
import { fillWithAcademy } from '../demo/fill.js';

const APP_SECRET = 'a secret for development and for nothing else';

/** The real server with stand-in channels and the made-up academy. Returns its address. */
export const openDevServer = async ({ publicUrl, inbox }) => {
  const DATABASE_URL = await prepareDatabase();
  const config = readConfig({ DATABASE_URL, APP_SECRET, PUBLIC_URL: publicUrl, PORT: '0' });
  const log = createLog('warn');
  const pool = createPool(DATABASE_URL, log);
  const start = async (channels) => {
    const server = await startServer({ config, pool, log, clock: { now: Date.now }, ...channels });
    return { ...server, url: `http://127.0.0.1:${server.port}` };
  };

  // With no channel yet, so that the random PINs, which are about to be replaced, reach no inbox.
  const quiet = await start();
  const { rowCount } = await pool.query('select from academies');
  if (!rowCount) await fillWithAcademy(createPeople(quiet.url, quiet.services));
  await quiet.close();

  for (const { phone, pin } of Object.values(LOGINS)) {
    await pool.query('update users set pin_hash = $2, pin_expires_at = null where phone = $1', [
      phone,
      await hashPin(APP_SECRET, pin),
    ]);
  }
  return (await start({ sms: inbox, mail: inbox })).url;
};
