import pg from 'pg';

const types = new pg.TypeOverrides();
// A day stays "2027-03-02". As a Date it would move with this process's time zone.
types.setTypeParser(pg.types.builtins.DATE, (day) => day);

/** A pool for the PostgreSQL at `url`. It outlives a restart of the database. */
export const createPool = (url, log) => {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  });
  pool.on('error', ({ code }) => log.warn({ code }, 'an idle database connection was lost'));
  // A connection lost between two queries fails the next one. Unheard, it would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
};

/** For an entry: fails with one sentence if the database in the settings cannot be opened. */
export const checkDatabase = async (pool) => {
  try {
    await pool.query('select');
  } catch ({ message, code }) {
    throw new Error(`The database in DATABASE_URL could not be opened: ${message || code}.`);
  }
};
