import { pathLengthM } from '@majung/rules/geo';
import { RECORDING_MIN_M, RECORDING_MIN_STOPS } from '@majung/rules/limits';
import { decodePath } from '@majung/rules/path';
import { recordingFaults } from '@majung/rules/recording';

import { announceRecordings } from './announce.js';
import { transaction } from '../db/transaction.js';
import { Refusal, conflict, notFound } from '../http/errors.js';
import { erasePoints } from '../trips/erase.js';
import { lockTrip, ownTrip } from '../trips/read.js';

const FAULTS = {
  path_too_short: ['pathPolyline', `must be at least ${RECORDING_MIN_M} m long`],
  too_few_stops: ['stops', `must hold at least ${RECORDING_MIN_STOPS} stops`],
};

/** The driver's finished recording trip. Its lock makes Save and Discard take turns. */
const lockRecordingTrip = async (client, user, id) => {
  const trip = ownTrip(user, await lockTrip(client, id));
  const { rows } = await client.query(
    `select kind, route_id as "routeId",
       (select json_build_object('id', id, 'state', state) from recordings where trip_id = $1) as saved
     from trips where id = $1`,
    [id]
  );
  if (rows[0].kind !== 'recording') throw conflict('not_a_recording', 'This is a service trip.');
  if (trip.state === 'active') throw conflict('still_recording', 'End the recording first.');
  return { ...trip, ...rows[0] };
};

const checkOwnRoute = async (client, user, routeId) => {
  const { rowCount } = await client.query(
    'select from routes where id = $1 and driver_id = $2 for key share',
    [routeId, user.id]
  );
  if (rowCount === 0) throw notFound('route');
};

const measure = ({ pathPolyline, stops }) => {
  const lengthM = pathLengthM(decodePath(pathPolyline));
  const [fault] = recordingFaults({ lengthM, stopCount: stops.length });
  if (!fault) return Math.round(lengthM);
  const [field, problem] = FAULTS[fault];
  throw new Refusal(400, fault, `${field}: ${problem}`, { field });
};

/** Sends a recording to the director. A repeat gets the one that was saved first. */
export const saveRecording = async ({ pool, clock, relay }, { user, body }) => {
  const saved = await transaction(pool, async (client) => {
    const trip = await lockRecordingTrip(client, user, body.tripId);
    if (trip.saved) return trip.saved;
    if (trip.pointsErased) throw conflict('recording_discarded', 'This recording was discarded.');
    const routeId = body.routeId ?? trip.routeId;
    if (routeId !== trip.routeId) await checkOwnRoute(client, user, routeId);
    const { rows } = await client.query(
      `insert into recordings
         (trip_id, academy_id, driver_id, route_id, name, path_polyline, distance_m, stops, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, from_epoch_ms($9))
       returning id, state`,
      [
        ...[trip.id, user.academyId, user.id, routeId, body.name, body.pathPolyline],
        ...[measure(body), JSON.stringify(body.stops), clock.now()],
      ]
    );
    return rows[0];
  });
  announceRecordings(relay, user.academyId, user.id);
  return saved;
};

/** Erases the points of a recording that its driver has thrown away. */
export const discardRecording = ({ pool }, { user, params }) =>
  transaction(pool, async (client) => {
    const trip = await lockRecordingTrip(client, user, params.id);
    if (trip.saved) throw conflict('recording_saved', 'This recording has been saved already.');
    await erasePoints(client, trip.key);
    return { id: trip.id };
  });
