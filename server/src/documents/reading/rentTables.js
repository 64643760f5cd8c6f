import { buildCells, getCenterX, indexByPage, sharesColumn } from './layout.js';

/**
 * @typedef {object} RentTable One set of 계, 계약금, 잔금 and 월임대료 columns
 * @property {import('./layout.js').Box} downPaymentHeader
 * @property {import('./layout.js').Box[]} headerCells
 * @property {import('./layout.js').Box[]} captions The lines above the header, nearest first
 * @property {import('./layout.js').Box[]} bodyRuns In drawing order
 * @property {{ box: import('./layout.js').Box, amounts: { depositKrw: number, monthlyRentKrw: number } | null }[]} rows
 *   `amounts` is null if the row fails a check
 */

// Distances are multiples of the font size.
const MAX_HEADER_HEIGHT = 8;
const MAX_CAPTION_DISTANCE = 16;
const MAX_ROW_GAP = 30;
const BASELINE_TOLERANCE = 0.6;

const MAX_CONTINUATION_PAGE_COUNT = 5;
const DEPOSIT_RANGE_KRW = [500_000, 1_500_000_000];
const RENT_RANGE_KRW = [10_000, 5_000_000];
const NUMBER_PATTERN = /(?<![\d.,])\d{1,3}(?:,\d{3})*(?![\d.,%A-Za-z])/g;
const DOWN_PAYMENT_PATTERN = /^(합?계)?계약금(\(.{0,8}\))*(잔금.{0,10})?$/;
const BULLET_PATTERN = /^[■□•▪※○【]/;
const PROSE_PATTERN = /[가-힣]{8}|보증금|임대조건|계약금/;

const isInRange = (value, [minimum, maximum]) => value >= minimum && value <= maximum;

/** Returns a Box for each match of `pattern` in a run, because narrow columns join into one run. */
function splitRun(run, pattern) {
  if (run.text.search(pattern) < 0) return [];
  const { key, top, bottom, size, page } = run;
  const getX = (index) => run.left + ((run.right - run.left) * index) / run.text.length;
  return [...run.text.matchAll(pattern)].map(({ 0: text, index }) => ({
    text,
    key,
    left: getX(index),
    right: getX(index + text.length),
    top,
    bottom,
    size,
    page,
    run,
  }));
}

const findNearest = (boxes, x) =>
  boxes.toSorted((first, second) => Math.abs(getCenterX(first) - x) - Math.abs(getCenterX(second) - x))[0];

function findHeaders(runs, downPaymentRun) {
  const { top, size } = downPaymentRun;
  const headerRuns = runs.filter((run) => run.top > top - MAX_HEADER_HEIGHT * size && run.top < top + 2 * size);
  const [downPayment] = splitRun(downPaymentRun, /계 ?약 ?금( ?\(.*?\))?/g);
  const findNext = (pattern, box) => {
    const candidates = headerRuns.filter(({ key }) => key.length < 20).flatMap((run) => splitRun(run, pattern));
    return findNearest(
      candidates.filter(({ left }) => left >= box.right),
      box.right,
    );
  };
  const balance = findNext(/잔 ?금( ?\(.*?\))?|중도금/g, downPayment);
  const totals = headerRuns.flatMap((run) => splitRun(run, /(?<![가-힣])(합 ?)?계(?! ?[가-힣])/g));
  const total = findNearest(
    totals.filter(({ right }) => right <= downPayment.left),
    downPayment.left,
  );
  // A sale's instalments and a price's components also add up.
  const isDeposit = balance?.text !== '중도금' && headerRuns.some(({ key }) => /보증금|전세금/.test(key));
  if (!total || !balance || !isDeposit) return undefined;
  return { total, downPayment, balance, rent: findNext(/임 ?대 ?료/g, balance), headerRuns };
}

/** Returns the runs from a header down to the next paragraph, header or blank space, in drawing order. */
function listBodyRuns(runs, { downPayment, balance }) {
  const amountColumns = { left: downPayment.left, right: balance.right };
  const runsBelow = runs.filter(({ top }) => top > downPayment.top + downPayment.size / 2);
  let bottom = downPayment.top;
  for (const run of runsBelow.toSorted((first, second) => first.top - second.top)) {
    const isEnd = sharesColumn(run, amountColumns) && PROSE_PATTERN.test(run.key);
    const isInHeader = run.key.startsWith('(') && run.top < downPayment.top + 2 * downPayment.size;
    const isNote = BULLET_PATTERN.test(run.key) && run.left < downPayment.left;
    if ((isEnd && !isInHeader) || isNote || run.top - bottom > MAX_ROW_GAP * downPayment.size) break;
    bottom = run.top;
  }
  return runsBelow.filter(({ top }) => top <= bottom);
}

