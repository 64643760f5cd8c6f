import * as v from 'valibot';
import { describeSchema, quantitySchema, textSchema, webUrlSchema } from './values.js';

export const documentPageSchema = describeSchema(
  v.nullish(quantitySchema),
  'Set if the value was read from the document of the notice: the page of the file, from 1.',
);

/** The facts read from a notice's own PDF. An absent fact was not found, or was ambiguous. */
export const noticeDocumentSchema = v.strictObject({
  url: describeSchema(v.nullish(webUrlSchema), "The agency's file."),
  isIncomeTestWaived: v.nullish(v.boolean()),
  isAssetTestWaived: v.nullish(v.boolean()),
  incomeLimitPercents: v.nullish(v.array(quantitySchema)),
  totalAssetLimitsKrw: v.nullish(v.array(quantitySchema)),
  carLimitKrw: v.nullish(quantitySchema),
  residenceAreas: describeSchema(v.nullish(v.array(textSchema)), 'Empty if there is no residence requirement.'),
  pages: describeSchema(
    v.record(v.string(), quantitySchema),
    'The page of each fact above, and of each Notice field that the document filled, by field name.',
  ),
});
