import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRentTable } from '../../../../dev/server/documents/noticeBlocks.js';
import { readBlocks, RENTS, TITLE } from '../fixtures.js';

const DEPOSIT_HEADERS = ['계', '계약금', '잔금'];

const spanRows = (text, rowSpan = 2) => ({ text, rowSpan });
const spanColumns = (text, colSpan = 3) => ({ text, colSpan });
const createTable = (...rows) => [
  [spanRows('주택형'), spanColumns('임대보증금(천원)'), spanRows('월임대료(원)')],
  DEPOSIT_HEADERS,
  ...rows,
];

async function readRows(...pages) {
  const { rents } = await readBlocks(...pages);
  return rents.map((rent) =>
    Object.values(rent)
      .filter((value) => value !== null)
      .join(' '),
  );
}

test('gives each row the site, type and tier of its merged cells', async () => {
  const rents = [
    ...RENTS.map((rent) => ({ siteName: '새빛 1단지', ...rent })),
    { ...RENTS[0], siteName: '솔내 2단지' },
  ];
  const extraction = await readBlocks([TITLE], [createRentTable(rents)]);
  assert.deepEqual(
    extraction.rents,
    rents.map((rent) => ({ ...rent, page: 2 })),
  );
  assert.equal(extraction.pages.rents, 2);
});

test('ignores the columns of converted terms', async () => {
  const table = [
    [spanRows('주택형'), spanColumns('임대보증금(원)'), spanRows('월임대료'), spanColumns('최대전환시', 2)],
    [...DEPOSIT_HEADERS, '보증금', '월임대료'],
    [
      ...['36', '20,000,000', '1,000,000', '19,000,000', '190,000'].map((text) => spanRows(text)),
      '42,000,000',
      '80,000',
    ],
    ['6,000,000', '230,000'],
  ];
  assert.deepEqual(await readRows([TITLE, table]), ['36 20000000 190000 1']);
});

test('reads tiers that stand side by side', async () => {
  const tierHeaders = [spanColumns('임대보증금(원)'), spanRows('월임대료')];
  const table = [
    [spanRows('형별', 3), spanColumns('가군 (수급자 등)', 4), spanColumns('나군 (일반 등)', 4)],
    [...tierHeaders, ...tierHeaders],
    [...DEPOSIT_HEADERS, ...DEPOSIT_HEADERS],
    ['26', '2,800,000', '140,000', '2,660,000', '55,000', '11,000,000', '550,000', '10,450,000', '150,000'],
  ];
  assert.deepEqual(await readRows([TITLE, table]), ['26 가군 2800000 55000 1', '26 나군 11000000 150000 1']);
});

test('reads a fixed down payment, and one price for several types', async () => {
  const table = createTable(
    ['17', '10,200', spanRows('500', 3), '9,700', '51,000'],
    ['37A', spanRows('18,000'), spanRows('17,500'), spanRows('210,000')],
    ['37B'],
  );
  assert.deepEqual(await readRows([TITLE, table]), ['17 10200000 51000 1', '37A/37B 18000000 210000 1']);
});

test('drops a row that does not add up or has a misprinted rent', async () => {
  const table = createTable(
    ['26', '20,000', '1,000', '18,000', '150,000'],
    ['36', '30,000', '1,500', '28,500', '250.000'],
    ['46', '40,000', '2,000', '38,000', '350,000'],
  );
  assert.deepEqual(await readRows([TITLE, table]), ['46 40000000 350000 1']);
});

test('follows a table overleaf, but not into a later chapter', async () => {
  const rows = await readRows(
    [TITLE + '\n'.repeat(66), createTable(['26', '20,000', '1,000', '19,000', '150,000'])],
    [[['36', '30,000', '1,500', '28,500', '250,000']]],
    [TITLE],
    [createTable(['26', '3,000', '150', '2,850', '60,000'])],
  );
  assert.deepEqual(rows, ['26 20000000 150000 1', '36 30000000 250000 2']);
});

test('takes the unit type from a caption, and skips capped terms', async () => {
  const createBand = (deposit, balance) => createTable(['1구간', deposit, '300', balance, '92,000']);
  const rows = await readRows(
    [TITLE, '【31A】 구간별 임대조건', createBand('6,000', '5,700')],
    ['■ 상한 임대조건', createBand('3,000', '2,700')],
  );
  assert.deepEqual(rows, ['31A 1구간 6000000 92000 1']);
});

test('accepts a table without rents only in a jeonse notice', async () => {
  const table = createRentTable([{ unitType: '84A', depositKrw: 288_000_000, monthlyRentKrw: 0 }]);
  assert.deepEqual(await readRows([TITLE.replace('행복주택', '장기전세주택'), table]), ['84A 288000000 0 1']);
  assert.deepEqual(await readRows([TITLE, table]), []);
});

test("leaves SH's tables out", async () => {
  assert.deepEqual(await readRows([`서울주택도시개발공사 ${TITLE}`, createRentTable(RENTS)]), []);
});
