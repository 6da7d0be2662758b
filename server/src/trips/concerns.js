import { readTrack } from '@majung/rules/progress';

const kindOf = ({ plan, state, isOverdue }, { status, markedBy }, stopStatus) => {
  if (status === 'not_boarded' && markedBy === 'driver') return 'not_boarded';
  if (status !== 'expected') return null;
  if (plan.direction === 'pickup') return stopStatus === 'skipped' ? 'stop_skipped' : null;
  return stopStatus === 'skipped' || state !== 'active' || isOverdue ? 'may_be_aboard' : null;
};

/**
 * The students whom the director should hear about as a trip now stands, each with the kind of
 * alert. They follow from the state and not from what led to it, so no path can forget one.
 */
export const concernsOf = (trip) => {
  const { plan, progress } = trip;
  const { stops } = readTrack(plan, progress.track);
  const statuses = new Map(stops.map(({ id, status }) => [id, status]));
  return plan.students.flatMap(({ id, stopId }) => {
    const kind = kindOf(trip, progress.boardings[id], statuses.get(stopId));
    return kind ? { kind, stopId, studentId: id } : [];
  });
};

/**
 * SQL for the CTEs that bring alerts in line with concerns, where `source` names a relation
 * `(trip_key, academy_id, now, concerns json)`. A student is in one alert of a kind. An alert whose
 * cause has gone is withdrawn, except "may still be aboard": that waits for the director.
 */
export const alertCtes = (source) => `
  concerns as (
    select s.trip_key, s.academy_id, s.now, c.*
    from ${source} s, json_to_recordset(s.concerns) c (kind text, "stopId" uuid, "studentId" uuid)
  ),
  raised_alerts as (
    insert into alerts (academy_id, trip_key, kind, stop_id, student_ids, created_at)
    select academy_id, trip_key, kind, "stopId", array_agg("studentId"), now
    from concerns c
    where "studentId" <> all(array(
      select unnest(a.student_ids) from alerts a
      where a.trip_key = c.trip_key and a.kind = c.kind
        and (a.resolved_at is null or a.resolved_by is not null)
    ))
    group by academy_id, trip_key, kind, "stopId", now
    returning id, trip_key
  ),
  withdrawn_alerts as (
    update alerts a set resolved_at = s.now, announced_at = coalesce(a.announced_at, s.now)
    from ${source} s
    where a.trip_key = any(array(select trip_key from ${source} where concerns is not null))
      and a.trip_key = s.trip_key and a.resolved_at is null and a.kind <> 'may_be_aboard'
      and not a.student_ids && array(
        select "studentId" from concerns c where c.trip_key = a.trip_key and c.kind = a.kind
      )
    returning a.trip_key
  )`;
