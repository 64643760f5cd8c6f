import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseGroups, resolveGroups } from './groups.js';

const CASES = [
  ['HAPPY', '행복주택', '안양시 청년임대주택(행복주택) 예비입주자 모집', 'YOUTH NEWLYWED STUDENT ELDERLY LOW_INCOME'],
  [
    'NATIONAL_RENTAL',
    '국민임대',
    '인제서화(고령자) 국민임대주택 입주자 모집',
    'YOUTH NEWLYWED ELDERLY GENERAL MULTICHILD LOW_INCOME',
  ],
  ['OTHER_RENTAL', '영구임대', '새빛(고령자) 영구임대', 'ELDERLY GENERAL LOW_INCOME'],
  ['OTHER_RENTAL', '청년안심주택(민간임대)', '새빛역 청년안심주택', 'YOUTH NEWLYWED STUDENT'],
  ['OTHER_RENTAL', '사회주택', '청년마을 입주자 모집', ''],
  ['OTHER_RENTAL', '매입임대', '일반 매입임대', 'ELDERLY GENERAL LOW_INCOME'],
  ['OTHER_RENTAL', '매입임대', '고령군 청년 매입임대', 'YOUTH STUDENT'],
  ['OTHER_RENTAL', '매입임대', '새빛 창업특화주택 입주자 모집', ''],
  ['OTHER_RENTAL', '전세임대', '다자녀 전세임대', 'MULTICHILD'],
  ['OTHER_RENTAL', '장기전세', '장기전세주택2(미리내집)', 'NEWLYWED'],
];

for (const [housingType, programName, title, expected] of CASES) {
  test(`${title} is for ${expected || 'unknown groups'}`, () => {
    assert.equal(resolveGroups({ housingType, programName, title }, []).join(' '), expected);
  });
}

test('a misspelt group in a unit type is read', () => {
  assert.deepEqual(parseGroups(['36A(쳥년,고령자)']), ['YOUTH', 'ELDERLY']);
});
