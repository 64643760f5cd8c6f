import { resolveGroups } from '../parsing/groups.js';
import { isOperatorRecruitment } from '../parsing/housingType.js';
import { listUnique, removeDuplicates } from '../parsing/values.js';

const REQUIRED_FIELDS = { sourceId: 'INVALID_ID', title: 'INVALID_TITLE', postedAt: 'INVALID_POSTING_DATE' };
const EARLY_CLOSURE_CAUTION = '접수가 예정보다 일찍 마감된 공고예요.';

/** Whether a row has every named field, even if empty. An absent field means that the provider renamed it. */
export const hasFields = (row, fieldNames) => fieldNames.every((fieldName) => row?.[fieldName] !== undefined);

/**
 * Completes the fields that a source's parser read, and returns `{ record }` or `{ skipReason }`.
 * `groupLabels` are the source's texts that can name applicant groups.
 */
export function createRecord({ groupLabels = [], isClosedEarly, ...fields }) {
  const missingField = Object.keys(REQUIRED_FIELDS).find((field) => !fields[field]);
  if (missingField) return { skipReason: REQUIRED_FIELDS[missingField] };
  if (isOperatorRecruitment(fields.title)) return { skipReason: 'EXCLUDED_OPERATOR_RECRUITMENT' };

  const sites = removeDuplicates(fields.sites).filter((site) => site && Object.values(site).some(Boolean));
  const siteNames = listUnique(sites.map(({ name }) => name));
  const record = {
    revisedAt: fields.postedAt,
    originalPostedAt: null,
    correctionReason: null,
    listDeadline: null,
    linkedAliases: [],
    hasDetail: false,
    units: null,
    areaMinM2: null,
    areaMaxM2: null,
    depositMinKrw: null,
    monthlyRentMinKrw: null,
    priceMinKrw: null,
    priceMaxKrw: null,
    eligibility: [],
    cautions: [],
    ...fields,
    sites,
    complexName: siteNames.length === 1 ? siteNames[0] : null,
    provinceNames: listUnique(fields.provinceNames),
    applicantGroups: resolveGroups(fields, groupLabels),
    scheduleCautions: isClosedEarly ? [EARLY_CLOSURE_CAUTION] : fields.scheduleCautions,
  };
  return { record };
}
