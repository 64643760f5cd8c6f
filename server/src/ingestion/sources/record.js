import { resolveGroups } from '../parsing/groups.js';
import { isCompanySupply, isOperatorRecruitment } from '../parsing/housingType.js';
import { resolveSchedule } from '../parsing/schedule.js';
import { sortUnitTypes } from '../parsing/unitTypes.js';
import { getOnlyValue, listUnique, removeDuplicates } from '../parsing/values.js';
import { getResultsUrl } from './definitions.js';

const REQUIRED_FIELDS = { sourceId: 'INVALID_ID', title: 'INVALID_TITLE', postedAt: 'INVALID_POSTING_DATE' };
// Databases write this year for any unset date, so only in a correction does it mean a postponement.
const UNSET_YEAR = 9999;
const EARLY_CLOSURE_CAUTION = '접수가 예정보다 일찍 마감된 공고예요.';
const PLACEHOLDER_CAUTION =
  '기관 자료에 마감일이 미정으로 적힌 곳도 있어요. 일정이 바뀌었는지 공고문에서 확인해 주세요.';

/**
 * One revision of a notice as one source gives it. Besides the properties below it has the content fields of the
 * domain's `noticeSchema`, with the same names and meanings; an unknown one is null or an empty list. Merging derives
 * the ids, region codes, coordinates, revision flags and timestamps.
 *
 * @typedef {object} SourceRecord
 * @property {string} rawTitle the title with its revision markers
 * @property {'ORIGINAL'|'CORRECTION'|'CANCELLATION'} revisionKind
 * @property {string} revisedAt the posting date of this revision
 * @property {?string} originalPostedAt that of the first revision, where the source gives it
 * @property {string[]} linkedAliases the records that the source names as the same notice
 * @property {{ candidateAliases: string[], caution?: string }} [changePost] set for a post that only changes a notice
 *   and is never one itself. If its target or effect is in doubt, the notices of `candidateAliases` show `caution`
 * @property {boolean} hasDetail whether more than a list row was read
 * @property {?string} listDeadline the list row's deadline, which can differ from `applyEnd`
 * @property {?string} applyEnd null until the source gives a plausible deadline
 * @property {?true} isPostponed set if the source has replaced the deadline with a placeholder
 * @property {string[]} scheduleCautions the cautions that apply only where this record's dates are used
 * @property {string[]} provinceNames as the source writes them
 * @property {object[]} sites results of `parseSite`, not yet located
 */

/** Whether a row has every named field, even if empty. An absent field means that the provider renamed it. */
export const hasFields = (row, fieldNames) => fieldNames.every((fieldName) => row?.[fieldName] !== undefined);

/** Returns the result of a parser for a notice that the app leaves out on purpose. */
export const createExclusion = (skipReason) => ({ skipReason, isExcluded: true });

// A correction can repeat the superseded schedule beside its placeholder, so a postponed record keeps no dates.
function resolvePlaceholder({ revisionKind, applyEnd, scheduleCautions }, placeholderYear) {
  if (!placeholderYear) return {};
  const isPostponed = revisionKind === 'CORRECTION' || (!applyEnd && placeholderYear !== UNSET_YEAR);
  return isPostponed
    ? { ...resolveSchedule({ entries: [] }), listDeadline: null, isPostponed }
    : { scheduleCautions: [...scheduleCautions, PLACEHOLDER_CAUTION] };
}

function listUnitTypes({ unitTypes = [], housingType }) {
  const rows = unitTypes.filter(({ name, areaM2, units, amounts }) => name ?? areaM2 ?? units ?? amounts[0]);
  // Every home of a 신혼희망타운 is for its one group, the accessible (주거약자) types too.
  return sortUnitTypes(housingType === 'NEWLYWED_HOPE' ? rows.map((row) => ({ ...row, applicantGroups: [] })) : rows);
}

/**
 * Completes the fields that a source's parser read. `groupLabels` are the source's texts that can name applicant
 * groups, and `placeholderYear` is that of a deadline field that reads "undecided".
 *
 * @returns {{ record: SourceRecord } | { skipReason: string, isExcluded?: boolean }}
 */
export function createRecord({ groupLabels = [], isClosedEarly, placeholderYear, ...fields }) {
  const missingField = Object.keys(REQUIRED_FIELDS).find((field) => !fields[field]);
  if (missingField) return { skipReason: REQUIRED_FIELDS[missingField] };
  if (isOperatorRecruitment(fields.title)) return createExclusion('EXCLUDED_OPERATOR_RECRUITMENT');
  if (isCompanySupply(fields.title)) return createExclusion('EXCLUDED_COMPANY_SUPPLY');

  const sites = removeDuplicates(fields.sites).filter((site) => site && Object.values(site).some(Boolean));
  const record = {
    revisedAt: fields.postedAt,
    originalPostedAt: null,
    correctionReason: null,
    listDeadline: null,
    linkedAliases: [],
    hasDetail: false,
    isPostponed: null,
    resultsUrl: getResultsUrl(fields),
    units: null,
    areaMinM2: null,
    areaMaxM2: null,
    depositMinKrw: null,
    depositMedianKrw: null,
    monthlyRentMinKrw: null,
    priceMinKrw: null,
    priceMaxKrw: null,
    applicationMethods: [],
    attachments: [],
    moveInMonth: null,
    leaseTerms: [],
    eligibility: [],
    cautions: [],
    ...fields,
    sites,
    complexName: getOnlyValue(sites.map(({ name }) => name)),
    provinceNames: listUnique(fields.provinceNames),
    applicantGroups: resolveGroups(fields, groupLabels),
    unitTypes: listUnitTypes(fields),
    ...resolvePlaceholder(fields, placeholderYear),
    ...(isClosedEarly && { scheduleCautions: [EARLY_CLOSURE_CAUTION] }),
  };
  return { record };
}
