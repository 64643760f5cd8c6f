import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildLayout } from './layout.js';

const createFragment = (text, left, y = 100) => ({ text, left, right: left + 10 * text.length, y, size: 10 });

const listRunTexts = (fragments, width = 600) =>
  buildLayout([{ width, height: 800, fragments }]).runs.map(({ text }) => text);

test('orders a line whose digits are drawn after its words', () => {
  assert.deepEqual(
    listRunTexts([createFragment('총자산', 0), createFragment('만원', 90), createFragment('34,500', 30)]),
    ['총자산34,500만원'],
  );
});

test('reads overprinted bold text once, and a letter-spaced heading as one run', () => {
  const fragments = [
    createFragment('접', 0),
    createFragment('접', 0.3),
    createFragment('수', 28),
    createFragment('발표', 90),
  ];
  assert.deepEqual(listRunTexts(fragments), ['접 수', '발표']);
});

test('reads a sheet of two printed pages one page after the other, without page numbers', () => {
  const fragments = [
    createFragment('하나', 50),
    createFragment('셋째', 650),
    createFragment('둘째', 50, 200),
    createFragment('- 1 -', 280, 780),
  ];
  assert.deepEqual(listRunTexts(fragments, 1200), ['하나', '둘째', '셋째']);
});
