import { signedOut } from '../http/errors.js';

// Counted from the last refresh, and longer than any school holiday.
const IDLE_LIFE_MS = 90 * 24 * 60 * 60 * 1000;

const tokensFor = (tokens, { id, role, academyId, sessionId }, generation) => ({
  accessToken: tokens.issue({ id, role, academyId, sessionId }),
  refreshToken: tokens.issueRefresh({ sessionId, generation }),
});

/** The tokens of a new session, or null if the PIN was replaced or voided since it was checked. */
export const openSession = async ({ pool, clock, tokens }, account) => {
  const { rows } = await pool.query(
    `with account as (
       update users set pin_expires_at = null
       where id = $1 and pin_hash = $2 and deactivated_at is null returning id)
     insert into sessions (user_id, expires_at) select id, $3 from account returning id`,
    [account.id, account.pinHash, new Date(clock.now() + IDLE_LIFE_MS)]
  );
  return rows[0] ? tokensFor(tokens, { ...account, sessionId: rows[0].id }, 0) : null;
};

/**
 * Trades a refresh token for the next. It stays good until its successor has been used, so a
 * refresh whose answer was lost can be repeated.
 */
export const refreshSession = async ({ pool, clock, tokens }, { body }) => {
  const shown = tokens.readRefresh(body.refreshToken);
  if (!shown) throw signedOut();
  const now = clock.now();
  const { rows } = await pool.query(
    `update sessions s set generation = $2, expires_at = $4 from users u
     where s.id = $1 and s.generation <= $2 and s.expires_at > $3 and u.id = s.user_id
     returning u.id, u.role, u.academy_id as "academyId", s.id as "sessionId"`,
    [shown.sessionId, shown.generation, new Date(now), new Date(now + IDLE_LIFE_MS)]
  );
  if (!rows[0]) throw signedOut();
  return tokensFor(tokens, rows[0], shown.generation + 1);
};

/** Ends the caller's session. Their other phones stay signed in. */
export const signOut = async ({ pool, relay }, { user }) => {
  await pool.query('delete from sessions where id = $1', [user.sessionId]);
  relay.publish('revoked', { userId: user.id, sessionId: user.sessionId });
};

/** Ends all of a user's sessions. Publish `revoked` after the commit, to close their sockets. */
export const endSessions = (client, userId) =>
  client.query('delete from sessions where user_id = $1', [userId]);
