import { composeNotice } from './compose.js';
import { notFound } from '../http/errors.js';

/** SQL that gives the rows of `source`, as `n`, with all that it takes to word and address them. */
export const selectNotices = (source) => `
  select n.key, n.id, n.kind, n.state, n.status, n.direction, n.at, n.text, n.attempts, n.refusals,
    n.student_id as "studentId", n.stop_name as "stopName", n.marked_by as "markedBy",
    n.distance_m as "distanceM", n.fresh_until as "freshUntil", n.expires_at as "expiresAt",
    n.sent_at as "sentAt", n.trip_key as "tripKey", s.name as "studentName", t.state as "tripState",
    a.name as "academyName", a.timezone, g.phone, g.email, g.link_token as "linkToken",
    coalesce(g.language, 'ko') as language,
    s.removed_at is null and (
      select true from guardianships where student_id = s.id and guardian_id = g.id
    ) as "isGuardian"
  from ${source} n
  join students s on s.id = n.student_id
  join trips t on t.key = n.trip_key
  join academies a on a.id = t.academy_id
  left join guardians g on g.id = n.guardian_id`;

/** What each guardian was told on a trip, or would have been, oldest first. */
export const listTripNotices = async ({ pool }, { user, params }) => {
  const trips = await pool.query('select key from trips where id = $1 and academy_id = $2', [
    params.id,
    user.academyId,
  ]);
  if (trips.rowCount === 0) throw notFound('trip');
  const { rows } = await pool.query(
    `${selectNotices('notices')} where n.trip_key = $1 order by n.key`,
    [trips.rows[0].key]
  );
  return rows.map((notice) => {
    const { id, studentId, kind, state, phone, email, at, sentAt } = notice;
    const text = notice.text ?? composeNotice(notice, notice.freshUntil).text;
    return { id, studentId, kind, state, guardian: phone ?? email, text, at, sentAt };
  });
};
