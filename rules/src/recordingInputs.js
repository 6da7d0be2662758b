import * as z from 'zod';

import { name, routeDetails, routeInput } from './academyInputs.js';
import { pathPolyline, place, uuid } from './inputs.js';
import { ROUTE_MAX_STOPS } from './limits.js';

/** The name of a new route, or of a marked stop. */
export const nameInput = z.object({ name });

const orderedStops = z
  .array(place.extend({ name, order: z.int().default(0) }))
  .max(ROUTE_MAX_STOPS)
  .overwrite((stops) =>
    [...stops].sort((a, b) => a.order - b.order).map((stop, i) => ({ ...stop, order: i + 1 }))
  );

/** What a driver saves. Its stops come out numbered from 1. */
export const recordingInput = nameInput.extend({
  tripId: uuid,
  routeId: uuid.nullish(),
  pathPolyline,
  stops: orderedStops,
});

/** What a new route needs besides its recording. */
export const newRouteDetails = routeInput.omit({ pathPolyline: true, stops: true });

/** A director's approval. A placement names a new stop by its `order`, or null for no ride. */
export const approvalInput = routeDetails.partial().extend({
  placements: z.array(z.object({ studentId: uuid, order: z.int().min(1).nullable() })).default([]),
});
