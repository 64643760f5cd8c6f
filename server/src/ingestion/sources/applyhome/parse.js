import { listApplicationMethods } from '../../parsing/applicationMethods.js';
import { findPlaceholderYear, parseDate } from '../../parsing/dates.js';
import { isPublicIssuer, parseIssuer } from '../../parsing/issuer.js';
import { parseAreaRange, parseCount, parseDeposit, parsePrice, sumCounts } from '../../parsing/numbers.js';
import { parsePhone } from '../../parsing/phone.js';
import { parseSite } from '../../parsing/sites.js';
import { parseMoveInMonth } from '../../parsing/terms.js';
import { parseCode, parseIdentifier, parseText } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { createUnitType, findAmountExtremes } from '../../parsing/unitTypes.js';
import { parseUrl } from '../../parsing/url.js';
import { listRows } from '../../parsing/values.js';
import { createExclusion, createRecord, hasFields } from '../record.js';
import { isOnAgencySite, parseApplyhomeSchedule, parseWholePeriod } from './schedule.js';

const REQUIRED_FIELDS = {
  APT: ['HOUSE_SECD', 'HOUSE_DTL_SECD', 'RENT_SECD', 'RCEPT_BGNDE', 'RCEPT_ENDDE'],
  URBTY: ['SEARCH_HOUSE_SECD', 'SUBSCRPT_RCEPT_BGNDE', 'SUBSCRPT_RCEPT_ENDDE'],
};
const APARTMENT_CATEGORY = '01';
const NEWLYWED_HOPE_CATEGORY = '10';
const NATIONAL_HOUSING_SUBCATEGORY = '03';
const URBTY_HOUSING_TYPES = new Map([
  ['0201', 'URBAN'],
  ['0202', 'OFFICETEL'],
]);
const AMOUNT_UNIT_KRW = 10_000;
const HOME_URL = 'https://www.applyhome.co.kr';
const AGENCY_SITE_PATTERN = /^(?:https?:\/\/)?(?:www\.)?(apply\.[\w-]+\.or\.kr)(?:\/|$)/;

const SPECIAL_SUPPLY_LABELS = {
  NWWDS_HSHLDCO: '신혼부부',
  NWBB_HSHLDCO: '신생아',
  LFE_FRST_HSHLDCO: '생애최초',
  YGMN_HSHLDCO: '청년',
  MNYCH_HSHLDCO: '다자녀',
  OLD_PARNTS_SUPORT_HSHLDCO: '노부모부양',
  INSTT_RECOMEND_HSHLDCO: '기관추천',
  TRANSR_INSTT_ENFSN_HSHLDCO: '이전기관',
};
const REGULATION_LABELS = {
  SPECLT_RDN_EARTH_AT: '투기과열지구',
  MDAT_TRGET_AREA_SECD: '조정대상지역',
  PARCPRC_ULS_AT: '분양가상한제',
};

export const getListDeadline = (row) => parseWholePeriod(row).endDate;

const isFlagSet = (value) => parseText(value)?.toUpperCase() === 'Y';

/** Returns `{ housingType, tenure, programName }`, or null for private apartments, private rentals and lodging. */
function classifyRow(family, row) {
  if (family === 'URBTY') {
    const housingType = URBTY_HOUSING_TYPES.get(parseCode(row.SEARCH_HOUSE_SECD, 4));
    return housingType ? { housingType, tenure: 'SALE', programName: parseText(row.HOUSE_DTL_SECD_NM) } : null;
  }
  const category = parseCode(row.HOUSE_SECD, 2);
  const tenure = parseCode(row.RENT_SECD, 1) === '0' ? 'SALE' : 'RENTAL';
  if (category === NEWLYWED_HOPE_CATEGORY) return { housingType: 'NEWLYWED_HOPE', tenure, programName: '신혼희망타운' };

  const isNationalHousing =
    category === APARTMENT_CATEGORY && parseCode(row.HOUSE_DTL_SECD, 2) === NATIONAL_HOUSING_SUBCATEGORY;
  const isPublic = isFlagSet(row.PUBLIC_HOUSE_SPCLW_APPLC_AT) || isPublicIssuer(row.BSNS_MBY_NM);
  if (!isNationalHousing || !isPublic) return null;
  const housingType = tenure === 'SALE' ? 'PUBLIC_SALE' : 'OTHER_RENTAL';
  return { housingType, tenure, programName: parseText(row.RENT_SECD_NM) };
}

const listSpecialSupplies = (unitRows) =>
  Object.entries(SPECIAL_SUPPLY_LABELS).flatMap(([field, label]) => {
    const unitCount = sumCounts(unitRows.map((unitRow) => unitRow[field]));
    return unitCount ? [`${label} ${unitCount}세대`] : [];
  });

