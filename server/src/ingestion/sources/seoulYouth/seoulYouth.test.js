import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths } from '@munpae/domain';
import { assertFields, startAdapter } from '../fixtures.js';
import { createRow, createSeoulYouthHandler } from './fixtures.js';

const startSeoulYouth = (testContext, state) =>
  startAdapter(testContext, 'SEOUL_YOUTH', createSeoulYouthHandler(state));

test('a row becomes a record of facts and links, without its text or landlord', async (t) => {
  const adapter = await startSeoulYouth(t, { rows: [createRow()] });
  assert.equal((await adapter.collect()).error, null);
  const record = adapter.getRecord('7001');
  assertFields(record, {
    programName: '청년안심주택(민간임대)',
    complexName: '새빛타워',
    applyStart: '2027-01-11',
    applyEnd: '2027-01-11',
    applyEndTime: '24:00',
    shortlistAt: '2027-01-13',
    documentEnd: '2027-01-15',
    winnersAt: null,
    units: 4,
    contact: '02-555-0100',
  });
  assertFields(record.applicationMethods[0], { kind: 'ONLINE', url: 'https://forms.example/apply' });
  assert.match(record.attachments[0].url, /fileDown\.do\?atchFileId=a1b2/);
  assert.match(record.cautions[0], /민간 사업자/);
  assert.doesNotMatch(JSON.stringify([...adapter.payloads]), /홍길동|바랍니다|inqireCo/);
  assertFields(adapter.requests[1].query, { bbsId: 'BMSR00015', pageIndex: '1' });
});

test('a pasted image hides no date, and a mobile number is not kept', async (t) => {
  const content = `<img src="data:image/png;base64,${'A'.repeat(3_000_000)}">${createRow().content.replace('02-555', '010-555')}`;
  const adapter = await startSeoulYouth(t, { rows: [createRow({ content })] });
  await adapter.collect();
  assertFields(adapter.getRecord('7001'), { applyEnd: '2027-01-11', contact: null });
});

test('the first run reads 12 months, and later ones the recent pages', async (t) => {
  const rows = Array.from({ length: 20 }, (_value, index) => addMonths('2027-01-05', -index)).map((optn1, index) =>
    createRow({ boardId: 7000 - index, optn1, content: `■청약신청 : ${optn1}` }),
  );
  const adapter = await startSeoulYouth(t, { rows, pageSize: 1 });
  assert.deepEqual([(await adapter.collect()).counts.rows, (await adapter.collect()).counts.rows], [13, 3]);
});

const { content, ...ROW_WITHOUT_BODY } = createRow();
const FAULTS = [
  ['an error page', { reply: [200, '<html><title>에러안내</title></html>'] }, /^UNAVAILABLE: .*error page/],
  ['an empty board', { rows: [] }, /^UNAVAILABLE: .*no rows/],
  ['another envelope', { reply: [200, { items: [] }] }, /^FORMAT: .*resultList/],
  ['a renamed body', { rows: [{ ...ROW_WITHOUT_BODY, nttCn: content }] }, /^FORMAT: .*INVALID_FIELDS/],
];
for (const [name, state, expectedError] of FAULTS) {
  test(`${name} fails the run`, async (t) =>
    assert.match((await (await startSeoulYouth(t, state)).collect()).error, expectedError));
}
