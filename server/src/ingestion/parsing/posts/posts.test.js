import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { load } from 'cheerio';
import { assertFields } from '../../sources/fixtures.js';
import { readPostFacts } from './facts.js';
import { parsePostFields } from './fields.js';
import { renderBody, renderTable } from './fixtures.js';

const PERIOD_LINE = '■ 접수기간 : 2027. 1. 18.(월) 10:00 ~ 1. 20.(수) 17:00';

const parsePost = (lines, options) =>
  parsePostFields(readPostFacts(load(renderBody([lines].flat())).root()[0]), {
    postedAt: '2027-01-04',
    provinceName: '서울특별시',
    ...options,
  });

const formatPeriod = ({ applyStart, applyEnd, applyEndTime }) =>
  applyEnd && `${applyStart ?? ''}~${applyEnd} ${applyEndTime ?? ''}`.replaceAll('2027-', '').trim();

const formatWindows = ({ applicationWindows }) =>
  applicationWindows.map(
    ({ label, endDate, isRestricted }) => `${label} ${endDate.slice(5)}${isRestricted ? ' restricted' : ''}`,
  );

describe('the application period', () => {
  const CASES = [
    [PERIOD_LINE, '01-18~01-20 17:00'],
    ['■청약신청 : ‘ 27. 01. 18. (월) 10:00 ~ 18:00', '01-18~01-18 18:00'],
    ['■청약신청 : ‘27. 01. 18. (월) ~ 01. 19. (화) 09:00 ~ 23:00', '01-18~01-19 23:00'],
    ['■청약신청 : ‘27. 01. 18. (월) 00:00 ~ 01. 19. (화) 24:00', '01-18~01-19 24:00'],
    ['■청약신청 : ‘27. 01. 18. (월) 09:00 ~ 01. 20. (수) 00:00', '01-18~01-19 24:00'],
    ['▷ 접 수 기 간 : 2027.01.18.(월) ~2027.01.20.(수) 15시까지', '01-18~01-20 15:00'],
    ['○ 신청기간： ２０２７．１．１８ ～ ２０２７．１．２０', '01-18~01-20'],
    ['- 신청기간: 2027년 1월 18일 월요일 오전 10시부터 1월 20일 수요일 오후 5시까지', '01-18~01-20 17:00'],
    ['- 신청기간: 1월 18일(월) ~ 20일(수)', '01-18~01-20'],
    ['- 신청기간: 2027-01-18 - 2027-01-20 (10:00~17:00)', '01-18~01-20 17:00'],
    ['- 신청기간: 2026. 12. 28.(월) ~ 1. 8.(금)', '2026-12-28~01-08'],
    ['- 접수마감: 2027. 1. 20.(수)', '~01-20'],
    ['- 접수마감: 2027. 1. 20.(수) 17:00', '~01-20 17:00'],
    ['- 신청기간: 공고일 ~ 2027. 1. 20.(수) 17:00', '~01-20 17:00'],
    ['- 신청기간: 2027.01.18 10시 ~ 01.20 5시', '01-18~01-20'],
    ['- 신청접수기간: 공고일 이후 상시 접수 (모집신청일: 2027년 1월 4일(월) ~ 2027년 1월 10일(일))', '01-04~01-10'],
    [`${PERIOD_LINE} [1. 20.(수) 소인분, 1. 22.(금) 도착분까지 유효]`, '01-18~01-20 17:00'],
    [['■ 접수기간', '2027. 1. 18.(월) 10:00', '~', '2027. 1. 20.(수)', '17:00', '2027. 1. 4.'], '01-18~01-20 17:00'],
    [
      [PERIOD_LINE, '■ 서류제출', '○ 접수기간 : 2027. 2. 1.(월) ~ 2. 3.(수)', '○ 방문접수 : 2027. 2. 4.(목)'],
      '01-18~01-20 17:00',
    ],
    [[PERIOD_LINE, '■ 주택공개 신청기간 : 2027. 1. 25.(월) ~ 1. 26.(화)'], '01-18~01-20 17:00'],
    [[PERIOD_LINE, '■ 신청자격', '○ 1순위 : 2020. 1. 5. ~ 2027. 1. 4. 사이에 혼인한 사람'], '01-18~01-20 17:00'],
    ['<p>■ 접수기간 : <s>2027. 1. 18. ~ 1. 20.</s> 2027. 1. 11. ~ 1. 13.</p>', '01-11~01-13'],
    ['■ 접수기간 : (당초) 2027. 1. 18. ~ 1. 20. (변경) 2027. 1. 11. ~ 1. 13.', '01-11~01-13'],
    ['■ 접수기간 : 2027. 1. 18. ~ 1. 20. → 2027. 1. 11. ~ 1. 13.', '01-11~01-13'],
    ['■ 접수기간 : 2027. 1. 18. ~ 1. 20. → 1. 22.(금)', '~01-22'],
    [['■ 접수기간 변경', '○ 변경 전 : 2027. 1. 18. ~ 1. 20.', '○ 변경 후 : 2027. 1. 11. ~ 1. 13.'], '01-11~01-13'],
    [
      renderTable([
        ['청약접수', '당첨자 발표'],
        ['2027.1.18.~1.20.', '2027.3.5.'],
      ]),
      '01-18~01-20',
    ],
    [
      renderTable([
        ['신청방법', '서류 제출'],
        ['접수기간', '2027.1.18.~1.20.'],
        ['계약', '2027.3.5.'],
      ]),
      '01-18~01-20',
    ],
  ];
  for (const [lines, expectedPeriod] of CASES) {
    test(`of ${lines} is ${expectedPeriod}`, () => assert.equal(formatPeriod(parsePost(lines)), expectedPeriod));
  }

  const UNREADABLE_POSTS = [
    '■ 접수기간 : 2027. 1. 18.(월)부터 선착순',
    '■ 접수기간 : 2027. 1. 18.(월) ~ 모집 완료 시까지',
    '■ 접수기간 : 2027. 1. 18.(월) - 모집 완료 시',
    '■ 접수기간 : 2027. 1. 18.(월) 10:00 ~ 소진 시',
    '■ 접수기간 : 2027. 1. 18.(월) 3일간',
    '■ 접수기간 : 2027. 1. 18. ~ 2027. 2. 30.',
    '■ 접수기간 : 2027. 1. 18. ~ 2027. 1. 12.',
    '■ 접수기간 : 2027. 1. 18. ~ 2027. 0120.(수)',
    '■ 접수기간 : 2027. 1. 18. ~ 2099. 12. 31.',
    '■ 접수기간 : 2027. 1. 18.(월), 1. 25.(월)',
    '■ 접수기간 : 2027. 1. 18.(월), 19.(화)',
    '■ 접수기간 : 2026. 11. 2.(월) ~ 11. 4.(수)',
    '■ 접수기간 : 2027. 1. 18. ~ 2028. 1. 20.',
    '■ 접수 시작 : 2027. 1. 18.(월)',
    '■ 서류제출기간 : 2027. 1. 18. ~ 1. 20. (등기우편 접수)',
    '본 게시글은 27. 2. 1. 일까지 게시될 예정이며 신청은 공고문을 확인하시기 바랍니다.',
    `${PERIOD_LINE} (1. 22.까지 연장)`,
    `${PERIOD_LINE} (단, 1순위는 1. 19.(화)까지)`,
    ['■ 인터넷 접수 : 2027. 1. 18. ~ 1. 20.', '■ 보증금 대출', '○ 신청기간 : 2027. 2. 1. ~ 2. 26.'],
    [PERIOD_LINE, '※ 접수기간을 2027. 1. 19.(화)까지로 변경합니다.'],
    [PERIOD_LINE, '■ 신청기간 : 2027. 1. 25. ~ 1. 27.'],
    [PERIOD_LINE, '○ 솔내단지 : 2027. 1. 18.(월) 10:00 ~ 17:00'],
    ['■ 접수일', '○ 1순위 : 2027. 1. 32.(월)', '○ 2순위 : 2027. 2. 3.(수)'],
    ['■ 접수일', '○ 1순위 : 2027. 118.(월)', '○ 2순위 : 2027. 2. 3.(수)'],
  ];
  for (const lines of UNREADABLE_POSTS) {
    test(`of ${lines} is unknown`, () => assert.equal(formatPeriod(parsePost(lines)), null));
  }

  for (const period of [
    '2027. 1. 18.(월) ~ 2026. 1. 20.(수)',
    '2027. 1. 18. ~ 2026. 1. 20.',
    '2027. 1. 18.(월) ~ 2028. 1. 20.(수)',
    '2026. 1. 18.(월) ~ 2026. 1. 20.(수)',
    '2027. 1. 18.(월) ~ 1. 20.(금)',
  ]) {
    test(`misprinted as ${period} is read with a caution`, () => {
      const fields = parsePost(`■ 신청기간 : ${period}`);
      assert.equal(formatPeriod(fields), '01-18~01-20');
      assert.match(fields.scheduleCautions.join(), /연도나 요일/);
    });
  }
});

