// Reads what an agency's free text says about the ways to apply.
import { parsePeriod } from './dates.js';
import { listLines, listStatements, removeBullet } from './prose.js';
import { getOnlyValue, listUnique, removeDuplicates } from './values.js';

// 모바일 alone is absent: `모바일 청약 불가` leaves the website open.
const KIND_PATTERNS = { ONLINE: /인터넷|온라인|청약 ?플러스/, IN_PERSON: /현장|방문|센터에서/, POSTAL: /우편/ };

const CHANNEL =
  '(?:(?:인터넷|온라인)(?:\\((?:PC|모바일|[ ,·/])+\\))?|모바일|PC|현장|방문|(?:등기 ?)?(?<!전자 ?)우편|(?:주민|복지|지원)센터에서)';
const CHANNEL_LIST = `${CHANNEL}(?:(?:[ ,·ㆍ/]|및|또는){0,4}${CHANNEL}){0,4}`;
const ACTION = '(?:(?:청약|신청|접수) ?){1,3}';
const NEGATION = '\\)?[은는이가을를도]? ?(?:일체 |절대 )?(?:불가|받지|하지 않|할 수 없|없)';
// `방문 청약접수는 불가`, `인터넷·모바일 신청`
const MENTION_PATTERN = new RegExp(`(${CHANNEL_LIST})\\)?(?:으?로만?)? ?${ACTION}(${NEGATION})?`, 'g');
// `청약신청은 인터넷 …`, `신청방법 : 방문`
const INVERTED_MENTION_PATTERN = new RegExp(
  `(?:청약|신청|접수)(?:[은는(]| ?방법 ?:) ?(${CHANNEL_LIST}|LH ?청약 ?플러스)((?:으?로)?${NEGATION})?`,
  'g',
);
const OTHER_STAGE_PATTERN = /서류|계약|당첨자/;

