import { Refusal, signedOut } from '../http/errors.js';

/** Whether the session behind an access token has not been revoked. */
export const sessionStands = async (pool, { sessionId }) =>
  (await pool.query('select from sessions where id = $1', [sessionId])).rowCount > 0;

/**
 * Lets through the route's `who`: anyone, staff, a driver or a director. A route that says
 * `checksSession` looks the session up in its own statement, which saves it a query.
 */
export const guard = ({ pool, tokens }, { who, checksSession }) => {
  if (who === 'anyone') return [];
  return async (request, _response, next) => {
    const user = tokens.read(request.headers.authorization?.replace(/^Bearer /i, ''));
    if (!user || !(checksSession || (await sessionStands(pool, user)))) throw signedOut();
    if (who !== 'staff' && who !== user.role) {
      throw new Refusal(403, 'wrong_role', `Only a ${who} can do that.`);
    }
    request.user = user;
    next();
  };
};
