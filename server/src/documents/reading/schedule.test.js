import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBlocks, SCHEDULE, TITLE } from '../fixtures.js';

const HEADER = ['공고', '신청접수', '서류제출대상자\n발표', '당첨자 발표', '계약체결'];
const PERIOD = '1.18(월) 10:00\n~ 1.20(수) 16:00';

const createColumns = (period, winners = '4.15(목)') => [HEADER, ['1.4(월)', period, '2.1(월)', winners, '5.3(월)']];
const readFacts = async (...blocks) => (await readBlocks([TITLE, ...blocks])).facts;

test('reads a column per stage, taking the year from the posting date', async () => {
  const { facts, pages } = await readBlocks([TITLE], ['■ 공급일정', createColumns(PERIOD)]);
  assert.deepEqual(facts, SCHEDULE);
  assert.deepEqual(pages, { applyStart: 2, applyEnd: 2, applyEndTime: 2, winnersAt: 2 });
});

test("continues past the year's end", async () => {
  const { facts } = await readBlocks([TITLE.replace('2027.01.04', '2026.12.28'), createColumns(PERIOD)]);
  assert.deepEqual(facts, SCHEDULE);
});

test('reads a row per stage, and the earlier deadline of rank 1', async () => {
  const facts = await readFacts([
    ['공급단계', '일정'],
    ['청약신청', '[1순위]\n1.18(월)\n10:00~17:00\n \n[2순위]\n1.20(수)\n10시~오후 4시'],
    ['서류제출', '2.2(화) ~ 2.5(금)'],
    ['당첨자 발표', '4.15(목)'],
  ]);
  assert.deepEqual(facts, { ...SCHEDULE, firstDeadline: '2027-01-18' });
});

test('takes the online closing time where visits end earlier', async () => {
  assert.deepEqual(await readFacts(createColumns(`${PERIOD}\n[현장접수]\n1.20(수)\n10:00~15:00`)), SCHEDULE);
});

test('reads a range that names its month once', async () => {
  const { applyStart, applyEnd, applyEndTime } = await readFacts(createColumns("'27.1.18~20"));
  assert.deepEqual([applyStart, applyEnd, applyEndTime], ['2027-01-18', '2027-01-20', undefined]);
});

test('reads a labelled line', async () => {
  const facts = await readFacts('■ 신청기간 : 2027. 1. 18.(월) 10:00 ~ 2027. 12. 31.(금) 18:00');
  assert.deepEqual(facts, { applyStart: '2027-01-18', applyEnd: '2027-12-31', applyEndTime: '18:00' });
});

test('does not take the row of a later stage for an application day', async () => {
  const facts = await readFacts([
    ['구분', '접수기간'],
    ['특별공급', '2027.01.18.(월)\n10:00 ~ 16:00'],
    ['일반공급', '2027.01.20.(수)\n10:00 ~ 16:00'],
    ['당첨자발표', '2027.04.15.(목)'],
  ]);
  assert.deepEqual([facts.applyEnd, facts.applyEndTime], ['2027-01-20', '16:00']);
});

test('ends the application column at the second header row of a chart', async () => {
  const facts = await readFacts(
    [
      ['신청접수', '서류심사 대상자 발표', '서류제출'],
      ['1.18(월)\n10:00\n~\n1.20(수)\n16:00', '2.1(월)', '2.2(화) ~ 2.5(금)'],
    ],
    [
      ['주택공개', '계약체결', '입주'],
      ['4.19(월) ~ 4.21(수)', '5.3(월)', '6.1(화)'],
    ],
  );
  assert.deepEqual(facts, { applyStart: '2027-01-18', applyEnd: '2027-01-20', applyEndTime: '16:00' });
});

test('omits a deadline that is not before every winners date', async () => {
  const facts = await readFacts(createColumns('1.18(월) ~ 4.19(월)', '4.15(목)\n4.22(목)'));
  assert.deepEqual(facts, { applyStart: '2027-01-18' });
});

test('omits a period that one table extends weeks beyond that of the others', async () => {
  const tables = ['1.18(월) ~ 3.5(금)', PERIOD].map((period) => createColumns(period));
  const { facts } = await readBlocks(...tables.map((table) => [TITLE, table]));
  assert.deepEqual(facts, { winnersAt: '2027-04-15' });
});

test('gives no deadline for an open-ended period', async () => {
  const facts = await readFacts(createColumns('1.18(월) 10:00\n~ 별도 공지 시까지', '개별 안내'));
  assert.deepEqual(facts, { applyStart: '2027-01-18' });
});

test('omits a period with a wrong weekday, and winners dates that differ by complex', async () => {
  assert.deepEqual(await readFacts(createColumns('1.18(월) ~ 1.21(수)', '4.15(목)\n4.22(목)')), {});
});

test('omits periods that contradict each other', async () => {
  assert.deepEqual(
    await readFacts('- 접수기간 : 2027.1.18.(월) ~ 1.20.(수)', '- 접수기간 : 2027.2.2.(화) ~ 2.5.(금)'),
    {},
  );
});

test('ignores a calendar of weekdays', async () => {
  const facts = await readFacts([
    ['계약 가능 여부', '불가', '가능', '가능'],
    ['접수일자', '1.18(월)', '1.19(화)', '1.20(수)'],
  ]);
  assert.deepEqual(facts, {});
});
