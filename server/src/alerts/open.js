import { readAlerts } from './read.js';
import { notFound } from '../http/errors.js';

// Each one that is resolved makes room for the next.
const MOST_AT_ONCE = 200;

/** The academy's open alerts: "may still be aboard" first, and then the newest. */
export const listOpenAlerts = async ({ pool }, { user }) => {
  const { rows } = await pool.query(
    `select id from alerts where academy_id = $1 and resolved_at is null
     order by kind = 'may_be_aboard' desc, created_at desc, id limit $2`,
    [user.academyId, MOST_AT_ONCE]
  );
  return readAlerts(pool, { ids: rows.map(({ id }) => id) });
};

/** Closes an alert for every director. It changes no boarding, and the first closing stands. */
export const resolveAlert = async ({ pool, clock, relay }, { user, params }) => {
  const { rowCount } = await pool.query(
    `update alerts set resolved_at = coalesce(resolved_at, $4),
       resolved_by = case when resolved_at is null then $3 else resolved_by end,
       announced_at = coalesce(announced_at, $4)
     where id = $1 and academy_id = $2`,
    [params.id, user.academyId, user.id, new Date(clock.now())]
  );
  if (rowCount === 0) throw notFound('alert');
  relay.publish('changed', { academyId: user.academyId, what: 'alerts' });
};
