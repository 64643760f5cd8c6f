import * as v from 'valibot';

const envelopeSchema = v.object({ version: v.number(), data: v.looseObject({}) });

/** Returns null for a missing value and for malformed JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Drops each invalid entry of a record field, and resets any other invalid field to its default. */
function repairData(data, issues, { schema, defaults }) {
  for (const { path } of issues) {
    const [field, entry] = path;
    if (entry && schema.entries[field.key].type === 'record') delete data[field.key][entry.key];
    else data[field.key] = defaults[field.key];
  }
  return v.parse(schema, data);
}

/**
 * @typedef {object} StoredFormat
 * @property {object} schema Valibot object schema of the current version.
 * @property {object} defaults
 * @property {((data: object) => object)[]} [migrations] Element n converts the unvalidated data of version n + 1 to
 *   version n + 2. It must not throw on a malformed entry, which validation then drops.
 */

const getVersion = ({ migrations = [] }) => migrations.length + 1;

export const encodeStoredText = (data, format) => JSON.stringify({ version: getVersion(format), data });

/** Returns `{ data, error }`. `error` is NEWER_FORMAT, without `data`, or CORRUPT, with the part that is valid. */
export function decodeStoredText(text, format) {
  if (text === null) return { data: format.defaults, error: null };
  const envelope = parseJson(text);
  if (envelope?.version > getVersion(format)) return { error: 'NEWER_FORMAT' };
  if (!v.is(envelopeSchema, envelope)) return { data: format.defaults, error: 'CORRUPT' };
  const migrations = format.migrations?.slice(envelope.version - 1) ?? [];
  const data = { ...format.defaults, ...migrations.reduce((previous, migrate) => migrate(previous), envelope.data) };
  const { success, output, issues } = v.safeParse(format.schema, data);
  return success ? { data: output, error: null } : { data: repairData(data, issues, format), error: 'CORRUPT' };
}
