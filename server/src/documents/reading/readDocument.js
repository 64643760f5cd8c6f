import { getValuePageKey } from '@munpae/domain/documentPages';
import { readContactPhone } from './contactPhone.js';
import { buildCells, buildLayout } from './layout.js';
import { readLimits } from './limits.js';
import { readMethods } from './methods.js';
import { readRents } from './rents.js';
import { readResidenceAreas } from './residence.js';
import { readSchedule } from './schedule.js';
import { createFinding } from './textSearch.js';

/**
 * @typedef {object} Rent
 * @property {string | null} siteName
 * @property {string | null} unitType
 * @property {string} [parentUnitType]
 * @property {string | null} tier
 * @property {number} depositKrw
 * @property {number} monthlyRentKrw 0 for jeonse
 * @property {number} page
 *
 * @typedef {object} Extraction
 * @property {Record<string, unknown>} facts Only those that are certain; docs/documents.md lists them
 * @property {Rent[]} rents
 * @property {Record<string, number>} pages The first page of each fact, and of `rents`. See also `getValuePageKey`
 */

function readMethodFacts(pages) {
  const methods = readMethods(pages);
  const toFinding = (items) =>
    createFinding(
      items.map(({ kind }) => kind),
      items[0],
    );
  return {
    applicationMethods: toFinding(methods),
    restrictedMethods: toFinding(methods.filter(({ isRestricted }) => isRestricted)),
  };
}

const listPageEntries = ([name, { page, otherPageItems = [] }]) => [
  [name, page],
  ...otherPageItems.map((item) => [getValuePageKey(name, item.value), item.page]),
];

/**
 * @param {import('./pdfPages.js').PdfPage[]} pdfPages
 * @returns {Extraction}
 */
export function readDocument(pdfPages) {
  const layout = buildLayout(pdfPages);
  const findings = Object.entries({
    ...readLimits(layout.pages),
    residenceAreas: readResidenceAreas(layout.pages),
    ...readMethodFacts(layout.pages),
    ...readSchedule(layout.pages, buildCells(layout.runs)),
    contactPhone: readContactPhone(layout.pages),
  }).filter(([, finding]) => finding?.value != null);
  const rents = readRents(layout);
  const pages = Object.fromEntries(findings.flatMap(listPageEntries));
  return {
    facts: Object.fromEntries(findings.map(([name, { value }]) => [name, value])),
    rents,
    pages: rents.length > 0 ? { ...pages, rents: rents[0].page } : pages,
  };
}
