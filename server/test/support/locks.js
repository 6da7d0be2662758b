import { until } from './site.js';

/** Holds up every write to a table. `blocked` waits for one, and `release` lets them through. */
export const holdWrites = async (pool, table) => {
  const client = await pool.connect();
  await client.query(`begin; lock ${table} in share mode`);
  const waiting = `
    select from pg_locks l join pg_database d on d.oid = l.database
    where d.datname = current_database() and l.relation = $1::regclass and not l.granted`;
  return {
    blocked: () =>
      until(`a write to ${table}`, async () => (await pool.query(waiting, [table])).rowCount),
    release: () => client.release(true),
  };
};
