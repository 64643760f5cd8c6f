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

export const encodeStoredText = (data, { version }) => JSON.stringify({ version, data });

/** Returns `{ data, error }`. `error` is NEWER_FORMAT, without `data`, or CORRUPT, with the part that is valid. */
export function decodeStoredText(text, format) {
  if (text === null) return { data: format.defaults, error: null };
  const envelope = parseJson(text);
  if (envelope?.version > format.version) return { error: 'NEWER_FORMAT' };
  if (!v.is(envelopeSchema, envelope)) return { data: format.defaults, error: 'CORRUPT' };
  const data = { ...format.defaults, ...envelope.data };
  const { success, output, issues } = v.safeParse(format.schema, data);
  return success ? { data: output, error: null } : { data: repairData(data, issues, format), error: 'CORRUPT' };
}
