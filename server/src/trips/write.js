import { alertCtes, concernsOf } from './concerns.js';
import { noticeCtes } from '../notices/queue.js';

// Everything hangs on `written`: the trips that still have the revision that their step read.
// A trip that someone else holds is passed over, so this never waits for one and cannot deadlock.
// Without the array, the planner would read all of `tracks` to join a few steps to it.
const TRACKS_AND_POINTS = `
  steps as (
    select * from json_to_recordset($1) s (
      key int, revision int, "highestSeq" int, track json, "clockAheadMs" float8, "heardAt" float8,
      "positionAt" float8, "lastPointAt" float8, "finishedAt" float8
    )
  ),
  written as (
    update tracks k set
      revision = k.revision + 1, highest_seq = s."highestSeq", track = s.track,
      clock_ahead_ms = s."clockAheadMs", heard_at = from_epoch_ms(s."heardAt"),
      position_at = from_epoch_ms(s."positionAt"), last_point_at = from_epoch_ms(s."lastPointAt"),
      finished_at = from_epoch_ms(s."finishedAt")
    from steps s
    where k.trip_key = s.key and k.trip_key = any(array(
      select (
        select trip_key from tracks where trip_key = steps.key and revision = steps.revision
        for update skip locked
      ) from steps
    ))
    returning k.trip_key
  ),
  stored_points as (
    insert into points (trip_key, seq, recorded_at, lat, lng, accuracy_cm, speed_cmps, heading_deg)
    select trip_key, seq, from_epoch_ms(at), lat, lng, accuracy_m * 100, speed_mps * 100, heading_deg
    from (
      select unnest($2::int[]), unnest($3::int[]), unnest($4::float8[]), unnest($5::float8[]),
        unnest($6::float8[]), unnest($7::real[]), unnest($8::real[]), unnest($9::real[])
    ) p (trip_key, seq, at, lat, lng, accuracy_m, speed_mps, heading_deg)
    where trip_key = any(array(table written))
    on conflict do nothing
  )`;

// Most uploads only move the bus, and a statement pays for every table that it names.
const WRITE_MOVES = { name: 'write moves', text: `with ${TRACKS_AND_POINTS} table written` };

const WRITE_OUTCOMES = {
  name: 'write outcomes',
  text: `with ${TRACKS_AND_POINTS},
  outcomes as (
    select * from json_to_recordset($10) o (
      trip_key int, academy_id uuid, now timestamptz,
      events json, changes json, notices jsonb, concerns json
    )
    where trip_key = any(array(table written))
  ),
  stored_events as (
    insert into stop_events (trip_key, stop_id, type, at)
    select trip_key, "stopId", type, from_epoch_ms(at)
    from outcomes, json_to_recordset(events) e ("stopId" uuid, type text, at float8)
    where type <> 'skipped'
    on conflict do nothing
  ),
  changed_boardings as (
    insert into boardings (trip_key, student_id, stop_id, status, source, marked_by, at)
    select trip_key, "studentId", "stopId", status, source, "markedBy", from_epoch_ms(at)
    from outcomes, json_to_recordset(changes) c (
      "studentId" uuid, "stopId" uuid, status text, source text, "markedBy" text, at float8
    )
    on conflict (trip_key, student_id) do update
    set (status, source, marked_by, at) =
      (excluded.status, excluded.source, excluded.marked_by, excluded.at)
  ),
  notice_items as (select trip_key, jsonb_array_elements(notices) as item from outcomes),
  ${noticeCtes('notice_items')},
  ${alertCtes('outcomes')}
  select trip_key,
    array(select id from raised_alerts a where a.trip_key = written.trip_key) as raised,
    trip_key = any(array(table withdrawn_alerts)) as withdrew
  from written`,
};

const POINT_FIELDS = ['seq', 'at', 'lat', 'lng', 'accuracyM', 'speedMps', 'headingDeg'];

// pg quotes and escapes an array element by element, which numbers do not need.
const numberArray = (numbers) => `{${JSON.stringify(numbers).slice(1, -1)}}`;

const pointColumns = (steps) => {
  const points = steps.flatMap((step) => step.points ?? []);
  const keys = steps.flatMap((step) => step.points?.map(() => step.before.key) ?? []);
  return [keys, ...POINT_FIELDS.map((field) => points.map((point) => point[field]))];
};

const trackRow = ({ after }) => ({
  key: after.key,
  revision: after.revision,
  highestSeq: after.highestSeq,
  track: after.progress.track,
  clockAheadMs: after.clockAheadMs,
  heardAt: after.heardAt,
  positionAt: after.positionAt,
  lastPointAt: after.lastPointAt,
  finishedAt: after.progress.track.finishedAt,
});

const outcomeRows = ({ before, after, outcome }) => {
  if (!outcome) return [];
  const concerns = concernsOf(after);
  return {
    trip_key: after.key,
    academy_id: after.academyId,
    now: new Date(outcome.now),
    events: outcome.events,
    // A statement can write a row only once, so a student's last change stands.
    changes: [...new Map(outcome.changes?.map((change) => [change.studentId, change])).values()],
    notices: outcome.notices,
    concerns: concerns.length + concernsOf(before).length > 0 ? concerns : null,
  };
};

/**
 * Writes one step for each of several trips, in one statement. A step is
 * `{before, after, points?, outcome?: {now, events?, changes?, notices?}}`, and goes in whole or not
 * at all. Returns a receipt for each, or nothing where the trip is no longer as `before` has it.
 */
export const writeSteps = async (db, steps) => {
  const outcomes = steps.flatMap(outcomeRows);
  const values = [JSON.stringify(steps.map(trackRow)), ...pointColumns(steps).map(numberArray)];
  const { rows } = await db.query(
    outcomes.length > 0
      ? { ...WRITE_OUTCOMES, values: [...values, JSON.stringify(outcomes)] }
      : { ...WRITE_MOVES, values }
  );
  const receipts = new Map(rows.map((row) => [row.trip_key, row]));
  return steps.map(({ before }) => receipts.get(before.key));
};
