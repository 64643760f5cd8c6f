import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { getSchemaFingerprint } from './noticePage.js';
import { createTolerantSchema } from './tolerance.js';
import { dateSchema, timeSchema } from './values.js';

const createSchema = (entries) =>
  v.strictObject({ id: v.string(), rows: v.array(v.strictObject({ kind: v.picklist(['A']), ...entries })) });

test('a tolerant schema keeps unknown fields and drops only invalid optional values and items', () => {
  const schema = createTolerantSchema(createSchema({ date: v.nullish(dateSchema) }));
  const rows = [{ kind: 'B' }, { kind: 'A', date: '2027-02-30', added: 1 }];
  assert.deepEqual(v.parse(schema, { id: '1', rows }), { id: '1', rows: [{ kind: 'A', date: undefined, added: 1 }] });
  assert.deepEqual(v.parse(schema, { id: '1' }), { id: '1', rows: [] });
  assert.equal(v.is(schema, { rows }), false);
});

test('the fingerprint changes with a nested field, type, format, enum member or optionality', () => {
  const variants = [
    {},
    { kind: v.picklist(['A', 'B']) },
    { end: dateSchema },
    { start: dateSchema },
    { start: timeSchema },
    { start: v.number() },
    { start: v.nullish(dateSchema) },
  ];
  assert.equal(new Set(variants.map(createSchema).map(getSchemaFingerprint)).size, variants.length);
  assert.equal(getSchemaFingerprint(createSchema()), getSchemaFingerprint(createSchema()));
});