describe('windows', () => {
  test('each rank keeps its own, and lower ranks get a caution', () => {
    const fields = parsePost([
      '■ 청약신청 일정 : 2027. 1. 18.(월) ~ 1. 21.(목)',
      '○ [1순위] 2027. 1. 18.(월) 10:00 ~ 1. 19.(화) 17:00 (12:00 ~ 13:00 점심시간 제외)',
      '○ [2·3순위] 2027. 1. 21.(목) 10:00 ~ 17:00',
      '- 1순위 청약접수 결과 및 2순위 신청가능여부: 2027.01.20.(수) 오전 9시 이후',
    ]);
    assert.deepEqual(formatWindows(fields), ['1순위 01-19', '2순위 01-21', '3순위 01-21']);
    assert.deepEqual([formatPeriod(fields), fields.applicationWindows[0].id], ['01-18~01-21 17:00', 'rank-1']);
    assert.match(fields.scheduleCautions.join(), /다음 순위는 접수하지 않을 수/);
  });

  test('ranks on one line are told apart', () => {
    const fields = parsePost('■ 접수기간 : 1순위 2027. 1. 18.(월) ~ 1. 19.(화), 2순위 1. 21.(목)');
    assert.deepEqual(formatWindows(fields), ['1순위 01-19', '2순위 01-21']);
  });

  test('a table gives one per rank and channel, across merged cells', () => {
    const fields = parsePost([
      '□ 신청접수 안내',
      '○ 방문접수는 인터넷 청약이 어려운 고령자를 위한 것입니다.',
      renderTable([
        ['대상자', '접수일정', '접수방법'],
        [
          ['선순위 자격대상자<p>: 소득 50% 이하, 49.5㎡</p>', 'rowspan="2"'],
          '<p>2027.01.18.(월) 10:00</p><p>~</p><p>2027.01.21.(목) 17:00</p>',
          '인터넷 청약',
        ],
        ['2027.01.19.(화) ~ 2027.01.20.(수)<br>10:00 ~ 16:00', '방문청약'],
        ['후순위', '2027.02.03.(수)<br>10:00~17:00', '인터넷 청약'],
      ]),
      '□ 방문접수 안내',
      '- 방문접수 기간 : 2027.01.19.(화) ~ 2027.01.20.(수) 10:00~16:00',
      renderTable([
        ['접수일자', '자치구'],
        ['2027.01.19.(화)', '강동구'],
        ['2027.01.20.(수)', '은평구'],
      ]),
    ]);
    assert.deepEqual(formatWindows(fields), [
      '선순위(현장 접수) 01-20 restricted',
      '선순위(온라인 접수) 01-21',
      '후순위 02-03',
    ]);
    assertFields(fields.applicationMethods[1], { kind: 'IN_PERSON', endDate: '2027-01-20', endTime: '16:00' });
    assert.match(fields.scheduleCautions.join(), /접수하는 날이 나뉘어/);
  });

  test('supply kinds, and a postal period for a few applicants', () => {
    const fields = parsePost([
      '■ 접수일',
      '○ 인터넷접수',
      '- 일반공급 1순위(소득 50%이하), 우선공급: 2027. 1. 18.(월) 10:00 ~ 1. 19.(화) 17:00',
      '- 일반공급 2순위(소득 70%이하) : 2027. 1. 20.(수) 10:00 ~ 17:00',
      '○ 우편접수: 고령자에 한하여 진행',
      '- 우편접수 기간: 2027. 1. 14.(목) ~ 1. 15.(금)',
    ]);
    assert.deepEqual(formatWindows(fields), [
      '우편 접수 01-15 restricted',
      '우선공급 01-19',
      '일반공급 1순위 01-19',
      '일반공급 2순위 01-20',
    ]);
    const postalMethod = fields.applicationMethods.find(({ kind }) => kind === 'POSTAL');
    assert.deepEqual([postalMethod.endDate, Boolean(postalMethod.restriction)], ['2027-01-15', true]);
  });
});

