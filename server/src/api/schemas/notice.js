import { APPLICANT_GROUPS, HOUSING_TYPES, REGION_CODES, SOURCES, TENURES } from '@munpae/domain';
import { z } from 'zod';
import { timestampSchema } from './common.js';

const dateSchema = z.iso.date();
const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });
const regionCodeSchema = z.enum(REGION_CODES);
const applicantGroupsSchema = z.array(z.enum(APPLICANT_GROUPS));

const siteSchema = z.object({
  name: z.string().nullish(),
  address: z.string().nullish(),
  regionCode: regionCodeSchema.nullish(),
  district: z.string().nullish(),
  lat: z.number().nullish().describe('Latitude of the district, not of the building.'),
  lng: z.number().nullish(),
});

const applicationWindowSchema = z.object({
  id: z.string().describe('Survives a date change.'),
  label: z.string(),
  applicantGroups: applicantGroupsSchema,
  startDate: dateSchema.nullish(),
  startTime: timeSchema.nullish(),
  endDate: dateSchema,
  endTime: timeSchema.nullish(),
});

const dateChangeSchema = z.object({
  field: z.string().describe('A date or time field of the notice, `windowStart` or `windowEnd`.'),
  label: z.string().nullish().describe('Label of the application window.'),
  previous: z.string(),
  current: z.string(),
});

export const noticeSchema = z
  .object({
    id: z.string().describe('`<source>:<sourceId>` at first publication. Never changes.'),
    source: z.enum(SOURCES).describe('Source of the record that is preferred now.'),
    sourceId: z.string(),
    aliases: z.array(z.string()).describe('Every `<source>:<sourceId>` in this notice, its own included.'),
    mergedIntoId: z.string().nullish().describe('The surviving notice, if this one proved to be its duplicate.'),
    title: z.string(),
    complexName: z.string().nullish(),
    issuer: z.string().nullish(),
    programName: z.string().nullish(),
    housingType: z.enum(HOUSING_TYPES),
    tenure: z.enum(TENURES).nullish(),
    regionCode: regionCodeSchema,
    regionCodes: z.array(regionCodeSchema),
    address: z.string().nullish(),
    lat: z.number().nullish(),
    lng: z.number().nullish(),
    sites: z.array(siteSchema),
    applicantGroups: applicantGroupsSchema.describe('Empty if unknown.'),
    postedAt: dateSchema,
    applyStart: dateSchema.nullish(),
    applyEnd: dateSchema,
    applyEndTime: timeSchema.nullish(),
    applicationWindows: z.array(applicationWindowSchema),
    shortlistAt: dateSchema.nullish(),
    documentStart: dateSchema.nullish(),
    documentEnd: dateSchema.nullish(),
    documentEndTime: timeSchema.nullish(),
    winnersAt: dateSchema.nullish(),
    contractStart: dateSchema.nullish(),
    contractEnd: dateSchema.nullish(),
    units: z.number().nullish(),
    areaMinM2: z.number().nullish(),
    areaMaxM2: z.number().nullish(),
    depositMinKrw: z.number().nullish(),
    monthlyRentMinKrw: z.number().nullish(),
    priceMinKrw: z.number().nullish(),
    priceMaxKrw: z.number().nullish(),
    eligibility: z.array(z.string()),
    cautions: z.array(z.string()),
    contact: z.string().nullish(),
    originalUrl: z.url(),
    withdrawn: z.boolean(),
    isCorrected: z.boolean().nullish(),
    correctionReason: z.string().nullish(),
    dateChanges: z.array(dateChangeSchema).nullish(),
    publishedAt: timestampSchema,
    updatedAt: timestampSchema.describe('Changes only when the content does.'),
  })
  .meta({ id: 'Notice', description: 'Dates and times are in Korea time. An unknown value is null or absent.' });

export const noticePageSchema = z
  .object({
    notices: z.array(noticeSchema),
    nextPage: z.number().nullable().describe('The `page` to request next, or null on the last page.'),
    syncedAt: timestampSchema.describe("The first page's value is the next sync's `updatedAfter`."),
  })
  .describe('One page of notices.');
