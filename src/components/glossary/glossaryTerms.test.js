import { createMultiWindowNotice, createNotice } from '../../../test/support/notices';
import { getTranslator } from '../../i18n';
import { findPriceTerm, GLOSSARY_TERMS, listNoticeTerms, listTermNameKeys } from './glossaryTerms';

test.each(['ko', 'en'])('every programme and term has a name and one sentence in %s', (locale) => {
  const t = getTranslator(locale);
  for (const term of GLOSSARY_TERMS) {
    expect(t(listTermNameKeys(term))).not.toContain(term);
    expect(t(`glossary.definition.${term}`)).toMatch(/^((?!\. ).)+\.$/);
  }
});

test("a notice's terms start with its programme, and include those of its title and windows", () => {
  const notice = createNotice({
    housingType: 'OTHER_RENTAL',
    programName: '매입임대',
    title: '비분양전환형 매입임대 자격완화 예비입주자 모집',
  });
  expect(listNoticeTerms(notice).slice(0, 4)).toEqual([
    'PURCHASED',
    'WAITING_LIST',
    'RELAXED',
    'NON_HOMEOWNING_HOUSEHOLD',
  ]);
  expect(listNoticeTerms(createMultiWindowNotice())).toEqual(
    expect.arrayContaining(['SPECIAL_SUPPLY', 'PRE_SUBSCRIPTION']),
  );
});

test('a rental that is named after a kind of sale is not explained as one', () => {
  const rental = createNotice({ title: '[토지임대부 사회주택] 가람', tenure: 'RENTAL' });
  expect(findPriceTerm(rental)).toBeUndefined();
  expect(listNoticeTerms(rental)).not.toContain('LAND_LEASE');
  expect(findPriceTerm({ ...rental, tenure: 'SALE' })).toBe('LAND_LEASE');
});
