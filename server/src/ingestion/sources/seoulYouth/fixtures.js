import { renderBody } from '../../parsing/posts/fixtures.js';
import { slicePage } from '../fixtures.js';

/** Returns the row of a private house that takes applications on 2027-01-11 until midnight. */
export const createRow = (overrides) => ({
  boardId: 7001,
  nttSj: '[민간임대] 솔내역 새빛타워 추가모집공고',
  optn1: '2027-01-07',
  optn2: '2',
  optn3: '홍길동',
  optn4: '2027-01-12',
  inqireCo: Math.random(),
  atchFileId: 'a1b2',
  content: renderBody([
    '자세한 내용은 첨부파일을 확인하시기 바랍니다.',
    '[단지개요]',
    '■단지명 : 새빛타워',
    '■주택위치 : 서울특별시 관악구 새빛로 12 (2호선 솔내역 1번 출구)',
    '■공급호수 : 총 299세대 중 금회 추가모집 공공지원민간임대 4세대 (일반공급 4세대)',
    '■사업주체 : 홍길동 외 1인',
    '[공급일정]',
    '■모집공고 : ‘27. 01. 07. (목)',
    '■청약신청 : ‘27. 01. 11. (월) 09:00 ~ 24:00',
    '■서류심사 대상자 발표 : ‘27. 01. 13. (수) 17:00',
    '■당첨자 서류 사본 제출(이메일) : ~ ‘27. 01. 15. (금)',
    '[청약신청]',
    '<p>■ 청약신청 페이지 : <a href="https://forms.example/earlier">https://forms.example/apply</a></p>',
    '■ 문의전화 : 02-555-0100',
  ]),
  ...overrides,
});

/** Serves `state`: `{ rows, pageSize?, reply? }`. */
export const createSeoulYouthHandler =
  (state) =>
  ({ path, query }) => {
    if (!path.endsWith('.json')) return [404, 'Not Found'];
    const { rows, pageSize = 10, reply } = state;
    return (
      reply ?? [200, { pagingInfo: { totRow: rows.length }, resultList: slicePage(rows, query.pageIndex, pageSize) }]
    );
  };