const getArea = (unitRow) => unitRow.EXCLUSE_AR ?? parseText(unitRow.HOUSE_TY)?.match(/^[\d.]+/)?.[0];

// The amount is the highest of its unit type, and in a rental it is the deposit.
function parseUnitType(unitRow, tenure) {
  const amount = unitRow.LTTOT_TOP_AMOUNT ?? unitRow.SUPLY_AMOUNT;
  const amountFields =
    tenure === 'RENTAL'
      ? { depositKrw: parseDeposit(amount, AMOUNT_UNIT_KRW) }
      : { priceKrw: parsePrice(amount, AMOUNT_UNIT_KRW) };
  return createUnitType({
    name: unitRow.HOUSE_TY ?? unitRow.TP,
    areas: [getArea(unitRow)],
    units: sumCounts([unitRow.SUPLY_HSHLDCO, unitRow.SPSPLY_HSHLDCO]),
    amounts: [{ ...amountFields, basis: 'MAXIMUM' }],
  });
}

// HMPG_ADRES is an agency's application site (`apply.…`) or a project's advertising site.
function findApplicationUrl(row, scheduleOptions) {
  if (!isOnAgencySite(row, scheduleOptions)) return HOME_URL;
  const [, host] = parseText(row.HMPG_ADRES)?.match(AGENCY_SITE_PATTERN) ?? [];
  return host ? `https://${host}` : null;
}

function listMethods(row, scheduleOptions, { applicationWindows, scheduleCautions }) {
  const url = findApplicationUrl(row, scheduleOptions);
  const hasOnePeriod = applicationWindows.length === 0 && scheduleCautions.length === 0;
  return listApplicationMethods({
    kinds: url ? ['ONLINE'] : [],
    url,
    mainPeriod: hasOnePeriod ? parseWholePeriod(row) : null,
  });
}

function describeRegulations(row) {
  const labels = Object.entries(REGULATION_LABELS).flatMap(([field, label]) => (isFlagSet(row[field]) ? [label] : []));
  return labels.length > 0 ? [`${labels.join('·')} 주택이라 재당첨이나 전매가 제한될 수 있어요.`] : [];
}

/** Parses `{ family: 'APT'|'URBTY', row, unitTypes? }`: a notice row and its unit-type rows. */
export function parseApplyhomePayload({ family, row, unitTypes }) {
  if (!hasFields(row, REQUIRED_FIELDS[family])) return { skipReason: 'INVALID_FIELDS' };
  const classification = classifyRow(family, row);
  if (!classification) return createExclusion('EXCLUDED_PRIVATE');

  const titleFields = parseTitle(row.HOUSE_NM);
  const unitRows = listRows(unitTypes?.content);
  const specialSupplyLabels = listSpecialSupplies(unitRows);
  const site = parseSite({
    name: titleFields.title,
    address: row.HSSPLY_ADRES,
    provinceName: row.SUBSCRPT_AREA_CODE_NM,
  });
  const postedAt = parseDate(row.RCRIT_PBLANC_DE);
  const scheduleOptions = {
    housingType: classification.housingType,
    isPublicHousingAct: isFlagSet(row.PUBLIC_HOUSE_SPCLW_APPLC_AT),
    specialSupplyLabels,
    postedAt,
  };
  const schedule = parseApplyhomeSchedule(row, scheduleOptions);
  const parsedUnitTypes = unitRows.map((unitRow) => parseUnitType(unitRow, classification.tenure));

  return createRecord({
    source: 'APPLYHOME',
    sourceId: parseIdentifier(row.PBLANC_NO),
    ...titleFields,
    issuer: parseIssuer(row.BSNS_MBY_NM),
    ...classification,
    postedAt,
    provinceNames: [site.provinceName ?? site.address?.split(' ')[0]],
    sites: [site],
    groupLabels: specialSupplyLabels,
    ...schedule,
    placeholderYear: findPlaceholderYear([row.RCEPT_ENDDE ?? row.SUBSCRPT_RCEPT_ENDDE]),
    applicationMethods: listMethods(row, scheduleOptions, schedule),
    units: parseCount(row.TOT_SUPLY_HSHLDCO),
    ...parseAreaRange(unitRows.map(getArea)),
    unitTypes: parsedUnitTypes,
    ...findAmountExtremes(parsedUnitTypes),
    moveInMonth: parseMoveInMonth([row.MVN_PREARNGE_YM], postedAt),
    eligibility: specialSupplyLabels.length > 0 ? [`특별공급: ${specialSupplyLabels.join(', ')}`] : [],
    cautions: describeRegulations(row),
    contact: parsePhone(row.MDHS_TELNO),
    originalUrl: parseUrl(row.PBLANC_URL) ?? HOME_URL,
    hasDetail: unitRows.length > 0,
  });
}
