import express from 'express';

import { endTrip } from './end.js';
import { reportPermission } from './flags.js';
import { continueTrip, listRunningTrips } from './handover.js';
import * as input from './inputs.js';
import { markStudent } from './marks.js';
import { startTrip } from './start.js';
import { getTrip, listPoints } from './view.js';
import { MOST_BODY_BYTES } from '../http/app.js';

export const tripRoutes = [
  {
    call: 'POST /trips/:id/points',
    who: 'driver',
    checksSession: true,
    // A full batch is about 1.3 MB.
    reader: express.json({ limit: MOST_BODY_BYTES }),
    body: input.batch,
    handle: ({ uploads }, { user, params, body }) => uploads.take(user, params.id, body),
  },
  { call: 'POST /trips', who: 'driver', body: input.start, handle: startTrip },
  { call: 'POST /trips/:id/marks', who: 'staff', body: input.mark, handle: markStudent },
  { call: 'POST /trips/:id/end', who: 'staff', body: input.end, handle: endTrip },
  { call: 'POST /trips/:id/continue', who: 'driver', handle: continueTrip },
  {
    call: 'POST /trips/:id/permission',
    who: 'driver',
    body: input.permission,
    handle: reportPermission,
  },
  { call: 'GET /trips/running', who: 'driver', handle: listRunningTrips },
  { call: 'GET /trips/:id', who: 'staff', handle: getTrip },
  { call: 'GET /trips/:id/points', who: 'director', query: input.pointPage, handle: listPoints },
];
