import { summarizeOffers } from '@munpae/domain';
import { createMultiWindowNotice, createNotice } from '../../test/support/notices';
import {
  createComplexMinimumNotice,
  createDocumentedNotice,
  createMedianNotice,
  createRent,
  createTwoComplexNotice,
  createUnitType,
} from '../../test/support/unitTypes';
import { getTranslator } from '.';
import { formatOfferAmounts, formatOfferScope, listAmountLines, splitTypeName } from './offerText';

const I18N = { locale: 'ko', t: getTranslator('ko') };
const NO_AMOUNTS = { depositMinKrw: null, monthlyRentMinKrw: null };
const SALE = createMultiWindowNotice({
  unitTypes: [createUnitType({ name: '74A', amounts: [{ priceKrw: 480_296_000, basis: 'AVERAGE' }] })],
});
const BANDED_RENTAL = createNotice({
  unitTypes: [createUnitType({ name: '26', amounts: [createRent(3_000_000, 60_000, { label: '소득 1구간' })] })],
});

test.each([
  ['보증금 610만 · 월 12.2만', '한울2단지 최저 금액', createTwoComplexNotice(), []],
  ['보증금 1억 8,500만', '300세대 중간값', createMedianNotice(), []],
  ['분양가 4억 8,030만', '74A형 평균 금액', SALE, []],
  ['보증금 5,400만 · 월 21.6만', '16A형 · 청년(소득 있음) 기준', createDocumentedNotice(), ['YOUTH']],
  ['보증금 3,200만', '최저 금액 · 대상에 따라 더 높아요', createNotice(), ['NEWLYWED']],
  ['보증금 3,200만', '최저 금액', createNotice({ housingType: 'NATIONAL_RENTAL' }), []],
  [
    null,
    '금액은 직접 구한 집에 따라 달라요',
    createNotice({ ...NO_AMOUNTS, housingType: 'OTHER_RENTAL', programName: '전세임대' }),
    [],
  ],
  ['보증금 3,200만 · 월 14만', '최저 금액 · 대상에 따라 더 높아요', createComplexMinimumNotice(), ['YOUTH']],
  ['보증금 300만 · 월 6만', '26형 · 소득 1구간 기준 · 소득에 따라 더 높아요', BANDED_RENTAL, []],
  [
    '보증금 3,200만',
    '최저 금액 · 소득에 따라 더 높아요',
    createNotice({ housingType: 'OTHER_RENTAL', programName: '영구임대' }),
    [],
  ],
  [null, '신혼부부 금액은 공고문에만 있어요', createComplexMinimumNotice(), ['NEWLYWED']],
  [null, '금액은 공고문에만 있어요', createNotice(NO_AMOUNTS), []],
  [null, '', createNotice({ ...NO_AMOUNTS, isAbridged: true }), []],
])('a card leads with %p and says %p', (expectedAmounts, expectedScope, notice, groups) => {
  const summary = summarizeOffers(notice, { groups, hasIncome: true });
  expect(summary.offer && formatOfferAmounts(I18N, summary.offer)).toBe(expectedAmounts);
  expect(formatOfferScope(I18N, notice, summary)).toBe(expectedScope);
});

test.each([
  ['통합공공임대', '가', '26형 · 소득 1구간 기준 · 수급자 등 상한을 신청하면 더 낮을 수 있어요'],
  ['통합공공임대', '나', '26형 · 소득 1구간 기준'],
  ['영구임대', '가', '26형 · 소득 1구간 기준'],
])('the rent of %s for status tier %s says %p', (programName, statusTier, expectedScope) => {
  const notice = { ...BANDED_RENTAL, housingType: 'OTHER_RENTAL', programName };
  const summary = summarizeOffers(notice, { rentTiers: { statusTier, incomeBand: 1 } });
  expect(formatOfferScope(I18N, notice, summary)).toBe(expectedScope);
});

test('the bounds of a deposit form one range under its median', () => {
  expect(listAmountLines(I18N, createMedianNotice().unitTypes[0].amounts)).toEqual([
    { label: '중간값', value: '보증금 1억\u00a08,500만' },
    { label: '최저~최고', value: '보증금 8,000만~2억\u00a09,000만' },
  ]);
});

test.each([
  ['16A형(대학생,청년)', '16A형', '대학생, 청년'],
  ['26-1형[고령자(주거약자용)]', '26-1형', '고령자(주거약자용)'],
  ['36A1 청년', '36A1형', '청년'],
  ['15평', '15평', undefined],
])('the unit type %s is %s, qualified by %s', (name, typeName, qualifier) => {
  expect(splitTypeName(I18N, name)).toEqual({ typeName, qualifier });
});
