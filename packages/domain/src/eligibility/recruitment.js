// Sources rarely say which categories a notice recruits, so that is inferred from its groups, title and unit types.
import { APPLICANT_GROUPS } from '../enums.js';
import { includesKeyword } from './keywords.js';

// A title such as `행복주택(17형)` limits the notice to the homes of that size.
const TITLE_UNIT_TYPE_PATTERN = /(\d{2})[A-Z]?형/;

/** A category without `applicantGroups` is open to everyone; one with an empty list is a group that no source reports. */
export const coversGroup = ({ applicantGroups = APPLICANT_GROUPS }, group) => applicantGroups.includes(group);

const coversAnyGroup = (category, groups) => groups.some((group) => coversGroup(category, group));

const hasSameItems = (first, second) => first.length === second.length && first.every((item) => second.includes(item));

/** Returns the groups that the unit types name, and separately those of the rent table in the notice's document. */
function collectUnitGroups(unitTypes) {
  const unitGroups = [];
  const documentGroups = [];
  for (const { applicantGroups, amounts } of unitTypes) {
    unitGroups.push(...applicantGroups);
    for (const amount of amounts) {
      if (amount.applicantGroups) (amount.documentPage ? documentGroups : unitGroups).push(...amount.applicantGroups);
    }
  }
  return { namedGroups: [...unitGroups, ...documentGroups], hasDocumentGroups: documentGroups.length > 0 };
}

/** Whether the homes of a notice suggest that it does not recruit a category that it does not name. */
function contradictsHomes({ minAreaM2, maxAreaM2, isNamedInUnitTypes }, notice, variant) {
  const titleAreaM2 = Number(TITLE_UNIT_TYPE_PATTERN.exec(notice.title)?.[1]) || undefined;
  const listsUnitTypes = notice.unitTypes?.length > 0 || titleAreaM2 !== undefined;
  // Homes that stay vacant are mostly the smallest, so a relaxed notice of unknown sizes may have no others.
  const largestAreaM2 = notice.areaMaxM2 ?? titleAreaM2 ?? (variant === 'STANDARD' ? Infinity : 0);
  return (
    largestAreaM2 < minAreaM2 || (notice.areaMinM2 ?? titleAreaM2) > maxAreaM2 || (isNamedInUnitTypes && listsUnitTypes)
  );
}

/**
 * Returns `{ groups, recruitments }`: the groups that a notice is known to be limited to, and for each category of
 * the programme ANNOUNCED, PRESUMED, UNCERTAIN or EXCLUDED. Groups that only repeat the programme's usual ones, or the
 * title, are presumed and exclude nothing.
 */
export function inferRecruitment(notice, { program, matcher }, variant) {
  const { categories, presumedGroups = [], selectsByGroups } = program;
  const title = notice.title ?? '';
  const titleGroups = categories.flatMap(({ recruitment, applicantGroups = [] }) =>
    recruitment && includesKeyword(title, recruitment.keywords) ? applicantGroups : [],
  );
  const listedGroups = (selectsByGroups && notice.applicantGroups) || [];
  const isPresumed =
    hasSameItems(listedGroups, presumedGroups) || listedGroups.every((group) => titleGroups.includes(group));
  const groups = isPresumed ? (matcher.defaultGroups ?? []) : listedGroups;
  let evidence;

  function inferCategory(category) {
    const { applicantGroups, recruitment } = category;
    if (applicantGroups?.length > 0 && groups.length > 0) {
      return coversAnyGroup(category, groups) ? 'ANNOUNCED' : 'EXCLUDED';
    }
    if (!recruitment) return selectsByGroups && applicantGroups ? 'PRESUMED' : 'ANNOUNCED';
    evidence ??= {
      ...collectUnitGroups(notice.unitTypes ?? []),
      text: [title, notice.eligibility, notice.applicationWindows?.map(({ label }) => label)].join('|'),
    };
    const hasUnits = applicantGroups && coversAnyGroup(category, evidence.namedGroups);
    if (hasUnits || includesKeyword(evidence.text, recruitment.keywords)) return 'ANNOUNCED';
    const namesOtherGroups = titleGroups.length > 0 || evidence.hasDocumentGroups;
    const isUncertain = recruitment.isOptional || namesOtherGroups || contradictsHomes(recruitment, notice, variant);
    return isUncertain ? 'UNCERTAIN' : 'PRESUMED';
  }

  return { groups, recruitments: categories.map(inferCategory) };
}
