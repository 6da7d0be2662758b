import pg from 'pg';

import { localServer } from '../../server/test/support/database.js';

const NO_SUCH_DATABASE = '3D000';

const named = (url, pathname) => Object.assign(new URL(url), { pathname }).href;

const run = async (url, statement) => {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** The address of the dev database, which is created if need be. It is never `DATABASE_URL`. */
export const prepareDatabase = async () => {
  const url = process.env.DEV_DATABASE_URL || named(localServer(), 'majung_dev');
  try {
    await run(url, 'select').catch((error) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(new pg.Client(url).database);
      return run(
        named(url, 'postgres'),
        `create database ${name} encoding 'UTF8' template template0`
      );
    });
  } catch (cause) {
    const trouble =
      cause instanceof pg.DatabaseError
        ? `refused (${cause.message}): give that role LOGIN and CREATEDB`
        : `cannot be reached (${cause.message || cause.code}): start it`;
    throw new Error(`PostgreSQL ${trouble}, or set DEV_DATABASE_URL to an address that works.`);
  }
  return url;
};
