import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addMonths } from '@munpae/domain';
import { assertFields, startAdapter } from '../fixtures.js';
import { createPost, createShHandler, WAITING_ROOM_PAGE } from './fixtures.js';
import { getProgramName, isRecruitment } from './titles.js';

async function startSh(testContext, state) {
  const sh = await startAdapter(testContext, 'SH', createShHandler(state));
  return { ...sh, state, listPages: () => sh.requests.flatMap(({ query }) => (query.page ? Number(query.page) : [])) };
}

/** Returns one result post per month, newest first. */
const createResults = (length) =>
  Array.from({ length }, (_value, index) =>
    createPost({ seq: String(800 - index), title: '당첨자 발표', postedAt: addMonths('2027-01-05', -index) }),
  );

test('a recruitment becomes a record of facts and links, without the text of its post', async (t) => {
  const sh = await startSh(t, { posts: [createPost()] });
  assert.equal((await sh.collect()).error, null);
  const record = sh.getRecord('900');
  assertFields(record, {
    title: '2027년 1차 행복주택 입주자 모집공고',
    issuer: 'SH',
    housingType: 'HAPPY',
    applyStart: '2027-01-18',
    applyEnd: '2027-01-20',
    applyEndTime: '17:00',
    shortlistAt: '2027-02-01',
    winnersAt: '2027-05-14',
    units: 1150,
    contact: '1600-3456',
  });
  assert.deepEqual(record.attachments[0], {
    kind: 'NOTICE',
    name: '모집공고문.pdf',
    url: 'https://www.i-sh.co.kr/app/com/file/innoFD.do?brdId=GS0401&seq=900&fileTp=A&fileSeq=3',
  });
  assert.deepEqual(
    sh.requests.map(({ query }) => query),
    [{}, { multi_itm_seq: '2', page: '1' }, { multi_itm_seq: '2', seq: '900' }],
  );

  const payloadJson = JSON.stringify(sh.payloads.get('900'));
  assert.doesNotMatch(payloadJson, /바랍니다/);
  await sh.collect();
  assert.equal(JSON.stringify(sh.payloads.get('900')), payloadJson);
});

test('titles tell recruitments from their results, and name the programme', () => {
  for (const [title, programName] of [
    ['제3차 장기전세주택2(미리내집) 입주자 모집 공고', '장기전세'],
    ['(수정) 일반주택형 미리내집 입주자모집공고(재게시)', '매입임대'],
    ['기존주택 전세임대 입주대상자 모집', '전세임대'],
    ['솔내마을 잔여세대 모집 공고', '임대주택'],
  ]) {
    assert.deepEqual([isRecruitment(title), getProgramName(title)], [true, programName]);
  }
  for (const suffix of ['서류심사대상자 발표', '청약접수 결과', '경쟁률 게시', '주택정보 추가', '일정 연기 안내']) {
    assert.equal(isRecruitment(`행복주택 입주자 모집공고 ${suffix}`), false, suffix);
  }
});

test('sales and results are left out, and a recent schedule change is named to the operator', async (t) => {
  const titles = ['솔내 토지임대부 분양주택 입주자모집공고', '계약일정 변경 안내', '솔내 행복주택 일정 변경 공고'];
  const sh = await startSh(t, { posts: titles.map((title, index) => createPost({ seq: `${index + 1}`, title })) });
  const { error, warnings } = await sh.collect();
  assert.deepEqual([error, sh.payloads.size, warnings.map(({ sourceId }) => sourceId)], [null, 0, ['3']]);
});

test("an operator's house says who runs it, and has neither SH's phone nor its results", async (t) => {
  const sh = await startSh(t, { posts: [createPost({ title: '[사회주택] 솔내집 입주자 모집 공고' })] });
  await sh.collect();
  assertFields(sh.getRecord('900'), { issuer: '민간 운영기관', contact: null, resultsUrl: null });
  assert.match(sh.getRecord('900').cautions[0], /민간 운영기관/);
});

describe('the list', () => {
  test('is read 12 months back until that succeeds, and then only five weeks', async (t) => {
    const sh = await startSh(t, {
      posts: createResults(20),
      pageSize: 1,
      intercept: ({ page }) => page === '5' && [200, WAITING_ROOM_PAGE],
    });
    assert.match((await sh.collect()).error, /^UNAVAILABLE: SH list: .*waiting room/);
    assert.deepEqual(sh.listPages(), [1, 2, 3, 4, 5]);
    sh.state.intercept = null;
    assert.deepEqual([(await sh.collect()).error, sh.listPages().length], [null, 13]);
    await sh.collect();
    assert.deepEqual(sh.listPages(), [1, 2, 3]);
  });

  test('is read as far as an unfinished notice, where its correction appears', async (t) => {
    const lines = ['■ 접수기간 : 2026. 8. 17. ~ 8. 19.', '■ 당첨자발표 : 2027. 1. 29.(금)'];
    const posts = createResults(20).toSpliced(5, 0, createPost({ postedAt: '2026-08-10', lines }));
    const sh = await startSh(t, { posts, pageSize: 1 });
    await sh.collect();
    posts[5] = { ...posts[5], seq: '950', title: `(수정) ${posts[5].title.replace('입주자 ', '입주자')}` };
    await sh.collect();
    assert.deepEqual(
      [sh.listPages().length, sh.getRecord('950').linkedAliases],
      [7, sh.getRecord('900').linkedAliases],
    );
    await sh.collect({ today: '2027-01-30' });
    assert.equal(sh.listPages().length, 3);
  });

  test('fails if page 1 returns in place of a later page, or if the board is empty', async (t) => {
    const sh = await startSh(t, { posts: createResults(2), pageSize: 1, totalCount: 3 });
    assert.equal((await sh.collect()).error, 'FORMAT: SH list: the list ends after 2 of its 3 rows');
    assert.match((await (await startSh(t, { posts: [] })).collect()).error, /^UNAVAILABLE: .*no rows/);
  });
});

describe('a post', () => {
  const REPLIES = [
    ['HTTP 404', [404, 'Not Found'], false],
    ['the list', [200, '<html><div id="listTb"></div></html>'], false],
    ['an alert', [200, "<script>alert('해당 데이터를 찾을 수 없습니다');</script>"], false],
    ['a waiting room', [200, WAITING_ROOM_PAGE], true],
    ['a redirect', [307, '', { Location: '/error/error.html' }], true],
  ];
  for (const [name, reply, isFailure] of REPLIES) {
    test(`that answers with ${name} keeps its record and ${isFailure ? 'fails' : 'does not fail'} the run`, async (t) => {
      const sh = await startSh(t, { posts: [createPost(), createPost({ seq: '899', postedAt: '2027-01-03' })] });
      await sh.collect();
      const record = sh.getRecord('900');
      sh.state.posts[0].reply = reply;
      const { error, counts } = await sh.collect();
      assert.deepEqual([Boolean(error), counts.requests, sh.getRecord('900')], [isFailure, 4, record]);
    });
  }
});
