import { instant, userText, uuid } from '@majung/rules/inputs';
import { BATCH_MAX_POINTS } from '@majung/rules/limits';
import * as z from 'zod';

/** The highest seq that a point's row can hold. */
export const LAST_SEQ = 2 ** 31 - 1;

const POINTS_PER_PAGE = 20_000;

export const start = z
  .object({
    id: uuid,
    routeId: uuid.nullish(),
    kind: z.enum(['service', 'recording']),
    name: userText(100).nullish(),
    startedAt: instant,
    sentAt: instant.nullish(),
  })
  .refine(({ kind, routeId }) => kind === 'recording' || routeId, {
    path: ['routeId'],
    error: 'a service trip needs a route',
  });

/** Each point is judged by itself in `sift.js`, so that a bad one does not refuse the rest. */
export const batch = z
  .custom(Array.isArray, 'must be an array of points')
  .refine(({ length }) => length <= BATCH_MAX_POINTS, `at most ${BATCH_MAX_POINTS} points at once`);

export const mark = z.object({
  id: uuid,
  studentId: uuid,
  status: z.enum(['expected', 'boarded', 'alighted', 'absent', 'not_boarded']),
  at: instant,
  sentAt: instant.nullish(),
});

export const end = z.object({
  endedAt: instant,
  sentAt: instant.nullish(),
  seatsChecked: z.boolean().nullish(),
  automatic: z.boolean().nullish(),
});

export const permission = z.object({ granted: z.boolean() });

export const pointPage = z.object({
  after: z.coerce.number().int().min(0).max(LAST_SEQ).default(0),
  limit: z.coerce.number().int().min(1).max(POINTS_PER_PAGE).default(POINTS_PER_PAGE),
});
