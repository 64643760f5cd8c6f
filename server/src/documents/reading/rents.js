import { labelRentRows } from './rentLabels.js';
import { listRentTables } from './rentTables.js';
import { getTitle, searchPages } from './textSearch.js';

// These tables have the same columns, for amounts that are not the base terms.
const OTHER_TERMS_PATTERN = /^.{0,30}(상한임대조건|임대조건예시|전환예시|할증임대조건).{0,12}$/;

// SH prints the ends of price ranges in the rows of applicant groups, to which they do not belong.
const isIssuedBySh = (pages) =>
  searchPages(pages, /서울주택도시|i-sh\.co\.kr/g).length > searchPages(pages, /[lg]h\.or\.kr/g).length;

/** Returns the base deposit and monthly rent of each site, unit type and tier. */
export function readRents({ pages, runs }) {
  if (isIssuedBySh(pages)) return [];
  const rents = [];
  for (const table of listRentTables(runs)) {
    // Later chapters repeat the columns for examples and caps.
    if (table.rows[0].box.page > rents.at(-1)?.page + 1) break;
    if (!table.captions.some(({ key }) => OTHER_TERMS_PATTERN.test(key))) rents.push(...labelRentRows(table));
  }
  // Outside a jeonse notice, a table without rents has them elsewhere.
  return rents.filter(({ monthlyRentKrw }) => monthlyRentKrw > 0 || getTitle(pages).includes('전세'));
}
