import * as v from 'valibot';
import { documentPageSchema } from './noticeDocument.js';
import {
  applicantGroupsSchema,
  closingTimeSchema,
  dateSchema,
  describeSchema,
  quantitySchema,
  textSchema,
  timeSchema,
  webUrlSchema,
} from './values.js';

const amountSchema = v.strictObject({
  label: describeSchema(v.nullish(textSchema), 'The tier or option that the amounts apply to.'),
  applicantGroups: describeSchema(v.nullish(applicantGroupsSchema), 'The groups that `label` names.'),
  depositKrw: v.nullish(quantitySchema),
  monthlyRentKrw: v.nullish(quantitySchema),
  priceKrw: v.nullish(quantitySchema),
  basis: v.picklist(['EXACT', 'MINIMUM', 'AVERAGE', 'MEDIAN', 'MAXIMUM']),
  documentPage: documentPageSchema,
});

const unitTypeSchema = v.strictObject({
  siteName: describeSchema(v.nullish(textSchema), 'The complex or district.'),
  name: describeSchema(v.nullish(textSchema), 'Absent where the row summarises a complex or district.'),
  areaM2: v.nullish(quantitySchema),
  areaMaxM2: describeSchema(v.nullish(quantitySchema), 'Set where the homes of the row range upwards of `areaM2`.'),
  units: v.nullish(quantitySchema),
  applicantGroups: applicantGroupsSchema,
  amounts: v.array(amountSchema),
});

const applicationMethodSchema = v.strictObject({
  kind: v.picklist(['ONLINE', 'IN_PERSON', 'POSTAL']),
  url: v.nullish(webUrlSchema),
  address: v.nullish(textSchema),
  restriction: describeSchema(v.nullish(textSchema), 'Who may use the method.'),
  note: describeSchema(v.nullish(textSchema), 'A sentence for the applicant, such as the need for a reservation.'),
  startDate: v.nullish(dateSchema),
  startTime: v.nullish(timeSchema),
  endDate: describeSchema(v.nullish(dateSchema), 'Absent if the period is unknown, or differs by group or complex.'),
  endTime: v.nullish(closingTimeSchema),
  documentPage: documentPageSchema,
});

const attachmentSchema = v.strictObject({
  kind: v.picklist(['NOTICE', 'PLAN', 'FORM', 'OTHER']),
  name: textSchema,
  url: webUrlSchema,
});

/** The Notice fields that say which homes are supplied, at what cost, and how to apply. */
export const NOTICE_CARD_ENTRIES = {
  ...v.entriesFromList(
    ['units', 'areaMinM2', 'areaMaxM2', 'depositMinKrw', 'monthlyRentMinKrw', 'priceMinKrw', 'priceMaxKrw'],
    v.nullish(quantitySchema),
  ),
  depositMedianKrw: describeSchema(v.nullish(quantitySchema), 'Set where the source gives the deposit of every home.'),
  unitTypes: v.nullish(v.array(unitTypeSchema)),
  applicationMethods: v.nullish(v.array(applicationMethodSchema)),
  attachments: describeSchema(v.nullish(v.array(attachmentSchema)), 'The main document of the notice comes first.'),
  moveInMonth: v.nullish(v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
  leaseTerms: v.nullish(v.array(textSchema)),
};
