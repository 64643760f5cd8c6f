// Turns the editor markup of a board post into lines that know the headings above them.
import { normalizeField, parseText } from '../text.js';
import { findPeriods, LAST_DAY_TIME_PATTERN } from './periods.js';

const BLOCK_TAGS = /^(p|div|br|li|ul|ol|dl|dt|dd|h\d|table|caption|tr|td|th|blockquote|section)$/;
// Struck-through text is a superseded value.
const IGNORED_TAGS = /^(script|style|del|s|strike)$/;
const IGNORED_STYLE_PATTERN = /line-through|display\s*:\s*none/i;

// From the outermost level inwards. A line without a bullet is on the level after the last.
const BULLET_PATTERNS = [
  /^(?:[■□▣◼◻❏❑◆◇◈]|\d\d?\. ?(?=[가-힣])|(?=\[[^\]]+\]$))/,
  /^(?:[○●◎◯❍◦Ο▶▷►]|[ㅇoO](?= )|[가나다라마바사]\.)/,
  /^(?:[-–•·ㆍ∙▪☞①-⑳]|\d\))/,
  /^[※*★]/,
];
const CONTINUATION_PATTERN = /^(?:[~∼〜:→]|\(.\)|\d\d?:\d\d)/;
const FIELD_LABEL_PATTERN = /(방법|자격|호수|장소|위치|문의처?|서류)$/;
const MAX_SPAN = 20;

/**
 * @typedef {object} PostLine
 * @property {string} text Without its bullet, in NFKC.
 * @property {string[]} headings The enclosing lines, outermost first. For a table cell, they end with its column's
 *   headers and the cells to its left.
 * @property {string} [previousText] The line before, outside tables.
 * @property {string[]} [laterCells] The cells to the right. Set for every table cell.
 */

const listChildren = (node, tagPattern) => node.children.filter(({ name }) => tagPattern.test(name));

const listTableRows = (table) =>
  listChildren(table, /^t(head|body|foot)$/)
    .flatMap((section) => listChildren(section, /^tr$/))
    .map((row) => listChildren(row, /^t[dh]$/));

/** Returns the text of each block of `root`, and a grid of texts for each table with several columns. */
function listBlocks(root) {
  const blocks = [''];
  function visitNode(node) {
    if (node.type === 'text') blocks.push(blocks.pop() + node.data);
    if (!node.children || IGNORED_TAGS.test(node.name) || IGNORED_STYLE_PATTERN.test(node.attribs?.style)) return;
    const rows = node.name === 'table' ? listTableRows(node) : [];
    if (rows.some(({ length }) => length > 1)) {
      blocks.push(createGrid(rows), '');
      return;
    }
    if (BLOCK_TAGS.test(node.name)) blocks.push('');
    node.children.forEach(visitNode);
    if (BLOCK_TAGS.test(node.name)) blocks.push('');
  }
  visitNode(root);
  return blocks.map((block) => (Array.isArray(block) ? block : parseText(block))).filter(Boolean);
}

/** Returns rows of cell texts, in which a merged cell is repeated at each position that it covers. */
function createGrid(rows) {
  const grid = rows.map(() => []);
  const getSpan = (value) => Math.min(Number(value) || 1, MAX_SPAN);
  rows.forEach((cells, rowIndex) => {
    let columnIndex = 0;
    for (const cell of cells) {
      while (columnIndex in grid[rowIndex]) columnIndex += 1;
      const text = normalizeField(listBlocks(cell).flat(2).join(' '));
      for (const row of grid.slice(rowIndex, rowIndex + getSpan(cell.attribs.rowspan))) {
        for (let offset = 0; offset < getSpan(cell.attribs.colspan); offset += 1) row[columnIndex + offset] = text;
      }
    }
  });
  return grid;
}

const isLabel = (text) => findPeriods(text).length === 0;

function listCellLines(grid, tableHeadings) {
  let headerRows = [];
  return grid.flatMap((row, rowIndex) => {
    // In a table of `label | value` rows, a value without a date is no header of the next.
    const isHeaderRow = row.every(isLabel) && !(row.length === 2 && FIELD_LABEL_PATTERN.test(row[0]));
    const getHeaders = (index) => headerRows.map((headerRow) => headerRow[index]).filter(Boolean);
    const lines = row.map((text, index) => ({
      text,
      headings: [...tableHeadings, ...(isHeaderRow ? [] : getHeaders(index)), ...row.slice(0, index).filter(isLabel)],
      laterCells: row.slice(index + 1),
    }));
    if (isHeaderRow) headerRows = headerRows.at(-1) === grid[rowIndex - 1] ? [...headerRows, row] : [row];
    return lines.filter(({ text }) => text);
  });
}

// Editors break a long period over several paragraphs.
function joinContinuations(blocks) {
  const joinedBlocks = [];
  for (const block of blocks) {
    const previous = joinedBlocks.at(-1);
    const isContinuation =
      typeof previous === 'string' &&
      typeof block === 'string' &&
      (/[~∼〜～→]$/.test(previous) ||
        CONTINUATION_PATTERN.test(normalizeField(block)) ||
        (LAST_DAY_TIME_PATTERN.test(block) && isLabel(block) && !isLabel(previous)));
    joinedBlocks.push(isContinuation ? `${joinedBlocks.pop()} ${block}` : block);
  }
  return joinedBlocks;
}

/**
 * @param root a DOM node of cheerio
 * @returns {PostLine[]}
 */
export function listPostLines(root) {
  let ancestors = [];
  return joinContinuations(listBlocks(root)).flatMap((block) => {
    const listHeadings = () => ancestors.map(({ text }) => text);
    if (Array.isArray(block)) return listCellLines(block, listHeadings());

    const bulletPattern = BULLET_PATTERNS.find((pattern) => pattern.test(block));
    const level = bulletPattern ? BULLET_PATTERNS.indexOf(bulletPattern) : BULLET_PATTERNS.length;
    const text = normalizeField(bulletPattern ? block.replace(bulletPattern, '') : block);
    const previousText = ancestors.at(-1)?.text;
    ancestors = ancestors.filter((ancestor) => ancestor.level < level);
    const line = { text, headings: listHeadings(), previousText };
    ancestors.push({ text, level });
    return [line];
  });
}
