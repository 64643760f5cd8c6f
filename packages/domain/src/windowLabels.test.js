import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatWindowLabel } from './windowLabels.js';

test('a label is translated only into English, and only when all of it is known', () => {
  assert.equal(formatWindowLabel('특별공급', 'ko'), '특별공급');
  assert.equal(formatWindowLabel('특별공급', 'en'), 'Special supply (특별공급)');
  assert.equal(formatWindowLabel('1순위 해당지역', 'en'), 'Rank 1 local residents (1순위 해당지역)');
  assert.equal(formatWindowLabel('새빛마을 1순위', 'en'), '새빛마을 1순위');
  assert.equal(formatWindowLabel('A-1', 'en'), 'A-1');
});
