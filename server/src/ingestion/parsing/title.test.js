import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTitle } from './title.js';

const TITLE = '새빛 행복주택 입주자 모집';

for (const [rawTitle, expectedKind] of [
  [`[정정공고]${TITLE}(접수기간 변경)`, 'CORRECTION'],
  [`${TITLE}(2차 일정 변경)`, 'CORRECTION'],
  [`${TITLE}[접수 기간 연장]`, 'CORRECTION'],
  [`(수정) ${TITLE}`, 'CORRECTION'],
  [`[정정공고]${TITLE} 정정공고`, 'CORRECTION'],
  [`${TITLE}정정공고`, 'CORRECTION'],
  [`${TITLE} 일정 변경 공고`, 'CORRECTION'],
  [`${TITLE}_수정`, 'CORRECTION'],
  [`정정공고 - ${TITLE}`, 'CORRECTION'],
  [`정정) ${TITLE}`, 'CORRECTION'],
  [`${TITLE}(정정공고_접수일 변경)`, 'CORRECTION'],
  [`${TITLE}(신청기간 연장 안내)`, 'CORRECTION'],
  [`${TITLE} (오기 정정)`, 'CORRECTION'],
  [`${TITLE} 기간연장 공고`, 'CORRECTION'],
  [`${TITLE} 정정 안내`, 'CORRECTION'],
  [`${TITLE} 취소 알림`, 'CANCELLATION'],
  [`${TITLE} 철회`, 'CANCELLATION'],
  [`${TITLE} 취소공고`, 'CANCELLATION'],
  [`${TITLE} 취소 공고`, 'CANCELLATION'],
  [`${TITLE}취소`, 'CANCELLATION'],
  [`[정정공고]${TITLE} 취소공고`, 'CANCELLATION'],
]) {
  test(`${rawTitle} is a ${expectedKind}`, () => {
    const { title, revisionKind } = parseTitle(rawTitle);
    assert.deepEqual([title, revisionKind], [TITLE, expectedKind]);
  });
}

test('a marker may precede a final bracket', () => {
  const { title, revisionKind } = parseTitle(`${TITLE} 취소공고('27.01.04.)`);
  assert.deepEqual([title, revisionKind], [`${TITLE} ('27.01.04.)`, 'CANCELLATION']);
});

for (const rawTitle of [
  '새빛 계약취소 주택 입주자 모집',
  '새빛 잔여세대 모집(조합원 취소분)',
  '새빛 잔여세대 계약취소',
  '성남 수정 행복주택 입주자 모집',
  '수정 아파트 예비입주자 모집',
  '취소 세대 입주자 모집',
  '새빛 행복주택 모집(입주자격 변경)',
]) {
  test(`${rawTitle} has no marker`, () => {
    const { title, revisionKind } = parseTitle(rawTitle);
    assert.deepEqual([title, revisionKind], [rawTitle, 'ORIGINAL']);
  });
}

test('reads a title with a long run of separators', () => {
  assert.equal(parseTitle(`새빛${'_'.repeat(500_000)}주택 정정공고`).revisionKind, 'CORRECTION');
});
