import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import { createQueryMatcher } from './search.js';

const NOTICE = { title: '부산 과정(B-1블록) 행복주택 입주자 모집', complexName: 'LH 새빛마을 Ⅱ단지' };
const matchesQuery = (query) => createQueryMatcher(query)(NOTICE);

const MATCHING_QUERIES = {
  'an empty query': '  ',
  'other spacing': '행복 주택입주자',
  'words in another order': '행복주택 부산',
  'lower case without the hyphen': 'b1블록',
  'full-width letters': 'Ｂ－１',
  'decomposed Hangul': '행복주택'.normalize('NFD'),
  'the complex name': 'lh새빛',
  'a Roman numeral typed as letters': 'ii단지',
  'initial consonants': 'ㅎㅂㅈㅌ',
  'initials that the keyboard joined': 'ㅄ',
  'syllables mixed with initials': '행복ㅈㅌ',
};

for (const [description, query] of Object.entries(MATCHING_QUERIES)) {
  test(`matches ${description}`, () => assert.equal(matchesQuery(query), true));
}

test('matches at every keystroke of a word', () => {
  for (const word of ['행복주택', '부산과정', '입주자모집', '새빛마을']) {
    const keystrokes = [...disassemble(word)];
    for (let length = 1; length <= keystrokes.length; length += 1) {
      const query = assemble(keystrokes.slice(0, length));
      assert.equal(matchesQuery(query), true, `query=${query}`);
    }
  }
});

test('rejects other words, other initials and pattern syntax', () => {
  assert.deepEqual(
    ['국민임대', 'ㄱㅁㅇㄷ', '행복 대구', 'b2', '모집lh', '.*', '행복주택+', '🏠'].filter(matchesQuery),
    [],
  );
});
