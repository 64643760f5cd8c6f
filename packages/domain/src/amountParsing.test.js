import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatKrw } from './formatting.js';
import { parseAmount } from './amountParsing.js';

const READABLE_INPUTS = [
  [
    4_200_000,
    ['420만', '4,200,000', '4200000', ' 420 만 원 ', '４２０만', '４，２００，０００', '₩4,200,000', '￦4200000'],
  ],
  [
    4_200_000,
    ['4백2십만', '사백이십만원', '월 420만원 정도', '4,200천원', '4 200 000', '4.200.000', '420만'.normalize('NFD')],
  ],
  [4_200_000, ['4.2M', '4200k', '4.2 million won', 'KRW 4,200,000']],
  [250_000_000, ['2억 5천만원', '2억5000만', '2.5억', '2억 5,000만 원', '2억 5천', '2억 5000', '25000만', '250백만원']],
  [110_000_000, ['1억 천만원']],
  [250_000_000, ['2억 5,000']],
  [3_544_000, ['3,544천원']],
  [205_000_000, ['2억 500', '2억 5백']],
  [10_000_000, ['천만', '1천만 원', '0.1억']],
  [4_576_036, ['457만 6,036원', '457.6036만']],
  [420, ['420원']],
  [0, ['0', '0원', '0만', '없음', 'None']],
];

const UNREADABLE_INPUTS = {
  AMOUNT_WITHOUT_UNIT: ['420', '4,200', '25000', '5천', '2.5', '2억 5'],
  AMOUNT_SEPARATOR: ['4,20,000', '1,5억', '420 50', ',420', '420,'],
  AMOUNT_NEGATIVE: ['-300만', '−1'],
  AMOUNT_RANGE: ['300~400만', '300-400만'],
  AMOUNT_TOO_LARGE: ['4200000억', '9'.repeat(40)],
  AMOUNT_UNREADABLE: [
    '많이',
    '원',
    '만',
    '억',
    '420만만',
    '5천만 2억',
    '1억 20000만',
    '420만 50000',
    '1e7',
    '$4200',
    '연봉 5000만',
    '1.2.3',
  ],
};

for (const [value, inputs] of READABLE_INPUTS) {
  test(`reads ${inputs.join(' | ')} as ${value}`, () => {
    for (const input of inputs) assert.deepEqual(parseAmount(input), { value }, input);
  });
}

for (const [error, inputs] of Object.entries(UNREADABLE_INPUTS)) {
  test(`reports ${error}`, () => {
    for (const input of inputs) assert.deepEqual(parseAmount(input), { error }, input);
  });
}

test('applies bareUnitKrw only to a number without a unit', () => {
  assert.deepEqual(parseAmount('52,300', { bareUnitKrw: 1 }), { value: 52_300 });
  assert.deepEqual(parseAmount('52,300', { bareUnitKrw: 10_000 }), { value: 523_000_000 });
  assert.deepEqual(parseAmount('52,300원', { bareUnitKrw: 10_000 }), { value: 52_300 });
  assert.deepEqual(parseAmount('2억 5,000', { bareUnitKrw: 1 }), { value: 250_000_000 });
  assert.deepEqual(parseAmount('5천', { bareUnitKrw: 1 }), { error: 'AMOUNT_WITHOUT_UNIT' });
});

test('reads back every amount that the app displays', () => {
  const property = fc.property(fc.integer({ min: 0, max: 1e11 }), fc.constantFrom('ko', 'en'), (value, locale) =>
    assert.deepEqual(parseAmount(formatKrw(value, locale)), { value }),
  );
  fc.assert(property, { seed: 5, numRuns: 1000 });
});

test('any text gives a whole amount or an error', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(...'0159.,- 억만천백십원이km') }), (input) => {
    const { value, error } = parseAmount(input);
    return error ? value === undefined : Number.isSafeInteger(value) && value >= 0;
  });
  fc.assert(property, { seed: 5, numRuns: 3000 });
});
