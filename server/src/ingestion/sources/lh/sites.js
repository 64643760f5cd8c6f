import { parseDistrictSite, parseSite } from '../../parsing/sites.js';
import { parseText } from '../../parsing/text.js';
import { listUnique, sortByContent } from '../../parsing/values.js';

function parseComplex(row) {
  const addressParts = [row.LCT_ARA_ADR, row.LCT_ARA_DTL_ADR, row.LGDN_ADR, row.LGDN_DTL_ADR];
  return parseSite({ name: row.BZDT_NM ?? row.LCC_NT_NM, address: listUnique(addressParts.map(parseText)).join(' ') });
}

// Only the first district of each province names it: `경기도 김포시, 포천시`.
function parseRecruitingAreas(text) {
  const sites = (parseText(text) ?? '').split(/[,·/]/).map(parseDistrictSite).filter(Boolean);
  for (const [index, site] of sites.entries()) site.provinceName ??= sites[index - 1]?.provinceName ?? null;
  return sites;
}

/** Returns one site per complex. Purchased rentals are scattered homes, so they get one site per district. */
export function parseLhSites({ complexRows, supplyRows, notes }) {
  const candidates = [
    complexRows.map(parseComplex),
    supplyRows.map((row) => parseDistrictSite(row.SGG_NM ?? row.ADR)).filter(Boolean),
    parseRecruitingAreas(notes.ARAG_RCR_HSH_CTS),
  ];
  return sortByContent(candidates.find((sites) => sites.length > 0) ?? []);
}
