import { buildCells, getCenterX, sharesColumn } from './layout.js';
import { listCoveredRows } from './mergedCells.js';

const HEADER_PATTERNS = {
  site: /^(주택)?(단지|블록|블럭|지구|주택명)명?(\(.*\))?$/,
  type: /^(공급|신청|모집|주택|세부)*(형별?|타입|평형|형명)(\(.*\))*$|^구분$/,
};
const TYPE_PATTERN = /^\d{2,3}(?!\d|,\d{3}|세|년|호|%)/;
const TIER_PATTERN =
  /대학생|청년|신혼|한부모|고령자|수급자|근로자|근속자|창업|[가나]'?」?군|\d구간|소득[有無있없]|^일반/;
const TIER_HEADER_PATTERN = /^[^가-힣]?([가나])[^가-힣]?군/;
const TYPE_CAPTION_PATTERN = /^[■□•▪○]?[【[<](\d\d[\dA-Z,·/형-]*)[】\]>]/;
const SITE_CAPTION_PATTERN = /^[■□▪○]([^:]{0,16}(?:블록|BL|\d단지))$/;

// Lines break inside words, so only spaces within a line are kept.
const getLabel = ({ runs, kind }) =>
  runs
    .map(({ text }, index) => (kind === 'type' && index > 0 && TYPE_PATTERN.test(text) ? `/${text}` : text))
    .join('')
    .replace(/([,/])\//g, '$1');

function getKind(cell, headerCells) {
  const isBelow = (pattern) => headerCells.some((header) => pattern.test(header.key) && sharesColumn(header, cell));
  if (isBelow(HEADER_PATTERNS.type) && TYPE_PATTERN.test(cell.key)) return 'type';
  if (isBelow(HEADER_PATTERNS.site)) return 'site';
  return TIER_PATTERN.test(cell.key) ? 'tier' : undefined;
}

function findColumnTier({ headerCells, downPaymentHeader }) {
  const getDistance = (cell) => Math.abs(getCenterX(cell) - downPaymentHeader.right);
  const [header] = headerCells
    .filter(({ key, top }) => TIER_HEADER_PATTERN.test(key) && key.length < 30 && top < downPaymentHeader.top)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return header && `${header.key.match(TIER_HEADER_PATTERN)[1]}군`;
}

/**
 * Returns the rows of a RentTable with the site, unit type and tier of each, which are null where none is certain.
 * `parentUnitType` is the 주택형 of a row that also has a finer type.
 */
export function labelRentRows(table) {
  const { bodyRuns, headerCells, captions } = table;
  const rows = table.rows.map(({ box, amounts }) => ({
    amounts,
    y: box.top,
    page: box.page,
    order: bodyRuns.indexOf(box.run),
  }));
  const labels = buildCells(bodyRuns)
    .filter(({ right }) => right < table.downPaymentHeader.left)
    .map((cell) => Object.assign(cell, { kind: getKind(cell, headerCells), order: bodyRuns.indexOf(cell.runs[0]) }))
    .filter(({ kind }) => kind);
  const rowsByLabel = new Map(labels.map((label) => [label, listCoveredRows(label, labels, rows)]));
  const findCaption = (pattern) => captions.map(({ key }) => key.match(pattern)?.[1]).find(Boolean);
  const columnTier = findColumnTier(table);

  return rows
    .filter(({ amounts }) => amounts)
    .map((row) => {
      const listLabels = (kind) =>
        labels.filter((label) => label.kind === kind && rowsByLabel.get(label).includes(row));
      const types = listLabels('type').sort((first, second) => second.left - first.left);
      const finestTypes = listLabels('type').filter((label) => sharesColumn(label, types[0]));
      const parentType = types.find((label) => !finestTypes.includes(label));
      return {
        siteName: listLabels('site').map(getLabel).join(' ') || (findCaption(SITE_CAPTION_PATTERN) ?? null),
        unitType: finestTypes.map(getLabel).join('/') || (findCaption(TYPE_CAPTION_PATTERN) ?? null),
        ...(parentType && { parentUnitType: getLabel(parentType) }),
        tier: [...listLabels('tier').map(getLabel), columnTier].filter(Boolean).join(' ') || null,
        ...row.amounts,
        page: row.page,
      };
    });
}
