import { sanitizeString } from '../../ingestion/parsing/text.js';
import { groupBy } from '../../ingestion/parsing/values.js';

/**
 * @typedef {object} Box Text and its position, in points from the top left corner of the document's first page
 * @property {string} text
 * @property {string} key `text` without spaces, for matching, because lines break inside words
 * @property {number} left
 * @property {number} right
 * @property {number} top First baseline
 * @property {number} bottom Last baseline
 * @property {number} size Font size
 * @property {number} page
 *
 * @typedef {object} Layout
 * @property {Box[]} runs Uninterrupted parts of lines, in drawing order, which in a table is cell by cell
 * @property {{ number: number, key: string }[]} pages The text of each page without spaces
 */

// Distances are multiples of the font size.
const BASELINE_TOLERANCE = 0.4;
const MIN_SPACE_WIDTH = 0.2;
const MAX_SPACE_WIDTH = 0.62;
const MAX_LETTER_SPACING = 2.6;
const MAX_LINE_HEIGHT = 1.75;

const PAGE_NUMBER_PATTERN = /^-\d+-$/;
const FOOTNOTE_MARK_PATTERN = /^\*+\d?$/;
const SYLLABLE_PATTERN = /^[가-힣]$/;
const SPACED_SYLLABLES_PATTERN = /^[가-힣]( [가-힣])*$/;
// `normalizeText` only trims a run without a match, and most runs have none.
const UNNORMALIZED_PATTERN = /[^ -_a-~가-힣·•※■▪○]| {2}/;

const normalizeText = (text) =>
  sanitizeString(text)
    .replace(/[‘’`´′]/g, "'")
    .replace(/[∼〜～]|(?<= )–(?= ?['\d])/g, '~')
    .replace(/[․‧・･ㆍ∙⋅]/g, '·')
    .replace(/[\p{Co}▌❚▮]/gu, '■')
    .replace(/[！-｝]/g, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();

export const getCenterX = ({ left, right }) => (left + right) / 2;
export const getCenterY = ({ top, bottom }) => (top + bottom) / 2;
export const sharesColumn = (first, second) => first.left < second.right && second.left < first.right;

/** Returns `listBoxes(firstPage, lastPage)`, which selects from `boxes` without scanning the whole document. */
export function indexByPage(boxes) {
  const boxesByPage = groupBy(boxes, ({ page }) => page);
  return (firstPage, lastPage) =>
    [].concat(
      ...Array.from({ length: lastPage - firstPage + 1 }, (_, index) => boxesByPage.get(firstPage + index) ?? []),
    );
}

function splitLines(fragments) {
  const lines = [];
  for (const fragment of fragments) {
    const line = lines.at(-1);
    if (FOOTNOTE_MARK_PATTERN.test(fragment.text) && Math.abs(fragment.left - line?.at(-1).right) < 1) continue;
    if (line && Math.abs(line[0].y - fragment.y) < BASELINE_TOLERANCE * fragment.size) line.push(fragment);
    else lines.push([fragment]);
  }
  // Some producers draw the digits and punctuation of a line after its words.
  return lines.map((line) => line.sort((first, second) => first.left - second.left));
}

function joinFragments(line, page, offsetY) {
  const runs = [];
  let previous;
  for (const fragment of line) {
    const { left, right, y, size } = fragment;
    // Bold type is often the same text drawn several times.
    if (previous?.text === fragment.text && left - previous.left < MIN_SPACE_WIDTH * size) continue;
    previous = fragment;
    const text = fragment.text.trim();
    const run = runs.at(-1);
    const gap = run ? (left - run.right) / size : Infinity;
    const isSpacedWord =
      gap < MAX_LETTER_SPACING && SYLLABLE_PATTERN.test(text) && SPACED_SYLLABLES_PATTERN.test(run.text);
    if (gap < MAX_SPACE_WIDTH || isSpacedWord) {
      run.text += gap > MIN_SPACE_WIDTH ? ` ${text}` : text;
      run.right = Math.max(run.right, right);
    } else {
      runs.push({ text, left, right, top: y + offsetY, bottom: y + offsetY, size, page });
    }
    if (fragment.text.endsWith(' ')) runs.at(-1).text += ' ';
  }
  for (const run of runs) {
    run.text = UNNORMALIZED_PATTERN.test(run.text) ? normalizeText(run.text) : run.text.trim();
    run.key = run.text.replaceAll(' ', '');
  }
  return runs.filter(({ key }) => key && !PAGE_NUMBER_PATTERN.test(key));
}

/** Returns the fragments of each printed page, of which a landscape sheet can hold two. */
function splitSheet({ width, height, fragments }) {
  const middle = width / 2;
  if (width <= height || fragments.some(({ left, right }) => left < middle && middle < right)) return [fragments];
  const shiftLeft = (fragment) => ({ ...fragment, left: fragment.left - middle, right: fragment.right - middle });
  return [fragments.filter(({ left }) => left < middle), fragments.filter(({ left }) => left >= middle).map(shiftLeft)];
}

/**
 * Lays the pages out one below the other, so that a table continues overleaf.
 *
 * @param {import('./pdfPages.js').PdfPage[]} pdfPages
 * @returns {Layout}
 */
export function buildLayout(pdfPages) {
  let offsetY = 0;
  const runsByPage = pdfPages.map((pdfPage, index) =>
    splitSheet(pdfPage).flatMap((fragments) => {
      const runs = splitLines(fragments).flatMap((line) => joinFragments(line, index + 1, offsetY));
      offsetY += pdfPage.height;
      return runs;
    }),
  );
  const pages = runsByPage.map((runs, index) => ({ number: index + 1, key: runs.map(({ key }) => key).join('') }));
  return { runs: runsByPage.flat(), pages };
}

/**
 * Joins consecutive runs that are lines of one table cell or paragraph.
 *
 * @param {Box[]} runs
 * @returns {(Box & { runs: Box[] })[]}
 */
export function buildCells(runs) {
  const cells = [];
  for (const run of runs) {
    const cell = cells.at(-1);
    const lineHeight = cell && (run.top - cell.bottom) / Math.max(run.size, cell.size);
    if (lineHeight > 0 && lineHeight < MAX_LINE_HEIGHT && sharesColumn(cell, run)) {
      cell.text += ` ${run.text}`;
      cell.key += run.key;
      cell.left = Math.min(cell.left, run.left);
      cell.right = Math.max(cell.right, run.right);
      cell.bottom = run.bottom;
      cell.runs.push(run);
    } else {
      // A spread that adds a property is several times slower.
      const { text, key, left, right, top, bottom, size, page } = run;
      cells.push({ text, key, left, right, top, bottom, size, page, runs: [run] });
    }
  }
  return cells;
}
