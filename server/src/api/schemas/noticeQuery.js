import {
  APPLICANT_GROUPS,
  HOUSING_TYPES,
  MAX_QUERY_LENGTH,
  parseDistrictKey,
  REGION_CODES,
  SORT_ORDERS,
  STATUSES,
} from '@munpae/domain';
import { z } from 'zod';

const MAX_PAGE = 1_000_000;
const MAX_LIST_LENGTH = 300;
const PAGE_ERROR = `must be an integer from 1 to ${MAX_PAGE}`;
const BOUNDS_ERROR = 'must be south,west,north,east in degrees, with south <= north and west <= east';

/** An optional query parameter. A blank value, as in `?updatedAfter=&page=`, counts as absent. */
const createParameter = (schema, description) =>
  z
    .string('must be given once')
    .transform((text) => text.trim() || undefined)
    .pipe(schema.optional())
    .optional()
    .describe(description);

const splitList = (text) => text.split(/\s*,\s*/).filter(Boolean);

const createListSchema = (itemSchema) => z.string().transform(splitList).pipe(z.array(itemSchema).max(MAX_LIST_LENGTH));

const createEnumSchema = (values) => z.enum(values, `must be one of ${values.join(', ')}`);

const createEnumListParameter = (values) =>
  createParameter(createListSchema(createEnumSchema(values)), `Comma-separated list of ${values.join(', ')}.`);

const cursorSchema = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 timestamp with a time zone' })
  .transform((text) => Date.parse(text));

const pageSchema = z
  .string()
  .regex(/^\d+$/, PAGE_ERROR)
  .transform(Number)
  .refine((page) => page >= 1 && page <= MAX_PAGE, PAGE_ERROR);

const isRange = (minimum, maximum, limit) => -limit <= minimum && minimum <= maximum && maximum <= limit;

const boundsSchema = z
  .string()
  .regex(/^[^,]+(,[^,]+){3}$/, BOUNDS_ERROR)
  .transform((text) => {
    const [south, west, north, east] = splitList(text).map(Number);
    return { south, west, north, east };
  })
  .refine(({ south, west, north, east }) => isRange(south, north, 90) && isRange(west, east, 180), BOUNDS_ERROR);

const districtKeySchema = z
  .string()
  .normalize()
  .regex(new RegExp(`^(${REGION_CODES.join('|')}):[^:\\s]+$`), 'must be <region code>:<city, county or borough>');

// A district narrows its own region, so naming the district selects that region too.
function addDistrictRegions(query) {
  if (!query.districts) return query;
  const districtRegions = query.districts.map((districtKey) => parseDistrictKey(districtKey).regionCode);
  return { ...query, regions: [...(query.regions ?? []), ...districtRegions] };
}

const SEARCH_PARAMETERS = {
  bounds: createParameter(boundsSchema, '`south,west,north,east` in degrees. Any site of a notice may match.'),
  types: createEnumListParameter(HOUSING_TYPES),
  regions: createEnumListParameter(REGION_CODES),
  districts: createParameter(
    createListSchema(districtKeySchema),
    'Comma-separated list of keys such as `41:수원시`. Each narrows its own region.',
  ),
  statuses: createEnumListParameter(STATUSES),
  groups: createEnumListParameter(APPLICANT_GROUPS),
  query: createParameter(
    z.string().max(MAX_QUERY_LENGTH, `must be at most ${MAX_QUERY_LENGTH} characters`),
    'Words of the title or complex name. Initial consonants match too.',
  ),
  sort: createParameter(createEnumSchema(SORT_ORDERS), 'CLOSING (default) or NEWEST.'),
};
const SEARCH_PARAMETER_NAMES = Object.keys(SEARCH_PARAMETERS);

export const isSearchQuery = (query) => SEARCH_PARAMETER_NAMES.some((name) => query[name] !== undefined);

export const noticeQuerySchema = z
  .object({
    updatedAfter: createParameter(cursorSchema, '`syncedAt` of the first page of the previous sync.'),
    page: createParameter(pageSchema, '1 (default), or `nextPage` of the previous response.'),
    ...SEARCH_PARAMETERS,
  })
  .refine((query) => query.updatedAfter === undefined || !isSearchQuery(query), {
    path: ['updatedAfter'],
    error: `cannot be combined with ${SEARCH_PARAMETER_NAMES.join(', ')}`,
  })
  .transform(addDistrictRegions);
