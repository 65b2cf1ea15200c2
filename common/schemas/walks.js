import * as z from 'zod';

import {
  accuracySchema,
  campusIdSchema,
  createIssue,
  createLocatedSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './fields.js';
import { addressSchema, isValidAddress } from './sharing.js';
import { RECIPIENT_CHANNELS } from '../enums.js';
import { LABEL_MAX_LENGTH, NAME_MAX_LENGTH } from '../limits.js';

export const walkSchema = z
  .object({
    id: idSchema,
    watcherName: nameSchema,
    channel: z.enum(RECIPIENT_CHANNELS),
    watcherValue: addressSchema,
    walkerName: createTextSchema(0, NAME_MAX_LENGTH).nullish(),
    campusId: campusIdSchema.nullish(),
  })
  .refine(
    ({ channel, watcherValue }) => isValidAddress(channel, watcherValue),
    createIssue('invalid_address', 'watcherValue is not an address of the channel', 'watcherValue')
  );

// `lat`, `lng` and `accuracyM` are the walker's position at the start.
export const walkStartSchema = createLocatedSchema({
  destLat: latitudeSchema,
  destLng: longitudeSchema,
  destLabel: createTextSchema(0, LABEL_MAX_LENGTH).nullish(),
  accuracyM: accuracySchema,
});
