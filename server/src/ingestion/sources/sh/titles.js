import { joinWords } from '../../parsing/text.js';

const RECRUITMENT_PATTERN = /(입주자|입주대[기상]자|예비자|잔여세대|일반)(추가|상시|수시|정기|재)?모집/;
// A result repeats the whole title of its notice.
const RESULT_PATTERN = /발표|결과|경쟁률|당첨|대상자(?!모집)|서류|계약|명단|주택정보추가|입주안내|상가/;
const ANNOUNCEMENT_PATTERN = /안내|(?<!재)게시/;
const CHANGE_PATTERN = /변경|정정|수정|취소|철회|연기|연장|단축/;
const OTHER_BUSINESS_PATTERN = /분양|매입공고|채용|용역|용지|보상|대책|위원|업체|사업자모집|기관모집/;

// The first match wins. 미리내집 is 장기전세, except for its 일반주택형.
const PROGRAM_PATTERNS = [
  ['사회주택', /사회주택/],
  ['특화형 매입임대', /특화형/],
  ['청년안심주택(공공임대)', /청년안심|역세권청년/],
  ['행복주택', /행복주택/],
  ['국민임대', /국민(공공)?임대/],
  ['영구임대', /영구임대/],
  ['통합공공임대', /통합공공임대/],
  ['매입임대', /매입임대|기숙사형|일반주택형/],
  ['장기전세', /장기전세|미리내집/],
  ['전세임대', /전세임대/],
  ['장기안심주택', /장기안심/],
  ['재개발임대', /재개발임대/],
  ['희망하우징', /희망하우징/],
  ['도전숙', /도전숙/],
  ['수요자맞춤형', /수요자맞춤/],
  ['의료안심주택', /의료안심/],
  ['협동조합주택', /협동조합주택/],
  ['도시형생활주택', /도시형생활/],
  ['공공임대', /공공임대/],
];

/** Whether a title recruits residents, for a rental or a sale. */
export function isRecruitment(title) {
  const words = joinWords(title);
  return RECRUITMENT_PATTERN.test(words) && !RESULT_PATTERN.test(words) && !ANNOUNCEMENT_PATTERN.test(words);
}

/** Whether a title that is not read as a recruitment may still be one, or may change one. */
export function needsReview(title) {
  const words = joinWords(title);
  if (isRecruitment(title) || RESULT_PATTERN.test(words) || OTHER_BUSINESS_PATTERN.test(words)) return false;
  return CHANGE_PATTERN.test(words) || /(주택|입주).*모집(공고문?|안내)?(\([^)]*\))?$/.test(words);
}

export const isOtherBusiness = (title) => OTHER_BUSINESS_PATTERN.test(joinWords(title)) || /상가/.test(title);

export const isSale = (title) => /분양/.test(title);

/** Whether a private operator, not SH, selects the residents and signs their contracts. */
export const isOperatorRun = (title) => /사회주택|특화형|운영기관/.test(joinWords(title));

export const findProgramName = (title) => PROGRAM_PATTERNS.find(([, pattern]) => pattern.test(joinWords(title)))?.[0];

export const getProgramName = (title) => findProgramName(title) ?? '임대주택';
