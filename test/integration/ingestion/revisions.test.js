import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields } from '../../../server/src/ingestion/sources/fixtures.js';
import { createComplex, createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import * as lh from '../../../server/src/ingestion/sources/lh/fixtures.js';
import { assertNotices, readFindings, readNotices, setUpIngestion } from './harness.js';
import { createLhRevision, createLhRow, createMyhomeRow } from './providers.js';

const TITLE = createLhRow(1).PAN_NM;

/** Returns an `intercept` that gives every LH notice the schedule of `createRentalSchedule(overrides)`. */
const serveLhSchedule = (overrides) => (source, request) =>
  source === 'LH' &&
  lh.getDatasetName(request) === 'detail' &&
  lh.createReply(request.query, {
    ...lh.RENTAL_DETAIL,
    dsSplScdl: overrides ? [lh.createRentalSchedule(overrides)] : [],
  });

const createGhPost = (pbancNo, title, day, overrides) =>
  createPost({
    pbancNo: String(pbancNo),
    title,
    closingDate: `2027-01-${day}`,
    complexes: [createComplex({ schedule: { 온라인접수기간: `2027.01.11 10:00 ~ 2027.01.${day} 17:00` } })],
    ...overrides,
  });

/** Ingests `state`, and sets a reminder on `noticeId`. */
async function setUpReminder(context, state, noticeId = 'LH:1') {
  const ingestion = await setUpIngestion(context, state);
  await ingestion.ingest();
  return { ...ingestion, ...(await ingestion.addReminder(noticeId)) };
}

const readCautions = async (id) => (await readNotices())[id].cautions.join('\n');

describe('titles', () => {
  for (const [id, listName, createRow] of [
    ['LH:1', 'lhRows', (number, title, day) => createLhRow(number, { PAN_NM: title, CLSG_DT: `2027.01.${day}` })],
    [
      'GH:1',
      'ghPosts',
      (number, title, day) => createGhPost(number, title, day, { postedAt: `2027-01-0${3 + number}` }),
    ],
  ]) {
    for (const title of [`[정정공고]${TITLE}(접수기간 변경)`, `[정정공고]${TITLE} 정정공고`]) {
      test(`${title} moves the deadline and the reminders of ${id}`, async (context) => {
        const { ingest, state, readReminders, receivePushKinds } = await setUpReminder(
          context,
          { [listName]: [createRow(1, TITLE, 20)] },
          id,
        );
        state[listName].unshift(createRow(2, title, 13));
        await ingest();
        await assertNotices({ [id]: { title: TITLE, applyEnd: '2027-01-13', isCorrected: true } });
        assertFields((await readReminders())[0], { fireAt: '2027-01-12T00:00:00.000Z', state: 'SCHEDULED' });
        assert.deepEqual(await receivePushKinds(), ['DEADLINE_CHANGED']);
      });
    }

    test(`an unbracketed 취소공고 withdraws ${id}`, async (context) => {
      const { ingest, state, receivePushKinds } = await setUpReminder(
        context,
        { [listName]: [createRow(1, TITLE, 20)] },
        id,
      );
      state[listName].unshift(createRow(2, `${TITLE} 취소공고`, 20));
      await ingest();
      await assertNotices({ [id]: { title: TITLE, withdrawn: true } });
      assert.deepEqual(await receivePushKinds(), ['WITHDRAWN']);
    });
  }

  test('corrections that insert a unit count or fix a typo are one notice, and sibling blocks stay two', async (context) => {
    const { ingest, state } = await setUpIngestion(context, { lhRows: [] });
    for (const [index, title] of [
      '물금2 천년나무(17형) 행복주택 선착순 동호지정 모집',
      '[정정공고]물금2 천년나무(17형) 행복주택 잔여물량(49호) 선찬순 동호지정 모집',
      '[정정공고]물금2 천년나무(17형) 행복주택 잔여물량(49호) 선착순 동호지정 모집',
      '사송 A-1블록 행복주택 모집',
      '[정정공고]사송 A-14블록 행복주택 모집',
    ].entries()) {
      const PAN_DT = title.includes('블록') ? '20270105' : '20270104';
      state.lhRows.unshift(createLhRow(index + 1, { PAN_NM: title, PAN_DT, CLSG_DT: `2027.01.2${index}` }));
      await ingest();
    }
    await assertNotices({
      'LH:1': { aliases: ['LH:1', 'LH:2', 'LH:3'], applyEnd: '2027-01-22' },
      'LH:4': { applyEnd: '2027-01-23' },
      'LH:5': { applyEnd: '2027-01-24' },
    });
    assert.deepEqual(await readFindings(), []);
  });
});

describe('two notices with one title', () => {
  test('a correction that fits both puts a caution on each, and a finding until they close', async (context) => {
    const lhRows = [createLhRow(1), createLhRow(2), createLhRevision(3, '[정정공고]', { CLSG_DT: '2027.01.19' })];
    const { ingest, clock } = await setUpIngestion(context, { lhRows });
    await ingest();
    for (const id of ['LH:1', 'LH:2'])
      assert.match(await readCautions(id), /정정공고\(2027년 1월 19일 화요일 마감\)가 있어요/);
    assert.match(await readCautions('LH:3'), /이전 공고를 대신하는/);
    assert.deepEqual(await readFindings(), ['LH:1 UNCERTAIN_REVISION', 'LH:2 UNCERTAIN_REVISION']);

    clock.time = Date.parse('2027-01-21T10:00:00+09:00');
    assert.equal((await ingest()).publishedCount, 0);
    assert.deepEqual(await readFindings(), []);
  });

  test('two cancellations that fit both put a caution on each', async (context) => {
    const lhRows = [
      createLhRow(1),
      createLhRow(2),
      createLhRevision(3, '[취소공고]'),
      createLhRevision(4, '[취소공고]'),
    ];
    await (await setUpIngestion(context, { lhRows })).ingest();
    for (const id of ['LH:1', 'LH:2']) assert.equal((await readCautions(id)).match(/취소공고가 있어요/g).length, 1);
    assert.deepEqual(new Set(await readFindings()), new Set(['LH:1 UNCERTAIN_REVISION', 'LH:2 UNCERTAIN_REVISION']));
  });

  test('a correction that only its deadline assigns to one leaves a caution on the other', async (context) => {
    const lhRows = [createLhRow(1, { CLSG_DT: '2027.01.27' }), createLhRow(2), createLhRevision(3, '[정정공고]')];
    await (await setUpIngestion(context, { lhRows })).ingest();
    await assertNotices({ 'LH:1': {}, 'LH:3': { aliases: ['LH:2', 'LH:3'] } });
    assert.match(await readCautions('LH:1'), /2027년 1월 20일 수요일 마감/);
    assert.deepEqual(await readFindings(), ['LH:1 UNCERTAIN_REVISION']);
  });
});

for (const [name, overrides] of [
  ['a rewritten title at the same site', { PAN_NM: '[정정공고]영통구 지역 행복주택 모집' }],
  ['another announcement date', { PAN_DT: '20270106' }],
]) {
  test(`a correction with ${name} stays apart, with a caution and a finding`, async (context) => {
    const lhRows = [createLhRow(1), createLhRevision(2, '[정정공고]', { CLSG_DT: '2027.01.19', ...overrides })];
    await (await setUpIngestion(context, { lhRows })).ingest();
    await assertNotices({ 'LH:1': { applyEnd: '2027-01-20' }, 'LH:2': { applyEnd: '2027-01-19' } });
    assert.match(await readCautions('LH:1'), /1월 19일 화요일 마감/);
    assert.deepEqual(await readFindings(), ['LH:1 UNCERTAIN_REVISION']);
  });
}

describe('postponement', () => {
  test("a reissue stays apart, and the postponed notice's caution names its deadline", async (context) => {
    const lhRows = [
      createLhRow(1),
      createLhRevision(2, '[정정공고]', { CLSG_DT: '2099.12.31' }),
      createLhRow(3, { PAN_DT: '20270107', CLSG_DT: '2027.01.27' }),
    ];
    await (await setUpIngestion(context, { lhRows })).ingest();
    await assertNotices({ 'LH:2': { isPostponed: true }, 'LH:3': { applyEnd: '2027-01-27' } });
    assert.match(await readCautions('LH:2'), /새 공고\(2027년 1월 27일/);
    assert.deepEqual(await readFindings(), ['LH:2 UNCERTAIN_REVISION']);
  });

  for (const [name, setDeadline] of [
    ['corrections', (rows, CLSG_DT) => rows.push(createLhRevision(rows.length + 1, '[정정공고]', { CLSG_DT }))],
    ['edits in place', (rows, CLSG_DT) => Object.assign(rows[0], { CLSG_DT })],
  ]) {
    test(`through ${name} is announced once, and a new date resumes the reminders`, async (context) => {
      const state = { lhRows: [createLhRow(1)], myhomeRows: [createMyhomeRow(1, 1, { endDe: '20271231' })] };
      const { ingest, readReminders, receivePushKinds } = await setUpReminder(context, state);
      setDeadline(state.lhRows, '2099.12.31');
      assert.equal((await ingest()).sources.LH.error, null);
      await assertNotices({ 'LH:1': { isPostponed: true, applyEnd: '2027-01-20', withdrawn: false } });
      assert.match(await readCautions('LH:1'), /^접수가 연기됐고/);
      assert.equal((await readReminders())[0].state, 'CANCELLED');
      assert.deepEqual(await receivePushKinds(), ['POSTPONED']);
      assert.equal((await ingest()).publishedCount, 0);

      setDeadline(state.lhRows, '2027.01.27');
      await ingest();
      await assertNotices({ 'LH:1': { isPostponed: null, applyEnd: '2027-01-27' } });
      assert.doesNotMatch(await readCautions('LH:1'), /연기/);
      assertFields((await readReminders())[0], { deadlineDate: '2027-01-27', state: 'SCHEDULED' });
      assert.deepEqual(await receivePushKinds(), ['RESCHEDULED']);
    });
  }

  test('a correction without any date keeps the earlier ones, with a caution and a finding', async (context) => {
    const correction = createPost({ pbancNo: '2', title: `[정정공고]${TITLE}`, closingDate: '-', complexes: null });
    await (await setUpIngestion(context, { ghPosts: [correction, createGhPost(1, TITLE, 20)] })).ingest();
    await assertNotices({ 'GH:2': { applyEnd: '2027-01-20', isPostponed: null } });
    assert.match(await readCautions('GH:2'), /정정 전 날짜로 안내해요/);
    assert.deepEqual(await readFindings(), ['GH:2 UNDATED_REVISION']);
  });
});

describe('dates', () => {
  for (const [name, schedule] of [
    ['the detail is right', {}],
    ['there is no schedule', null],
  ]) {
    test(`a mistyped year in the list changes no deadline when ${name}`, async (context) => {
      const state = { lhRows: [createLhRow(1)], intercept: serveLhSchedule(schedule) };
      const { ingest, readReminders, receivePushKinds } = await setUpReminder(context, state);
      for (const year of [2026, 2027]) {
        state.lhRows[0].CLSG_DT = `${year}.01.20`;
        await ingest();
        await assertNotices({ 'LH:1': { applyEnd: '2027-01-20', dateChanges: null } });
        assert.equal((await readReminders())[0].state, 'SCHEDULED');
        assert.deepEqual(await receivePushKinds(), []);
      }
    });
  }

  test('a new record whose only deadline precedes its posting date is named, not published as closed', async (context) => {
    const myhomeRows = [createMyhomeRow(1, 1, { beginDe: '20260118', endDe: '20260120' })];
    await (await setUpIngestion(context, { myhomeRows })).ingest();
    await assertNotices({});
    assert.deepEqual(await readFindings(), ['MYHOME:rental-1 NO_DEADLINE']);
  });

  test('a published notice that loses every plausible deadline keeps it, with a caution', async (context) => {
    const { ingest, state } = await setUpIngestion(context, { myhomeRows: [createMyhomeRow(1, 1)] });
    await ingest();
    state.myhomeRows[0].rcritPblancDe = '20280104';
    assert.deepEqual([(await ingest()).publishedCount, (await ingest()).publishedCount], [1, 0]);
    await assertNotices({ 'MYHOME:rental-1': { applyEnd: '2027-01-20', postedAt: '2027-01-04' } });
    assert.match(await readCautions('MYHOME:rental-1'), /마감일을 다시 확인하지 못했어요/);
    assert.deepEqual(await readFindings(), ['MYHOME:rental-1 NO_DEADLINE']);
  });

  test('an hour without 오전 or 오후 gives no closing time', async (context) => {
    const intercept = serveLhSchedule({ ACP_DTTM: '2027.01.18 10시 ~ 01.20 5시' });
    await (await setUpIngestion(context, { lhRows: [createLhRow(1)], intercept })).ingest();
    await assertNotices({ 'LH:1': { applyStart: '2027-01-18', applyEnd: '2027-01-20', applyEndTime: null } });
  });

  test("a portal's end date that equals the winners' date gets a caution", async (context) => {
    const dates = { rcritPblancDe: '20261130', beginDe: '20261130', endDe: '20270331', przwnerPresnatnDe: '20270331' };
    await (await setUpIngestion(context, { myhomeRows: [createMyhomeRow(1, 1, dates)] })).ingest();
    assert.match(await readCautions('MYHOME:rental-1'), /발표일.*확인해 주세요/);
  });
});

test('supply to companies is left out, and withdrawn if an earlier parser published it', async (context) => {
  const title = '파주시 중소기업체 기관공급(행복주택)';
  const { pool, ingest, state } = await setUpIngestion(context, {
    lhRows: [createLhRow(1), createLhRow(2, { PAN_NM: title })],
  });
  await ingest();
  await assertNotices({ 'LH:1': { withdrawn: false } });

  state.lhRows[0].PAN_NM = title;
  await pool.query('UPDATE source_records SET payload = replace(payload::text, $1, $2)::json', [TITLE, title]);
  await ingest();
  await assertNotices({ 'LH:1': { withdrawn: true } });
  assert.deepEqual([(await ingest()).publishedCount, await readFindings()], [0, []]);
});

for (const suffix of [' 잠정 연기 공고', '(입주자격 변경)', ' 접수 일시 중단']) {
  test(`a post that adds "${suffix}" to an unclosed notice's title gives a caution and a finding`, async (context) => {
    const { ingest, state } = await setUpIngestion(context, { lhRows: [createLhRow(1)] });
    await ingest();
    state.lhRows.push(createLhRow(2, { PAN_NM: createLhRow(1).PAN_NM + suffix, PAN_DT: '20270106' }));
    await ingest();
    assert.match((await readNotices())['LH:1'].cautions[0], /^비슷한 새 공고/);
    assert.deepEqual(await readFindings(), ['LH:1 UNCERTAIN_REVISION']);
  });
}
