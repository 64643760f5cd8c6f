import { createMultiWindowNotice, createNotice } from '../../../test/support/notices';
import { getTranslator } from '../../i18n';
import { GLOSSARY_TERMS, listNoticeTerms, listTermNameKeys } from './glossaryTerms';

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
