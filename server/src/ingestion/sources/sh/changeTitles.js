// Reads the title of a post that changes or cancels a recruitment.
import { joinWords, normalizeField } from '../../parsing/text.js';
import { listUnique } from '../../parsing/values.js';
import { isOtherBusiness, isRecruitment } from './titles.js';

export const CHANGE_VERBS = '변경|정정|수정|조정|연기|연장|단축|취소|철회|중단|중지|보류';

// `취소분` and `취소세대` are kinds of supply.
const VERB_PATTERN = new RegExp(`(?:${CHANGE_VERBS})(?!분|세대|물량)`, 'g');
// 정정 and 수정 mark a complete new version of a recruitment.
const CHANGE_PHRASE = '((일정?|기간)(변경|조정)|연기|연장|단축|취소|철회|중단|중지|보류)(공고문?|알림|공지)?';
const CHANGE_MARKER_PATTERN = new RegExp(String.raw`${CHANGE_PHRASE}([)\]]|(\([^()]*\))?$)`);
// These concern individual applicants, reserve lists, relocations or residents.
const UNRELATED_PATTERN =
  /(당첨자?|선정|계약자?|자격|배정|예비자|대상자)(취소|철회)|예비\d+차|철거민|재계약|입주안내|명단|결과|경쟁률|(취소|변경|수정)방법/;
const LATER_STAGE_PATTERN = /발표|당첨|서류|심사|면접|추첨|계약|후속|공개|점검|입주(?!자|대[기상]자)/;
const SCHEDULE_PATTERN = /일정|기간|기한|(접수|신청|청약|마감|발표)일|연기|연장|단축/;
const APPLICATION_PATTERN = /접수|신청|청약|모집기간/;
const WHOLE_CANCELLATION_PATTERN = /(모집|공고문?)(\([^()]*\)|\))?(취소|철회)|(?<!접수|신청|청약|공급)(취소|철회)공고/;
const PARTIAL_PATTERN = /일부|부분|순위|(?<!잔여)세대|호실|방문|현장|우편/;

function getChangeKind(words, verbs) {
  if (PARTIAL_PATTERN.test(words) || LATER_STAGE_PATTERN.test(words)) return 'UNKNOWN';
  if (verbs.length === 1 && WHOLE_CANCELLATION_PATTERN.test(words)) return 'CANCELLATION';
  return SCHEDULE_PATTERN.test(words) && !/취소|철회|중단|중지|보류|잠정/.test(words) ? 'PERIOD' : 'UNKNOWN';
}

/**
 * Returns null unless `title` may announce a change of a recruitment.
 *
 * @returns {?{ kind: 'CANCELLATION'|'PERIOD'|'UNKNOWN', verbs: string[], isAboutApplication: boolean }}
 */
export function parseChangeTitle(title) {
  const words = joinWords(title);
  const verbs = listUnique(normalizeField(title).match(VERB_PATTERN) ?? []);
  if (verbs.length === 0 || UNRELATED_PATTERN.test(words) || isOtherBusiness(title)) return null;
  if (isRecruitment(title) && !CHANGE_MARKER_PATTERN.test(words)) return null;

  const isAboutLaterStage = LATER_STAGE_PATTERN.test(words);
  if (isAboutLaterStage && !SCHEDULE_PATTERN.test(words) && !WHOLE_CANCELLATION_PATTERN.test(words)) return null;
  const isAboutApplication = APPLICATION_PATTERN.test(words) && !isAboutLaterStage;
  return { kind: getChangeKind(words, verbs), verbs, isAboutApplication };
}
