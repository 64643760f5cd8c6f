import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTierLabel, formatWindowLabel } from './windowLabels.js';

test('a label is translated only into English, and only when all of it is known', () => {
  assert.equal(formatWindowLabel('특별공급', 'ko'), '특별공급');
  assert.equal(formatWindowLabel('특별공급', 'en'), 'Special supply (특별공급)');
  assert.equal(formatWindowLabel('1순위 해당지역', 'en'), 'Rank 1 local residents (1순위 해당지역)');
  assert.equal(formatWindowLabel('새빛마을 1순위', 'en'), '새빛마을 1순위');
  assert.equal(formatWindowLabel('A-1', 'en'), 'A-1');
});

test('the labels that ingestion composes are translated, also after a site name', () => {
  const labels = ['접수 기간 2 (대상은 공고문 확인)', '그 밖의 접수', '현장 접수', '새빛마을 온라인 접수'];
  assert.deepEqual(
    labels.map((label) => formatWindowLabel(label, 'en')),
    ['Period 2 (see the notice for who applies)', 'Other applications', 'In person', '새빛마을 Online'],
  );
});

test('a term is not translated inside a longer word or before a negation', () => {
  assert.equal(formatWindowLabel('예비신혼부부', 'en'), 'Engaged couples (예비신혼부부)');
  assert.equal(formatTierLabel('청년(소득 있음)', 'en'), 'Youth (with income)');
  assert.equal(formatTierLabel('가군(수급자 등)', 'en'), 'Tier A (benefit recipients and others)');
  assert.equal(formatTierLabel('나군(일반)', 'en'), 'Tier B (general)');
  assert.equal(formatTierLabel('소득 6구간(기타소득구간 포함)', 'en'), 'Income band 6 (and above)');
  assert.equal(formatTierLabel('고령자(주거약자용外)', 'en'), '고령자(주거약자용外)');
});
