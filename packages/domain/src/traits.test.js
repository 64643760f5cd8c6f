import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isNewNotice, listTraits } from './traits.js';

const EXPECTED_TRAITS = {
  '새빛 국민임대 예비 입주자 모집(입주자격 완화)': ['WAITING_LIST', 'RELAXED'],
  '[상시] 솔내 행복주택': ['ROLLING'],
  '청년 전세임대수시모집': ['ROLLING'],
  '여수시 모집 공고': [],
};

for (const [title, expected] of Object.entries(EXPECTED_TRAITS)) {
  test(`traits of "${title}"`, () => assert.deepEqual(listTraits({ title }), expected));
}

test('a notice is new only when it was first published after the previous visit', () => {
  const notice = { publishedAt: '2027-01-06T03:00:00.000Z' };
  assert.equal(isNewNotice(notice, '2027-01-05T03:00:00.000Z'), true);
  assert.equal(isNewNotice(notice, notice.publishedAt), false);
  assert.equal(isNewNotice(notice, null), false);
});