test('later stages come from their own labels, not from sentences that mention them', () => {
  const fields = parsePost([
    PERIOD_LINE,
    '■ 서류심사대상자 발표: 2027. 1. 27.(수) 16시 이후',
    '■ 심사대상자 서류제출기간: ~ 2027. 2. 3.(수) 24:00 (등기우편 접수)',
    '■ 당첨자 및 예비자 발표 : 2027. 12. 10.(금) 예정',
    '■ 계약체결 및 원본서류제출 : 2027. 12. 20.(월) ~ 12. 22.(수)',
    '■ 유의사항',
    '- 주소는 당첨자 발표 14일 전인 2027.11.26.까지 수정 가능',
    '- 계약기간 : 2027. 3. 1. ~ 2029. 2. 28.',
    '2027. 1. 4.',
  ]);
  assertFields(fields, {
    shortlistAt: '2027-01-27',
    documentStart: null,
    documentEnd: '2027-02-03',
    documentEndTime: '24:00',
    winnersAt: '2027-12-10',
    contractStart: '2027-12-20',
    contractEnd: '2027-12-22',
    scheduleCautions: [],
  });
});

test('the number of homes is that of this offer', () => {
  const CASES = {
    '총 1,614세대(예비입주자 300세대 포함)': 1614,
    '신규공급 154호, 재공급 1,330호': 1484,
    '신규공급 97호, 예비입주자 97명': 97,
    '7개소 37호실': 37,
    '솔내 5세대, 새빛 7세대 (총12세대)': 12,
    '총 589세대 중 민간임대 438세대 중 39세대 (특별공급 10세대) 및 예비자 모집': 39,
    '총 561세대 중 금회 예비자 모집': null,
    '304호': 304,
  };
  for (const [supply, units] of Object.entries(CASES))
    assert.equal(parsePost(`■ 공급호수 : ${supply}`).units, units, supply);
  for (const [supply, units] of Object.entries({
    '304호': null,
    '202호, 304호 (총 2호)': 2,
    '202호 (1세대, 원룸)': 1,
    '총 3호': 3,
  })) {
    assert.equal(parsePost(`▷ 모집세대 : ${supply}`, { hasRoomNumbers: true }).units, units, supply);
  }
});

