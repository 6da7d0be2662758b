import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';

const dir = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings the database up to date. Processes that start together wait for one another. */
export const migrate = async (pool) => {
  const dbClient = await pool.connect();
  try {
    // The library's own lock fails instead of waiting.
    await dbClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    // Closing the connection releases the lock.
    dbClient.release(true);
  }
};
