import { readTrack, summarise } from '@majung/rules/progress';

import { flagsOf } from '../trips/flags.js';
import { TRIPS, TRIP_COLUMNS } from '../trips/read.js';

const LIST_TRIPS = `
  select ${TRIP_COLUMNS}, t.kind, t.permission_lost as "permissionLost",
    u.display_name as "driverName"
  from ${TRIPS} join users u on u.id = t.driver_id
  where t.academy_id = $1
    and ($2::text is null or t.state = $2)
    and ($3::date is null or t.day = $3)
    and ($4::uuid[] is null or t.key in (select trip_key from boardings where student_id = any($4)))
    and ($5::uuid is null or (t.started_at, t.key) < (
      select started_at, key from trips where id = $5 and academy_id = $1
    ))
  order by t.started_at desc, t.key desc limit $6`;

const findStudentIds = async (pool, academyId, name) => {
  const { rows } = await pool.query(
    `select id from students
     where academy_id = $1 and strpos(lower(name collate "default"), lower($2)) > 0`,
    [academyId, name]
  );
  return rows.map(({ id }) => id);
};

const moment = (ms) => ms && new Date(ms);

const present = (trip, soughtIds, now) => {
  const { id, kind, state, endedBy, driverName, plan, progress } = trip;
  const { nextStopId } = readTrack(plan, progress.track);
  return {
    ...{ id, cursor: id, kind, state, endedBy, driverName },
    routeName: plan.routeName,
    routeNumber: plan.routeNumber,
    direction: plan.direction,
    startedAt: moment(trip.startedAt),
    endedAt: moment(trip.endedAt),
    positionAt: moment(trip.positionAt),
    nextStopName: plan.stops.find((stop) => stop.id === nextStopId)?.name ?? null,
    stopCount: plan.stops.length,
    summary: summarise(plan, progress),
    flags: flagsOf(trip, now),
    students: plan.students
      .filter((student) => soughtIds?.includes(student.id))
      .map((student) => ({ ...student, status: progress.boardings[student.id].status })),
  };
};

/**
 * A page of the academy's trips, latest start first. `student` keeps the trips that carried someone
 * of that name, and lists them in `students`.
 */
export const listTrips = async ({ pool, clock }, { user, query }) => {
  const { state, day, student, before, limit } = query;
  const soughtIds = student && (await findStudentIds(pool, user.academyId, student));
  const { rows } = await pool.query(LIST_TRIPS, [
    user.academyId,
    state,
    day,
    soughtIds,
    before,
    limit,
  ]);
  return rows.map((trip) => present(trip, soughtIds, clock.now()));
};
