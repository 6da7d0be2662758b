import { dayIn } from '@majung/rules/day';
import { ABANDON_AFTER_MS } from '@majung/rules/limits';
import { circlesOf, startProgress } from '@majung/rules/progress';

import { abandonTrip } from './end.js';
import { readPlan } from './plan.js';
import { showTrip } from './view.js';
import { transaction } from '../db/transaction.js';
import { conflict } from '../http/errors.js';

// The unique indexes decide between starts that race.
const INSERT_TRIP = `
  with trip as (
    insert into trips (id, academy_id, driver_id, route_id, kind, state, day, plan, started_at,
      circles)
    values ($1, $2, $3, $4, $5, 'active', $6, $7, from_epoch_ms($8), $13)
    on conflict do nothing
    returning key
  ), track as (
    insert into tracks (trip_key, heard_at, clock_ahead_ms, track)
    select key, from_epoch_ms($9), $10, $11 from trip
  ), riders as (
    insert into boardings (trip_key, student_id, stop_id, status, source, marked_by, at)
    select key, id, "stopId", status, source, "markedBy", from_epoch_ms(at)
    from trip, json_to_recordset($12) b (
      id uuid, "stopId" uuid, status text, source text, "markedBy" text, at float8
    )
  )
  table trip`;

/** The trips that stand in a start's way: one with its id, and the driver's running one. */
const findRivals = async (db, driver, id) => {
  const { rows } = await db.query(
    `select id from trips where id = $1 or (driver_id = $2 and state = 'active')`,
    [id, driver.id]
  );
  return { isRepeat: rows.some((trip) => trip.id === id), running: rows[0] };
};

const insertTrip = async (client, driver, start, now) => {
  const { id, routeId, kind, startedAt } = start;
  const aheadMs = Math.max(startedAt, start.sentAt ?? 0) - now;
  const { rows } = await client.query('select timezone from academies where id = $1', [
    driver.academyId,
  ]);
  const day = dayIn(rows[0].timezone, startedAt - aheadMs);
  const { plan, absent } = await readPlan(client, driver, start, day);
  const { track, boardings } = startProgress(plan, absent, startedAt);
  const riders = plan.students.map((student) => ({ ...student, ...boardings[student.id] }));
  const { rowCount } = await client.query(INSERT_TRIP, [
    ...[id, driver.academyId, driver.id, routeId, kind, day, plan, startedAt],
    ...[now, aheadMs, ...[track, riders, circlesOf(plan)].map((json) => JSON.stringify(json))],
  ]);
  if (rowCount > 0) return;

  const { isRepeat, running } = await findRivals(client, driver, id);
  if (isRepeat) return;
  throw running
    ? conflict('driver_busy', 'You already have a trip under way.', { tripId: running.id })
    : conflict('route_busy', 'This route already has a trip under way today.');
};

/** Starts a trip with the stops and students that its route has now. A repeat changes nothing. */
export const startTrip = async (services, { user, body }) => {
  const { pool, clock, relay } = services;
  const now = clock.now();
  const { isRepeat, running } = await findRivals(pool, user, body.id);
  if (!isRepeat) {
    // Yesterday's trip may have reached us only now, with no end. It must not block today's.
    const isForgotten = ({ lastPointAt, startedAt }) =>
      Math.min(now, body.startedAt) - (lastPointAt ?? startedAt) >= ABANDON_AFTER_MS;
    if (running) await abandonTrip(services, running.id, isForgotten);
    await transaction(pool, (client) => insertTrip(client, user, body, now));
    relay.publish('trip', { academyId: user.academyId, tripId: body.id });
  }
  return showTrip(services, user, body.id);
};
