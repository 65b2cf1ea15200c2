import { findPhoneNumberProblem } from '@quadlight/common/phoneNumbers.js';
import { URL } from 'node:url';
import * as z from 'zod';

const BUNDLE_ID_PATTERN = /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i;
const BUGSNAG_KEY_PATTERN = /^[0-9a-f]{32}$/i;

const DEVELOPMENT_DEFAULTS = {
  SERVER_URL: 'http://localhost:3000',
  BUNDLE_ID: 'edu.quadlight.app',
};

function createServerUrlSchema(protocol, error) {
  return z.url({ protocol, error }).transform((url) => new URL(url).origin);
}

const googleServicesFileSchema = z
  .string(
    'is required in a release build: the path of google-services.json, or "none" for no Android push'
  )
  .transform((filePath) => (filePath.toLowerCase() === 'none' ? undefined : filePath));

const developmentSchema = z.object({
  SERVER_URL: createServerUrlSchema(/^https?$/, 'must be an http or https URL'),
  BUNDLE_ID: z.string('must be a name such as edu.example.quadlight').regex(BUNDLE_ID_PATTERN),
  BUILD_NUMBER: z.coerce.number('must be a positive integer').int().positive().default(1),
  PUBLIC_EMERGENCY_NUMBER: z
    .string()
    .refine((text) => !findPhoneNumberProblem(text), 'must be dialable')
    .default('911'),
  ANDROID_MAPS_API_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: googleServicesFileSchema.optional(),
  BUGSNAG_API_KEY: z.string('must be 32 hexadecimal digits').regex(BUGSNAG_KEY_PATTERN).optional(),
});

const releaseSchema = developmentSchema.extend({
  SERVER_URL: createServerUrlSchema(/^https$/, 'must be an https URL in a release build'),
  ANDROID_MAPS_API_KEY: z.string('is required in a release build'),
  GOOGLE_SERVICES_FILE: googleServicesFileSchema,
});

/** A build is a release unless `APP_VARIANT` is "development". Throws on an invalid setting. */
export function readBuildSettings(environment) {
  const isRelease = environment.APP_VARIANT !== 'development';
  const values = Object.fromEntries(
    Object.entries(environment)
      .map(([name, value]) => [name, value.trim()])
      .filter(([, value]) => value !== '')
  );
  const { data, error } = isRelease
    ? releaseSchema.safeParse(values)
    : developmentSchema.safeParse({ ...DEVELOPMENT_DEFAULTS, ...values });

  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new Error(`Invalid build settings: ${problems.join('; ')}. See docs/phone-app.md.`);
  }
  return { ...data, isRelease };
}
