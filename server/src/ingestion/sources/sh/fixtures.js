import { renderBody } from '../../parsing/posts/fixtures.js';
import { slicePage } from '../fixtures.js';

export const WAITING_ROOM_PAGE = '<html><body><p>접속 대기 중입니다.</p></body></html>';

export const createLines = (endDate = '1. 20.(수)') => [
  '입주자를 다음과 같이 모집하오니 많은 신청 바랍니다.',
  '■ 공급호수 : 신규공급 50호, 재공급 1,100호',
  '■ 접수일',
  `○ 인터넷접수 : 2027. 1. 18.(월) 10:00 ~ ${endDate} 17:00`,
  '■ 서류심사대상자 발표 : 2027. 2. 1.(월)',
  '■ 당첨자발표 : 2027. 5. 14.(금) 예정',
];

export const createPost = (overrides) => ({
  seq: '900',
  title: '2027년 1차 행복주택 입주자 모집공고',
  postedAt: '2027-01-04',
  lines: createLines(),
  ...overrides,
});

/** Returns a separate post that moves the period of `createPost()`. */
export const createChangePost = (overrides) => ({
  seq: '950',
  title: '(일정 변경)2027년 1차 행복주택 일정 변경 공고',
  postedAt: '2027-01-07',
  lines: [
    '■ 접수기간',
    '○ 당초 : 2027. 1. 18.(월) 10:00 ~ 1. 20.(수) 17:00',
    '○ 변경 : 2027. 1. 25.(월) 10:00 ~ 1. 27.(수) 16:00',
  ],
  ...overrides,
});

function renderList({ posts, pageSize = 10, totalCount = posts.length }, requestedPage) {
  const page = slicePage(posts, requestedPage, pageSize).length > 0 ? requestedPage : 1;
  const rows = slicePage(posts, page, pageSize).map(
    ({ seq, title, postedAt }) => `<tr><td>7</td>
      <td><a href="#" onclick="javascript:getDetailView('${seq}');return false;"><span class="icoNew">NEW</span> ${title}</a></td>
      <td>공급부</td><td> ${postedAt} </td><td>${Math.random()}</td></tr>`,
  );
  return `<html><div class="topTxt"><p>총 <strong>${totalCount}</strong> 건 [${page}/${Math.ceil(totalCount / pageSize)}페이지]</p></div>
    <div id="listTb"><table><thead><tr><th>번호<th>제목<th>담당부서<th>등록일<th>조회수</tr></thead>
    <tbody>${rows.join('') || '<tr><td colspan="5">등록된 데이터가 없습니다.</td></tr>'}</tbody></table></div></html>`;
}

function renderPost({ seq, lines }) {
  const files = ['신청서.hwp', '모집공고문.pdf'].map((oriFileNm, index) => ({
    brdId: 'GS0401',
    seq,
    fileSeq: `${index + 2}`,
    fileTp: 'A',
    oriFileNm,
  }));
  return `<html><script>initParam.downList = ${JSON.stringify(files)};</script><div class="detailTable"><table>
    <tr><td>조회수 : ${Math.random()}</td></tr><tr><td class="cont">${renderBody(lines)}</td></tr>
    <tr class="tableNav"><td>접수기간 : 2027. 3. 1. ~ 3. 3.</td></tr></table></div></html>`;
}

/** Serves `state`: `{ posts, pageSize?, totalCount?, intercept?(query) }`. A post with a `reply` sends that instead. */
export const createShHandler =
  (state) =>
  ({ path, query }) => {
    if (path.endsWith('/list.do')) return state.intercept?.(query) || [200, renderList(state, Number(query.page))];
    const post = state.posts.find(({ seq }) => seq === query.seq);
    return post ? (post.reply ?? [200, renderPost(post)]) : [404, 'Not Found'];
  };
