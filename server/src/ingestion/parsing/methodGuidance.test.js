import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseMethodGuidance } from './methodGuidance.js';

const KINDS_BY_TEXT = {
  '인터넷 접수만 가능하며, 방문접수는 불가합니다.': ['ONLINE'],
  '방문 청약 접수 불가능 (인터넷 청약만 가능)': ['ONLINE'],
  '온라인(인터넷 및 모바일) 신청만 받고 현장 및 우편 접수는 받지 않습니다.': ['ONLINE'],
  '청약신청은 LH청약플러스에서 합니다.': ['ONLINE'],
  '신청방법 : 인터넷 (모바일 청약 불가)': ['ONLINE'],
  '인터넷 신청이 불가능하고 현장접수만 가능합니다.': ['IN_PERSON'],
  '신청은 인터넷으로 할 수 없으며 방문 접수합니다.': ['IN_PERSON'],
  '현장접수시 구비서류가 없으면 접수가 불가합니다.': ['IN_PERSON'],
  '등기우편으로만 접수합니다.': ['POSTAL'],
  '접수방법 : 방문 또는 우편': ['IN_PERSON', 'POSTAL'],
  '인터넷 청약 후 서류는 등기우편 접수만 가능합니다.': ['ONLINE'],
  '전자우편 접수만 가능합니다.': [],
  '견본주택 방문은 예약제로 운영합니다.': [],
};
for (const [text, expected] of Object.entries(KINDS_BY_TEXT)) {
  test(`kinds of "${text}"`, () => assert.deepEqual(parseMethodGuidance([text]).kinds.toSorted(), expected));
}

const RESTRICTIONS_BY_TEXT = {
  '혼잡을 막기 위하여 65세 이상 고령자에 한하여 현장접수를 받습니다.': '65세 이상 고령자',
  '인터넷 접수가 원칙이며, 현장접수는 중증장애인에 한해 진행합니다.': '중증장애인',
  '방문접수는 불가합니다.\n다만, 정보취약계층에 한하여 현장접수를 돕습니다.': '정보취약계층',
  '고령자만 방문 신청할 수 있습니다.': '고령자',
  '인터넷 사용이 어려운 고령자는 현장접수가 가능합니다.': '인터넷 사용이 어려운 고령자',
  '현장접수(만 65세 이상 고령자에 한함)': '만 65세 이상 고령자',
  '평일에 한하여 현장접수를 받습니다.': null,
};
for (const [text, expected] of Object.entries(RESTRICTIONS_BY_TEXT)) {
  test(`restriction of "${text}"`, () => {
    const { kinds, inPerson } = parseMethodGuidance([text]);
    assert.deepEqual([kinds.includes('IN_PERSON'), inPerson.restriction], [true, expected]);
  });
}

const END_DATES_BY_TEXT = {
  '○ 현장접수 일정\n - 장소 : 새빛로 1\n - 일시 : 2027.01.18.(월) ~ 2027.01.19.(화)': '2027-01-19',
  '○ 현장접수 기간 : 2027.01.18. 10:00~16:00': '2027-01-18',
  '○ 현장접수 : 2027.01.18. ~ 01.19.\n○ 인터넷접수 : 2027.01.18. ~ 01.20.': '2027-01-19',
  '○ 현장접수 일정\n - 일시 ： ２０２７．０１．１９': '2027-01-19',
  '○ 현장접수 일정\n – 일시 : 2027.01.18 — 2027.01.19': '2027-01-19',
  '○ 현장접수 안내\n○ 주택 개방\n - 기간 : 2027.01.18.': undefined,
  '○ 현장접수 안내\n - 서류제출 기간 : 2027.01.19.': undefined,
  '○ 현장접수 일정\n - 일시 : 2027.01.18.\n - 일시 : 2027.01.19.': undefined,
};
for (const [text, expected] of Object.entries(END_DATES_BY_TEXT)) {
  test(`in-person deadline of ${JSON.stringify(text)}`, () =>
    assert.equal(parseMethodGuidance([text]).inPerson.period?.endDate, expected));
}
