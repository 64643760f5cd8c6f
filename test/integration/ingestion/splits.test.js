import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createComplex, createPost } from '../../../server/src/ingestion/sources/gh/fixtures.js';
import { assertNotices, setUpIngestion } from './harness.js';
import { createLhRow, createMyhomeRow } from './providers.js';

const OTHER_TITLE = '안산 솔내 행복주택 입주자 모집';

async function assertReminder({ readReminders }, noticeId, deadlineDate) {
  const reminders = (await readReminders()).filter(({ state }) => state === 'SCHEDULED');
  assert.deepEqual(
    reminders.map((reminder) => [reminder.noticeId, reminder.deadlineDate]),
    [[noticeId, deadlineDate]],
  );
}

for (const isPublishedApart of [true, false]) {
  const history = isPublishedApart ? 'were published apart' : 'share one id';
  test(`two issuers' notices that ${history} split when they diverge, and each user keeps their own`, async (context) => {
    const title = '가평 청년 행복주택 입주자 모집';
    const post = createPost({ title: isPublishedApart ? OTHER_TITLE : title, complexes: [createComplex()] });
    const countyRow = createMyhomeRow(1, 1, { pblancNm: title, suplyInsttNm: '가평군', url: '' });
    const { ingest, state, addReminder } = await setUpIngestion(context, { myhomeRows: [countyRow] });
    await ingest();
    const countyUser = await addReminder('MYHOME:rental-1');
    state.ghPosts = [post];
    await ingest();
    const ghUser = await addReminder(isPublishedApart ? 'GH:901' : 'MYHOME:rental-1');

    post.title = title;
    await ingest();
    await assertReminder(ghUser, 'MYHOME:rental-1', '2027-01-20');

    countyRow.endDe = '20270127';
    await ingest();
    await assertNotices({
      'MYHOME:rental-1': { issuer: '가평군', applyEnd: '2027-01-27', aliases: ['MYHOME:rental-1'] },
      'GH:901': { issuer: 'GH', applyEnd: '2027-01-20', mergedIntoId: null },
    });
    await assertReminder(countyUser, 'MYHOME:rental-1', '2027-01-27');
    await assertReminder(ghUser, 'GH:901', '2027-01-20');
    assert.deepEqual(await countyUser.receivePushKinds(), ['DEADLINE_CHANGED']);
    assert.deepEqual(await ghUser.receivePushKinds(), []);
  });

  test(`notices that ${history} split after one run with a wrong beforePblancId`, async (context) => {
    const { ingest, state, addReminder } = await setUpIngestion(context, {
      lhRows: [createLhRow(1)],
      myhomeRows: [createMyhomeRow(1, 1)],
    });
    await ingest();
    const firstUser = await addReminder('LH:1');
    const otherRow = createMyhomeRow(2, 2, { pblancNm: OTHER_TITLE, sttusNm: '정정공고', endDe: '20270127' });
    state.lhRows.push(createLhRow(2, { PAN_NM: `[정정공고]${OTHER_TITLE}`, CLSG_DT: '2027.01.27' }));
    state.myhomeRows.push(otherRow);
    if (!isPublishedApart) otherRow.beforePblancId = '1';
    await ingest();
    const secondUser = await addReminder(isPublishedApart ? 'LH:2' : 'LH:1');

    otherRow.beforePblancId = '1';
    await ingest();
    await assertReminder(secondUser, 'LH:1', '2027-01-27');

    otherRow.beforePblancId = '';
    await ingest();
    await assertNotices({
      'LH:1': { applyEnd: '2027-01-20', aliases: ['LH:1', 'MYHOME:rental-1'] },
      'LH:2': { applyEnd: '2027-01-27', aliases: ['LH:2', 'MYHOME:rental-2'], mergedIntoId: null },
    });
    await assertReminder(firstUser, 'LH:1', '2027-01-20');
    await assertReminder(secondUser, 'LH:2', '2027-01-27');
  });
}
