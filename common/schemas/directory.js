import * as z from 'zod';

import {
  campusIdSchema,
  createIssue,
  createTextSchema,
  emailSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './fields.js';
import { CONTACT_KINDS, MAP_POINT_TYPES } from '../enums.js';
import { GUIDE_BODY_MAX_LENGTH, LABEL_MAX_LENGTH, NOTE_MAX_LENGTH } from '../limits.js';
import { findPhoneNumberProblem } from '../phoneNumbers.js';

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const MESSAGES_BY_PHONE_PROBLEM = {
  format: 'Expected one phone number or short code, with optional extension',
  outsideLinePrefix: 'Expected a number without an outside line prefix',
  extraDigits: 'Expected no digits after the number, other than an extension',
  digitCount: 'Expected a short code, 7 or 10 digits, or a country code after "+"',
};

const directoryPhoneSchema = createTextSchema(1, 50).superRefine((text, context) => {
  const phoneProblem = findPhoneNumberProblem(text);
  if (phoneProblem) {
    const message = MESSAGES_BY_PHONE_PROBLEM[phoneProblem];
    context.addIssue({ code: 'custom', message, params: { code: 'invalid_phone', phoneProblem } });
  }
});

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:MM');

// See officeHours.js for the meaning of a span.
const officeSpanSchema = z.object({
  day: z.int().min(0).max(6),
  opensAt: clockTimeSchema,
  closesAt: clockTimeSchema,
});

const hoursSchema = z.array(officeSpanSchema).max(50);

const retentionMonthsSchema = z.int().min(1).max(1200);

export const retentionSchema = z.object({
  tipRetentionMonths: retentionMonthsSchema,
  chatRetentionMonths: retentionMonthsSchema,
  helpRequestRetentionMonths: retentionMonthsSchema,
});

// Empty text removes the link.
const storeUrlSchema = createTextSchema(0, 500)
  .transform((text) => text || null)
  .pipe(z.url({ protocol: /^https$/, hostname: z.regexes.domain, normalize: true }).nullable())
  .nullish();

export const districtSchema = z.object({
  name: nameSchema,
  timeZone: nameSchema.refine(
    isTimeZone,
    createIssue('invalid_time_zone', 'Expected an IANA time zone, such as "America/Chicago"')
  ),
  officeHours: hoursSchema,
  closedDates: z.array(z.iso.date()).max(500),
  publicEmergencyNumber: directoryPhoneSchema,
  dutyMailbox: emailSchema,
  alarmWords: z.array(nameSchema).max(500).optional(),
  appStoreUrl: storeUrlSchema,
  playStoreUrl: storeUrlSchema,
  ...retentionSchema.partial().shape,
});

export const campusChangesSchema = z
  .object({
    name: nameSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    zoom: z.number().min(1).max(22),
    escortHours: hoursSchema,
    mailingLists: z.array(emailSchema).max(50),
    geocodes: z.array(z.object({ valueName: nameSchema, value: nameSchema })).max(50),
  })
  .partial();

export const campusSchema = campusChangesSchema
  .required({ name: true, lat: true, lng: true, zoom: true })
  .extend({ id: campusIdSchema, policePhone: directoryPhoneSchema });

const contactTextSchema = z.object({
  name: nameSchema,
  description: createTextSchema(0, LABEL_MAX_LENGTH).optional(),
});

export const contactSchema = contactTextSchema.extend({
  campusId: campusIdSchema,
  phone: directoryPhoneSchema,
  kind: z.enum(CONTACT_KINDS),
  translations: z.object({ es: contactTextSchema.partial().optional() }).optional(),
});

export const mapPointSchema = z.object({
  campusId: campusIdSchema,
  type: z.enum(MAP_POINT_TYPES),
  name: createTextSchema(1, LABEL_MAX_LENGTH),
  lat: latitudeSchema,
  lng: longitudeSchema,
  notes: createTextSchema(0, NOTE_MAX_LENGTH).nullish(),
});

const guideTextSchema = z.object({
  title: nameSchema,
  bodyMarkdown: createTextSchema(1, GUIDE_BODY_MAX_LENGTH),
});

export const guideSchema = guideTextSchema.extend({
  translations: z.object({ es: guideTextSchema.optional() }).optional(),
  isPublished: z.boolean().optional(),
});
