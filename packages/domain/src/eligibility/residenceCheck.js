import { testMinimum } from './conditionChecks.js';

/**
 * @typedef {Record<string, boolean | string>} Proximity
 * Whether an address shares each scope with a site of the notice: true, false, or why that is unknown (NO_REGION,
 * NO_DISTRICT or UNKNOWN_SITE). CITY is a metropolitan city as a whole, and otherwise the DISTRICT.
 */

const WIDE_SCOPES = ['AREA', 'PURCHASE_AREA', 'ADJACENT_PROVINCES'];

const ADDRESS_FIELDS = {
  home: { NO_REGION: 'residenceRegionCode', NO_DISTRICT: 'residenceDistrict' },
  work: { NO_REGION: 'workRegionCode', NO_DISTRICT: 'workDistrict' },
};

const createLocalProximity = (match) => ({ DISTRICT: match, CITY: match, PROVINCE: match });

const createWideProximity = (getMatch) => Object.fromEntries(WIDE_SCOPES.map((scope) => [scope, getMatch(scope)]));

const createProximity = (match) => ({ ...createLocalProximity(match), ...createWideProximity(() => match) });

function matchDistrict(district, siteDistricts) {
  if (!siteDistricts.some(Boolean)) return 'UNKNOWN_SITE';
  if (!district) return 'NO_DISTRICT';
  return siteDistricts.includes(district) || (siteDistricts.every(Boolean) ? false : 'UNKNOWN_SITE');
}

function getAddressProximity(regionCode, district, { regionCodes = [], sites = [] }, geography) {
  if (regionCodes.length === 0) return createProximity('UNKNOWN_SITE');
  if (!regionCode) return createProximity('NO_REGION');
  if (!geography[regionCode]) return createProximity(false);
  const { codesByScope, isMetropolitan, districts } = geography[regionCode];
  if (!regionCodes.includes(regionCode)) {
    const sharesScope = (scope) => regionCodes.some((code) => codesByScope[scope].includes(code));
    return { ...createLocalProximity(false), ...createWideProximity(sharesScope) };
  }
  const siteDistricts = sites
    .filter((site) => site.regionCode === regionCode)
    .map((site) => site.district?.split(' ')[0]);
  // A regional office lists all of its provinces, also those without a home in this notice.
  const hasSite = regionCodes.length === 1 || siteDistricts.some(Boolean) || 'UNKNOWN_SITE';
  const isInDistrict = districts.length === 0 ? hasSite : matchDistrict(district, siteDistricts);
  // A county inside a metropolitan city, such as 옹진군, may recruit only its own residents.
  const hasOnlyCounties = siteDistricts.length > 0 && siteDistricts.every((name) => name?.endsWith('군'));
  const isInMetropolis = hasOnlyCounties ? isInDistrict || 'UNKNOWN_SITE' : hasSite;
  const isInCity = isMetropolitan ? isInMetropolis : isInDistrict;
  return { ...createProximity(true), DISTRICT: isInDistrict, CITY: isInCity, PROVINCE: hasSite };
}

/** Returns the Proximity of the profile's `home` and `work`. Rules read nothing else of a notice's location. */
export const getProximity = (profile, notice, { geography }) => ({
  home: getAddressProximity(profile.residenceRegionCode, profile.residenceDistrict, notice, geography),
  work: getAddressProximity(profile.workRegionCode, profile.workDistrict, notice, geography),
});

/** Returns a key of the notice fields that `getProximity` reads for `profile`. */
export function getLocationKey({ residenceRegionCode, workRegionCode }, { regionCodes = [], sites = [] }) {
  let key = regionCodes.join();
  for (const { regionCode, district } of sites) {
    if (regionCode === residenceRegionCode || regionCode === workRegionCode) key += ` ${regionCode}:${district}`;
  }
  return key;
}

/** `places` holds region codes and district keys such as `41:부천시`. */
function matchPlaces(places, { residenceRegionCode, residenceDistrict }) {
  if (!residenceRegionCode) return 'NO_REGION';
  if (places.includes(residenceRegionCode)) return true;
  if (!places.some((place) => place.startsWith(`${residenceRegionCode}:`))) return false;
  return residenceDistrict ? places.includes(`${residenceRegionCode}:${residenceDistrict}`) : 'NO_DISTRICT';
}

function getResidenceYears(scope, { applicant: { residenceRegionCode, quantities }, ruleSet }) {
  const { isMetropolitan, districts } = ruleSet.geography[residenceRegionCode];
  const isDistrictScope = districts.length > 0 && (scope === 'DISTRICT' || (scope === 'CITY' && !isMetropolitan));
  return isDistrictScope ? quantities.districtYears : quantities.regionYears;
}

/** Returns the CheckResult of a RESIDENCE rule. A mismatch within `exceptionScope` needs review. */
export function checkResidence({ limit: { scope, places, address = 'home', minYears, exceptionScope } }, context) {
  const proximity = context.proximity[address];
  const match = places ? matchPlaces(places, context.applicant) : proximity?.[scope];
  if (match === undefined) return null;
  const value = context.applicant.residenceRegionCode ?? null;
  if (match === 'UNKNOWN_SITE') return { value, isSatisfied: null, cause: match };
  if (typeof match === 'string') return { value, isSatisfied: null, fields: [ADDRESS_FIELDS[address][match]] };
  const years = address === 'home' ? getResidenceYears(scope ?? 'CITY', context) : null;
  // The profile holds the present address, which says nothing about a reference date before the move.
  if (years?.max < 0) return { value, isSatisfied: null, cause: 'RECENT_MOVE' };
  if (!match) return { value, isSatisfied: false, cause: proximity[exceptionScope] ? 'HAS_EXCEPTIONS' : undefined };
  return minYears ? testMinimum(years, minYears) : { value, isSatisfied: true };
}
