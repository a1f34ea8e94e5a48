import { existsSync } from 'node:fs';
import { z } from 'zod';
import { DATABASE_URL_HINT, type DatabaseConfig } from './database-connection';
import { CommandError } from './errors';

export interface HttpConfig {
  corsOrigins: string[];
  /** Addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** Requests per client address on one instance. */
  rateLimitPerMinute: number;
}

/** Returns the environment, completed from the working directory's `.env` if there is one. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/**
 * Reads settings from `env`, where an empty value counts as unset. A schema's error message
 * states the fix. Values are never quoted, since some are secrets.
 */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name], message }) => {
    const state = values[String(name)] === undefined ? 'missing' : 'invalid';
    return `${String(name)} is ${state}: ${message}.`;
  });
  throw new CommandError([...new Set(problems)].join(' '));
}

export function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema))
    .default([]);
}

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`set it to an integer from ${min} to ${max}`).int().min(min).max(max);
}

export const portSchema = createIntegerSchema(0, 65_535);
export const httpsUrlSchema = z.url('set it to an https:// URL').startsWith('https://');
export const baseUrlSchema = httpsUrlSchema.transform((url) => url.replace(/\/+$/, ''));

export function readLogLevel(env: NodeJS.ProcessEnv, defaultLevel: string): string {
  const levels = ['debug', 'info', 'warn', 'error', 'silent'];
  const LOG_LEVEL = z.enum(levels, `set it to one of ${levels.join(', ')}`).default(defaultLevel);
  return parseSettings(z.object({ LOG_LEVEL }), env).LOG_LEVEL;
}

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_HINT).regex(/^postgres(ql)?:\/\//),
  DATABASE_CA_FILE: z.string().optional(),
  // The job runner's listener and its four jobs can hold nine connections.
  DATABASE_POOL_SIZE: createIntegerSchema(10, 1000).default(20),
});

export function readDatabaseConfig(env: NodeJS.ProcessEnv): DatabaseConfig {
  const settings = parseSettings(databaseSettingsSchema, env);
  return {
    url: settings.DATABASE_URL,
    caFile: settings.DATABASE_CA_FILE,
    poolSize: settings.DATABASE_POOL_SIZE,
  };
}

const PROXY_HINT = "set it to your load balancers' IP addresses or CIDR ranges, comma-separated";
const httpSettingsSchema = z.object({
  CORS_ORIGINS: createListSchema(httpsUrlSchema.transform((url) => new URL(url).origin)),
  TRUSTED_PROXIES: createListSchema(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_HINT)
      .refine((range) => !range.endsWith('/0'), PROXY_HINT),
  ),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(12_000),
});

export function readHttpConfig(env: NodeJS.ProcessEnv): HttpConfig {
  const settings = parseSettings(httpSettingsSchema, env);
  return {
    corsOrigins: settings.CORS_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
  };
}
