import { uuid } from '@majung/rules/inputs';
import * as z from 'zod';

import { listTrips } from './trips.js';
import { pageQuery, searchText } from '../http/paging.js';

const tripPage = pageQuery(uuid).extend({
  state: z.enum(['active', 'ended', 'abandoned']).optional(),
  // PostgreSQL has no year 0.
  day: z.iso
    .date()
    .refine((day) => day >= '0001', 'must be a real day')
    .optional(),
  student: searchText,
});

export const overviewRoutes = [
  { call: 'GET /trips', who: 'director', query: tripPage, handle: listTrips },
];
