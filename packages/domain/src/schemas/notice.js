import * as v from 'valibot';
import { HOUSING_TYPES, TENURES } from '../enums.js';
import { NOTICE_CARD_ENTRIES } from './noticeCard.js';
import { noticeDocumentSchema } from './noticeDocument.js';
import { NOTICE_SCHEDULE_ENTRIES } from './noticeSchedule.js';
import { overrideTolerance } from './tolerance.js';
import {
  applicantGroupsSchema,
  dateSchema,
  describeSchema,
  regionCodeSchema,
  textSchema,
  timestampSchema,
  webUrlSchema,
} from './values.js';

const siteSchema = v.strictObject({
  name: v.nullish(textSchema),
  address: v.nullish(textSchema),
  regionCode: v.nullish(regionCodeSchema),
  district: v.nullish(textSchema),
  lat: describeSchema(v.nullish(v.number()), 'Latitude of the district, not of the building.'),
  lng: v.nullish(v.number()),
});

export const noticeSchema = describeSchema(
  v.strictObject({
    id: describeSchema(textSchema, '`<source>:<sourceId>` at first publication. Never changes.'),
    source: describeSchema(textSchema, 'Source of the record that is preferred now.'),
    sourceId: textSchema,
    aliases: describeSchema(v.array(textSchema), 'Every `<source>:<sourceId>` in this notice, its own included.'),
    mergedIntoId: describeSchema(v.nullish(textSchema), 'The surviving notice, if this one is its duplicate.'),
    title: textSchema,
    complexName: v.nullish(textSchema),
    issuer: v.nullish(textSchema),
    programName: v.nullish(textSchema),
    // Cards of the fallback type show `programName`.
    housingType: overrideTolerance(v.picklist(HOUSING_TYPES), v.fallback(v.picklist(HOUSING_TYPES), 'OTHER_RENTAL')),
    tenure: v.nullish(v.picklist(TENURES)),
    regionCode: overrideTolerance(regionCodeSchema, v.string()),
    regionCodes: v.array(regionCodeSchema),
    address: v.nullish(textSchema),
    lat: v.nullish(v.number()),
    lng: v.nullish(v.number()),
    sites: v.array(siteSchema),
    applicantGroups: describeSchema(applicantGroupsSchema, 'Empty if unknown.'),
    ...NOTICE_SCHEDULE_ENTRIES,
    ...NOTICE_CARD_ENTRIES,
    document: v.nullish(noticeDocumentSchema),
    eligibility: v.array(textSchema),
    cautions: v.array(textSchema),
    contact: v.nullish(textSchema),
    originalUrl: overrideTolerance(webUrlSchema, v.string()),
    withdrawn: v.boolean(),
    isHidden: describeSchema(
      v.nullish(v.boolean()),
      'The service no longer covers the notice. `withdrawn` is then true, although the agency has not cancelled it.',
    ),
    isCorrected: v.nullish(v.boolean()),
    correctedAt: describeSchema(v.nullish(dateSchema), 'Date of the latest correction.'),
    correctionReason: v.nullish(textSchema),
    publishedAt: timestampSchema,
    updatedAt: describeSchema(timestampSchema, 'Changes only when the content does.'),
  }),
  'Dates and times are in Korea time. An unknown value is null or absent.',
);
