import * as v from 'valibot';

// An installed app outlives server releases. An unknown or invalid value is dropped, not the object that contains it.

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

/** Returns the outputs of the `items` that match `itemSchema`. */
export const parseValidItems = (itemSchema, items) =>
  items.map((item) => v.safeParse(itemSchema, item)).flatMap(({ success, output }) => (success ? [output] : []));

/** Makes `createTolerantSchema` use `tolerantSchema` in place of `schema`. */
export const overrideTolerance = (schema, tolerantSchema) => ({ ...schema, tolerantSchema });

/**
 * Derives from a wire schema the one that reads a newer server's response. It keeps unknown fields, and drops invalid
 * optional values and list items. Only an invalid required field rejects its object.
 */
export function createTolerantSchema(schema) {
  if (schema.tolerantSchema) return schema.tolerantSchema;
  switch (schema.type) {
    case 'object':
    case 'strict_object':
      return v.looseObject(mapValues(schema.entries, createTolerantSchema));
    case 'nullish':
    case 'optional':
      return v.fallback(v.nullish(createTolerantSchema(schema.wrapped)), undefined);
    case 'nullable':
      return v.fallback(v.nullable(createTolerantSchema(schema.wrapped)), null);
    case 'record':
      return v.fallback(v.record(v.string(), createTolerantSchema(v.nullable(schema.value))), () => ({}));
    case 'array': {
      const itemSchema = createTolerantSchema(schema.item);
      const dropInvalidItems = v.transform((items) => parseValidItems(itemSchema, items));
      return v.fallback(v.pipe(v.array(v.unknown()), dropInvalidItems), () => []);
    }
    default:
      return schema;
  }
}
