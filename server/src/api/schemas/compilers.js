import * as v from 'valibot';
import { createParameterError } from '../errors.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

// The library's default message quotes the received value, which can be long or a credential.
const PARSE_CONFIG = {
  abortPipeEarly: true,
  message: ({ type, input, expected }) =>
    input === undefined ? 'is required' : `${type.includes('_') ? 'length ' : ''}must be ${expected}`,
};

/** Fastify's validator compiler for valibot schemas. The error names each invalid parameter. */
export const compileValidator =
  ({ schema, httpPart }) =>
  (input) => {
    // Valibot's object schemas accept an array.
    if (Array.isArray(input)) return { error: createParameterError(`${httpPart}: must be an object`) };
    const { success, output, issues } = v.safeParse(schema, input, PARSE_CONFIG);
    if (success) return { value: output };
    const descriptions = new Set(issues.map(({ path, message }) => `${path?.[0].key ?? httpPart}: ${message}`));
    return { error: createParameterError([...descriptions].slice(0, MAX_REPORTED_ISSUE_COUNT).join('; ')) };
  };

/** Fastify's serializer compiler. Parsing removes the fields that the response schema does not declare. */
export const compileSerializer =
  ({ schema }) =>
  (payload) =>
    JSON.stringify(v.parse(schema, payload));
