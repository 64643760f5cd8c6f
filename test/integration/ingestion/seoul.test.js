import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRentalProgram } from '@munpae/domain';
import { loadConfig } from '../../../server/src/config.js';
import { renderBody } from '../../../server/src/ingestion/parsing/posts/fixtures.js';
import { createRow } from '../../../server/src/ingestion/sources/seoulYouth/fixtures.js';
import { createLines, createPost } from '../../../server/src/ingestion/sources/sh/fixtures.js';
import { assertNotices, readFindings, readNotices, readStatus, setUpIngestion } from './harness.js';

const setUpSeoul = (context, state) =>
  setUpIngestion(context, {
    ...state,
    optionalSources: [state.shPosts && 'SH', state.seoulYouthRows && 'SEOUL_YOUTH'].filter(Boolean),
  });

test('a source that is off gets no request and no status', async (context) => {
  const { ingest, requests } = await setUpIngestion(context, {
    shPosts: [createPost()],
    seoulYouthRows: [createRow()],
  });
  await ingest();
  assert.deepEqual(
    requests.filter(({ path }) => /^\/(app|youth|robots)/.test(path)),
    [],
  );
  const { SH, SEOUL_YOUTH } = await readStatus();
  assert.deepEqual([SH, SEOUL_YOUTH], [undefined, undefined]);
});

test('the notices of a source that is turned off keep their reminders, say so, and can be hidden together', async (context) => {
  const shPosts = [createPost(), createPost({ seq: '800', title: '솔내 국민임대 입주자 모집공고', lines: [] })];
  const { ingest, env, addReminder, runScript } = await setUpSeoul(context, { shPosts, seoulYouthRows: [createRow()] });
  await ingest();
  const { readReminders, receivePushKinds } = await addReminder('SH:900');
  await ingest({ config: loadConfig({ ...env, OPTIONAL_SOURCES: 'SEOUL_YOUTH' }) });
  assert.match((await readNotices())['SH:900'].cautions[0], /더 이상 반영되지 않아요/);
  assert.deepEqual(
    [await readFindings(), await receivePushKinds(), (await readReminders())[0].state],
    [['SH:900 SOURCE_OFF'], [], 'SCHEDULED'],
  );

  await runScript('notice', 'hide', '--source', 'SH', '--reason', '게시 중단 요청');
  await assertNotices({ 'SH:900': { isHidden: true }, 'SEOUL_YOUTH:7001': { withdrawn: false } });
  await runScript('notice', 'unhide', '--source', 'SH');
  await ingest();
  await assertNotices({ 'SH:900': { withdrawn: false, cautions: [] }, 'SEOUL_YOUTH:7001': {} });
});

for (const marker of ['(수정) ', '[정정] ', '']) {
  test(`a post replaced by "${marker}<title>" under a new seq moves its notice and its reminders`, async (context) => {
    const { ingest, state, addReminder } = await setUpSeoul(context, { shPosts: [createPost()] });
    await ingest();
    const { receivePushKinds } = await addReminder('SH:900');
    state.shPosts = [createPost({ seq: '950', title: marker + createPost().title, lines: createLines('1. 19.(화)') })];
    await ingest();
    await assertNotices({ 'SH:900': { sourceId: '950', applyEnd: '2027-01-19', isCorrected: true } });
    assert.match((await readNotices())['SH:900'].originalUrl, /seq=950$/);
    assert.deepEqual(await receivePushKinds(), ['DEADLINE_CHANGED']);
  });
}

test('equal titles of different days are two notices, and only a cancellation withdraws one', async (context) => {
  const earlierPost = createPost({
    seq: '800',
    postedAt: '2026-12-21',
    lines: ['- 접수기간: 2026. 12. 21. ~ 12. 27.'],
  });
  const { ingest, state } = await setUpSeoul(context, { shPosts: [createPost(), earlierPost] });
  await ingest();
  state.shPosts = [
    createPost({ seq: '950', title: `[취소공고] ${createPost().title}`, postedAt: '2027-01-07', lines: [] }),
  ];
  await ingest();
  await assertNotices({ 'SH:800': { withdrawn: false }, 'SH:900': { withdrawn: true } });
});

test('a recruitment without a readable period is not published, and the operator is told', async (context) => {
  const { ingest } = await setUpSeoul(context, { shPosts: [createPost({ lines: ['일정은 공고문을 확인하세요.'] })] });
  assert.equal((await ingest()).sources.SH.error, null);
  assert.deepEqual([await readNotices(), await readFindings()], [{}, ['SH:900 NO_DEADLINE']]);
});

test("the city's stale copy of an SH notice becomes one notice with SH's post, which wins", async (context) => {
  const content = renderBody([
    '■ 공급호수 : 581세대',
    '■ 청약 접수일: 2027. 01. 18.(월) 10:00 ~ 2027. 01. 22.(금) 17:00',
  ]);
  const copy = createRow({
    nttSj: '[공공임대] 2027년 1차 청년안심주택 모집공고',
    optn1: '2027-01-04',
    optn2: '1',
    content,
  });
  const { ingest, state } = await setUpSeoul(context, { shPosts: [], seoulYouthRows: [copy] });
  await ingest();
  await assertNotices({ 'SEOUL_YOUTH:7001': { issuer: 'SH', applyEnd: '2027-01-22' } });
  state.shPosts = [createPost({ title: '2027년 1차 청년안심주택(공공임대) 입주자 모집공고(정정)' })];
  await ingest();
  await assertNotices({ 'SEOUL_YOUTH:7001': { source: 'SH', applyEnd: '2027-01-20', units: 1150, cautions: [] } });
});

test('a private house is located, and its closing at 24:00 is also a caution for the first app release', async (context) => {
  const { ingest, addReminder } = await setUpSeoul(context, { seoulYouthRows: [createRow()] });
  await ingest();
  const notice = (await readNotices())['SEOUL_YOUTH:7001'];
  assert.deepEqual(
    [getRentalProgram(notice), notice.sites[0].district, notice.applyEnd, notice.applyEndTime],
    ['YOUTH_SAFE', '관악구', '2027-01-11', '24:00'],
  );
  assert.ok(notice.lat > 37 && notice.applicantGroups.includes('YOUTH'));
  assert.match(notice.cautions.join(), /24:00/);
  const [reminder] = await (await addReminder(notice.id)).readReminders();
  assert.equal(reminder.deadlineDate, '2027-01-11');
});

test('a house that repeats its title during its unclosed round gives a finding', async (context) => {
  const content = renderBody(['■청약신청 : ‘27. 01. 09. (토) 09:00 ~ 23:00']);
  const { ingest } = await setUpSeoul(context, {
    seoulYouthRows: [createRow({ boardId: 7002, content }), createRow()],
  });
  await ingest();
  assert.match((await readNotices())['SEOUL_YOUTH:7001'].cautions[0], /^비슷한 새 공고\(2027년 1월 9일/);
  assert.deepEqual(await readFindings(), ['SEOUL_YOUTH:7001 UNCERTAIN_REVISION']);
});
