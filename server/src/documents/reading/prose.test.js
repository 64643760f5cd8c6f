import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createTextPages } from '../fixtures.js';
import { readContactPhone } from './contactPhone.js';
import { readMethods } from './methods.js';
import { readResidenceAreas } from './residence.js';

const CAPITAL_AREA = ['서울특별시', '인천광역시', '경기도'];

function testCases(readValue, cases) {
  for (const [expected, text] of cases) {
    test(`"${text}" gives ${JSON.stringify(expected)}`, () =>
      assert.deepEqual(readValue(createTextPages(text)), expected));
  }
}

describe('residence', () => {
  testCases(
    (pages) => readResidenceAreas(pages)?.value,
    [
      [['수원시'], '공고일 현재 수원시에 거주(주민등록 등재)하는 무주택세대구성원'],
      [['아산시'], '공고일 현재 충남 아산시에 주민등록이 등재된 성년자인 무주택세대구성원'],
      [['부산광역시'], '공고일 현재 부산시에 거주하는 무주택세대구성원'],
      [['광주시'], '공고일 현재 경기도 광주시에 거주하는 무주택세대구성원'],
      [['부산진구'], '공고일 현재 부산진구에 거주하는 무주택세대구성원'],
      [['강동구', '강서구'], '공고일 현재 서울특별시(강동구, 강서구)에 거주하는 무주택세대구성원'],
      [CAPITAL_AREA, '공고일 현재 수도권(서울특별시, 인천광역시 및 경기도) 지역에 거주하는 무주택세대구성원'],
      [CAPITAL_AREA, '* 모집권역: 서울·인천·경기 • 모집단위'],
      [undefined, '공고일 현재 전국에 거주하는 무주택세대구성원'],
      [undefined, '공고일 현재 해당 주택건설지역에 거주하는 무주택세대구성원'],
      [undefined, '1순위: 공고일 현재 수원시에 거주하는 무주택세대구성원'],
      [undefined, '현재 서울특별시에 거주하는 무주택세대구성원 - 1단지는 의정부시에 거주하는 사람도 신청 가능'],
    ],
  );
});

describe('application methods', () => {
  const formatMethod = ({ kind, isRestricted }) => (isRestricted ? `restricted ${kind}` : kind);
  testCases(
    (pages) => readMethods(pages).map(formatMethod),
    [
      [['ONLINE'], '온라인 접수만 가능합니다. • 서류제출은 등기우편 또는 방문접수만 가능합니다.'],
      [['ONLINE'], '인터넷 청약을 원칙으로 합니다. • 고령자도 현장접수는 불가능합니다.'],
      [['ONLINE', 'restricted IN_PERSON'], '인터넷 신청이 원칙이며, 고령자에 한하여 현장접수를 도와드립니다.'],
      [['ONLINE', 'restricted IN_PERSON'], '인터넷 접수가 원칙이며, 정보취약계층은 방문 예약 후 방문 가능합니다.'],
      [['ONLINE', 'restricted POSTAL'], '인터넷 신청을 원칙으로 하되, 고령자에 한하여 우편신청 가능합니다.'],
      [['ONLINE', 'restricted POSTAL'], '인터넷 신청이 원칙입니다. 고령자에 한하여 우편접수(등기)를 진행합니다.'],
      [['ONLINE'], '인터넷 신청이 원칙입니다. • 서류제출은 고령자에 한하여 우편접수가 가능합니다.'],
      [['IN_PERSON'], '인터넷 신청이 불가능하고, 현장접수(행정복지센터)만 가능합니다.'],
      [['POSTAL'], '입주신청은 우편접수만 가능합니다.'],
      [[], '일반공급은 인터넷 신청이 원칙입니다. • 우선공급은 현장접수만 가능합니다.'],
    ],
  );
});

describe('phone number', () => {
  testCases(
    (pages) => readContactPhone(pages)?.value,
    [
      ['1600-1004', '콜센터(1600-1004) 등을 통해 상담합니다. • 문의: 새빛은행 1599-0000'],
      ['1600-1004', '임대문의 전국대표전화 1600-1004 당첨자 ARS 1661-7700'],
      ['031-555-0100', '임대센터 031-555-0100 • 우체국 콜센터(1588-1300)'],
      [undefined, '문의처 남부센터 031-555-0100 북부센터 031-555-0200'],
      [undefined, '문의처 주민등록번호 표시 예시: 123456-1234567'],
    ],
  );
});
