import * as z from 'zod';

import { NAME_MAX_LENGTH, NOTE_MAX_LENGTH } from '../limits.js';
import { parsePhoneNumber } from '../phoneNumbers.js';
import { countCharacters } from '../text.js';

// PostgreSQL stores neither NUL nor a lone surrogate. With the u flag, a valid pair does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Returns the options of a zod refinement whose `code` becomes the API error code. */
export function createIssue(code, message, field) {
  return { message, params: { code }, ...(field && { path: [field] }) };
}

/** Returns a schema of trimmed text whose length is counted in code points. */
export function createTextSchema(minLength, maxLength) {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      const length = countCharacters(text);
      const issue = { origin: 'string', inclusive: true, continue: false };
      if (length < minLength) {
        context.addIssue({ ...issue, code: 'too_small', minimum: minLength });
      } else if (length > maxLength) {
        context.addIssue({ ...issue, code: 'too_big', maximum: maxLength });
      }
    })
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      createIssue('invalid_character', 'Text contains NUL or a lone surrogate')
    );
}

export const idSchema = z.guid().toLowerCase();
export const nameSchema = createTextSchema(1, NAME_MAX_LENGTH);
export const noteSchema = z.object({ note: createTextSchema(1, NOTE_MAX_LENGTH) });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const campusIdSchema = z
  .string()
  .max(50)
  .regex(/^[a-z0-9]+([-_][a-z0-9]+)*$/, 'Expected a lower-case slug, such as "north"');

export const phoneSchema = createTextSchema(1, 50).refine(
  (text) => parsePhoneNumber(text) !== null,
  createIssue('invalid_phone', 'Expected one phone number or short code, with optional extension')
);

export const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('9000-01-01')));

/** An unknown accuracy (missing, zero or negative) becomes null. */
export const accuracySchema = z
  .number()
  .nullish()
  .transform((accuracyM) => (accuracyM > 0 ? accuracyM : null));

/** Returns an object schema of `shape` with `lat` and `lng`, which are both given or both absent. */
export function createLocatedSchema(shape) {
  return z
    .object({ ...shape, lat: latitudeSchema.nullish(), lng: longitudeSchema.nullish() })
    .refine(
      ({ lat, lng }) => Number.isFinite(lat) === Number.isFinite(lng),
      createIssue('invalid_request', 'lat and lng must be given together', 'lat')
    );
}
