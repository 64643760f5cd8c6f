import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { renderTable } from '../../parsing/posts/fixtures.js';
import { startAdapter } from '../fixtures.js';
import { createChangePost, createPost, createShHandler, WAITING_ROOM_PAGE } from './fixtures.js';

const SUBJECT = '2027년 1차 행복주택';
const NEW_PERIOD = '2027. 1. 25.(월) 10:00 ~ 1. 27.(수) 16:00';
const OLD_PERIOD = '2027. 1. 18.(월) 10:00 ~ 1. 20.(수) 17:00';
const CANCELLATION_LINES = ['사정에 따라 입주자 모집을 취소합니다.'];

/** Describes what the stored post `seq` does: `IGNORED`, `RECRUITMENT`, or its effect and the aliases that it affects. */
function describeEffect(sh, seq = '950') {
  if (!sh.payloads.has(seq)) return 'IGNORED';
  const { changePost, linkedAliases, revisionKind, applyEnd } = sh.getRecord(seq);
  if (!changePost) return 'RECRUITMENT';
  if (linkedAliases.length === 0) return `CAUTION ${changePost.candidateAliases.toSorted()}`;
  return `${revisionKind === 'CANCELLATION' ? 'WITHDRAWN' : applyEnd} ${linkedAliases}`;
}

const startSh = (testContext, state) => startAdapter(testContext, 'SH', createShHandler(state));

function testEffect(name, overrides, expected, recruitments = [createPost()]) {
  test(`${name}: ${expected}`, async (t) => {
    const sh = await startSh(t, { posts: [createChangePost(overrides), ...recruitments] });
    assert.deepEqual([(await sh.collect()).error, describeEffect(sh)], [null, expected]);
  });
}

describe('a cancellation', () => {
  for (const [suffix, expected] of [
    ['입주자 모집공고(2027. 1. 4.) 취소 안내', 'WITHDRAWN SH:900'],
    ['입주자 모집 취소 공고', 'WITHDRAWN SH:900'],
    ['모집공고 철회 알림', 'WITHDRAWN SH:900'],
    ['입주자 모집공고 일부 취소 공고', 'CAUTION SH:900'],
    ['입주자 모집공고(일부 취소)', 'CAUTION SH:900'],
    ['솔내마을 모집 취소 안내', 'CAUTION SH:900'],
    ['우선공급 모집 취소 안내', 'CAUTION SH:900'],
    ['예비입주자 모집 취소 안내', 'CAUTION SH:900'],
    ['2순위 모집 취소 안내', 'CAUTION SH:900'],
    ['청약 취소 안내', 'CAUTION SH:900'],
    ['모집 취소 철회 안내', 'CAUTION SH:900'],
    ['모집 중단 안내', 'CAUTION SH:900'],
    ['당첨 취소 공고', 'IGNORED'],
    ['입주자 모집공고 계약 취소 안내', 'IGNORED'],
    ['청약 취소 방법 안내', 'IGNORED'],
    ['취소분 입주자 모집공고', 'RECRUITMENT'],
  ]) {
    testEffect(suffix, { title: `${SUBJECT} ${suffix}`, lines: CANCELLATION_LINES }, expected);
  }

  const title = `${SUBJECT} 모집 취소 안내`;
  for (const line of ['101동 202호의 모집을 취소합니다.', '나머지 주택은 접수합니다.', '당첨을 취소합니다.']) {
    testEffect(line, { title, lines: [line] }, 'CAUTION SH:900');
  }
  const markedTitle = `[취소공고] ${createPost().title}`;
  testEffect('a marker', { title: markedTitle, lines: CANCELLATION_LINES }, 'WITHDRAWN SH:900');
  testEffect('a marker for some units', { title: markedTitle, lines: ['일부 주택을 취소합니다.'] }, 'CAUTION SH:900');
  testEffect('an unread body', { title, reply: [404, 'Not Found'] }, 'CAUTION SH:900');
  testEffect('a possible reissue', { title, lines: CANCELLATION_LINES, postedAt: '2027-01-04' }, 'CAUTION SH:900');
});

