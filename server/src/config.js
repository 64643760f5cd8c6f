import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { SOURCES } from '@munpae/domain';
import { z } from 'zod';

export class ConfigError extends Error {
  name = 'ConfigError';
}

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];
const DATABASE_URL_ERROR = 'must be a URL such as postgresql://user:password@host:5432/database';

function createIntegerSchema(maximum) {
  const error = `must be an integer from 0 to ${maximum}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(maximum, error));
}

// pg also accepts a user without a host, as in postgresql://user@/database?host=/run/postgresql.
const isDatabaseUrl = (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value.replace('@/', '@localhost/'));

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });

const originSchema = httpUrlSchema
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, 'must be an origin, without a path, query or credentials')
  .transform((url) => url.origin);

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const trustProxySchema = z
  .string()
  .transform((value) => (/^(true|false)$/.test(value) ? value === 'true' : value.split(/\s*,\s*/)))
  .refine(
    (value) => typeof value === 'boolean' || z.array(proxySchema).safeParse(value).success,
    'must be true, false or a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

const webRootSchema = z
  .string()
  .transform((value) => resolve(value))
  .refine((directory) => existsSync(join(directory, 'index.html')), 'must be a directory that contains index.html');

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_ERROR).refine(isDatabaseUrl, DATABASE_URL_ERROR),
  HOST: z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address').default('127.0.0.1'),
  PORT: createIntegerSchema(65_535).default(4000),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
  TRUST_PROXY: trustProxySchema.default(false),
  WEB_ROOT: webRootSchema.optional(),
  PUSH_RELAY_URL: httpUrlSchema.optional(),
  DATA_GO_KR_SERVICE_KEY: z.string().optional(),
  HUG_API_KEY: z.string().optional(),
  INGEST_REQUEST_INTERVAL_MS: createIntegerSchema(600_000).optional(),
  ...Object.fromEntries(SOURCES.map((source) => [`${source}_ORIGIN`, originSchema.optional()])),
});

export const VARIABLE_NAMES = Object.keys(environmentSchema.shape);

/** Validates `env`, in which a blank value is unset. The ConfigError names each invalid variable, never its value. */
export function loadConfig(env, { requiresDatabase = true } = {}) {
  const values = Object.fromEntries(VARIABLE_NAMES.map((name) => [name, String(env[name] ?? '').trim() || undefined]));
  const schema = requiresDatabase ? environmentSchema : environmentSchema.partial({ DATABASE_URL: true });
  const { data, error } = schema.safeParse(values);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `  ${path[0]} ${message}`);
    throw new ConfigError(['Invalid configuration (see .env.example):', ...lines].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    trustProxy: data.TRUST_PROXY,
    webRoot: data.WEB_ROOT,
    pushRelayUrl: data.PUSH_RELAY_URL,
    ingestion: {
      serviceKey: data.DATA_GO_KR_SERVICE_KEY,
      hugApiKey: data.HUG_API_KEY,
      origins: Object.fromEntries(SOURCES.map((source) => [source, data[`${source}_ORIGIN`]])),
      requestIntervalMs: data.INGEST_REQUEST_INTERVAL_MS,
    },
  };
}