test('an address keeps its whole number and loses the directions', () => {
  for (const [text, address] of [
    ['서울특별시 중구 솔내동1가 202-7번지 외 2필지 (2호선 솔내역)', '서울특별시 중구 솔내동1가 202-7'],
    ['서울시 관악구 새빛로 224길 25(솔내역 1번 출구)', '서울시 관악구 새빛로 224길 25'],
    ['서울특별시 은평구 솔내역 인근', '서울특별시 은평구'],
  ]) {
    assert.equal(parsePost(`■주택위치 : ${text}`).sites[0].address, address);
  }
});

test('a channel that the post rules out is not a method', () => {
  const listKinds = (line) => parsePost([PERIOD_LINE, line]).applicationMethods.map(({ kind }) => kind);
  assert.deepEqual(listKinds('○ 우편접수 및 방문접수 불가'), []);
  assert.deepEqual(listKinds('○ 등기우편 접수(일반우편 접수 불가)'), ['POSTAL']);
  assert.deepEqual(listKinds('○ 신청방법 : 거주지 동 주민센터 접수'), ['IN_PERSON']);
});

test('a line with thousands of dates makes the application period unknown', () => {
  assert.equal(parsePost([PERIOD_LINE, `■ 2순위 접수 : ${'2027. 1. 21. , '.repeat(20_000)}`]).applyEnd, null);
});
