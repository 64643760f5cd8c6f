import pino from 'pino';
import { CREDENTIALS } from './ingestion/sources/definitions.js';

const CENSOR = '[redacted]';
const SECRET_FIELDS = [
  'installId',
  'token',
  'pushToken',
  'databaseUrl',
  'pushRelayUrl',
  ...CREDENTIALS.map(({ configName }) => configName),
];

// An install id is a credential, and it also occurs inside request paths, reminder ids and notification ids.
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
const SECRET_PARAMETER_PATTERN = /((?:key|token|password)=)[^&\s"\\]+/gi;
const URL_CREDENTIALS_PATTERN = /(:\/\/)[^/\s"\\@]+(?=@)/g;

const redactLine = (line) =>
  line
    .replace(UUID_PATTERN, CENSOR)
    .replace(SECRET_PARAMETER_PATTERN, `$1${CENSOR}`)
    .replace(URL_CREDENTIALS_PATTERN, `$1${CENSOR}`);

// Other properties are dropped: axios errors carry the request with its key, and pg errors the failing row.
function serializeError(error) {
  if (!(error instanceof Error)) return error;
  const { type, code, message, stack } = pino.stdSerializers.err(error);
  return { type, code, message, stack };
}

/** Returns a pino logger that writes JSON lines, free of credentials, to `destination` (default: standard output). */
export function createLogger({ level = 'info', destination } = {}) {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError, error: serializeError },
      redact: { paths: SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]), censor: CENSOR },
      hooks: { streamWrite: redactLine },
    },
    destination,
  );
}
