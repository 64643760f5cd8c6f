// Text that describes a notice. A formatter takes the `{ t, locale }` of `useI18n` first, or its `t`.
import { formatInteger, getRegion, getRentalProgram, REGION_CODES } from '@munpae/domain';

const MAX_LISTED_REGION_COUNT = 3;

/** Joins the texts that are not empty with a middle dot. */
export const joinTexts = (texts) => texts.filter(Boolean).join(' · ');

/** Translates `key`, a text about a withdrawn notice, or its `_hidden` variant if the agency has not cancelled it. */
export const formatWithdrawal = ({ t }, notice, key) => (notice.isHidden ? t(key, { context: 'hidden' }) : t(key));

export function formatRegion({ locale }, regionCode) {
  const region = getRegion(regionCode);
  return (locale === 'ko' ? region?.shortName : region?.englishName) ?? '';
}

/** Returns the name of the housing type or, within OTHER_RENTAL, of the programme. */
export function formatHousingType({ t, locale }, notice) {
  const { housingType, programName } = notice;
  const program = getRentalProgram(notice);
  if (program) return t(`program.${program}`);
  if (housingType === 'OTHER_RENTAL' && programName && locale === 'ko') return programName;
  return t([`housingType.${housingType}`, 'housingType.OTHER_RENTAL']);
}

export const formatSiteLocation = (i18n, { regionCode, district }) =>
  [formatRegion(i18n, regionCode), district].filter(Boolean).join(' ');

/** Returns a few provinces by name, or else the first location and how many others the notice covers. */
export function formatLocation(i18n, { regionCodes, sites }) {
  if (regionCodes.length === REGION_CODES.length) return i18n.t('notice.nationwide');
  const districtSites = sites.filter(({ district }) => district);
  if (districtSites.length === 0 && regionCodes.length <= MAX_LISTED_REGION_COUNT) {
    return regionCodes.map((code) => formatRegion(i18n, code)).join('·');
  }
  const otherRegionCodes = regionCodes.filter((code) => !districtSites.some(({ regionCode }) => regionCode === code));
  const [location, ...otherLocations] = new Set([
    ...districtSites.map((site) => formatSiteLocation(i18n, site)),
    ...otherRegionCodes.map((code) => formatRegion(i18n, code)),
  ]);
  return otherLocations.length > 0
    ? i18n.t('notice.moreLocations', { location, count: otherLocations.length })
    : location;
}

export const formatGroups = ({ t }, groups) => groups.map((group) => t(`group.${group}`)).join(', ');

/** Translates the plural `key`, whose text shows `count` with digit grouping. */
export const formatCount = (t, key, count) => t(key, { count, formattedCount: formatInteger(count) });

export const formatUnits = ({ t }, units) => formatCount(t, 'notice.units', units);

/** Returns `min~max`, or the one value where both are equal or one is unknown. */
export const formatRange = ({ t }, values, formatValue) =>
  [...new Set(values.filter((value) => value != null).map(formatValue))].join(t('notice.rangeSeparator'));
