import * as z from 'zod';

import { campusIdSchema } from './fields.js';
import { LANGUAGES, MEMBER_ROLES, PLATFORMS } from '../enums.js';
import { QUIET_DURATION_MS } from '../helpRequests.js';

export const deviceSchema = z.object({ campusId: campusIdSchema, role: z.enum(MEMBER_ROLES) });

export const deviceChangesSchema = deviceSchema
  .extend({
    // One empty token makes the relay refuse its whole batch.
    pushToken: z
      .string()
      .regex(/^[!-~]{1,1024}$/, 'Expected 1 to 1,024 printable ASCII characters')
      .nullable(),
    platform: z.enum(PLATFORMS),
    language: z.enum(LANGUAGES),
    extraCampusIds: z.array(campusIdSchema).max(100),
    quietForMs: z.number().min(0).max(QUIET_DURATION_MS),
  })
  .partial();
