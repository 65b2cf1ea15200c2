import { idSchema, timeSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { queryRows } from './rows.js';

const MAX_PAGE_SIZE = 500;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export const pageSchema = z.object({
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .default(100)
    .transform((limit) => Math.min(limit, MAX_PAGE_SIZE)),
  before: timeSchema.optional(),
  beforeId: idSchema.optional(),
});

/** Returns the rows of `sql`, newest first by `timeColumn`: those of `page`, or else all of them. */
export function queryPage(database, { sql, parameters = [], timeColumn, page = {} }) {
  const offset = parameters.length;
  return queryRows(
    database,
    `SELECT * FROM (${sql}) AS records
     WHERE (${timeColumn}, id) < ($${offset + 1}, $${offset + 2})
     ORDER BY ${timeColumn} DESC, id DESC LIMIT $${offset + 3}`,
    [...parameters, page.before ?? 'infinity', page.beforeId ?? NIL_UUID, page.limit]
  );
}
