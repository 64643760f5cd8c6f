import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChangePost, createLines, createPost } from '../../../server/src/ingestion/sources/sh/fixtures.js';
import { assertNotices, readFindings, readNotices, setUpIngestion } from './harness.js';

const CANCELLATION = { title: '2027년 1차 행복주택 모집 취소 안내', lines: ['입주자 모집을 취소합니다.'] };
const SIBLINGS = ['Ⅰ', 'Ⅱ'].map((type, index) =>
  createPost({ seq: `90${index + 1}`, title: `2027년 신혼 매입임대주택${type} 입주자 모집공고` }),
);

/** Publishes SH:900 and `otherPosts`, and sets a reminder on SH:900. */
async function setUpBoard(context, otherPosts = []) {
  const ingestion = await setUpIngestion(context, { shPosts: [...otherPosts, createPost()], optionalSources: ['SH'] });
  await ingestion.ingest();
  async function ingestPosts(...posts) {
    ingestion.state.shPosts = posts;
    const { error, warnings } = (await ingestion.ingest()).sources.SH;
    assert.equal(error, null);
    return warnings.map(({ sourceId, code }) => `${sourceId} ${code}`);
  }
  return { ...ingestion, ...(await ingestion.addReminder('SH:900')), ingestPosts };
}

test('a separate post with a new period revises the notice and moves its reminders once', async (context) => {
  const { ingestPosts, readReminders, receivePushKinds } = await setUpBoard(context);
  assert.deepEqual(await ingestPosts(createChangePost(), createPost()), []);
  await ingestPosts(createChangePost(), createPost());
  await ingestPosts(createPost());
  await assertNotices({
    'SH:900': {
      title: createPost().title,
      postedAt: '2027-01-04',
      applyStart: '2027-01-25',
      applyEnd: '2027-01-27',
      applyEndTime: '16:00',
      winnersAt: null,
      units: 1150,
      contact: '1600-3456',
      correctedAt: '2027-01-07',
      cautions: [],
    },
  });
  assert.deepEqual(
    [await receivePushKinds(), (await readReminders())[0].deadlineDate, await readFindings()],
    [['DEADLINE_CHANGED'], '2027-01-27', []],
  );
});

test('an edit of the recruitment after its change post gives the deadline, with a caution', async (context) => {
  const { ingestPosts } = await setUpBoard(context);
  await ingestPosts(createChangePost(), createPost());
  await ingestPosts(createChangePost(), createPost({ lines: createChangePost().lines }));
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-27', cautions: [] } });
  const warnings = await ingestPosts(createChangePost(), createPost({ lines: createLines('1. 26.(화)') }));
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-26' } });
  assert.ok((await readNotices())['SH:900'].cautions[0].includes(createChangePost().title));
  assert.deepEqual(warnings, ['950 UNREAD_POST']);
  await ingestPosts(createPost({ lines: createLines('1. 22.(금)') }));
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-22' } });
});

test('a separate cancellation withdraws a recruitment whose post was removed', async (context) => {
  const { ingestPosts, receivePushKinds } = await setUpBoard(context);
  await ingestPosts(createChangePost(CANCELLATION));
  await assertNotices({ 'SH:900': { withdrawn: true, title: createPost().title, applyEnd: '2027-01-20' } });
  assert.deepEqual(await receivePushKinds(), ['WITHDRAWN']);
});

test('the operator undoes an applied post with `separate`, which publishes no second notice', async (context) => {
  const { ingestPosts, runScript } = await setUpBoard(context);
  await ingestPosts(createChangePost(), createPost());
  const { exitCode, output } = await runScript('notice', 'separate', 'SH:900', 'SH:950', '--reason', '다른 공고');
  assert.equal(exitCode, 0, output);
  await ingestPosts(createChangePost(), createPost());
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-20', cautions: [] } });
});

test('an unreadable change keeps the dates, and both the card and `status` name the post', async (context) => {
  const { ingestPosts, runScript, receivePushKinds } = await setUpBoard(context);
  const post = createChangePost({ lines: ['변경된 일정은 첨부파일을 확인하세요.'] });
  await ingestPosts(post, createPost());
  await assertNotices({ 'SH:900': { sourceId: '900', applyEnd: '2027-01-20', winnersAt: '2027-05-14' } });
  assert.ok((await readNotices())['SH:900'].cautions[0].includes(post.title));
  assert.deepEqual([await readFindings(), await receivePushKinds()], [['SH:900 UNCERTAIN_REVISION'], []]);
  assert.match((await runScript('status')).output, /SH:950: UNREAD_POST: .*일정 변경 공고 .*seq=950/);

  await runScript('notice', 'set', 'SH:900', 'applyStart=2027-01-25', 'applyEnd=2027-01-27', '--reason', '첨부파일');
  await runScript('notice', 'separate', 'SH:900', 'SH:950', '--reason', '직접 반영');
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-27', cautions: [] } });
  assert.deepEqual(await readFindings(), []);
});

test('a cancellation that fits two notices cautions both until the operator joins it to one', async (context) => {
  const { ingestPosts, runScript } = await setUpBoard(context, SIBLINGS);
  const post = createChangePost({ ...CANCELLATION, title: '2027년 신혼 매입임대주택 모집 취소 안내' });
  await ingestPosts(post, ...SIBLINGS, createPost());
  const { cautions } = (await readNotices())['SH:901'];
  assert.ok(cautions[0].includes(post.title));
  await assertNotices({
    'SH:900': { withdrawn: false, cautions: [] },
    'SH:901': { withdrawn: false },
    'SH:902': { withdrawn: false, cautions },
  });

  await runScript('notice', 'join', 'SH:902', 'SH:950', '--reason', '전화로 확인');
  await assertNotices({ 'SH:900': {}, 'SH:901': { withdrawn: false, cautions: [] }, 'SH:902': { withdrawn: true } });
  assert.deepEqual(await readFindings(), []);
});

test("a cancellation of some units under the recruitment's title does not withdraw it", async (context) => {
  const { ingestPosts } = await setUpBoard(context);
  const post = createChangePost({ title: `${createPost().title} 3세대 취소 공고`, lines: [] });
  await ingestPosts(post, createPost());
  await assertNotices({ 'SH:900': { withdrawn: false } });
  assert.ok((await readNotices())['SH:900'].cautions[0].includes(post.title));
});

for (const seq of ['900', '950']) {
  test(`post ${seq}, which replaces the recruitment and adds only a cancellation marker, withdraws it`, async (context) => {
    const { ingestPosts } = await setUpBoard(context);
    await ingestPosts(createPost({ seq, title: `${createPost().title}(취소)` }));
    await assertNotices({ 'SH:900': { withdrawn: true } });
  });
}

test('a recruitment that is retitled as a change stays one notice', async (context) => {
  const { ingestPosts } = await setUpBoard(context);
  const { title, lines } = createChangePost();
  await ingestPosts(createPost({ title, lines: [] }));
  await assertNotices({ 'SH:900': { title: createPost().title, applyEnd: '2027-01-20' } });
  assert.ok((await readNotices())['SH:900'].cautions[0].includes(title));
  await ingestPosts(createPost({ title, lines }));
  await assertNotices({ 'SH:900': { applyEnd: '2027-01-27', withdrawn: false } });
  await ingestPosts(createPost({ ...CANCELLATION, lines: ['일부 단지의 모집을 취소합니다.'] }));
  await assertNotices({ 'SH:900': { withdrawn: false } });
  await ingestPosts(createPost(CANCELLATION));
  await assertNotices({ 'SH:900': { withdrawn: true } });
});
