import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findEligibilitySentences, parseCautions, parseCorrectionReason } from './prose.js';

test('cautions are whole sentences, one per topic, the most serious first', () => {
  const notes = [
    '■ 자세한 사항은 공고문을 반드시 확인하시기 바라며 착오 신청에 유의하세요.',
    '■ 견본주택 관람은 불가합니다.',
    'ㅇ 한 세대는 한 주택만 신청합니다. 중복 신청하면\r\n   모두 무효가 됩니다. 단, 부부는 중복 신청해도 무효가 아닙니다.',
    '- 중복 청약은 부적격 처리됩니다.',
    `※ ${'매우 긴 설명이 이어지고 '.repeat(12)}전매가 제한됩니다.`,
    '* 1순위에서 모집 인원을 넘으면 후순위 접수는 받지 않습니다.',
  ].join('\r\n');
  assert.deepEqual(parseCautions([notes, undefined, '우편접수만 가능\n※ 당첨이 취소되는 경우는 다음과 같']), [
    '1순위에서 모집 인원을 넘으면 후순위 접수는 받지 않습니다.',
    '우편접수만 가능',
    '중복 신청하면 모두 무효가 됩니다.',
  ]);
});

test('the sentence that says who may apply is an eligibility line', () => {
  const sentence = '공고일(2027.01.04.) 현재 수도권에 거주하는 무주택세대구성원에게 공급합니다.';
  assert.deepEqual(findEligibilitySentences([`■ 총 240세대입니다.\n\n■ ${sentence}`]), [sentence]);
});

test('a long correction reason ends after a whole line or word', () => {
  const dateChange = '발표일 [변경전] 2027.4.15. > [변경후] 2027.4.29.';
  assert.equal(parseCorrectionReason(['★일정 변경', dateChange, '가'.repeat(190)]), `일정 변경 / ${dateChange} 외`);
  assert.match(parseCorrectionReason(['2027.4.29. '.repeat(40)]), /^(2027\.4\.29\. ){17}2027\.4\.29\.…$/);
  assert.equal(parseCorrectionReason([]), null);
});

test('skips a very long sentence with many unclosed remarks', () => {
  const caution = '중복 신청하면 모두 무효가 됩니다.';
  assert.deepEqual(parseCautions(['니다('.repeat(300_000), caution]), [caution]);
});
