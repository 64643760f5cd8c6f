import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRentalProgram } from './programs.js';

const CASES = [
  ['영구임대', '새빛1단지 예비입주자 모집', 'PERMANENT'],
  ['통합공공임대', '새빛 A-4블록 입주자 모집', 'INTEGRATED'],
  ['공공임대', '새빛 통합 공공임대주택 입주자 모집', 'INTEGRATED'],
  ['매입임대', '신혼·신생아 II (전세형) 예비입주자 모집', 'PURCHASED'],
  ['전세임대', '청년 1순위 수시모집', 'JEONSE_LEASE'],
  ['공공임대', '새빛 10년 공공임대주택 예비입주자 모집', 'PUBLIC_RENTAL'],
  ['50년임대', '새빛1단지 예비입주자 모집', 'PUBLIC_RENTAL'],
  ['분양전환 가능임대', '새빛 입주자 모집', 'PUBLIC_RENTAL'],
  [undefined, '제9차 장기전세주택2(미리내집) 입주자 모집', 'LONG_TERM_JEONSE'],
  [undefined, '일반주택형 미리내집 입주자 모집', 'PURCHASED'],
  [undefined, '청년안심주택(공공임대) 입주자 모집', 'YOUTH_SAFE'],
  [undefined, '사회주택 입주자 모집', null],
];

for (const [programName, title, expected] of CASES) {
  test(`${programName}: ${title} is ${expected}`, () => {
    assert.equal(getRentalProgram({ housingType: 'OTHER_RENTAL', programName, title }), expected);
  });
}

test('another housing type has no rental programme', () => {
  assert.equal(getRentalProgram({ housingType: 'SECURE_JEONSE', programName: '매입임대', title: '든든전세' }), null);
});
