import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { assertFields } from '../../../server/src/ingestion/sources/fixtures.js';
import { createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import { SALE_TYPE } from '../../../server/src/ingestion/sources/lh/fixtures.js';
import * as operator from '../../../server/src/operations/noticeCorrections.js';
import { assertNotices, readFindings, readNotices } from './harness.js';
import { REASON, setUpNotices } from './operatorHarness.js';
import { createLhRevision, createLhRow, createMyhomeRow } from './providers.js';

const createUndatedPost = () => createPost({ closingDate: '-', complexes: null });

describe('fields', () => {
  test('a deadline moves the reminders, survives ingestion and is reported when the source changes it', async (context) => {
    const ingestion = await setUpNotices(context);
    const { ingest, state, setFields } = ingestion;
    const { readReminders, receivePushKinds } = await ingestion.addReminder('LH:1');

    await setFields('LH:1', 'applyEnd=2027-01-19');
    await assertNotices({ 'LH:1': { applyEnd: '2027-01-19', applyEndTime: null, correctedAt: '2027-01-07' } });
    assert.equal((await readReminders())[0].fireAt, '2027-01-18T00:00:00.000Z');
    assert.deepEqual(await receivePushKinds(), ['DEADLINE_CHANGED']);
    assert.deepEqual([(await ingest()).publishedCount, await readFindings()], [0, []]);

    state.lhRows.push(createLhRevision(2, '[정정공고]', { CLSG_DT: '2027.01.27' }));
    await ingest();
    const { applyEnd, cautions } = (await readNotices())['LH:1'];
    assert.deepEqual([applyEnd, await readFindings()], ['2027-01-19', ['LH:1 SOURCE_CHANGED']]);
    assert.match(cautions[0], /2027년 1월 27일 수요일로 바뀌었어요/);

    await setFields('LH:2', 'applyEnd=2027-01-19');
    assert.deepEqual(await readFindings(), []);
    await operator.unsetFields(ingestion, 'LH:2', ['applyEnd']);
    await assertNotices({ 'LH:1': { applyEnd: '2027-01-27', applyEndTime: '16:00' } });
    assert.deepEqual(await receivePushKinds(), ['DEADLINE_CHANGED']);
  });

  test("the last window follows the deadline, and another window's correction moves its own reminders", async (context) => {
    const { setFields, addReminder } = await setUpNotices(context, { lhRows: [createLhRow(1, SALE_TYPE)] });
    const [special, general] = [await addReminder('LH:1', 'special'), await addReminder('LH:1', 'general')];
    await setFields('LH:1', 'applyEnd=2027-01-22', 'applyEndTime=16:00');
    assert.deepEqual([await special.receivePushKinds(), await general.receivePushKinds()], [[], ['DEADLINE_CHANGED']]);

    await setFields('LH:1', 'applicationWindows.special.endDate=2027-01-19');
    assert.deepEqual([await special.receivePushKinds(), await general.receivePushKinds()], [['DEADLINE_CHANGED'], []]);
    assert.deepEqual(
      (await readNotices())['LH:1'].applicationWindows.map(({ endDate, endTime }) => [endDate, endTime]),
      [
        ['2027-01-19', undefined],
        ['2027-01-22', '16:00'],
      ],
    );
  });

  test('a site moves the pin and the regions; groups and empty values are set too', async (context) => {
    const { setFields } = await setUpNotices(context);
    await setFields(
      'LH:1',
      'sites=부산광역시 해운대구 새빛로 1',
      'applicantGroups=YOUTH, ELDERLY',
      'winnersAt=none',
      'units=12',
    );
    await assertNotices({
      'LH:1': {
        regionCode: '26',
        regionCodes: ['26'],
        address: '부산광역시 해운대구 새빛로 1',
        applicantGroups: ['YOUTH', 'ELDERLY'],
        winnersAt: null,
        units: 12,
      },
    });
    const notice = (await readNotices())['LH:1'];
    assert.deepEqual([notice.sites[0].district, Math.round(notice.lat), Math.round(notice.lng)], ['해운대구', 35, 129]);
  });

  test('an unpublished record is published with its deadline, which cannot then be removed', async (context) => {
    const ingestion = await setUpNotices(context, { ghPosts: [createUndatedPost()] });
    await assert.rejects(ingestion.setFields('GH:901', 'applyStart=2027-01-11'), /NO_DEADLINE/);
    await ingestion.setFields('GH:901', 'applyStart=2027-01-11', 'applyEnd=2027-01-15', 'applyEndTime=17:00');
    await ingestion.ingest();
    await assertNotices({ 'GH:901': { applyStart: '2027-01-11', applyEndTime: '17:00', isCorrected: null } });
    assert.deepEqual(await readFindings(), []);
    await assert.rejects(operator.unsetFields(ingestion, 'GH:901', ['applyEnd']), /needs this correction/);
  });

  test('a deadline ends a postponement, but does not mask a later one', async (context) => {
    const { ingest, state, setFields } = await setUpNotices(context);
    await setFields('LH:1', 'applyEnd=2027-01-19');
    state.lhRows.push(createLhRevision(2, '[정정공고]', { CLSG_DT: '2099.12.31' }));
    await ingest();
    await assertNotices({ 'LH:1': { isPostponed: true } });
    assert.deepEqual(await readFindings(), ['LH:1 SOURCE_CHANGED']);

    await setFields('LH:1', 'applyEnd=2027-01-29');
    const { isPostponed, applyEnd, cautions } = (await readNotices())['LH:1'];
    assert.deepEqual([isPostponed, applyEnd], [undefined, '2027-01-29']);
    assert.doesNotMatch(cautions.join(), /연기/);
  });

  test('a corrected time does not follow its date to another day', async (context) => {
    const ingestion = await setUpNotices(context);
    const { ingest, state, setFields } = ingestion;
    await setFields('LH:1', 'applyEnd=2027-01-27', 'applyEndTime=18:00');
    await setFields('LH:1', 'applyEnd=2027-01-27');
    await assertNotices({ 'LH:1': { applyEndTime: '18:00' } });
    await setFields('LH:1', 'applyEnd=2027-01-22');
    await assertNotices({ 'LH:1': { applyEndTime: null } });

    await setFields('LH:1', 'applyEndTime=18:00');
    await operator.unsetFields(ingestion, 'LH:1', ['applyEnd']);
    await assertNotices({ 'LH:1': { applyEnd: '2027-01-20', applyEndTime: '16:00' } });

    await setFields('LH:1', 'applyEndTime=18:00');
    state.lhRows[0].CLSG_DT = '2027.01.28';
    await ingest();
    await assertNotices({ 'LH:1': { applyEnd: '2027-01-28', applyEndTime: '16:00' } });
    assert.deepEqual(await readFindings(), ['LH:1 SOURCE_CHANGED']);
  });

  test("the operator's postponement ends with a new deadline from the source or the operator", async (context) => {
    const { ingest, state, setFields, addReminder } = await setUpNotices(context);
    const { receivePushKinds } = await addReminder('LH:1');
    await setFields('LH:1', 'isPostponed=true');
    await ingest();
    assert.deepEqual(await receivePushKinds(), ['POSTPONED']);
    state.lhRows.push(createLhRevision(2, '[정정공고]', { CLSG_DT: '2027.01.27' }));
    await ingest();
    assert.deepEqual([await receivePushKinds(), await readFindings()], [['RESCHEDULED'], ['LH:1 SOURCE_CHANGED']]);

    await setFields('LH:1', 'isPostponed=true');
    await assertNotices({ 'LH:1': { isPostponed: true } });
    await setFields('LH:1', 'applyEnd=2027-01-29');
    await assertNotices({ 'LH:1': { isPostponed: null, applyEnd: '2027-01-29' } });
  });

  test("the operator's withdrawal is reported when the source moves the deadline", async (context) => {
    const { ingest, state, setFields } = await setUpNotices(context);
    await setFields('LH:1', 'withdrawn=true');
    state.lhRows[0].CLSG_DT = '2027.01.28';
    await ingest();
    await assertNotices({ 'LH:1': { withdrawn: true } });
    assert.deepEqual(await readFindings(), ['LH:1 SOURCE_CHANGED']);
  });

  test('an invalid correction is refused with its reason, and changes nothing', async (context) => {
    const ingestion = await setUpNotices(context);
    const notices = await readNotices();
    for (const [assignment, message] of [
      ['applyEnd', /is not <field>=<value>/],
      ['deadline=2027-01-19', /deadline is not a correctable field.*applyEnd/],
      ['id=LH:2', /id is not a correctable field/],
      ['applyEnd=2027-02-30', /must be YYYY-MM-DD/],
      ['applyEnd=none', /must be YYYY-MM-DD/],
      ['applyEndTime=5시', /must be HH:mm/],
      ['applyEnd=2026-01-20', /is before postedAt, 2027-01-04/],
      ['applyEnd=2099-12-31', /isPostponed=true/],
      ['applyEnd=2027-01-13', /contradict[^]*applyStart="2027-01-18"/],
      ['winnersAt=2027-01-10', /contradict[^]*winnersAt/],
      ['applicationWindows.special.endDate=2027-01-19', /has no window special/],
      ['applicantGroups=YOUTH,CHILD', /"CHILD"/],
      ['sites=어딘가', /names no province or district/],
      ['units=0', /units=0 is invalid/],
      ['unitTypes=[{', /unitTypes=\[\{ is invalid/],
      ['originalUrl=javascript:alert(1)', /must be an http or https URL/],
    ]) {
      await assert.rejects(ingestion.setFields('LH:1', 'title=새 제목', assignment), { name: 'CommandError', message });
    }
    await assert.rejects(ingestion.setFields('LH:7', 'units=1'), /No notice or record has the id LH:7/);
    await assert.rejects(operator.unsetFields(ingestion, 'LH:1', ['title']), /LH:1 has no correction of title/);
    await ingestion.ingest();
    assert.deepEqual(await readNotices(), notices);
  });
});

describe('links', () => {
  test('a join resolves an uncertain revision, and unlink restores it', async (context) => {
    const ingestion = await setUpNotices(context, { lhRows: [createLhRow(1), createLhRow(2)] });
    const { readReminders, receivePushKinds } = await ingestion.addReminder('LH:2');
    const { cautions } = (await readNotices())['LH:1'];
    ingestion.state.lhRows.push(createLhRevision(3, '[정정공고]', { CLSG_DT: '2027.01.19' }));
    await ingestion.ingest();

    await operator.joinNotices(ingestion, ['LH:3', 'LH:2'], REASON);
    await ingestion.ingest();
    await assertNotices({ 'LH:1': { cautions }, 'LH:2': { applyEnd: '2027-01-19' }, 'LH:3': { mergedIntoId: 'LH:2' } });
    assert.deepEqual([await readFindings(), await receivePushKinds()], [[], ['DEADLINE_CHANGED']]);

    await operator.unlinkRecords(ingestion, ['LH:2', 'LH:3']);
    assert.equal((await readFindings()).length, 2);
    assertFields((await readReminders())[0], { noticeId: 'LH:2', deadlineDate: '2027-01-20' });
  });

  test('a separation outlasts ingestion, and a join replaces it', async (context) => {
    const ingestion = await setUpNotices(context, { lhRows: [createLhRow(1)], myhomeRows: [createMyhomeRow(1, 1)] });
    const aliases = ['LH:1', 'MYHOME:rental-1'];
    await operator.separateRecords(ingestion, aliases, REASON);
    await ingestion.ingest();
    await assertNotices({ 'LH:1': { aliases: ['LH:1'] }, 'MYHOME:rental-1': { mergedIntoId: null } });

    await operator.joinNotices(ingestion, aliases, REASON);
    await assertNotices({ 'LH:1': { aliases }, 'MYHOME:rental-1': { mergedIntoId: 'LH:1' } });
  });

  test('a link that cannot take effect is refused', async (context) => {
    const ingestion = await setUpNotices(context, { lhRows: [1, 2, 3].map((panId) => createLhRow(panId)) });
    await operator.joinNotices(ingestion, ['LH:1', 'LH:2'], REASON);
    await operator.joinNotices(ingestion, ['LH:2', 'LH:3'], REASON);
    await assert.rejects(operator.separateRecords(ingestion, ['LH:1', 'LH:3'], REASON), /Earlier joins connect/);
    await assert.rejects(operator.joinNotices(ingestion, ['LH:1', 'LH:1'], REASON), /Both ids name the record LH:1/);
    await assert.rejects(operator.unlinkRecords(ingestion, ['LH:1', 'LH:3']), /neither joined nor separated/);
  });
});

test('the commands find, correct, show and list a notice', async (context) => {
  const { runScript } = await setUpNotices(context, { lhRows: [createLhRow(1)], myhomeRows: [createMyhomeRow(1, 1)] });
  const runNotice = (commandLine) => runScript('notice', ...commandLine.split(' '));
  const correction = await runNotice('set MYHOME:rental-1 applyEndTime=15:00 --reason 전화확인');
  assert.match(correction.output, /LH:1 +2027-01-04 +2027-01-20 15:00 +published/);

  const results = await Promise.all(
    ['find 새빛마을 행복', 'show LH:1', 'list', 'set --help', 'show LH:9', 'set LH:1 units=1'].map(runNotice),
  );
  const [found, shown, listed, help, unknownId, withoutReason] = results.map(({ output }) => output);
  assert.deepEqual(
    results.map(({ exitCode }) => exitCode),
    [0, 0, 0, 0, 1, 2],
  );
  assert.match(found, /LH:1 .* 수원 새빛마을 행복주택 입주자 모집\n$/);
  for (const pattern of [
    /applyEnd +LH:1 +2027-01-20/,
    /applyEndTime +operator +15:00/,
    /depositMinKrw +MYHOME:rental-1/,
  ]) {
    assert.match(shown, pattern);
  }
  assert.match(listed, /LH:1 .* applyEndTime +15:00 +2027-01-20 16:00 +전화확인/);
  assert.match(help, /applicantGroups=YOUTH,NEWLYWED/);
  assert.match(unknownId, /^No notice or record has the id LH:9\..*\n$/);
  assert.match(withoutReason, /required option '--reason <text>'/);
});
