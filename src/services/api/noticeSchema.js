import {
  APPLICANT_GROUPS,
  FOLLOW_UP_FIELDS,
  HOUSING_TYPES,
  isValidDate,
  isValidTime,
  REGION_CODES,
  TENURES,
} from '@munpae/domain';
import * as v from 'valibot';

// An installed app outlives server releases. An unknown or invalid value costs that value, not the notice or the sync.

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const dateSchema = v.custom(isValidDate);
const timeSchema = v.custom(isValidTime);

/** Returns object entries whose value is dropped unless it matches `schema`. */
const createOptionalEntries = (fields, schema) => v.entriesFromList(fields, v.fallback(v.nullish(schema), undefined));

function parseValidItems(itemSchema, items) {
  const results = items.map((item) => v.safeParse(itemSchema, item));
  return results.filter(({ success }) => success).map(({ output }) => output);
}

const createListSchema = (itemSchema) =>
  v.pipe(
    v.array(v.unknown()),
    v.transform((items) => parseValidItems(itemSchema, items)),
  );

const createOptionalListSchema = (itemSchema) => v.fallback(createListSchema(itemSchema), () => []);

const groupsSchema = createOptionalListSchema(v.picklist(APPLICANT_GROUPS));

const siteSchema = v.looseObject({
  ...createOptionalEntries(['name', 'address', 'district'], v.string()),
  ...createOptionalEntries(['regionCode'], v.picklist(REGION_CODES)),
  ...createOptionalEntries(['lat', 'lng'], v.number()),
});

const windowSchema = v.looseObject({
  id: v.string(),
  endDate: dateSchema,
  applicantGroups: groupsSchema,
  ...createOptionalEntries(['label'], v.string()),
  ...createOptionalEntries(['startDate'], dateSchema),
  ...createOptionalEntries(['startTime', 'endTime'], timeSchema),
});

const OPTIONAL_DATE_FIELDS = ['applyStart', ...FOLLOW_UP_FIELDS];

const dateChangeSchema = v.looseObject({
  field: v.picklist([...OPTIONAL_DATE_FIELDS, 'applyEnd', 'applyEndTime', 'windowStart', 'windowEnd']),
  ...v.entriesFromList(['previous', 'current'], v.nullish(v.string())),
});

export const noticeSchema = v.looseObject({
  ...v.entriesFromList(['id', 'source', 'title', 'regionCode', 'originalUrl'], v.string()),
  ...v.entriesFromList(['postedAt', 'applyEnd'], dateSchema),
  updatedAt: timestampSchema,
  // Cards of this type show the source's own `programName`.
  housingType: v.fallback(v.picklist(HOUSING_TYPES), 'OTHER_RENTAL'),
  ...v.entriesFromList(['aliases', 'eligibility', 'cautions'], createOptionalListSchema(v.string())),
  regionCodes: createOptionalListSchema(v.picklist(REGION_CODES)),
  sites: createOptionalListSchema(siteSchema),
  applicantGroups: groupsSchema,
  applicationWindows: createOptionalListSchema(windowSchema),
  ...createOptionalEntries(['dateChanges'], createListSchema(dateChangeSchema)),
  ...createOptionalEntries(['tenure'], v.picklist(TENURES)),
  ...createOptionalEntries(OPTIONAL_DATE_FIELDS, dateSchema),
  ...createOptionalEntries(['applyEndTime', 'documentEndTime'], timeSchema),
  ...createOptionalEntries(['publishedAt'], timestampSchema),
  ...createOptionalEntries(
    ['mergedIntoId', 'complexName', 'issuer', 'programName', 'address', 'contact', 'correctionReason'],
    v.string(),
  ),
  ...createOptionalEntries(
    ['units', 'areaMinM2', 'areaMaxM2', 'depositMinKrw', 'monthlyRentMinKrw', 'priceMinKrw', 'priceMaxKrw'],
    v.number(),
  ),
});

/** Outputs the notices that the app can show. */
export const noticeListSchema = createListSchema(noticeSchema);
