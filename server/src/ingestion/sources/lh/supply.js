import {
  parseAreaRange,
  parseCount,
  parseDeposit,
  parseMonthlyRent,
  parsePrice,
  sumCounts,
} from '../../parsing/numbers.js';
import { findMaximum, findMinimum, listUnique } from '../../parsing/values.js';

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

function parseAmounts(rows, isSale) {
  if (isSale) {
    // In a sale of vacant units, LS_GMY holds the price instead of a deposit.
    const prices = rows.map((row) => parsePrice(row.SIL_AMT ?? row.LS_GMY));
    return { priceMinKrw: findMinimum(prices), priceMaxKrw: findMaximum(prices) };
  }
  return {
    depositMinKrw: findMinimum(rows.map((row) => parseDeposit(row.LS_GMY))),
    monthlyRentMinKrw: findMinimum(rows.map((row) => parseMonthlyRent(row.MM_RFE ?? row.RFE))),
  };
}

/** Returns the units, areas and amounts of the unit types on offer. */
export function parseLhSupply({ supplyRows, complexRows, notes, isSale }) {
  const countedRows = supplyRows.filter((row) => parseCount(getOfferedCount(row)));
  // Waiting-list notices give 0 for every unit type.
  const rows = countedRows.length > 0 ? countedRows : supplyRows;
  const areas = listUnique(rows.map(getArea));
  const offeredCount = isSale && rows.some(includesReserves) ? null : sumCounts(rows.map(getOfferedCount));
  return {
    units: parseCount(notes.SPL_HO_CNT_CTS) ?? offeredCount,
    ...parseAreaRange(areas.length > 0 ? areas : complexRows.map((row) => row.MIN_MAX_RSDN_DDO_AR ?? row.DDO_AR)),
    ...parseAmounts(rows, isSale),
  };
}
