import { parseText, truncateText } from './text.js';
import { listUnique } from './values.js';

const MAX_CAUTION_COUNT = 4;
const MAX_CAUTION_LENGTH = 130;
const MAX_ELIGIBILITY_LENGTH = 320;
const MAX_REASON_LENGTH = 200;

const BULLET_PATTERN = /^(?:[■□▣○●◎◦•·ㆍ※★☆▶▷►◆◇☞∙‧–—−*-]+|ㅇ|o(?= )) ?/;
const NUMBERING_PATTERN = /^(?:[①-⑳]|\d\d?[.)] )/;
const SENTENCE_BOUNDARY_PATTERN = /(?<=[다요]\.) (?!\()/;
const SENTENCE_END_PATTERN = /(니다|세요|가능|불가|[있없]음|[됨함]|무효|유효)\.?( ?\(.*\))?\.?$/;
// These sentences mean something else without the one before them.
const DEPENDENT_SENTENCE_PATTERN = /^(단[, ]|다만|따라서|이에 |이 ?때|이 경우|아울러|또한|그러나)/;
const BOILERPLATE_PATTERN =
  /자세한|아래|숙지|책임|상담|전화문의|견본주택|모델하우스|팸플릿|관람|선택|옵션|\((당초|변경)\)/;

// What can cost an applicant their application, most serious first. Each topic gives at most one line.
const CAUTION_TOPICS = [
  /조기.{0,3}(마감|종료)|후순위.*(받지|않)/,
  /(현장|방문|우편|인터넷|온라인|모바일).{0,20}만 가능|(현장|방문) ?(청약 ?)?접수.{0,3}(불가|받지)|센터에서.*접수/,
  /중복.*(무효|부적격|불가)/,
  /접수일이 다르|인증서.*(필요|발급|준비)/,
  /예비.*(기간|시간).{0,3}소요/,
  /서류.*발급/,
  /재당첨|전매|거주 ?의무|전산관리/,
  /신규 주택이 아|분양전환되지/,
  /불가|무효|취소|제한|한하여|유의/,
];

const ELIGIBILITY_SENTENCE_PATTERN = /(현재|기준).*거주.*(무주택|성년자).*(공급|한합니다|신청)/;

const splitLines = (value) => (typeof value === 'string' ? value.split(/\r\n|[\r\n]/).map(parseText) : []);

export const removeBullet = (line) => line.replace(BULLET_PATTERN, '');

/** Returns the non-empty lines of a free text. */
export const listLines = (value) => splitLines(value).filter(Boolean);

/** Returns the bullet points of a free text, with their bullets. Agencies wrap long ones over several lines. */
export function listItems(value) {
  const items = [];
  let isContinued = false;
  for (const line of splitLines(value)) {
    const isItemStart = !isContinued || BULLET_PATTERN.test(line) || NUMBERING_PATTERN.test(line);
    if (line) items.push(isItemStart ? line : `${items.pop()} ${line}`);
    isContinued = line !== null;
  }
  return items;
}

/** Returns the distinct sentences and sentence fragments of free texts, without bullets. */
export const listStatements = (values) =>
  listUnique(values.flatMap(listItems).flatMap((item) => removeBullet(item).split(SENTENCE_BOUNDARY_PATTERN)));

// The length is tested first, because SENTENCE_END_PATTERN is quadratic.
const listSentences = (values, maxLength) =>
  listStatements(values).filter(
    (sentence) =>
      sentence.length <= maxLength && SENTENCE_END_PATTERN.test(sentence) && !DEPENDENT_SENTENCE_PATTERN.test(sentence),
  );

/** Selects a few whole, short sentences from an agency's notes. A cut sentence could say the opposite. */
export function parseCautions(values) {
  const candidates = listSentences(values, MAX_CAUTION_LENGTH).filter(
    (sentence) => !BOILERPLATE_PATTERN.test(sentence),
  );
  const getTopic = (sentence) => CAUTION_TOPICS.find((topic) => topic.test(sentence));
  const cautions = CAUTION_TOPICS.map((topic) => candidates.find((sentence) => getTopic(sentence) === topic));
  return listUnique(cautions).slice(0, MAX_CAUTION_COUNT);
}

/** Returns the sentence of an agency's notes that says who may apply, as a list of at most one line. */
export const findEligibilitySentences = (values) =>
  listSentences(values, MAX_ELIGIBILITY_LENGTH)
    .filter((sentence) => ELIGIBILITY_SENTENCE_PATTERN.test(sentence))
    .slice(0, 1);

/** Returns `heading: requirement` on one line, or null without a requirement. */
export function parseEligibilityLine(heading, requirement) {
  const joinItem = (line, item) => `${line}${NUMBERING_PATTERN.test(item) ? ' ' : ' / '}${item}`;
  const items = listItems(requirement).map(removeBullet).filter(Boolean);
  if (items.length === 0) return null;
  return truncateText(listUnique([parseText(heading), items.reduce(joinItem)]).join(': '), MAX_ELIGIBILITY_LENGTH);
}

/** Returns the leading lines of a correction's reason. Half a line could show an old date without the new one. */
export function parseCorrectionReason(lines) {
  const [firstLine, ...otherLines] = listUnique(lines.map(removeBullet)).filter((line) => line && !/자세한/.test(line));
  if (!firstLine) return null;
  let reason = truncateText(firstLine, MAX_REASON_LENGTH);
  for (const line of otherLines.filter((otherLine) => !otherLine.endsWith(':'))) {
    if (reason.length + line.length > MAX_REASON_LENGTH) return `${reason} 외`;
    reason += ` / ${line}`;
  }
  return reason;
}
