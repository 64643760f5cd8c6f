import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, startAdapter } from '../fixtures.js';
import { createComplex, createGhHandler, createPost } from './fixtures.js';
import { parseGhPayload } from './parse.js';

test('a page gives unit types, both ways to apply, files, the move-in month and terms', async (t) => {
  const post = createPost({
    complexes: [createComplex({ moveInMonth: '2027.05', amounts: ['54,000,000', '210,000'] })],
    guidance: '※ 현장접수는 만 65세 이상 고령자에 한하여 진행합니다.<br>■ 임대기간 : 2년(최장 10년)',
    files: [
      ['모집 포스터.pdf', '/sr/sr7150/selectFileDown.do?n=1'],
      ['모집공고.hwp', 'https://gh.example/selectFileDown.do?n=2'],
      ['모집공고.pdf', 'https://gh.example/selectFileDown.do?n=3&amp;mode=1'],
    ],
  });
  const gh = await startAdapter(t, 'GH', createGhHandler({ posts: [post] }));
  await gh.collect();
  const record = gh.getRecord('901');
  assertFields(record.unitTypes[0], {
    siteName: '새빛 경기행복주택',
    areaM2: 36.9,
    applicantGroups: ['YOUTH', 'NEWLYWED'],
    amounts: [{ depositKrw: 54_000_000, monthlyRentKrw: 210_000, basis: 'EXACT' }],
  });
  const [online, inPerson] = record.applicationMethods;
  assertFields(online, { kind: 'ONLINE', url: 'https://apply.gh.or.kr', endDate: '2027-01-20', endTime: '18:00' });
  assertFields(inPerson, { address: '경기도 용인시 접수로 1', restriction: '만 65세 이상 고령자', endTime: '16:00' });
  assert.equal(record.applicationWindows.find(({ id }) => id === 'on-site').isRestricted, true);
  assertFields(record, {
    moveInMonth: '2027-05',
    leaseTerms: ['임대 기간: 2년(최장 10년)'],
    attachments: [
      { kind: 'NOTICE', name: '모집공고.pdf', url: 'https://gh.example/selectFileDown.do?n=3&mode=1' },
      { kind: 'OTHER', name: '모집 포스터.pdf', url: 'https://apply.gh.or.kr/sr/sr7150/selectFileDown.do?n=1' },
    ],
  });
});

test('a detail that was stored without files, offices and months still parses', () => {
  const complex = { name: '새빛', address: '', area: '16.4 ~ 36.9', units: '18', unitTypes: [], scheduleLines: [] };
  const content = { complexes: [complex], phones: [], guidance: '', remarks: '' };
  const { record } = parseGhPayload({ row: createPost(), detail: { content, listDeadline: '2027-01-20' } });
  assertFields(record, { applyEnd: '2027-01-20', attachments: [], applicationMethods: [], moveInMonth: null });
  assertFields(record.unitTypes[0], { siteName: '새빛', name: null, areaM2: 16.4, areaMaxM2: 36.9, units: 18 });
});

test('an earlier in-person period in prose is a window of its own', () => {
  const guidance = [
    '■ 접수기간 : 2027.01.18. 10:00 ~ 2027.01.20. 17:00',
    '■ 현장접수 기간 : 2027.01.18. 10:00~16:00',
    '※ 인터넷 접수가 원칙이며, 고령자에 한하여 현장접수를 받습니다.',
  ].join('\n');
  const { record } = parseGhPayload({
    row: createPost(),
    detail: { content: { guidance }, listDeadline: '2027-01-20' },
  });
  assert.deepEqual(
    record.applicationWindows.map(({ id, endDate, endTime, isRestricted }) => [id, endDate, endTime, isRestricted]),
    [
      ['on-site', '2027-01-18', '16:00', true],
      ['online', '2027-01-20', '17:00', undefined],
    ],
  );
});

test('a window that closed before a correction was posted stays, and a mistyped year in the list is ignored', () => {
  const guidance = '□ 접수기간\n○ 1순위 : 27.01.18.(월)\n○ 2순위 : 27.01.20.(수)';
  const row = createPost({ title: '[정정공고] 청년 매입임대 모집', postedAt: '2027-01-19', closingDate: '2026-01-20' });
  const { record } = parseGhPayload({ row, detail: { content: { guidance }, listDeadline: '2027-01-20' } });
  assert.deepEqual(
    record.applicationWindows.map(({ endDate }) => endDate),
    ['2027-01-18', '2027-01-20'],
  );
  assert.equal(record.applyEnd, '2027-01-20');
});
