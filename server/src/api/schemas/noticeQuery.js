import {
  BUDGET_FILTERS,
  describeSchema,
  FILTER_OPTIONS,
  isValidDate,
  MAX_QUERY_LENGTH,
  parseDistrictKey,
  REGION_CODES,
  SORT_ORDERS,
} from '@munpae/domain';
import * as v from 'valibot';

const MAX_PAGE = 1_000_000;
const MAX_LIST_LENGTH = 300;
const PAGE_ERROR = `must be an integer from 1 to ${MAX_PAGE}`;
const CURSOR_ERROR = 'must be an ISO 8601 timestamp with a time zone';
const BOUNDS_ERROR = 'must be south,west,north,east in degrees, with south <= north and west <= east';

/** An optional query parameter. A blank value, as in `?updatedAfter=&page=`, counts as absent. */
const createParameter = (schema, description) =>
  v.optional(
    v.pipe(
      describeSchema(v.string('must be given once'), description),
      v.transform((text) => text.trim() || undefined),
      v.optional(schema),
    ),
  );

const splitList = (text) => text.split(/\s*,\s*/).filter(Boolean);

const createListSchema = (itemSchema) =>
  v.pipe(v.string(), v.transform(splitList), v.maxLength(MAX_LIST_LENGTH), v.array(itemSchema));

const createEnumSchema = (values) => v.picklist(values, `must be one of ${values.join(', ')}`);

const createEnumListParameter = (values) =>
  createParameter(createListSchema(createEnumSchema(values)), `Comma-separated list of ${values.join(', ')}.`);

const cursorSchema = v.pipe(
  v.string(),
  v.isoTimestamp(CURSOR_ERROR),
  v.check((text) => isValidDate(text.slice(0, 10)), CURSOR_ERROR),
  v.transform(Date.parse),
  v.number(CURSOR_ERROR),
);

const pageSchema = v.pipe(
  v.string(),
  v.digits(PAGE_ERROR),
  v.transform(Number),
  v.check((page) => page >= 1 && page <= MAX_PAGE, PAGE_ERROR),
);

const budgetSchema = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{0,11}$/, 'must be a positive integer of at most 12 digits'),
  v.transform(Number),
);

const isRange = (minimum, maximum, limit) => -limit <= minimum && minimum <= maximum && maximum <= limit;

const boundsSchema = v.pipe(
  v.string(),
  v.regex(/^[^,]+(,[^,]+){3}$/, BOUNDS_ERROR),
  v.transform((text) => {
    const [south, west, north, east] = splitList(text).map(Number);
    return { south, west, north, east };
  }),
  v.check(({ south, west, north, east }) => isRange(south, north, 90) && isRange(west, east, 180), BOUNDS_ERROR),
);

const districtKeySchema = v.pipe(
  v.string(),
  v.normalize(),
  v.regex(new RegExp(`^(${REGION_CODES.join('|')}):[^:\\s]+$`), 'must be <region code>:<city, county or borough>'),
);

// A district narrows its own region, so naming the district selects that region too.
function addDistrictRegions(query) {
  if (!query.districts) return query;
  const districtRegions = query.districts.map((districtKey) => parseDistrictKey(districtKey).regionCode);
  return { ...query, regions: [...(query.regions ?? []), ...districtRegions] };
}

const SEARCH_PARAMETERS = {
  bounds: createParameter(boundsSchema, '`south,west,north,east` in degrees. Any site of a notice may match.'),
  ...Object.fromEntries(
    Object.entries(FILTER_OPTIONS).map(([name, values]) => [name, createEnumListParameter(values)]),
  ),
  districts: createParameter(
    createListSchema(districtKeySchema),
    'Comma-separated list of keys such as `41:수원시`. Each narrows its own region.',
  ),
  ...v.entriesFromList(
    BUDGET_FILTERS,
    createParameter(budgetSchema, 'In won. One home must satisfy every limit and `sizes`. An unknown amount matches.'),
  ),
  query: createParameter(
    v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH, `must be at most ${MAX_QUERY_LENGTH} characters`)),
    'Words of the title, the programme, or the name or district of a site. Initial consonants match too.',
  ),
  sort: createParameter(createEnumSchema(SORT_ORDERS), 'CLOSING (default) or NEWEST.'),
};
const SEARCH_PARAMETER_NAMES = Object.keys(SEARCH_PARAMETERS);

export const isSearchQuery = (query) => SEARCH_PARAMETER_NAMES.some((name) => query[name] !== undefined);

export const noticeQuerySchema = v.pipe(
  v.object({
    updatedAfter: createParameter(cursorSchema, '`syncedAt` of the first page of the previous sync.'),
    page: createParameter(pageSchema, '1 (default), or `nextPage` of the previous response.'),
    ...SEARCH_PARAMETERS,
  }),
  v.forward(
    v.check(
      (query) => query.updatedAfter === undefined || !isSearchQuery(query),
      `cannot be combined with ${SEARCH_PARAMETER_NAMES.join(', ')}`,
    ),
    ['updatedAfter'],
  ),
  v.transform(addDistrictRegions),
);