/** Returns the number of won in which deposits are printed, which the header or else the caption names. */
function findDepositUnit(headerCells, captions, { downPayment }) {
  const depositHeaders = headerCells.filter(({ key }) => /보증금|전세금/.test(key) && key.length < 20);
  const texts = [
    findNearest(depositHeaders, getCenterX(downPayment))?.key,
    ...captions.map(({ key }) => key.match(/단위.*/)?.[0]),
  ];
  const unit = texts.map((text) => text?.match(/[천만]?원/)?.[0]).find(Boolean);
  return { 천원: 1000, 만원: 10_000 }[unit] ?? 1;
}

/** Returns the deposit of the row whose numbers are `line`, if its down payment and balance add up to it. */
function findDeposit(line, balance, downPayments) {
  const [previous, beforePrevious] = line.slice(0, line.indexOf(balance)).reverse();
  const addsUp = (total, downPayment) => total?.value === downPayment.value + balance.value;
  if (downPayments.includes(previous)) return addsUp(beforePrevious, previous) ? beforePrevious.value : undefined;
  // A fixed down payment is printed once, in a cell that spans several rows.
  return downPayments.some((downPayment) => addsUp(previous, downPayment)) ? previous.value : undefined;
}

function readRows(bodyRuns, headers, unitKrw) {
  const numbers = bodyRuns
    .flatMap((run) => splitRun(run, NUMBER_PATTERN))
    .map((box) => Object.assign(box, { value: Number(box.text.replaceAll(',', '')) }));
  const amountHeaders = [headers.downPayment, headers.balance, headers.rent].filter(Boolean);
  const [downPayments, balances, rents] = amountHeaders.map((header) => {
    const column = { left: header.left - header.size, right: header.right + header.size };
    return numbers.filter(
      (box) => sharesColumn(box, column) && findNearest([...amountHeaders, headers.total], getCenterX(box)) === header,
    );
  });
  return balances.map((balance) => {
    const line = numbers
      .filter(({ top }) => Math.abs(top - balance.top) < BASELINE_TOLERANCE * balance.size)
      .sort((first, second) => first.left - second.left);
    const depositKrw = findDeposit(line, balance, downPayments) * unitKrw;
    const rent = line[line.indexOf(balance) + 1];
    const hasValidRent = !rents || (rents.includes(rent) && isInRange(rent.value, RENT_RANGE_KRW));
    const isValid = hasValidRent && isInRange(depositKrw, DEPOSIT_RANGE_KRW);
    return { box: balance, amounts: isValid ? { depositKrw, monthlyRentKrw: rents ? rent.value : 0 } : null };
  });
}

/** @returns {RentTable | undefined} */
function readTable(listRuns, downPaymentRun) {
  const { top, size, page } = downPaymentRun;
  const headers = findHeaders(listRuns(page, page), downPaymentRun);
  if (!headers) return undefined;
  const captions = listRuns(page - 1, page)
    .filter((run) => run.top < top && run.top > top - MAX_CAPTION_DISTANCE * size)
    .sort((first, second) => second.top - first.top);
  const headerCells = buildCells(headers.headerRuns);
  const bodyRuns = listBodyRuns(listRuns(page, page + MAX_CONTINUATION_PAGE_COUNT), headers);
  const rows = readRows(bodyRuns, headers, findDepositUnit(headerCells, captions, headers));
  rows.sort((first, second) => first.box.top - second.box.top);
  return { downPaymentHeader: headers.downPayment, headerCells, captions, bodyRuns, rows };
}

/**
 * Returns the tables that divide a deposit into 계약금 and 잔금, in order.
 *
 * @returns {RentTable[]}
 */
export function listRentTables(runs) {
  const listRuns = indexByPage(runs);
  return runs
    .filter(({ key }) => DOWN_PAYMENT_PATTERN.test(key))
    .map((run) => readTable(listRuns, run))
    .filter((table) => table?.rows.some(({ amounts }) => amounts))
    .sort((first, second) => first.downPaymentHeader.top - second.downPaymentHeader.top);
}
