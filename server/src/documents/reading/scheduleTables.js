import { getCenterX, getCenterY, indexByPage, sharesColumn } from './layout.js';
import { startsWithDate } from './scheduleDates.js';

/** @typedef {{ stage: 'APPLICATION' | 'WINNERS', text: string, page: number, isInline?: boolean }} ScheduleEntry */

// Distances are multiples of the font size.
const MAX_HEADER_OFFSET = 4.5;
const MAX_ROW_GAP = 14;
const MAX_TABLE_HEIGHT = 110;
const MAX_LABEL_LENGTH = 32;

const CHANNELS = '(?:인터넷|온라인|모바일|현장|방문|PC|[123]순위|[,·/()[\\]및])*';
const APPLICATION_LABEL = `${CHANNELS}(?:청약|신청|접수|입주신청)+(?:기간|일시|일정|일자|일)?`;
const APPLICATION_PATTERN = new RegExp(`^${APPLICATION_LABEL}(?:및(?:방법|장소))?(?:[([].*|${CHANNELS})$`);
const WINNERS_PATTERN =
  /^(?!.*(서류|배정|심사)).{0,8}(당첨|입주자|예비자|순번|최종대상자|입주대상자).{0,10}발표(예정)?일?(\(.*|\*+)?$/;
const OTHER_STAGE_PATTERN = /공고|서류|발표|계약|검증|조사|개방|열람|공개|추첨|소명|동호|동·호|심사/;
const SUBSTAGE_PATTERN = /배정|추첨공급/;
const INLINE_PATTERN = new RegExp(`^[■□○•▪ㅇ-]?${APPLICATION_LABEL}:`);
const HEADING_PATTERN = /^([■□]|\d\d?\.[가-힣]|[Ⅰ-Ⅹ])/;
const NOTE_PATTERN = /^[※*]/;

function getStage({ key, text }) {
  if (key.length > MAX_LABEL_LENGTH || startsWithDate(text) || NOTE_PATTERN.test(key)) return undefined;
  if (APPLICATION_PATTERN.test(key)) return 'APPLICATION';
  if (WINNERS_PATTERN.test(key)) return 'WINNERS';
  return OTHER_STAGE_PATTERN.test(key) && !HEADING_PATTERN.test(key) ? 'OTHER' : undefined;
}

const getVerticalGap = (first, second) => Math.max(first.top - second.bottom, second.top - first.bottom);

/** Returns the cells between a header row and the first heading, paragraph or blank space below it. */
function listBodyCells(cells, header, headerRow) {
  const cellsBelow = cells.filter(
    ({ top }) => top > header.bottom && top < header.bottom + MAX_TABLE_HEIGHT * header.size,
  );
  const tableWidth = Math.max(...headerRow.map(({ right }) => right)) - Math.min(...headerRow.map(({ left }) => left));
  const isParagraph = ({ left, right, key }) => right - left > 0.6 * tableWidth && /^[^\d']/.test(key);
  const margin = Math.min(...cells.map(({ left }) => left));
  const isFootnote = ({ left, key }) => /^[※*•▪]/.test(key) && left < margin + header.size / 4;
  // A column of dates can continue with the rows of later stages.
  const isLaterRow = (cell) =>
    cell.right < header.left && !headerRow.includes(cell) && cell.stage && /^(서류|계약)|발표$/.test(cell.key);
  // A chart that is too wide for the page continues below, under a second row of stage names.
  const startsSecondHeader = (cell) => {
    if (!cell.stage || cell.stage === header.stage || headerRow.includes(cell)) return false;
    const row = cellsBelow.filter((other) => /[가-힣\d]/.test(other.key) && getVerticalGap(other, cell) < cell.size);
    return (
      row.length > 1 &&
      row.filter(({ stage }) => stage).length > row.length / 2 &&
      !row.some(({ text }) => startsWithDate(text))
    );
  };
  const isEnd = (cell) =>
    HEADING_PATTERN.test(cell.key) ||
    [isParagraph, isFootnote, isLaterRow, startsSecondHeader].some((test) => test(cell));
  let bottom = header.bottom;
  for (const cell of cellsBelow.toSorted((first, second) => first.top - second.top)) {
    if (cell.top - bottom > MAX_ROW_GAP * header.size || isEnd(cell)) {
      return cellsBelow.filter((other) => other.top < cell.top - header.size / 2);
    }
    bottom = Math.max(bottom, cell.bottom);
  }
  return cellsBelow;
}

/** Returns the text below `header` in a table that has a column per stage, and all cells of that table's body. */
function readColumn(cells, header) {
  const headerRow = cells.filter(
    (cell) => cell.key.length <= MAX_LABEL_LENGTH && getVerticalGap(cell, header) < MAX_HEADER_OFFSET * header.size,
  );
  const neighbors = headerRow.filter((cell) => !sharesColumn(cell, header));
  const isBeside = (cell) => getVerticalGap(cell, header) < header.size / 4;
  if (neighbors.length === 0 || neighbors.some((cell) => isBeside(cell) && startsWithDate(cell.text))) return undefined;
  // The application header can span a column per rank or channel, so the headers of other stages delimit it.
  const isOtherHeader = (cell) =>
    cell.stage !== header.stage && (isBeside(cell) || (cell.stage && !SUBSTAGE_PATTERN.test(cell.key)));
  const otherHeaders = neighbors.filter(isOtherHeader);
  const center = getCenterX(header);
  const left = Math.max(...otherHeaders.map((cell) => cell.right).filter((x) => x < center));
  const right = Math.min(...otherHeaders.map((cell) => cell.left).filter((x) => x > center));
  const isInColumn = (run) =>
    header.stage === 'APPLICATION'
      ? left < getCenterX(run) && getCenterX(run) < right
      : run.left < center && center < run.right;
  const bodyCells = listBodyCells(cells, header, headerRow);
  const runs = bodyCells.flatMap((cell) => cell.runs).filter((run) => isInColumn(run) && !NOTE_PATTERN.test(run.key));
  return runs.some(({ text }) => startsWithDate(text))
    ? { text: runs.map(({ text }) => text).join(' '), bodyCells }
    : undefined;
}

/** Returns the cells that are drawn right after `label`, one below the other, as one Box. */
function joinFollowingCells(cells, label) {
  const followingCells = cells.slice(cells.indexOf(label) + 1);
  const [first] = followingCells;
  const endIndex = followingCells.findIndex((cell) => !sharesColumn(cell, first) || sharesColumn(cell, label));
  const stack = followingCells.slice(0, endIndex);
  return { ...first, bottom: stack.at(-1)?.bottom, text: stack.map(({ text }) => text).join(' ') };
}

/** Returns the text beside `label` in a table that has a row per stage. */
function readRow(cells, label) {
  const hasOtherRows = cells.some(
    (cell) => cell.stage && cell.stage !== label.stage && Math.abs(getCenterX(cell) - getCenterX(label)) < label.size,
  );
  const isInRow = (cell) => cell.left > label.right && Math.abs(getCenterY(cell) - getCenterY(label)) < label.size;
  const [firstCell, secondCell] = cells.filter(isInRow).sort((first, second) => first.left - second.left);
  // Blank lines separate the days of each rank.
  const stack = joinFollowingCells(cells, label);
  const cell = isInRow(stack) ? stack : firstCell;
  // A row of dates is a calendar, which also shows the days without applications.
  const isCalendar =
    secondCell && sharesColumn(firstCell, cell) && /^'?\d/.test(secondCell.key) && startsWithDate(secondCell.text);
  return hasOtherRows && cell && startsWithDate(cell.text) && !isCalendar ? cell : undefined;
}

function listTableEntries(allCells) {
  const datedPages = new Set(
    allCells.filter(({ runs }) => runs.some(({ text }) => startsWithDate(text))).map(({ page }) => page),
  );
  const cells = allCells
    .filter(({ page }) => datedPages.has(page) || datedPages.has(page - 1))
    .map((cell) => Object.assign(cell, { stage: getStage(cell) }));
  const labels = cells
    .filter(({ stage }) => stage && stage !== 'OTHER')
    .sort((first, second) => first.top - second.top);
  const listCells = indexByPage(cells);
  // A label such as 현장접수 inside a table belongs to the stage of its column.
  const visitedCells = new Set();
  return labels.flatMap((label) => {
    if (visitedCells.has(label)) return [];
    const nearbyCells = listCells(label.page, label.page + 1);
    const { text, bodyCells = [] } = readRow(nearbyCells, label) ?? readColumn(nearbyCells, label) ?? {};
    for (const cell of bodyCells) if (cell.stage === 'APPLICATION') visitedCells.add(cell);
    return text ? { stage: label.stage, text: `${label.key} ${text}`, page: label.page } : [];
  });
}

/**
 * Returns what each schedule table or labelled line gives for the application period and for the winners' announcement.
 * Sets `stage` on the cells near dates.
 *
 * @returns {ScheduleEntry[]}
 */
export function listScheduleEntries(cells) {
  const inlineEntries = cells
    .flatMap(({ runs }) => runs)
    .filter(({ key }) => INLINE_PATTERN.test(key))
    .map(({ text, page }) => ({ stage: 'APPLICATION', text, page, isInline: true }));
  return [...listTableEntries(cells), ...inlineEntries];
}
