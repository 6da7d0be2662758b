import { dayIn } from '@majung/rules/day';
import { readTrack } from '@majung/rules/progress';

import { readParentMessages } from '../messages/parentThreads.js';
import { selectNotices } from '../notices/read.js';

const TOKEN = /^[\w-]+$/;
const NOTICES_SHOWN = 20;
// More trips than any child rides in a day.
const RECENT_TRIPS = 10;

// A notice that the gateway would not take is still true, and then the page is the only word.
const shownAt = (now) =>
  `n.state not in ('cancelled', 'expired') and (n.attempts > 0 or n.due_at <= ${now})`;

/** The guardian whose link holds `token`, if there is one. */
export const findGuardian = async (pool, token) => {
  if (!TOKEN.test(token)) return undefined;
  const { rows } = await pool.query(
    `select g.id, g.language, g.link_token as "linkToken", a.name as "academyName", a.timezone,
       array(
         select json_build_object('id', s.id, 'name', s.name)
         from guardianships join students s on s.id = student_id
         where guardian_id = g.id and s.removed_at is null order by s.name, s.id
       ) as children
     from guardians g join academies a on a.id = g.academy_id
     where g.link_token = $1`,
    [token]
  );
  return rows.find(({ children }) => children.length > 0);
};

const readRides = async (pool, { children, timezone }, now) => {
  const { rows } = await pool.query(
    `select b.student_id as "studentId", b.stop_id as "stopId", b.status, b.at,
       b.marked_by as "markedBy", t.key as "tripKey", t.state = 'active' as "isRunning",
       t.plan - 'students' as plan, k.track, k.position_at as "positionAt",
       k.clock_ahead_ms as "clockAheadMs",
       (
         select n.at from notices n
         where n.trip_key = t.key and n.student_id = b.student_id and n.status = b.status
           and n.marked_by is not distinct from b.marked_by and ${shownAt('$4')}
         order by n.key desc limit 1
       ) as "toldAt",
       exists (
         select from notices n
         where n.trip_key = t.key and n.student_id = b.student_id and n.kind = 'not_boarded'
           and n.state = 'pending' and not (${shownAt('$4')})
       ) as "isHeld"
     from unnest($1::uuid[]) child, lateral (
       select * from boardings where student_id = child order by trip_key desc limit $3
     ) b
     join trips t on t.key = b.trip_key
     join tracks k on k.trip_key = t.key
     where t.state = 'active' or t.day = $2
     order by t.key`,
    [children.map(({ id }) => id), dayIn(timezone, now), RECENT_TRIPS, new Date(now)]
  );
  return rows.map((ride) => ({ ...ride, track: readTrack(ride.plan, ride.track) }));
};

const readNotices = async (pool, { id, children }, now) => {
  const { rows } = await pool.query(
    `with shown as (
       select * from notices n
       where guardian_id = $1 and student_id = any($2) and ${shownAt('$3')}
       order by key desc limit $4
     )
     ${selectNotices('shown')} order by n.key desc`,
    [id, children.map((child) => child.id), new Date(now), NOTICES_SHOWN]
  );
  return rows;
};

/** All that a guardian's page draws on: their children's rides today, notices and messages. */
export const readFamily = async (pool, guardian, now) => ({
  rides: await readRides(pool, guardian, now),
  notices: await readNotices(pool, guardian, now),
  messages: await readParentMessages(pool, guardian.id),
});
