// Decides which stage each period of a board post belongs to, from its label and the headings above it.
import { removeSpaces, replaceRemarks } from '../text.js';
import { listUnique, removeDuplicates } from '../values.js';
import { findPeriods } from './periods.js';

/**
 * @typedef {object} PostStage
 * @property {'APPLICATION'|'SHORTLIST'|'DOCUMENTS'|'WINNERS'|'CONTRACT'} kind
 * @property {string} period As the post writes it.
 * @property {string[]} [ranks] Such as `1순위` or `우선공급`.
 * @property {string[]} [channels] Keys of CHANNEL_PATTERNS.
 * @property {boolean} [isUncertain] The label has words whose effect on an application period is unknown.
 * @property {boolean} [isRevised] The label says that the period replaces another.
 * @property {boolean} [isDeadline] The label says that a lone date is the end.
 * @property {boolean} [isInTable]
 */

const CHANNEL_PATTERNS = {
  ONLINE: /인터넷|온라인|모바일|홈페이지/,
  IN_PERSON: /방문|현장|(주민|복지)센터/,
  POSTAL: /우편/,
  EMAIL: /이메일|e-?mail/i,
};

// The first match wins. OTHER is a stage that notices do not carry.
const STAGE_PATTERNS = [
  ['OTHER', /면접|공개(?!모집)|열람|투어|설명회|이의|소명|취소|경쟁률|교육|문의|재계약|계약금|임대차|자격$/],
  ['OTHER', /입주(기간|지정|예정|시기|일|개시)/],
  ['SHORTLIST', /(서류|심사).*(대상|합격)자?(선정|발표)/],
  ['WINNERS', /(당첨|예비|입주|대기|계약대상|최종|^대상자).*발표/],
  ['OTHER', /발표|결과/],
  ['CONTRACT', /계약/],
  // One operator's template misspells 제출.
  ['DOCUMENTS', /(?<!(신청|접수|청약)및)서류.*([제세]출|접수)/],
  ['OTHER', /점검|추첨|심사/],
];
const APPLICATION_PATTERN = /접수|신청|청약|모집기간/;
// `신청접수 및 당첨자 발표` is the heading of several stages.
const OVERVIEW_PATTERN = /^(청약|신청|접수|모집|공급)+(일정)?[및,·]/;
const POSTING_DATE_PATTERN = /공고(일자?|게시일?|기간)?$|게시(일|기간)$/;
// `당첨자 발표 14일 전` names a stage without being its label.
const STAGE_LABEL_END_PATTERN = /(발표|선정|[제세]출|접수|계약|체결|기[간한]|마감|예정)(일[정시자]?)?(및|$)/;

const RANKS = String.raw`[선후무]순위|(?:\d(?:순위)?[,·ᆞ/~및]+)*\d순위`;
const SUPPLY_KIND = '(?:우선|특별|일반)공급|주거약자';
const RANK_PATTERN = new RegExp(`(${SUPPLY_KIND})[([]?(${RANKS})?|(${RANKS})`, 'g');
const SUPERSEDED_PATTERN = /당초|기존(?!주택)|(변경|정정)전/;
const REVISED_PATTERN = /(?:변경|정정|연장|연기)(?!전)후?/;
const KNOWN_WORDS_PATTERN = new RegExp(
  [RANK_PATTERN, REVISED_PATTERN, ...Object.values(CHANNEL_PATTERNS)].map(({ source }) => source).join('|') +
    String.raw`|청약|신청[서자]?|접수|모집|입주자?|기간|기한|일[정시자]?|마감|대상자?|서류(?:제출)?|등기|및|또는|[^가-힣\w]`,
  'gi',
);

// The label of a period depends on all text before it, so the time is quadratic in this count.
const MAX_PERIODS_PER_LINE = 50;

const removeRemarks = (label) => replaceRemarks(label, '').replace(/[[\]<>]/g, '');
const hasUnknownWords = (label) => removeRemarks(label).replace(KNOWN_WORDS_PATTERN, '') !== '';
const isSentence = (label) => /니다|세요/.test(label);

/** Returns the words of a line before its value, without spaces. */
export const getLabel = (text) => removeSpaces((findPeriods(text)[0]?.prefix ?? text).split(':')[0]);

const listLabels = (texts) => texts.map(getLabel).filter((label) => !isSentence(label));

export const listChannels = (text) =>
  Object.keys(CHANNEL_PATTERNS).filter((channel) => CHANNEL_PATTERNS[channel].test(removeSpaces(text)));

function getLaterStage(label) {
  const words = removeRemarks(label);
  return OVERVIEW_PATTERN.test(words) ? undefined : STAGE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Whether a line is about something other than applying, by its own label or a heading. */
export const isAboutLaterStage = ({ text, headings }) => listLabels([...headings, text]).some(getLaterStage);

/** Returns the ranks of the innermost label that has any, such as `['일반공급 2순위', '일반공급 3순위']`. */
function parseRanks(labels) {
  const removeConditions = (label) =>
    label.replace(/\(([^)]*)\)/g, (remark, words) => (hasUnknownWords(words) ? '' : remark));
  const matchLists = labels
    .map((label) => [...removeConditions(label).matchAll(RANK_PATTERN)])
    .filter(({ length }) => length > 0);
  const outerSupplyKind = matchLists.at(-2)?.length === 1 ? matchLists.at(-2)[0][1] : undefined;
  const names = (matchLists.at(-1) ?? []).flatMap(([, supplyKind = outerSupplyKind, ownRanks, ranks = ownRanks]) => {
    const numbers = ranks
      ?.replace(/(\d)\D*~(\d)/, (_range, first, last) => '123456789'.slice(first - 1, last))
      .match(/\d/g);
    return (numbers?.map((number) => `${number}순위`) ?? [ranks]).map((rank) =>
      listUnique([supplyKind, rank]).join(' '),
    );
  });
  return listUnique(names);
}