describe('a new period', () => {
  const table = renderTable([
    ['구분', '변경 전', '변경 후'],
    ['접수기간', OLD_PERIOD, NEW_PERIOD],
  ]);
  for (const [name, lines, expected] of [
    ['an arrow', [`■ 접수기간 : ${OLD_PERIOD} → ${NEW_PERIOD}`], '2027-01-27 SH:900'],
    ['a table', [table], '2027-01-27 SH:900'],
    ['only the old period', [`■ 접수기간 : ${OLD_PERIOD}`], 'CAUTION SH:900'],
    ['two unlabelled periods', [`■ 접수기간 : ${OLD_PERIOD}`, `■ 접수기간 : ${NEW_PERIOD}`], 'CAUTION SH:900'],
    ['a lone date', ['■ 접수일 변경 : 2027. 1. 25.(월)'], 'CAUTION SH:900'],
    ['one channel', [`■ 방문접수 : ${NEW_PERIOD}`], 'CAUTION SH:900'],
    ['one complex', ['■ 솔내 2단지', `○ 접수기간 : ${NEW_PERIOD}`], 'CAUTION SH:900'],
    ['provisional dates', [`■ 접수기간 : ${NEW_PERIOD}`, '※ 잠정 일정입니다.'], 'CAUTION SH:900'],
    ['only a later stage', ['■ 당첨자 발표 : 2027. 5. 21.(금)'], 'CAUTION SH:900'],
    ['a wrong weekday', ['■ 접수기간 : 2027. 1. 25.(월) ~ 1. 28.(수)'], 'CAUTION SH:900'],
  ]) {
    testEffect(name, { lines }, expected);
  }

  const title = `${SUBJECT} 접수기간 연장 안내`;
  testEffect('an extension', { title, lines: ['■ 접수 마감 : 2027. 1. 22.(금) 17:00'] }, '2027-01-22 SH:900');
  testEffect('an extension to an earlier day', { title, lines: ['■ 접수 마감 : 2027. 1. 19.(화)'] }, 'CAUTION SH:900');
  testEffect('a period for documents', { title: `${SUBJECT} 서류 접수기간 변경 안내` }, 'CAUTION SH:900');

  const firstRank = `■ 1순위 접수 : ${OLD_PERIOD}`;
  const rankedPosts = [createPost({ lines: [firstRank, '■ 2순위 접수 : 2027. 1. 21.(목) ~ 1. 22.(금)'] })];
  const lines = [`■ 2순위 접수 : ${NEW_PERIOD}`];
  testEffect('one of two ranks', { lines }, 'CAUTION SH:900', rankedPosts);
  testEffect('both ranks', { lines: [firstRank, ...lines] }, '2027-01-27 SH:900', rankedPosts);
});

describe('the target', () => {
  const closedPost = { postedAt: '2026-11-02', lines: ['■ 접수기간 : 2026. 11. 9. ~ 11. 11.'] };
  const recruitments = [
    { seq: '900' },
    { seq: '901', title: '제60차 장기전세주택 입주자 모집공고(2027.01.04.)' },
    { seq: '902', title: '제12차 장기전세주택2(미리내집) 입주자 모집공고' },
    { seq: '903', title: '2027년 신혼 매입임대주택Ⅰ 입주자 모집공고' },
    { seq: '904', title: '2027년 신혼 매입임대주택Ⅱ 입주자 모집공고' },
    { seq: '905', title: '중랑구 솔내 공방마을 공예인(수요자맞춤형) 잔여세대 모집 공고' },
    { seq: '906', title: '[사회주택] 솔내하우스_면목 입주자 모집 공고' },
    { seq: '960', title: '2027년 영구임대주택 입주자 모집공고' },
    { seq: '800', title: '[사회주택] 솔내하우스_상봉 입주자 모집 공고', ...closedPost },
    { seq: '801', title: '[사회주택] 솔내하우스_면목 입주자 모집 공고', ...closedPost },
  ].map(createPost);
  for (const [subject, expected] of [
    ['(일정 변경)중랑구 솔내 공방마을 공예인(수요자맞춤형)', '2027-01-27 SH:905'],
    ['2027-1차 행복주택', '2027-01-27 SH:900'],
    ['행복주택(2027.1.4.공고)', '2027-01-27 SH:900'],
    ['제12차 장기전세주택2', '2027-01-27 SH:902'],
    ['2027년 신혼 매입임대주택 I', '2027-01-27 SH:903'],
    ['솔내하우스 면목', '2027-01-27 SH:906'],
    ['2027년 신혼 매입임대주택', 'CAUTION SH:903,SH:904'],
    ['장기전세주택', 'CAUTION SH:901,SH:902'],
    ['행복주택', 'CAUTION SH:900'],
    ['솔내 공방마을', 'CAUTION SH:905'],
    ['2027년 영구임대주택', 'CAUTION SH:960'],
    ['2027년 2차 행복주택', 'IGNORED'],
    ['2026년 1차 행복주택', 'IGNORED'],
    ['행복주택(2026.8.28.공고)', 'IGNORED'],
    ['도봉구 공예인(수요자맞춤형)', 'IGNORED'],
    ['[사회주택] 솔내하우스_상봉', 'IGNORED'],
    ['홈페이지 작업', 'IGNORED'],
    ['2027년 2차 행복주택 입주자 모집', 'RECRUITMENT'],
  ]) {
    testEffect(subject, { title: `${subject} 일정 변경 공고` }, expected, recruitments);
  }
  testEffect('장기전세주택2 beside only 장기전세주택', { title: '장기전세주택2 일정 변경 공고' }, 'IGNORED', [
    recruitments[1],
  ]);
});

