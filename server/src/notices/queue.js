import { APPROACH_LIFE_MS, CLOCKS_AGREE_MS, UNDO_WINDOW_MS } from '@majung/rules/limits';

import { GIVE_UP_AFTER_MS } from '../channels/retries.js';

const iso = (ms) => new Date(ms).toISOString();

const noticeItem = ({ plan, now, ageOf }, { studentId, stopId, at }, holdMs = 0) => {
  // A student who is expected again has no time of their own.
  const serverAt = at === null ? now : now - ageOf(at);
  return {
    student_id: studentId,
    stop_id: stopId,
    stop_name: plan.stops.find(({ id }) => id === stopId).name,
    direction: plan.direction,
    at: iso(Math.abs(at - serverAt) <= CLOCKS_AGREE_MS ? at : serverAt),
    fresh_until: iso(serverAt + holdMs + APPROACH_LIFE_MS),
    state: 'pending',
    due_at: iso(now + holdMs),
    expires_at: iso(now + GIVE_UP_AFTER_MS),
  };
};

/** How long a notice of this kind waits, so that the driver can still undo its mark. */
export const holdOf = (kind) => (kind === 'not_boarded' ? UNDO_WINDOW_MS : 0);

/** The item that reports a change of boarding status, as its own notice or as a correction. */
export const boardingItem = (context, change, kind = change.status) => ({
  ...noticeItem(context, change, holdOf(kind)),
  kind,
  status: change.status,
  marked_by: change.markedBy,
});

/** The item that tells of an approach. It is born expired if it is old, or its stop has been `left`. */
export const approachItem = (context, { stopId, at, distanceM }, studentId, left) => {
  const item = noticeItem(context, { studentId, stopId, at });
  return {
    ...item,
    kind: 'approaching',
    distance_m: Math.round(distanceM),
    state: left || context.ageOf(at) > APPROACH_LIFE_MS ? 'expired' : 'pending',
    expires_at: item.fresh_until,
  };
};

/**
 * What a batch's events and automatic changes mean for parents, as plain JSON items for
 * `noticeCtes`. `progress` is the state before the batch, and `ageOf(at)` says how many ms ago a
 * time on the phone's clock was.
 */
export const noticeWork = ({ progress, events, changes, ...context }) => {
  if (events.length + changes.length === 0) return [];
  const waitingAt = (stopId) =>
    context.plan.students.filter(
      (student) => student.stopId === stopId && progress.boardings[student.id].status === 'expected'
    );
  const left = events
    .filter(({ type }) => type === 'departed' || type === 'skipped')
    .map(({ stopId }) => stopId);
  const approaches = events
    .filter(({ type }) => type === 'approaching')
    .flatMap((event) =>
      waitingAt(event.stopId).map(({ id }) =>
        approachItem(context, event, id, left.includes(event.stopId))
      )
    );
  // One fix can board a child and approach a sibling's stop. The stable sort keeps that order.
  const notices = [...changes.map((change) => boardingItem(context, change)), ...approaches];
  return [
    ...notices.sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
    ...left.filter((id) => waitingAt(id).length > 0).map((id) => ({ left_stop_id: id })),
  ];
};

const COLUMNS = `student_id, stop_id, stop_name, direction, kind, status, marked_by, distance_m, at,
  fresh_until, state, due_at, expires_at`;

/**
 * SQL for the CTEs that carry items out, where `source` names a relation
 * `(trip_key int, item jsonb)`. An item without a guardian goes to all of the student's. The arrays
 * keep the planner on the indexes, and with no items no table is read.
 */
export const noticeCtes = (source) => `
  queued_notices as (
    insert into notices (trip_key, guardian_id, ${COLUMNS})
    select work.trip_key, recipient, ${COLUMNS}
    from ${source} work,
      jsonb_populate_record(null::notices, work.item) notice,
      unnest(array(
        select g.guardian_id from guardianships g where g.student_id = notice.student_id
      )) recipient
    where work.item ? 'kind' and recipient = coalesce(notice.guardian_id, recipient)
  ),
  passed_approaches as (
    select unnest(array(
      select key from notices
      where trip_key = work.trip_key and stop_id = (item ->> 'left_stop_id')::uuid
        -- With a plain "=", the planner would read every trip's pending notices.
        and kind = 'approaching' and state is not distinct from 'pending'
    ))
    from ${source} work where item ? 'left_stop_id'
  ),
  expired_approaches as (
    update notices set state = 'expired'
    where exists (table passed_approaches) and key = any(array(
      select key from notices
      where key = any(array(table passed_approaches)) and state is not distinct from 'pending'
      order by key for update
    ))
  )`;
