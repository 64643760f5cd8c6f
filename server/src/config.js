import { existsSync } from 'node:fs';
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { isWebUrl } from '@munpae/domain';
import * as v from 'valibot';
import { CREDENTIALS, OPTIONAL_SOURCE_NAMES, SOURCE_NAMES } from './ingestion/sources/definitions.js';

export class ConfigError extends Error {
  name = 'ConfigError';
}

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'];
const DATABASE_URL_ERROR = 'must be a URL such as postgresql://user:password@host:5432/database';

function createIntegerSchema(maximum) {
  const error = `must be an integer from 0 to ${maximum}`;
  return v.pipe(v.string(), v.digits(error), v.transform(Number), v.maxValue(maximum, error));
}

// pg also accepts a user without a host, as in postgresql://user@/database?host=/run/postgresql.
const isDatabaseUrl = (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value.replace('@/', '@localhost/'));

const createTextSchema = (isValid, message) => v.pipe(v.string(message), v.check(isValid, message));

const httpUrlSchema = createTextSchema(
  (value) => isWebUrl(value) && URL.canParse(value),
  'must be an http or https URL',
);

const originSchema = v.pipe(
  httpUrlSchema,
  v.transform((value) => new URL(value)),
  v.check((url) => url.href === `${url.origin}/`, 'must be an origin, without a path, query or credentials'),
  v.transform((url) => url.origin),
);

const splitList = (value) => value.split(/\s*,\s*/);

function isProxyAddress(value) {
  const [, address, prefixLength = 0] = /^([^/]*)(?:\/(\d+))?$/.exec(value) ?? [];
  const maxPrefixLength = { 4: 32, 6: 128 }[isIP(address)];
  return ['loopback', 'linklocal', 'uniquelocal'].includes(value) || prefixLength <= maxPrefixLength;
}

const trustProxySchema = v.pipe(
  v.string(),
  v.transform((value) => (/^(true|false)$/.test(value) ? value === 'true' : splitList(value))),
  v.check(
    (value) => typeof value === 'boolean' || value.every(isProxyAddress),
    'must be true, false or a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  ),
);

const webRootSchema = v.pipe(
  v.string(),
  v.transform((value) => resolve(value)),
  v.check((directory) => existsSync(join(directory, 'index.html')), 'must be a directory that contains index.html'),
);

const isHost = (value) => isIP(value) > 0 || /^[a-z\d]([a-z\d.-]*)$/i.test(value);

const logLevelSchema = v.pipe(
  v.string(),
  v.toLowerCase(),
  v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
);

const optionalSourcesSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform((value) => splitList(value).filter(Boolean)),
  v.everyItem(
    (source) => OPTIONAL_SOURCE_NAMES.includes(source),
    `must be a comma-separated list of ${OPTIONAL_SOURCE_NAMES.join(', ')}`,
  ),
);

const fingerprintsSchema = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.transform(splitList),
  v.everyItem(
    (fingerprint) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(fingerprint),
    'must be a comma-separated list of SHA-256 fingerprints, each 32 hexadecimal bytes joined by colons',
  ),
);

const environmentSchema = v.object({
  DATABASE_URL: createTextSchema(isDatabaseUrl, DATABASE_URL_ERROR),
  HOST: v.optional(createTextSchema(isHost, 'must be a host name or an IP address'), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema(65_535), '4000'),
  LOG_LEVEL: v.optional(logLevelSchema, 'info'),
  // Only a process on this machine connects from loopback, so a remote client cannot forge its address.
  TRUST_PROXY: v.optional(trustProxySchema, 'loopback'),
  WEB_ROOT: v.optional(webRootSchema),
  PUBLIC_WEB_URL: v.optional(originSchema),
  APPLE_TEAM_ID: v.optional(v.pipe(v.string(), v.regex(/^[\dA-Z]{10}$/, 'must be 10 capital letters or digits'))),
  ANDROID_CERT_FINGERPRINTS: v.optional(fingerprintsSchema),
  REPORT_EMAIL: v.optional(v.pipe(v.string(), v.email('must be an email address'))),
  PUSH_RELAY_URL: v.optional(httpUrlSchema),
  ...Object.fromEntries(CREDENTIALS.map(({ variableName }) => [variableName, v.optional(v.string())])),
  OPTIONAL_SOURCES: v.optional(optionalSourcesSchema, ''),
  INGEST_REQUEST_INTERVAL_MS: v.optional(createIntegerSchema(600_000)),
  ...Object.fromEntries(SOURCE_NAMES.map((source) => [`${source}_ORIGIN`, v.optional(originSchema)])),
});

export const VARIABLE_NAMES = Object.keys(environmentSchema.entries);

/** Validates `env`, in which a blank value is unset. The ConfigError names each invalid variable, never its value. */
export function loadConfig(env, { requiresDatabase = true } = {}) {
  const values = Object.fromEntries(VARIABLE_NAMES.map((name) => [name, String(env[name] ?? '').trim() || undefined]));
  const schema = requiresDatabase ? environmentSchema : v.partial(environmentSchema, ['DATABASE_URL']);
  const { output: data, issues } = v.safeParse(schema, values, { abortPipeEarly: true });
  if (issues) {
    const lines = issues.map(({ path, message }) => `  ${path[0].key} ${message}`);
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
    reportEmail: data.REPORT_EMAIL,
    publicWebUrl: data.PUBLIC_WEB_URL,
    appleTeamId: data.APPLE_TEAM_ID,
    androidCertFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    ingestion: {
      ...Object.fromEntries(CREDENTIALS.map(({ configName, variableName }) => [configName, data[variableName]])),
      optionalSources: data.OPTIONAL_SOURCES,
      origins: Object.fromEntries(SOURCE_NAMES.map((source) => [source, data[`${source}_ORIGIN`]])),
      requestIntervalMs: data.INGEST_REQUEST_INTERVAL_MS,
    },
  };
}
