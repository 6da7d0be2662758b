import { newRouteDetails } from '@majung/rules/recordingInputs';

import { announceRecordings } from './announce.js';
import { findRecording } from './read.js';
import { replaceRoute } from './replaceRoute.js';
import { announceRoutes } from '../academy/announce.js';
import { createRoute } from '../academy/createRoute.js';
import { lockAcademy } from '../academy/lockAcademy.js';
import { transaction } from '../db/transaction.js';
import { conflict, parseInput } from '../http/errors.js';

/**
 * Gives a pending recording its `state`, once: the same decision again changes nothing, and the
 * other one is refused. `apply(client, recording)` returns the route that it changed.
 */
const decide = async ({ pool, relay }, { user: { academyId }, params: { id } }, state, apply) => {
  const { recording, route } = await transaction(pool, async (client) => {
    await lockAcademy(client, academyId);
    const recording = await findRecording(client, academyId, id);
    if (recording.state === state) return { recording };
    if (recording.state !== 'pending') {
      throw conflict('recording_decided', `This recording has been ${recording.state} already.`);
    }
    const route = await apply?.(client, recording);
    await client.query(
      'update recordings set state = $2, route_id = coalesce($3, route_id) where id = $1',
      [id, state, route?.id]
    );
    return { recording, route };
  });
  announceRecordings(relay, academyId, recording.driverId);
  if (route) announceRoutes(relay, academyId, [route.driverId]);
  return { id, state, routeId: route?.id ?? recording.routeId };
};

const addRoute = async (client, academyId, { name, driverId, pathPolyline, stops }, body) => {
  const details = parseInput(newRouteDetails, { name, driverId, ...body });
  const { id } = await createRoute(client, academyId, { ...details, pathPolyline, stops });
  return { id, driverId: details.driverId };
};

/** Replaces the recorded route's path and stops, or makes a new route with the details given. */
export const approveRecording = (services, input) =>
  decide(services, input, 'approved', (client, recording) =>
    recording.routeId
      ? replaceRoute(client, recording, input.body.placements)
      : addRoute(client, input.user.academyId, recording, input.body)
  );

/** Turns a recording down, which leaves its route as it is. */
export const rejectRecording = (services, input) => decide(services, input, 'rejected');
