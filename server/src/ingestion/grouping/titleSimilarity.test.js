import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeTitle } from './titleKeys.js';
import { areTitlesEquivalent, areTitlesSimilar } from './titleSimilarity.js';

function classifyTitles(...rawTitles) {
  const titles = rawTitles.map(normalizeTitle);
  if (areTitlesEquivalent(...titles)) return 'equivalent';
  return areTitlesSimilar(...titles) ? 'similar' : 'different';
}

for (const [first, second, expected] of [
  ['새빛2(17형) 행복주택 선착순 모집', '새빛2(17형) 행복주택 잔여물량(49호) 선착순 모집', 'equivalent'],
  ['새빛 행복주택 잔여물량(49호) 모집', '새빛 행복주택 잔여물량(47호) 모집', 'equivalent'],
  ['새빛 행복주택 잔여몰량(49호) 모집', '새빛 행복주택 모집', 'equivalent'],
  ['새빛2단지 국임임대주택 모집', '새빛2단지 국민임대주택 예비입주자 모집 공고', 'equivalent'],
  ['새빛 행복주택 선순착 동호지정', '새빛 행복주택 선착순 동호지정', 'equivalent'],
  ['새빛 행복주택 동호정 모집', '새빛 행복주택 동·호지정 모집', 'equivalent'],
  ['새빛 행복주택 모집', '새빛 행복주택 모집(임대조건, 소득기준 변경)', 'equivalent'],
  ['새빛 행복주택 모집', '새빛 행복주택 모집 접수기간 연장 공고', 'equivalent'],
  ['새빛 행복주택 모집', '새빛 행복주택 모집(고령자)', 'similar'],
  ['새빛 행복주택 모집', '새빛 행복주택 추가모집', 'similar'],
  ['[본부-동부] 든든전세 모집', '[본부-서부] 든든전세 모집', 'similar'],
  ['익산시 국민임대주택 모집', '군산시 국민임대주택 모집', 'similar'],
  ['청주자이 공공분양', '충주자이 공공분양', 'similar'],
  ['새빛 A-1블록 행복주택', '새빛 A-14블록 행복주택', 'different'],
  ['새빛1 영구임대주택', '새빛3 영구임대주택', 'different'],
  ['새빛1,2단지 모집', '새빛12단지 모집', 'different'],
  ['청년주택(1호) 모집', '청년주택(2호) 모집', 'different'],
  ['신혼·신생아Ⅰ 매입임대', '신혼·신생아Ⅱ 매입임대', 'different'],
]) {
  test(`${first} and ${second} are ${expected}`, () => {
    assert.deepEqual([classifyTitles(first, second), classifyTitles(second, first)], [expected, expected]);
  });
}
