import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getBlockToken, getProjectName, includesProjectName, normalizeTitle } from './titleKeys.js';

test('titles compare equal across spacing, apostrophes and Unicode forms', () => {
  const expected = normalizeTitle("'27년 새빛 신혼Ⅱ 모집(1차)");
  for (const title of ['27년  새빛 신혼 II 모집 (1차)', '‘27년\u00a0새빛 신혼Ⅱ 모집（1차）'.normalize('NFD')]) {
    assert.equal(normalizeTitle(title), expected);
  }
});

test('bracketed text and punctuation tell titles apart', () => {
  assert.notEqual(normalizeTitle('[본부-동부] 든든전세 모집'), normalizeTitle('[본부-서부] 든든전세 모집'));
  assert.notEqual(normalizeTitle('새빛1,2단지 모집'), normalizeTitle('새빛12단지 모집'));
});

for (const [text, blockToken, projectName] of [
  ['수원새빛 A-1블록 공공분양주택', 'A1', '수원새빛'],
  ['수원새빛지구 A01BL 공공분양(본청약)', 'A1', '수원새빛'],
  ['수원새빛2 공공주택지구 내 a 10 블럭', 'A10', '수원새빛2'],
  ['새빛 포레(수원새빛 Ac-05BL) 신혼희망타운', 'AC5', '수원새빛'],
  ['수원새빛 신혼희망타운 A-4, A-2블록', 'A2,A4', '수원새빛'],
  ['수원새빛5 2블록', '2', '수원새빛5'],
  ['수원새빛B2-7블록', 'B2-7', '수원새빛'],
  ['A-2블록 공공분양', 'A2', null],
  ['2027년 1차 수원새빛 3단지', null, null],
]) {
  test(`reads block ${blockToken} and project ${projectName} from ${text}`, () => {
    assert.deepEqual([getBlockToken(text), getProjectName(text)], [blockToken, projectName]);
  });
}

test('a project name matches across spaces but not across a phase number', () => {
  assert.equal(includesProjectName('수원 새빛 지구 A1블록', '수원새빛'), true);
  assert.equal(includesProjectName('수원새빛2지구 A1블록', '수원새빛'), false);
  assert.equal(includesProjectName('수원새빛지구 A1블록', '수원새빛2'), false);
});
