// Labels that ingestion composes. No agency's page shows them, so their Korean is not repeated.
const GENERATED_TERMS = [
  ['접수 기간 (\\d+)', 'Period $1'],
  ['대상은 공고문 확인', 'see the notice for who applies'],
  ['그 밖의 접수', 'Other applications'],
  ['온라인 접수', 'Online'],
  ['(?:현장|방문) 접수', 'In person'],
  ['우편 접수', 'By post'],
  ['이메일 접수', 'By email'],
  ['청약 접수', 'Applications'],
];

const AGENCY_TERMS = [
  ['사전\\s*청약\\s*당첨자', 'Pre-subscription winners'],
  ['특별공급', 'Special supply'],
  ['일반공급', 'General supply'],
  ['우선공급', 'Priority supply'],
  ['(\\d)순위', 'Rank $1'],
  ['선순위', 'First priority'],
  ['후순위', 'Lower priority'],
  ['무순위', 'Unranked'],
  ['해당지역', 'local residents'],
  ['기타경기', 'other Gyeonggi residents'],
  ['기타지역', 'other regions'],
  ['우선', 'priority'],
  ['추첨', 'lottery'],
  ['순번추첨 동호지정', 'Unit choice in drawn order'],
  ['선착순', 'First come, first served'],
  ['예비신혼부부', 'Engaged couples'],
  ['신혼부부', 'Newlyweds'],
  ['한부모(?:가족)?', 'Single parents'],
  ['주거약자용?', 'accessible home'],
  ['(?:산업단지|산단)근로자', 'Industrial complex workers'],
  ['장기근속자', 'Long-serving workers'],
  ['대학생', 'Students'],
  ['청년', 'Youth'],
  ['고령자', 'Seniors'],
  ['주거급여\\s*수급자', 'Housing benefit recipients'],
  ['소득 있음', 'with income'],
  ['소득 없음', 'no income'],
  ['초기 분납금 별도', 'First instalment not included'],
  ['가군', 'Tier A'],
  ['나군', 'Tier B'],
  ['수급자 등', 'benefit recipients and others'],
  ['일반', 'general'],
  ['(?:소득 )?(\\d)구간', 'Income band $1'],
  ['기타\\s*소득\\s*구간 포함', 'and above'],
];

// Includes 外, which negates the word before it.
const KOREAN_LETTER = '[가-힣外]';
const KOREAN_PATTERN = new RegExp(KOREAN_LETTER);

/** Returns a function that replaces each of `terms` where it is a whole word. */
function createTranslator(terms) {
  const rules = terms.map(([source, english]) => [
    new RegExp(`(?<!${KOREAN_LETTER})${source}(?!${KOREAN_LETTER})`, 'g'),
    english,
  ]);
  return (label) => rules.reduce((text, [pattern, english]) => text.replace(pattern, english), label);
}

const translateGeneratedTerms = createTranslator(GENERATED_TERMS);
const replaceAgencyTerms = createTranslator(AGENCY_TERMS);

/** Returns `label` unchanged unless every word of it is known, since the other words are proper names. */
function translateAgencyTerms(label) {
  const translation = replaceAgencyTerms(label);
  return translation === label || KOREAN_PATTERN.test(translation) ? label : translation.replace(/(\w)\(/g, '$1 (');
}

/** In English an agency's label is translated and followed by the Korean, which is what the agency's site shows. */
export function formatWindowLabel(label, locale) {
  if (!label || locale === 'ko') return label;
  const agencyLabel = translateGeneratedTerms(label);
  const translation = translateAgencyTerms(agencyLabel);
  return translation === agencyLabel ? translation : `${translation} (${label})`;
}

/** Translates the `label` of an amount, which names a group or an income tier. */
export const formatTierLabel = (label, locale) => (!label || locale === 'ko' ? label : translateAgencyTerms(label));
