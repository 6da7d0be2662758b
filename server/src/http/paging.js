import { name } from '@majung/rules/academyInputs';
import * as z from 'zod';

/** Part of a name to search for. A blank box is no search. */
export const searchText = z
  .preprocess((text) => (/\S/.test(text ?? '') ? text : undefined), name.optional())
  .optional();

/** The query of a paged list: `before` is the `cursor` of the last item already seen. */
export const pageQuery = (cursor, { usual = 50, most = 500 } = {}) =>
  z.object({
    before: cursor.optional(),
    limit: z.coerce.number().int().min(1).max(most).default(usual),
  });
