import { getOrCreate, memoizeByArgument } from '../cache.js';
import { getRentalProgram } from '../programs.js';
import { includesKeyword } from './keywords.js';

const getMatchText = ({ title, programName }) => `${title ?? ''}|${programName ?? ''}`;

/** Whether a notice meets every condition that `matcher` sets, apart from `housingType` and `rentalProgram`. */
export function matchesNotice(matcher, notice, text = getMatchText(notice)) {
  const { tenure, excludedTenure, issuers, regionCode, keywords, requiredKeywords, excludedKeywords } = matcher;
  return (
    (!tenure || tenure === notice.tenure) &&
    (!excludedTenure || excludedTenure !== notice.tenure) &&
    (!issuers || includesKeyword(notice.issuer ?? notice.source ?? '', issuers)) &&
    (!regionCode || Boolean(notice.regionCodes?.includes(regionCode))) &&
    !(notice.areaMinM2 >= matcher.areaUnderM2) &&
    !((notice.areaMaxM2 ?? Infinity) < matcher.areaFromM2) &&
    (!keywords || includesKeyword(text, keywords)) &&
    (!requiredKeywords || includesKeyword(text, requiredKeywords)) &&
    !includesKeyword(text, excludedKeywords)
  );
}

const indexMatchers = memoizeByArgument((programs) => {
  const entriesByType = new Map();
  for (const program of programs) {
    for (const matcher of program.matchers) {
      getOrCreate(entriesByType, matcher.rentalProgram ?? matcher.housingType, () => []).push({ program, matcher });
    }
  }
  return entriesByType;
});

/** Returns `{ program, matcher }` for the first programme of `ruleSet` that matches a notice, or undefined. */
export function findProgram(notice, ruleSet) {
  const text = getMatchText(notice);
  const entries = indexMatchers(ruleSet.programs).get(getRentalProgram(notice) ?? notice.housingType);
  return entries?.find(({ matcher }) => matchesNotice(matcher, notice, text));
}

const getVariantKeywords = memoizeByArgument((variantKeywords) =>
  memoizeByArgument(({ restrictedKeywords = [], relaxedKeywords = [], standardKeywords = [] }) => {
    const isMarker = (keyword) => !standardKeywords.includes(keyword);
    return {
      restricted: [...variantKeywords.restricted.filter(isMarker), ...restrictedKeywords],
      restrictedNames: variantKeywords.restrictedNames.filter(isMarker),
      relaxed: [...variantKeywords.relaxed, ...relaxedKeywords],
      nonStandard: variantKeywords.nonStandard.filter(isMarker),
    };
  }),
);

/**
 * Returns how a notice relates to the standard rules of its programme: STANDARD; RELAXED, which admits at least the
 * same applicants; NON_STANDARD, whose limits may differ; or RESTRICTED, which may be for other applicants altogether.
 */
export function getVariant(notice, { program, matcher }, ruleSet) {
  const { restricted, restrictedNames, relaxed, nonStandard } = getVariantKeywords(ruleSet.variantKeywords)(program);
  const text = getMatchText(notice);
  // The name of the complex or of the main document can carry a marker that the title omits.
  const otherNames = `${notice.complexName}|${notice.attachments?.[0]?.name}`;
  if (includesKeyword(otherNames, restrictedNames) || includesKeyword(text, restricted)) return 'RESTRICTED';
  if (matcher.isNonStandard) return 'NON_STANDARD';
  const hasWaiver = notice.document?.isIncomeTestWaived || notice.document?.isAssetTestWaived;
  if (hasWaiver || includesKeyword(text, relaxed)) return 'RELAXED';
  return includesKeyword(text, nonStandard) ? 'NON_STANDARD' : 'STANDARD';
}
