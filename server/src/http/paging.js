import * as z from 'zod';

/** The query of a paged list: `before` is the `cursor` of the last item already seen. */
export const pageQuery = (cursor, { usual = 50, most = 500 } = {}) =>
  z.object({
    before: cursor.optional(),
    limit: z.coerce.number().int().min(1).max(most).default(usual),
  });
