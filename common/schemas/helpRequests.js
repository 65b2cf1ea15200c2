import * as z from 'zod';

import {
  accuracySchema,
  createIssue,
  createLocatedSchema,
  createTextSchema,
  idSchema,
  timeSchema,
} from './fields.js';
import { HELP_REQUEST_KINDS } from '../enums.js';
import { LABEL_MAX_LENGTH, NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '../limits.js';

// `callbackPhone` is free text here, so that a mistyped number cannot get a request refused.
export const helpProfileSchema = z.object({
  name: createTextSchema(0, NAME_MAX_LENGTH).nullish(),
  callbackPhone: createTextSchema(0, NAME_MAX_LENGTH).nullish(),
  accessNeeds: createTextSchema(0, LABEL_MAX_LENGTH).nullish(),
});

export const helpDetailsSchema = z.object({
  isHiding: z.boolean().optional(),
  isHurt: z.boolean().optional(),
  isFollowed: z.boolean().optional(),
  room: createTextSchema(0, NAME_MAX_LENGTH).nullish(),
  note: createTextSchema(0, NOTE_MAX_LENGTH).nullish(),
});

export const escortSchema = z.object({
  pickupPlace: createTextSchema(1, LABEL_MAX_LENGTH),
  destinationPlace: createTextSchema(1, LABEL_MAX_LENGTH),
});

export const helpRequestSchema = createLocatedSchema({
  ...helpProfileSchema.shape,
  ...helpDetailsSchema.shape,
  ...escortSchema.partial().shape,
  id: idSchema,
  kind: z.enum(HELP_REQUEST_KINDS),
  isAfterCancellation: z.boolean().optional(),
  accuracyM: accuracySchema,
  recordedAt: timeSchema.nullish(),
  requestedAt: timeSchema.nullish(),
  sentAt: timeSchema.nullish(),
}).refine(
  ({ kind, pickupPlace, destinationPlace }) =>
    kind !== 'escort' || (pickupPlace && destinationPlace),
  createIssue('invalid_request', "kind 'escort' requires pickupPlace and destinationPlace", 'kind')
);
