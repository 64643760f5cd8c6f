import { REGION_CODES } from '@munpae/domain';
import { isWardOf, parsePnu, resolveSuccessor, SEJONG } from './districts.js';
import { listNamedDistricts, listNamedProvinces } from './placeNames.js';
import { normalizeText, resolveProvince } from './provinces.js';

// Over more regions a stem is too often a locality elsewhere: 광주하남 is in Gwangju, not in 하남시.
const MAX_STEM_REGION_COUNT = 2;

// These new towns carry one city's name and extend into the next: 수원광교 has blocks in 용인시.
const CROSS_BORDER_PROJECT_PATTERN = /광교|위례|탕정|배방|남악|내포|도청|혁신/;

const createSite = ({ name, address, regionCode, district }) => ({
  name: name || null,
  address: address || null,
  regionCode: district?.regionCode ?? regionCode ?? null,
  district: district && district !== SEJONG ? district.name : null,
  lat: district?.lat ?? null,
  lng: district?.lng ?? null,
});

function getAddressRegionCodes(address, declaredRegionCodes) {
  const [firstWord = ''] = address.match(/[가-힣]+/) ?? [];
  // Either can be the metropolitan city or the city in Gyeonggi, so a borough or the notice's province decides.
  if (firstWord === '광주' || firstWord === '광주시') {
    const isDeclared = declaredRegionCodes.includes('29') && !declaredRegionCodes.includes('41');
    return isDeclared || listNamedDistricts(address, ['29']).length > 0 ? ['29'] : [];
  }
  const [regionCodes = []] = listNamedProvinces(firstWord);
  const isProvince =
    resolveProvince(firstWord).regionCodes.length > 0 || listNamedDistricts(firstWord, regionCodes).length > 0;
  return isProvince ? regionCodes : [];
}

const isUnambiguous = (district) => district?.name !== '광주시';

/** Returns the first of `districts`, or one of its wards if that follows. */
function selectDistrict(districts) {
  const [first, ...others] = districts.filter(Boolean);
  return others.find((other) => isWardOf(other, first)) ?? first;
}

/**
 * Returns `{ name, address, regionCode, district, lat, lng }`, with null for what is unknown. The point is the
 * district's. `provinceNames` are the notice's own, and apply where the site names no province.
 */
export function locateSite({ name, address, provinceName, districtName, pnu }, { provinceNames = [] } = {}) {
  const texts = [address, districtName, name].map(normalizeText);
  const [addressText, districtText] = texts;
  const parcel = parsePnu(pnu);
  const siteRegionCodes = resolveProvince(provinceName).regionCodes;
  const noticeRegionCodes = [...new Set(provinceNames.flatMap((province) => resolveProvince(province).regionCodes))];
  // From the most to the least specific evidence.
  const scopes = [
    getAddressRegionCodes(addressText || districtText, [...siteRegionCodes, ...noticeRegionCodes]),
    parcel.regionCodes,
    siteRegionCodes,
    noticeRegionCodes,
  ].filter((regionCodes) => regionCodes.length > 0);
  const [scope = REGION_CODES] = scopes;
  const [regionCode] = scopes.find((regionCodes) => regionCodes.length === 1 && scope.includes(regionCodes[0])) ?? [];

  const listFirstDistricts = (candidateTexts, regionCodes, options) =>
    candidateTexts.map((text) => listNamedDistricts(text, regionCodes, options)[0]);
  const district =
    selectDistrict([parcel.district, ...listFirstDistricts([addressText, districtText], scope)]) ??
    // A source can file a site under a neighbouring or former province: 경상북도 군위군 is now in Daegu.
    selectDistrict(listFirstDistricts([addressText, districtText], REGION_CODES).filter(isUnambiguous)) ??
    selectDistrict(listFirstDistricts(texts, scope, { includeStems: scope.length <= MAX_STEM_REGION_COUNT })) ??
    (regionCode === SEJONG.regionCode ? SEJONG : null);
  return createSite({ name, address, regionCode, district: district && resolveSuccessor(district, texts.join(' ')) });
}

const getCityName = (districtName) => districtName.split(' ')[0];

/**
 * Returns a located `site`, moved to the district that both its name and `title` give if its address lies in another
 * one. Such an address is that of a sales office, so it is dropped.
 */
export function correctSiteDistrict(site, title) {
  if (!site.name || !site.district || CROSS_BORDER_PROJECT_PATTERN.test(site.name)) return site;
  const listDistricts = (text) => listNamedDistricts(normalizeText(text), [site.regionCode], { includeStems: true });
  const namesCity = (text, districtName) =>
    listDistricts(text).some(({ name }) => getCityName(name) === getCityName(districtName));
  // Complexes are named `<city><project>`. A borough's stem, or one later in the name, is too often another word.
  const [district] = listDistricts(site.name.split(' ')[0]).filter(({ name }) => /[시군]$/.test(getCityName(name)));
  const isContradicted =
    district &&
    namesCity(title, district.name) &&
    !namesCity(`${site.name} ${title}`, site.district) &&
    !site.address?.includes(getCityName(district.name).slice(0, -1));
  return isContradicted ? createSite({ name: site.name, district }) : site;
}

/** Returns those of `regionCodes` in which `title` names a district or the province. */
export function listNamedRegionCodes(title, regionCodes) {
  const provinceCodes = listNamedProvinces(normalizeText(title)).filter((codes) => codes.length === 1);
  const namedCodes = [...findDistrictSites(title, regionCodes).map((site) => site.regionCode), ...provinceCodes.flat()];
  return regionCodes.filter((regionCode) => namedCodes.includes(regionCode));
}

/**
 * Returns a site for each district of `regionCodes` that `title` names, for a notice without addresses.
 * Beside those, a province that the title names without a district gets a site without a point, so that
 * `인천광역시, 경기도 부천시` stays in the Incheon filter.
 */
export function findDistrictSites(title, regionCodes) {
  if (regionCodes.length === 1 && regionCodes[0] === SEJONG.regionCode) return [createSite({ district: SEJONG })];
  const text = normalizeText(title);
  const namedDistricts = listNamedDistricts(text, regionCodes, {
    includeStems: regionCodes.length <= MAX_STEM_REGION_COUNT,
  });
  if (namedDistricts.length === 0) return [];
  const districts = new Set(namedDistricts.map((district) => resolveSuccessor(district, text)));
  const otherRegionCodes = regionCodes.filter(
    (regionCode) =>
      !namedDistricts.some((district) => district.regionCode === regionCode) &&
      listNamedProvinces(text).some((codes) => codes.length === 1 && codes[0] === regionCode),
  );
  return [
    ...[...districts].map((district) => createSite({ district })),
    ...otherRegionCodes.map((regionCode) => createSite({ regionCode })),
  ];
}
