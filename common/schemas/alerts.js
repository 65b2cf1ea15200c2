import * as z from 'zod';

import {
  campusIdSchema,
  createIssue,
  createTextSchema,
  idSchema,
  nameSchema,
  timeSchema,
} from './fields.js';
import { isRealEmergency } from '../alerts.js';
import { ALERT_MODES, ALERT_SEVERITIES, CLERY_CATEGORIES, FOLLOW_UP_KINDS } from '../enums.js';
import {
  ALERT_BODY_MAX_LENGTH,
  ALERT_TITLE_MAX_LENGTH,
  PHOTO_ALT_TEXT_MAX_LENGTH,
} from '../limits.js';
import { hasMalformedPlaceholder, hasPlaceholder } from '../placeholders.js';

function rejectPlaceholders(schema) {
  return schema.refine(
    (text) => !hasPlaceholder(text),
    createIssue('unfilled_placeholder', 'Text contains an unfilled {{placeholder}}')
  );
}

function rejectMalformedPlaceholders(schema) {
  return schema.refine(
    (text) => !hasMalformedPlaceholder(text),
    createIssue('malformed_placeholder', 'Text contains a brace outside a {{placeholder}}')
  );
}

function addTranslations(textShape) {
  return {
    ...textShape,
    translations: z.object({ es: z.object(textShape).optional() }).default({}),
  };
}

const titleSchema = createTextSchema(1, ALERT_TITLE_MAX_LENGTH);
const bodySchema = createTextSchema(1, ALERT_BODY_MAX_LENGTH);

const messageShape = {
  id: idSchema,
  ...addTranslations({
    title: rejectPlaceholders(titleSchema),
    body: rejectPlaceholders(bodySchema),
  }),
  expiresAt: timeSchema.nullish(),
  buildingId: idSchema.nullish(),
};

export const audienceSchema = z
  .object({
    campusIds: z.array(campusIdSchema).max(200).default([]),
    allCampuses: z.boolean().default(false),
    mode: z.enum(ALERT_MODES).default('live'),
  })
  .refine(
    ({ campusIds, allCampuses }) => allCampuses === (campusIds.length === 0),
    createIssue('invalid_target', 'Give either campusIds or allCampuses: true', 'campusIds')
  );

export const alertSchema = audienceSchema
  .safeExtend({
    ...messageShape,
    severity: z.enum(ALERT_SEVERITIES),
    cleryCategory: z.enum(CLERY_CATEGORIES).optional(),
    guideId: idSchema.nullish(),
    photoId: idSchema.nullish(),
    photoAltText: createTextSchema(0, PHOTO_ALT_TEXT_MAX_LENGTH).nullish(),
  })
  .refine(
    ({ photoId, photoAltText }) => !photoId || Boolean(photoAltText),
    createIssue('missing_alt_text', 'photoId requires photoAltText', 'photoAltText')
  );

export const scheduledAlertSchema = alertSchema
  .safeExtend({ sendAt: timeSchema })
  .refine(
    (alert) => !isRealEmergency(alert),
    createIssue('emergency_not_schedulable', 'A live emergency cannot be scheduled', 'severity')
  );

export const followUpSchema = z.object({ ...messageShape, kind: z.enum(FOLLOW_UP_KINDS) });

export const alertTemplateSchema = z.object({
  name: nameSchema,
  kind: z.enum(['alert', 'allClear']).default('alert'),
  severity: z.enum(ALERT_SEVERITIES),
  cleryCategory: z.enum(CLERY_CATEGORIES),
  guideId: idSchema.nullish(),
  ...addTranslations({
    title: rejectMalformedPlaceholders(titleSchema),
    body: rejectMalformedPlaceholders(bodySchema),
  }),
});
