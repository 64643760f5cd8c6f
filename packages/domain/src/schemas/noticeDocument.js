import * as v from 'valibot';
import { describeSchema, quantitySchema, textSchema, webUrlSchema } from './values.js';

export const documentPageSchema = describeSchema(
  v.nullish(quantitySchema),
  'Set if the value was read from the document of the notice: the page of the file, from 1.',
);

/** The facts read from a notice's own PDF. An absent fact was not found, or was ambiguous. */
export const noticeDocumentSchema = v.strictObject({
  url: describeSchema(v.nullish(webUrlSchema), "The agency's file."),
  isIncomeTestWaived: describeSchema(v.nullish(v.boolean()), 'False if the notice prints a limit.'),
  isAssetTestWaived: describeSchema(v.nullish(v.boolean()), 'False if it prints a limit. The car test is separate.'),
  incomeLimitPercents: describeSchema(
    v.nullish(v.array(quantitySchema)),
    "The highest limit for one earner, of urban workers' income. A raised limit has no household add-ons.",
  ),
  totalAssetLimitsKrw: describeSchema(
    v.nullish(v.array(quantitySchema)),
    'One per applicant category, ascending, without birth bonus.',
  ),
  carLimitKrw: describeSchema(v.nullish(quantitySchema), 'Without birth bonus.'),
  residenceAreas: describeSchema(
    v.nullish(v.array(textSchema)),
    'Provinces or districts, of which applicants must live in one.',
  ),
  pages: describeSchema(
    v.record(v.string(), quantitySchema),
    'The page of each fact above, and of each Notice field that the document filled, by field name. ' +
      '`totalAssetLimitsKrw.<amount>` is set for a limit on another page than the first.',
  ),
});
