const MAX_AMOUNT_KRW = 1e12;
// People state amounts in 만: a bare 420 or 25000 almost never means won.
const MIN_BARE_AMOUNT_KRW = 100_000;

const NUMBER = '(?:\\d+(?:\\.\\d+)?)';
const SECTION_PATTERN = new RegExp(`^(?:(${NUMBER}?)천)?(?:(${NUMBER}?)백)?(?:(${NUMBER}?)십)?(${NUMBER})?$`);
const SECTION_UNITS = [1000, 100, 10, 1];
const KOREAN_PATTERN = /^(?:([^억만]*)억)?(?:([^억만]*)만)?([^억만]*)$/;
const ENGLISH_PATTERN = new RegExp(`^(${NUMBER})(k|thousand|m|million|b|billion)$`);
const ENGLISH_UNITS = { k: 1e3, t: 1e3, m: 1e6, b: 1e9 };
const KOREAN_DIGITS = '영일이삼사오육칠팔구';

/** Reads the part before, between or after 억 and 만, such as `5천2백` or `420`. Returns NaN when it is unreadable. */
function parseSection(text) {
  const factors = SECTION_PATTERN.exec(text)?.slice(1) ?? [NaN];
  return factors.reduce((sum, factor, index) => sum + (factor === '' ? 1 : +(factor ?? 0)) * SECTION_UNITS[index], 0);
}

function parseKoreanAmount(text, hasCurrency, bareUnitKrw) {
  const match = KOREAN_PATTERN.exec(text);
  if (!match || match[1] === '' || text === '만') return { error: 'AMOUNT_UNREADABLE' };
  const [, eokText, manText, restText] = match;
  const [eok, man, rest] = [eokText ?? '', manText === '' ? '1' : (manText ?? ''), restText].map(parseSection);
  const hasEok = eokText !== undefined;
  const hasMan = manText !== undefined;
  if (Number.isNaN(eok + man + rest) || (hasEok && (man >= 1e4 || rest >= 1e8)) || (hasMan && rest >= 1e4)) {
    return { error: 'AMOUNT_UNREADABLE' };
  }
  const lacksUnit = rest > 0 && !hasMan && !hasCurrency;
  if (lacksUnit && bareUnitKrw && /^[\d.]+$/.test(text)) return { value: rest * bareUnitKrw };
  if (lacksUnit && rest < (hasEok ? 100 : MIN_BARE_AMOUNT_KRW)) return { error: 'AMOUNT_WITHOUT_UNIT' };
  // "2억 5천" is the spoken form of 2억 5천만.
  const restUnit = lacksUnit && hasEok && rest < 1e4 ? 1e4 : 1;
  return { value: eok * 1e8 + man * 1e4 + rest * restUnit };
}

/**
 * Reads an amount as users type it and agencies print it. Returns `{ value }` in won, or `{ error }` with a code that
 * names the cause. `bareUnitKrw` is the unit of a number without one; if it is absent, such a number must be large
 * enough to be in won.
 */
export function parseAmount(input, { bareUnitKrw } = {}) {
  const text = input
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)\s+(?=\d)/g, '$1,')
    .replace(/[\s\u200b-\u200d]/g, '')
    .replace(/^(약|월|세전)+|(정도|쯤)$/g, '');
  if (/^(없음|없어요|none)$/.test(text)) return { value: 0 };
  if (/^[-−]/.test(text)) return { error: 'AMOUNT_NEGATIVE' };
  if (/[~\-–]/.test(text)) return { error: 'AMOUNT_RANGE' };
  const groupedNumber = text.replace(/^(₩|\\|krw)|(원|won|krw)$/g, '');
  if (/,(?!\d{3}(?!\d))|(^|\D),/.test(groupedNumber)) return { error: 'AMOUNT_SEPARATOR' };
  const number = groupedNumber
    .replace(/^\d{1,3}(\.\d{3}){2,}$/, (digits) => digits.replace(/\./g, ''))
    .replace(/,/g, '')
    .replace(/[영일이삼사오육칠팔구]/g, (digit) => KOREAN_DIGITS.indexOf(digit));
  if (number === '') return { error: 'AMOUNT_UNREADABLE' };

  const english = ENGLISH_PATTERN.exec(number);
  const { value, error } = english
    ? { value: english[1] * ENGLISH_UNITS[english[2][0]] }
    : parseKoreanAmount(number, groupedNumber !== text, bareUnitKrw);
  if (error) return { error };
  return value > MAX_AMOUNT_KRW ? { error: 'AMOUNT_TOO_LARGE' } : { value: Math.round(value) };
}