test('a second change finds a recruitment that only the first change has kept open', async (t) => {
  const title = `${SUBJECT} 접수 연기 안내`;
  const posts = [createChangePost({ title, lines: ['■ 접수기간 : 2027. 2. 22.(월) ~ 2. 24.(수)'] }), createPost()];
  const sh = await startSh(t, { posts });
  await sh.collect();
  posts.unshift({ seq: '970', title, postedAt: '2027-02-15', lines: ['■ 접수기간 : 2027. 3. 8.(월) ~ 3. 10.(수)'] });
  await sh.collect({ today: '2027-02-15' });
  assert.deepEqual([describeEffect(sh), describeEffect(sh, '970')], ['2027-02-24 SH:900', '2027-03-10 SH:900']);
});

test("a second change that only repeats the first one's period gives a caution", async (t) => {
  const secondPost = createChangePost({ seq: '970', lines: [`■ 접수기간 : ${NEW_PERIOD}`] });
  const sh = await startSh(t, { posts: [secondPost, createChangePost(), createPost()] });
  await sh.collect();
  assert.equal(describeEffect(sh, '970'), 'CAUTION SH:900');
});

test('an applied change that is retitled keeps its period, with a caution and a warning', async (t) => {
  const posts = [createChangePost(), createPost()];
  const sh = await startSh(t, { posts });
  await sh.collect();
  posts[0].title = `${SUBJECT} 접수 보류 안내`;
  const { error, warnings } = await sh.collect();
  assert.deepEqual(
    [error, warnings.map(({ code }) => code), describeEffect(sh)],
    [null, ['UNREAD_POST'], '2027-01-27 SH:900'],
  );
  assert.ok(sh.getRecord('950').scheduleCautions[0].includes(posts[0].title));
});

test('an applied cancellation does not move to a reissue, and its payload is stable and has no body', async (t) => {
  const state = { posts: [createPost()] };
  const sh = await startSh(t, state);
  await sh.collect();
  state.posts = [createChangePost({ title: `${SUBJECT} 모집 취소 안내`, lines: CANCELLATION_LINES })];
  await sh.collect();
  const payload = sh.payloads.get('950');
  state.posts.unshift(createPost({ seq: '960', postedAt: '2027-01-07' }));
  await sh.collect();
  assert.deepEqual([describeEffect(sh), sh.payloads.get('950')], ['WITHDRAWN SH:900', payload]);
  assert.doesNotMatch(JSON.stringify(payload), /사정에 따라/);
});

test('no target is chosen until one list is complete', async (t) => {
  const state = {
    posts: [createChangePost(), createPost(), createPost({ seq: '890', postedAt: '2027-01-02' })],
    pageSize: 2,
    intercept: ({ page }) => page === '2' && [200, WAITING_ROOM_PAGE],
  };
  const sh = await startSh(t, state);
  await sh.collect();
  assert.equal(describeEffect(sh), 'IGNORED');
  state.intercept = null;
  await sh.collect();
  assert.equal(describeEffect(sh), 'CAUTION SH:890,SH:900');
});
