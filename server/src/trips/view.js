import { readTrack } from '@majung/rules/progress';

import { flagsOf } from './flags.js';
import { TRIPS, TRIP_COLUMNS, ownTrip } from './read.js';

const READ_TRIP = `
  select ${TRIP_COLUMNS}, t.route_id as "routeId", t.kind, t.day, u.display_name as "driverName",
    t.seats_checked as "seatsChecked", t.permission_lost as "permissionLost",
    array_to_json(array(
      select json_build_object('stopId', e.stop_id, 'type', e.type, 'at', epoch_ms(e.at))
      from stop_events e where e.trip_key = t.key order by e.id
    )) as events
  from ${TRIPS} join users u on u.id = t.driver_id
  where t.id = $1`;

const iso = (ms) => (ms === null ? null : new Date(ms).toISOString());

/** A student's boarding record as the calls answer with it. */
export const boardingJson = (trip, studentId) => {
  const boarding = trip.progress.boardings[studentId];
  return { tripId: trip.id, studentId, ...boarding, at: iso(boarding.at) };
};

const tripJson = (trip) => {
  const { id, plan, progress } = trip;
  const { position, distanceM, stops, nextStopId } = readTrack(plan, progress.track);
  const { key, revision, closedAt, permissionLost, ...shown } = trip;
  return {
    ...shown,
    startedAt: iso(trip.startedAt),
    endedAt: iso(trip.endedAt),
    lastPointAt: iso(trip.lastPointAt),
    heardAt: iso(trip.heardAt),
    positionAt: iso(trip.positionAt),
    position: position && { lat: position.lat, lng: position.lng },
    distanceM: Math.round(distanceM),
    stops,
    nextStopId,
    events: trip.events.map((event) => ({ tripId: id, ...event, at: iso(event.at) })),
    boardings: plan.students.map((student) => boardingJson(trip, student.id)),
  };
};

/** A trip as every call answers with it. */
export const showTrip = async ({ pool, clock }, user, id) => {
  const { rows } = await pool.query({ name: 'show trip', text: READ_TRIP, values: [id] });
  const trip = ownTrip(user, rows[0]);
  return { ...tripJson(trip), flags: flagsOf(trip, clock.now()) };
};

export const getTrip = (services, { user, params }) => showTrip(services, user, params.id);

/** A trip's points in seq order. The next page begins `after` the last seq of this one. */
export const listPoints = async ({ pool }, { user, params, query }) => {
  const { rows: trips } = await pool.query(
    'select key, id, academy_id as "academyId" from trips where id = $1',
    [params.id]
  );
  const trip = ownTrip(user, trips[0]);
  const { rows } = await pool.query(
    `select seq, lat, lng, accuracy_cm / 100::float8 as "accuracyM",
       speed_cmps / 100::float8 as "speedMps", heading_deg as "headingDeg",
       epoch_ms(recorded_at) as "recordedAt"
     from points where trip_key = $1 and seq > $2 order by seq limit $3`,
    [trip.key, query.after, query.limit]
  );
  return rows.map((point) => ({ tripId: trip.id, ...point, recordedAt: iso(point.recordedAt) }));
};
