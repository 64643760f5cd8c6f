import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listAttachments } from './attachments.js';
import { classifyRental, isCompanySupply, isOperatorRecruitment } from './housingType.js';
import { listLeaseTerms, parseMoveInMonth } from './terms.js';
import { createUnitType, summarizeByDistrict } from './unitTypes.js';

const describeFiles = (...files) =>
  listAttachments(
    files.map(([name, kindName], index) => ({ name, kindName, url: `https://files.example/${index}` })),
  ).map(({ kind, name }) => `${kind} ${name}`);

test("the notice's PDF is first, and replaces its HWP copy", () => {
  const actual = describeFiles(
    ['위임장.hwp', '기타 첨부파일'],
    ['새빛 공고문.hwpx', '공고문(hwp)'],
    ['새빛.pdf', '카탈로그'],
    ['새빛 공고문.pdf', '공고문(PDF)'],
  );
  assert.deepEqual(actual, ['NOTICE 새빛 공고문.pdf', 'PLAN 새빛.pdf', 'FORM 위임장.hwp']);
});

test('a file is the notice by its name, whatever the source files it under', () => {
  const cases = [
    ['공급주택목록.xlsx', '공고문(PDF)', 'OTHER'],
    ['모집공고문_QA.pdf', '공고문(PDF)', 'OTHER'],
    ['붙임2.신청서.pdf', '공고문(PDF)', 'FORM'],
    ['최초 모집공고문.pdf', '기타 첨부파일', 'OTHER'],
    ['모집공고 포스터.pdf', null, 'OTHER'],
    ['모집공고문(서식 포함).pdf', null, 'NOTICE'],
    ['모집공고문(접수방법 변경).PDF', null, 'NOTICE'],
    ['모집공고문 및 신청서.hwp', null, 'NOTICE'],
  ];
  for (const [name, kindName, kind] of cases) assert.deepEqual(describeFiles([name, kindName]), [`${kind} ${name}`]);
});

test('a corrected document demotes the original', () => {
  assert.deepEqual(describeFiles(['공고문.pdf', '공고문(PDF)'], ['공고문.pdf', '정정공고문(PDF)']), [
    'NOTICE 공고문.pdf',
    'OTHER (정정 전) 공고문.pdf',
  ]);
});

test('a file without an http or https link is left out', () => {
  const files = ['javascript:download(1)', 'ftp://files.example/1', '', null].map((url) => ({ name: '공고.pdf', url }));
  assert.deepEqual(listAttachments(files), []);
});

test('a type key becomes the name in the document, and a bare number the exclusive area', () => {
  const getName = (name) => createUnitType({ name, areas: ['26.37'] }).name;
  assert.deepEqual(['026.3700A', '26.B1', '45.3400 ', '26A(청년)'].map(getName), ['26A', '26B1', '26형', '26A(청년)']);
});

test('districts of the same name in two provinces stay apart', () => {
  const homes = ['대구광역시', '울산광역시', '대구광역시'].map((provinceName) => ({
    provinceName,
    districtName: '중구',
    units: 2,
  }));
  assert.deepEqual(
    summarizeByDistrict(homes).map(({ siteName, units, amounts }) => [siteName, units, amounts]),
    [
      ['대구광역시 중구', 4, []],
      ['울산광역시 중구', 2, []],
    ],
  );
});

test('a move-in month is unknown when it is past, a placeholder or differs by complex', () => {
  const parseMonths = (...values) => parseMoveInMonth(values, '2027-01-04');
  for (const value of ['2029년 08월', '2029.8', '202908', 202908, '2029-08-31', '2029.08(예정)']) {
    assert.equal(parseMonths(value, ''), '2029-08', `value ${value}`);
  }
  for (const value of ['1994.11', '2999.01', '0000. 0', '2029.13', '2029', '별도안내', null]) {
    assert.equal(parseMonths(value), null, `value ${value}`);
  }
  assert.equal(parseMonths('2029.08', '2028.02'), null);
});

test('terms keep their figures and lose references to the document', () => {
  const actual = listLeaseTerms({
    '임대 조건': '- 보증금 : 100만원\r\n- 시세의 30% 수준(자세한 내용은 공고문 참조)\n\n- 상세내역은 공고문 참조',
    '임대 기간': '2년(최장 10년)',
    '지원 한도': '공고문을 확인하시기 바랍니다.',
    '대상 주택': undefined,
  });
  assert.deepEqual(actual, ['임대 조건: 보증금 100만원 / 시세의 30% 수준', '임대 기간: 2년(최장 10년)']);
});

test('only notices for which no individual can apply are left out', () => {
  const isExcluded = (title) => isCompanySupply(title) || isOperatorRecruitment(title);
  const excludedTitles = [
    '파주시 중소기업체 기관공급(행복주택)',
    '새빛산단 행복주택 기업체 기숙사 추가모집 공고',
    '새빛 국민임대 기관 공급 공고',
    '공동생활가정 운영기관 2차 모집',
    '특화형 매입임대 운영기관 선정 공고',
  ];
  const includedTitles = [
    '새빛 행복주택 일반공급 및 기관공급',
    '기관공급 잔여세대 입주자 모집',
    '이전기관 공급 입주자 모집',
    '기관추천 특별공급',
    '입주자 모집 공고(운영기관 : 새빛협동조합)',
    '입주자 및 운영기관 모집',
  ];
  assert.deepEqual([...excludedTitles, ...includedTitles].filter(isExcluded), excludedTitles);
});

test('any rental type of a 신혼희망타운 is NEWLYWED_HOPE', () => {
  assert.equal(classifyRental('국민임대(신혼희망)', '새빛 A-1블록'), 'NEWLYWED_HOPE');
});
