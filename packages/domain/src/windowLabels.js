// Longer terms come first, because some contain shorter ones.
const ENGLISH_TERMS = [
  [/사전\s*청약\s*당첨자/, 'Pre-subscription winners'],
  ['특별공급', 'Special supply'],
  ['일반공급', 'General supply'],
  ['우선공급', 'Priority supply'],
  [/(\d)순위/g, 'Rank $1'],
  ['무순위', 'Unranked'],
  ['해당지역', 'local residents'],
  ['기타경기', 'other Gyeonggi residents'],
  ['기타지역', 'other regions'],
  ['예비신혼부부', 'Engaged couples'],
  ['신혼부부', 'Newlyweds'],
  ['한부모가족', 'Single parents'],
  ['온라인 접수', 'Online'],
  ['현장 접수', 'In person'],
];

/** In English a known label is translated and followed by the Korean, which is what the agency's site shows. */
export function formatWindowLabel(label, locale) {
  if (!label || locale === 'ko') return label;
  const translation = ENGLISH_TERMS.reduce((text, [term, englishTerm]) => text.replace(term, englishTerm), label);
  return translation === label || /[가-힣]/.test(translation) ? label : `${translation} (${label})`;
}
