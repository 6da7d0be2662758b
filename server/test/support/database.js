import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** The address of the PostgreSQL that psql would use, over TCP. */
export const localServer = () => {
  const { PGHOST = '127.0.0.1', PGPORT = 5432, PGDATABASE = 'postgres', PGUSER } = process.env;
  const [user, host] = [PGUSER ?? userInfo().username, PGHOST].map(encodeURIComponent);
  return `postgres://${user}@${host}:${PGPORT}/${PGDATABASE}`;
};

const home = process.env.TEST_DATABASE_URL || localServer();

const runAtHome = async (statement) => {
  const client = new pg.Client(home);
  await client.connect().catch((cause) => {
    throw new Error('The tests need PostgreSQL: start it, or set TEST_DATABASE_URL.', { cause });
  });
  await client.query(statement).finally(() => client.end());
};

/** A new, empty database on the server in `TEST_DATABASE_URL`, or else on the local one. */
export const createScratchDatabase = async () => {
  const name = `majung_test_${randomBytes(6).toString('hex')}`;
  await runAtHome(`create database ${name} encoding 'UTF8' template template0`);
  return {
    url: Object.assign(new URL(home), { pathname: name }).href,
    drop: () => runAtHome(`drop database if exists ${name} with (force)`),
  };
};
