import * as z from 'zod';

import { campusIdSchema, createIssue, createTextSchema, nameSchema } from './fields.js';

const URL_MAX_LENGTH = 2000;

// fetch refuses a URL with credentials.
function isHttpUrl(text) {
  return /^https?:\/\/[^/?#@]+([/?#]|$)/i.test(text) && z.url().safeParse(text).success;
}

/** An empty text becomes null. */
const optionalUrlSchema = createTextSchema(0, URL_MAX_LENGTH)
  .refine(
    (text) => text === '' || isHttpUrl(text),
    createIssue('invalid_url', 'Expected an http or https URL without a user name or password')
  )
  .transform((text) => text || null)
  .nullable()
  .default(null);

export const integrationSchema = z.object({
  name: nameSchema,
  defaultCampusIds: z.array(campusIdSchema).max(200).default([]),
  feedUrl: optionalUrlSchema,
  webhookUrl: optionalUrlSchema,
  includesDrills: z.boolean().default(false),
});
