import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/**
 * A loopback relay to the database at `databaseUrl`. Whoever connects through its `url` sees `cut`
 * as a PostgreSQL that went down, and `mend` as its return.
 */
export const layCable = async (databaseUrl) => {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const ends = new Set();
  const join = (from, to) => {
    ends.add(from);
    from.on('error', () => {}).on('close', () => ends.delete(from) && to.destroy());
    from.pipe(to);
  };
  const relay = createServer((near) => {
    const far = connect(target);
    join(near, far);
    join(far, near);
  });
  const listen = (on) => once(relay.listen(on, '127.0.0.1'), 'listening');

  await listen(0);
  const own = relay.address().port;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${own}` }).href,
    cut() {
      relay.close();
      for (const end of ends) end.destroy();
    },
    mend: () => listen(own),
  };
};
