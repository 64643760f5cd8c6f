import { getCenterY, sharesColumn } from './layout.js';

/**
 * @typedef {import('./layout.js').Box & { kind: string, order: number }} Label `order` is the drawing order
 * @typedef {{ y: number, page: number, order: number }} Row
 */

// A multiple of the font size.
const CENTER_TOLERANCE = 1.2;

/** Returns the leading `rows` on which `box` is vertically centred, as the text of a merged cell is. */
function listCenteredRows(box, rows) {
  const offsets = rows.map((row) => Math.abs((rows[0].y + row.y) / 2 - getCenterY(box)));
  const minOffset = Math.min(...offsets);
  return minOffset < CENTER_TOLERANCE * box.size ? rows.slice(0, offsets.indexOf(minOffset) + 1) : [];
}

/** Returns the rows of `label` if centring alone divides all rows of its page among the labels of its `column`. */
function findRowsByPosition(label, column, rows) {
  const isOnPage = ({ page }) => page === label.page;
  const remainingRows = rows.filter(isOnPage);
  const labels = column.filter(isOnPage).sort((first, second) => first.top - second.top);
  const rowLists = labels.map((other) => remainingRows.splice(0, listCenteredRows(other, remainingRows).length));
  return remainingRows.length === 0 && rowLists.every((list) => list.length > 0)
    ? rowLists[labels.indexOf(label)]
    : undefined;
}

/** Returns the one row whose price `label` shares with the labels above or below it. */
function listSharedRows(label, column, rows, followingRows) {
  const row = followingRows[0] ?? rows.findLast(({ order }) => order < label.order);
  const [previousRow, nextRow] = [-1, 1].map((offset) => rows[rows.indexOf(row) + offset]);
  const first = column.findLast(({ order }) => order <= row?.order);
  if (!first || label.kind === 'site' || first.order <= previousRow?.order) return [];
  const isStackEnd = (other) =>
    listCenteredRows({ ...first, top: getCenterY(first), bottom: getCenterY(other) }, [row]).length > 0;
  const last = column
    .filter(({ order }) => order >= first.order && order <= (nextRow?.order ?? Infinity))
    .find(isStackEnd);
  return last?.order >= label.order ? [row] : [];
}

/**
 * Returns the rows that a label's cell spans, or none if that is uncertain. Most producers draw a merged cell before
 * its first row, which decides where its position does not.
 *
 * @param {Label} label
 * @param {Label[]} labels in drawing order
 * @param {Row[]} rows from top to bottom
 */
export function listCoveredRows(label, labels, rows) {
  const column = labels.filter((other) => other.kind === label.kind && sharesColumn(other, label));
  const nextLabel = column[column.indexOf(label) + 1];
  const followingRows = rows.filter(({ order }) => order >= label.order && order < (nextLabel?.order ?? Infinity));
  const rowsOnPage = followingRows.filter(({ page }) => page === label.page);
  const centeredRows = listCenteredRows(label, rowsOnPage);
  // A cell that a page break divides has its text in the first part.
  const rowsOverleaf = centeredRows.length === rowsOnPage.length ? followingRows.slice(rowsOnPage.length) : [];
  const coveredRows = findRowsByPosition(label, column, rows) ?? centeredRows;
  return coveredRows.length > 0
    ? [...coveredRows, ...rowsOverleaf]
    : listSharedRows(label, column, rows, followingRows);
}