function classifyLaterStage(labels) {
  const stageIndex = labels.findLastIndex(getLaterStage);
  const kind = getLaterStage(labels[stageIndex]);
  const isOwnDate =
    STAGE_LABEL_END_PATTERN.test(removeRemarks(labels[stageIndex]).replace(REVISED_PATTERN, '')) &&
    !labels.slice(stageIndex + 1).some(hasUnknownWords);
  return kind !== 'OTHER' && isOwnDate ? { kind } : null;
}

function classifyApplication(labels, ownLabels, laterCells) {
  const applicationIndex = labels.findIndex((label) => APPLICATION_PATTERN.test(label));
  const ranks = parseRanks(labels);
  if (applicationIndex < 0 && (ranks.length === 0 || ownLabels.some(hasUnknownWords))) return null;
  const channelTexts = [...listLabels(laterCells ?? []), ...labels.slice(Math.max(applicationIndex, 0))];
  return {
    kind: 'APPLICATION',
    ranks,
    channels: channelTexts.map(listChannels).findLast(({ length }) => length > 0) ?? [],
    isUncertain: applicationIndex < 0 || ownLabels.some(hasUnknownWords),
    isInTable: Boolean(laterCells),
  };
}

function classifyPeriod(headingLabels, ownLabels, laterCells) {
  const labels = [...headingLabels, ...ownLabels].filter((label) => /[가-힣\d]/.test(label));
  const versionLabel = labels.findLast((label) => SUPERSEDED_PATTERN.test(label) || REVISED_PATTERN.test(label));
  const isRevised = REVISED_PATTERN.test(versionLabel);
  if ((versionLabel && !isRevised) || POSTING_DATE_PATTERN.test(removeRemarks(labels.at(-1) ?? ''))) return null;
  const stage = labels.some(getLaterStage)
    ? classifyLaterStage(labels)
    : classifyApplication(labels, ownLabels, laterCells);
  return stage && { ...stage, isRevised, isDeadline: /마감|기한/.test(removeRemarks(labels.at(-1))) };
}

/** Returns the texts that a line's periods stand under, or null if they are not values. */
function listHeadings({ text, headings, previousText = '', laterCells }) {
  if (laterCells || getLabel(text)) return headings;
  // A date alone is the value of the heading just above it. Elsewhere it dates the signature.
  const isHeading = findPeriods(previousText).length === 0 && !/: ?\S/.test(previousText) && !isSentence(previousText);
  if (isHeading) return listUnique([...headings, previousText]);
  return /[~∼〜]/.test(text) ? headings : null;
}

/** Returns the labels on its own line of the period at `index`, or null for a date that a remark only mentions. */
function listOwnLabels(line, periods, index) {
  const { prefix, suffix } = periods[index];
  const precedingText = periods
    .slice(0, index + 1)
    .map((period) => period.prefix)
    .join('');
  const isRemark = /[※*]|[([][^)\]]*$/.test(precedingText.replace(/\([^()]*\)/g, ''));
  const words = removeSpaces(isRemark ? prefix.replace(/.*[([※*]/, '') : prefix)
    .replace(/[→⇒]|-+>/, '변경')
    .replace(/:(모집)?공고일$/, ':');
  if (isSentence(precedingText)) return null;
  if (!isRemark) return [...(index > 0 ? [getLabel(line.text)] : []), ...words.split(':')];
  // `상시 접수 (모집신청일: …)` gives a period, and `(10.20.까지 연장)` puts the line's period in doubt.
  if (words.endsWith(':')) return [getLabel(line.text), ...words.split(':')];
  const remark = removeSpaces(`${words}${periods[index].text}${suffix.split(/[)\]]/)[0]}`);
  const isException = REVISED_PATTERN.test(remark) || (/접수|신청|순위/.test(remark) && !/도착|제외|불가/.test(remark));
  return isException ? [getLabel(line.text), remark] : null;
}

// A mistyped date is kept as an empty period, so that the other ranks' dates do not pass for the whole schedule.
function findMistypedPeriods(text) {
  const [, prefix] = text.match(/^([^:]*:) ?['‘’]?\d{2,4} ?[.년]/) ?? [];
  return prefix ? [{ prefix, text: '', suffix: '' }] : [];
}

/** A line with more than MAX_PERIODS_PER_LINE periods has one empty period, like a mistyped one. */
function listLinePeriods(text) {
  const periods = findPeriods(text);
  if (periods.length > MAX_PERIODS_PER_LINE) return [{ prefix: periods[0].prefix, text: '', suffix: '' }];
  return periods.length > 0 ? periods : findMistypedPeriods(text);
}

function listLineStages(line) {
  const periods = listLinePeriods(line.text);
  const headings = periods.length > 0 && listHeadings(line);
  return periods.flatMap(({ text }, index) => {
    const ownLabels = headings && listOwnLabels(line, periods, index);
    const stage = ownLabels && classifyPeriod(listLabels(headings), ownLabels, line.laterCells);
    return stage ? [{ ...stage, period: text }] : [];
  });
}

/**
 * @param {import('./outline.js').PostLine[]} lines
 * @returns {PostStage[]}
 */
export const listStages = (lines) => removeDuplicates(lines.flatMap(listLineStages));