const RESTRICTION_PATTERN = /^(.*?) ?(?:에 ?한(?:하여|해서|해|함|정)|(?:만|[은는]|의 경우) (?=현장|방문|우편|등기))/;
const RESTRICTED_APPLICANT_PATTERN = /고령|\d세|장애|취약|어려[운우]/;
const RESTRICTION_PREFIX_PATTERN = /^.*(?:위하여|위해|접수는|신청은|하[며되나],?|다만,?|단,) |^.*(?:접수|신청)\(/;
const MAX_RESTRICTION_LENGTH = 80;

const COMMUNITY_CENTER_PATTERN = /(주민|행정복지)센터/;
const COMMUNITY_CENTER_NOTE = '주소지 관할 행정복지센터(주민센터)에서 접수해요.';
const CONTACT_DEADLINE_PATTERN = /(\d{2,4}\.\d\d?\.\d\d?)\.?(?:\(.\))? ?까지 (?:사전 ?)?(?:연락|예약)/;
const RESERVATION_PATTERN = /사전(에 연락| ?예약)/;

const PERIOD_LINE_PATTERN = /^([^:\d]*)(?:기 ?간|일 ?시|일 ?정|일 ?자|접수일?) ?: ?(.*\p{Nd}.*)$/u;
const ADDRESS_LINE_PATTERN = /^([^:\d]*)(?:주 ?소|장 ?소|접수처) ?: ?(.+)$/;
const UNQUALIFIED_LABEL_PATTERN = /^(?:신청|접수| )*$/;

/** Returns `{ kind, isDenied, statement }` for each channel that a statement names as a way to apply, or rules out. */
function listMentions(statement) {
  const matches = [...statement.matchAll(MENTION_PATTERN), ...statement.matchAll(INVERTED_MENTION_PATTERN)];
  return matches
    .filter(({ index }) => !OTHER_STAGE_PATTERN.test(statement.slice(0, index)))
    .flatMap(([, channels, negation]) =>
      Object.keys(KIND_PATTERNS)
        .filter((kind) => KIND_PATTERNS[kind].test(channels))
        .map((kind) => ({ kind, isDenied: Boolean(negation), statement })),
    );
}

const namesKind = (text, kind) => listMentions(text).some((mention) => mention.kind === kind && !mention.isDenied);

function parseRestriction(statement) {
  const applicants = statement.match(RESTRICTION_PATTERN)?.[1].replace(RESTRICTION_PREFIX_PATTERN, '');
  if (!RESTRICTED_APPLICANT_PATTERN.test(applicants)) return null;
  return applicants.length <= MAX_RESTRICTION_LENGTH ? applicants : '공고문에서 정한 일부 신청자';
}

function parseReservationNote(statement) {
  const [, contactDeadline] = statement.match(CONTACT_DEADLINE_PATTERN) ?? [];
  if (contactDeadline) return `${contactDeadline}까지 미리 연락해야 해요.`;
  return RESERVATION_PATTERN.test(statement) ? '미리 연락해 예약해야 해요.' : null;
}

/**
 * Returns the values of the `label : value` lines about `kind`: those whose label names it, and those with a bare
 * label under a line that does.
 */
function listLabelledValues(texts, linePattern, kind) {
  return texts.flatMap((text) => {
    const lines = listLines(text).map((line) => removeBullet(line).replaceAll('：', ':'));
    return lines.flatMap((line, index) => {
      const [, qualifier, value] = line.match(linePattern) ?? [];
      if (!value) return [];
      const heading = UNQUALIFIED_LABEL_PATTERN.test(qualifier)
        ? lines.slice(0, index).findLast((previousLine) => !/^[^:\d]{1,12}:/.test(previousLine))
        : `${qualifier}접수`;
      return heading && namesKind(heading, kind) ? [value] : [];
    });
  });
}

/**
 * @typedef {object} MethodGuidance
 * @property {string[]} kinds the ways to apply that the texts name
 * @property {string[]} deniedKinds those that they rule out
 * @property {?string} postalAddress
 * @property {?string} postalRestriction who may apply by post
 * @property {object} inPerson `{ restriction, address, period, notes, isAtCommunityCenter }`. The address and the period
 *   are null unless the texts give exactly one
 */

/** @returns {MethodGuidance} */
export function parseMethodGuidance(texts) {
  const mentions = listStatements(texts).flatMap(listMentions);
  const listStatementsOn = (kind) =>
    mentions.filter((mention) => mention.kind === kind && !mention.isDenied).map(({ statement }) => statement);
  const findRestriction = (kind) => listStatementsOn(kind).map(parseRestriction).find(Boolean) ?? null;
  const inPersonStatements = listStatementsOn('IN_PERSON');
  const restriction = findRestriction('IN_PERSON');
  // A general refusal can be followed by its exception.
  const deniedKinds = listUnique(mentions.filter(({ isDenied }) => isDenied).map(({ kind }) => kind)).filter(
    (kind) => kind !== 'IN_PERSON' || !restriction,
  );
  const isAtCommunityCenter = inPersonStatements.some((statement) => COMMUNITY_CENTER_PATTERN.test(statement));
  const findAddress = (kind) => getOnlyValue(listLabelledValues(texts, ADDRESS_LINE_PATTERN, kind));
  const periods = listLabelledValues(texts, PERIOD_LINE_PATTERN, 'IN_PERSON').map(parsePeriod);
  return {
    kinds: listUnique(mentions.map(({ kind }) => kind)).filter((kind) => !deniedKinds.includes(kind)),
    deniedKinds,
    postalAddress: findAddress('POSTAL'),
    postalRestriction: findRestriction('POSTAL'),
    inPerson: {
      restriction,
      address: findAddress('IN_PERSON'),
      period: getOnlyValue(removeDuplicates(periods)),
      notes: listUnique([
        isAtCommunityCenter ? COMMUNITY_CENTER_NOTE : null,
        inPersonStatements.map(parseReservationNote).find(Boolean),
      ]),
      isAtCommunityCenter,
    },
  };
}
