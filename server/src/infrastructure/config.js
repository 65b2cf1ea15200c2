import { availableParallelism } from 'node:os';
import * as z from 'zod';

// With these, two servers fit PostgreSQL's default of 100 connections.
const MAX_DEFAULT_WORKER_COUNT = 4;
const WORKER_POOL_SIZE = 5;
const SINGLE_PROCESS_POOL_SIZE = 8;

function createUrlSchema(protocol, example) {
  return z.url({ protocol, error: `expected a URL such as ${example}` });
}

function createCountSchema(defaultValue) {
  return z.coerce.number().int().min(0).default(defaultValue);
}

const portSchema = z.coerce.number().int().min(0).max(65_535);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('expected a URL such as postgres://user@host/quadlight')
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://safety.example.edu').regex(
    /^\w+:\/\/[^/?#]+\/?$/,
    'expected an origin without a path'
  ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().optional(),
  PUSH_RELAY_URL: createUrlSchema(/^https?$/, 'http://relay.internal:8088').optional(),
  IOS_BUNDLE_ID: z.string().default('edu.quadlight.app'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  WORKER_COUNT: z.coerce
    .number()
    .int()
    .min(1)
    .max(64)
    .default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  TRUSTED_PROXIES: z.string().default('loopback'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  REGISTRATION_LIMIT: createCountSchema(60_000),
  ANONYMOUS_TIP_LIMIT: createCountSchema(1000),
  DAILY_PHOTO_QUOTA: createCountSchema(2000),
});

export class ConfigError extends Error {}

/** Validates `environment`, in which an empty variable counts as unset. */
export function parseConfig(environment) {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: settings, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const causes = error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new ConfigError(`Invalid configuration. ${causes.join('; ')}`);
  }
  const publicUrl = new URL(settings.PUBLIC_URL);
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: publicUrl.origin,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM ?? `Quadlight <quadlight@${publicUrl.hostname}>`,
    pushRelayUrl: settings.PUSH_RELAY_URL,
    iosBundleId: settings.IOS_BUNDLE_ID,
    host: settings.HOST,
    port: settings.PORT,
    workerCount: settings.WORKER_COUNT,
    poolSize: settings.WORKER_COUNT > 1 ? WORKER_POOL_SIZE : SINGLE_PROCESS_POOL_SIZE,
    trustedProxies: settings.TRUSTED_PROXIES,
    metricsHost: settings.METRICS_HOST,
    metricsPort: settings.METRICS_PORT,
    logLevel: settings.LOG_LEVEL,
    registrationLimit: settings.REGISTRATION_LIMIT,
    anonymousTipLimit: settings.ANONYMOUS_TIP_LIMIT,
    dailyPhotoQuota: settings.DAILY_PHOTO_QUOTA,
  };
}
