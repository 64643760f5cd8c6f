import { locateSite } from '../../location/index.js';
import {
  parseAreaRange,
  parseCount,
  parseDeposit,
  parseMonthlyRent,
  parsePrice,
  sumCounts,
} from '../../parsing/numbers.js';
import { parseDistrictSite } from '../../parsing/sites.js';
import { parseText } from '../../parsing/text.js';
import { createUnitType, findAmountExtremes, summarizeByDistrict } from '../../parsing/unitTypes.js';
import { listUnique, removeDuplicates } from '../../parsing/values.js';

// The field for the units offered now, by supply layout. HSH_CNT and TOT_HSH_CNT count the whole complex.
const OFFERED_COUNT_FIELDS = [
  'SIL_HSH_CNT',
  'NOW_HSH_CNT',
  'LTR_SPL_RMNO',
  'GNR_SPL_RMNO',
  'TOT_RSDC_SPL_QOM',
  'QUP_CNT',
];

function getOfferedCount(row) {
  const isSingleHome = row.HO_NO !== undefined;
  return isSingleHome ? 1 : row[OFFERED_COUNT_FIELDS.find((field) => row[field] !== undefined)];
}

// A sale cannot offer more homes than exist. Such a count includes reserve buyers.
const includesReserves = (row) => parseCount(row.NOW_HSH_CNT) > (parseCount(row.HSH_CNT) ?? Infinity);

// HTY_DS_NM is a size band in some layouts and a plan name such as `2형` in others.
const getArea = (row) => row.RSDN_DDO_AR ?? row.DDO_AR ?? (/㎡/.test(row.HTY_DS_NM) ? row.HTY_DS_NM : null);

function parseAmount(row, { isSale, isAverage }) {
  // In a sale of vacant units, LS_GMY holds the price instead of a deposit.
  if (isSale) return { priceKrw: parsePrice(row.SIL_AMT ?? row.LS_GMY), basis: 'AVERAGE' };
  return {
    label: parseDeposit(row.ELY_DSU_AMT) ? '초기 분납금 별도' : null,
    depositKrw: parseDeposit(row.LS_GMY),
    monthlyRentKrw: parseMonthlyRent(row.MM_RFE ?? row.RFE),
    basis: isAverage ? 'AVERAGE' : 'EXACT',
  };
}

// Purchased rentals by household size have rows such as `매입다가구(서울노원구)`, `2형`, `3~4인 가구`.
const getTypeName = (row) =>
  row.HTY_NM ??
  row.HTY_NNA ??
  (row.RQS_HSH_CNT && listUnique([row.HTY_DS_NM, row.RQS_HSH_CNT].map(parseText)).join(' '));

// Youth purchased rentals name the district only as the start of a building's name: `종로연지동(…)`.
function parseScatteredHome(row) {
  const provinceName = parseText(row.CNP_NM);
  const site = parseDistrictSite(row.SGG_NM ?? row.ADR) ?? {
    provinceName,
    districtName: locateSite({ name: parseText(row.DNG_HS_ADR)?.replace(/\(.*/, ''), provinceName }).district,
  };
  return { ...site, area: getArea(row), units: getOfferedCount(row) };
}

function listUnitTypes(rows, { hasReliableCounts, ...amountOptions }) {
  // In 전세임대 the tenant finds the home, and the rows are quotas of LH's offices.
  if (rows.some((row) => 'TOT_RSDC_SPL_QOM' in row)) return [];
  if (rows.some((row) => 'DNG_HS_ADR' in row || 'ADR' in row)) return summarizeByDistrict(rows.map(parseScatteredHome));
  return rows.map((row) =>
    createUnitType({
      siteName: row.BZDT_NM ?? row.SBD_LGO_NM ?? row.LTR_UNT_NM,
      name: getTypeName(row),
      areas: [getArea(row)],
      units: hasReliableCounts ? parseCount(getOfferedCount(row)) : null,
      amounts: [parseAmount(row, amountOptions)],
    }),
  );
}

/** Returns the unit types on offer, with their total units and the extremes of their areas and amounts. */
export function parseLhSupply({ supplyRows, complexRows, notes, isSale }) {
  // LH sometimes repeats a unit type's row. Equal rows without a type are different buildings.
  const distinctRows = supplyRows.every(getTypeName) ? removeDuplicates(supplyRows) : supplyRows;
  const countedRows = distinctRows.filter((row) => parseCount(getOfferedCount(row)));
  // Waiting-list notices give 0 for every unit type.
  const rows = countedRows.length > 0 ? countedRows : distinctRows;
  const areas = listUnique(rows.map(getArea));
  const hasReliableCounts = !(isSale && rows.some(includesReserves));
  const isAverage = complexRows.some((row) => /평균/.test(row.SPL_INF_GUD_FCTS));
  const unitTypes = listUnitTypes(rows, { hasReliableCounts, isSale, isAverage });
  return {
    units: parseCount(notes.SPL_HO_CNT_CTS) ?? (hasReliableCounts ? sumCounts(rows.map(getOfferedCount)) : null),
    ...parseAreaRange(areas.length > 0 ? areas : complexRows.map((row) => row.MIN_MAX_RSDN_DDO_AR ?? row.DDO_AR)),
    unitTypes,
    ...findAmountExtremes(unitTypes),
  };
}
