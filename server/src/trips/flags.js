import { SILENCE_MS } from '@majung/rules/limits';

import { notFound } from '../http/errors.js';

/** What is wrong with a running trip: `silent`, `permission`, both or nothing. */
export const flagsOf = ({ state, permissionLost, heardAt }, now) => {
  const raised = { silent: now - heardAt >= SILENCE_MS, permission: permissionLost };
  return state === 'active' ? Object.keys(raised).filter((flag) => raised[flag]) : [];
};

/** The phone says that it has lost its location permission, or has it again. */
export const reportPermission = async ({ pool, relay }, { user, params, body }) => {
  const { rows } = await pool.query(
    'update trips set permission_lost = $3 where id = $1 and driver_id = $2 returning id',
    [params.id, user.id, !body.granted]
  );
  if (rows.length === 0) throw notFound('trip');
  relay.publish('trip', { academyId: user.academyId, tripId: rows[0].id });
  return rows[0];
};
