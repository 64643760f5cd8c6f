import {
  addInPersonEntry,
  alignMethodPeriods,
  findCommonPeriod,
  findEnclosedPeriod,
  IN_PERSON_WINDOW_LABEL,
  listApplicationMethods,
  ONLINE_WINDOW_LABEL,
} from '../../parsing/applicationMethods.js';
import { findPlaceholderYear, parseDate, parsePeriod } from '../../parsing/dates.js';
import { parseMethodGuidance } from '../../parsing/methodGuidance.js';
import { parseText } from '../../parsing/text.js';
import { getOnlyValue, listUnique } from '../../parsing/values.js';
import { resolveDetailSchedule } from '../detailSchedule.js';
import { listSectionLines, splitLabel } from './guidance.js';
import { GH_ORIGIN } from './urls.js';

const APPLICATION_LABELS = { 온라인접수기간: ONLINE_WINDOW_LABEL, 현장접수기간: IN_PERSON_WINDOW_LABEL };
const PERIOD_HEADING_PATTERN = /^(청약|신청)?(접수|신청)(기간|일정|일시)$/;
const DATE_LIKE_PATTERN = /['‘’]?\d+ ?[./년월] ?\d|\d{4}-\d\d-\d\d/;
const OTHER_STAGE_PATTERN = /서류|발표|계약|개방|열람/;

const UNREADABLE_PERIOD_CAUTION = '접수일이 순위나 대상마다 다를 수 있어요. 내 접수일을 공고문에서 확인해 주세요.';

// Labels are compared whole, because 서류제출대상자 발표일 is not the winners' date.
const findScheduleValue = ({ scheduleLines }, expectedLabel) =>
  scheduleLines.map(splitLabel).find(({ label }) => label?.replaceAll(' ', '') === expectedLabel)?.value;

const listComplexEntries = (complex) =>
  Object.entries(APPLICATION_LABELS)
    .map(([sourceLabel, label]) => ({
      label,
      siteName: parseText(complex.name),
      ...parsePeriod(findScheduleValue(complex, sourceLabel)),
    }))
    .filter(({ startDate, endDate }) => startDate ?? endDate);

function parseFollowUp(complex) {
  const documentPeriod = parsePeriod(findScheduleValue(complex, '서류제출기간'));
  return {
    shortlistAt: parseDate(findScheduleValue(complex, '서류제출대상자발표일')),
    documentStart: documentPeriod.startDate,
    documentEnd: documentPeriod.endDate,
    documentEndTime: documentPeriod.endTime,
    winnersAt: parseDate(findScheduleValue(complex, '당첨자발표일')),
  };
}

// The label is whatever precedes the first date: `1순위 : `, `(1순위) ` or `1순위 `.
function splitPeriodLine(line) {
  const dateIndex = Math.max(line.search(DATE_LIKE_PATTERN), 0);
  const label = line
    .slice(0, dateIndex)
    .replace(/[ :]+$/, '')
    .replace(/^[[(](.*)[\])]$/, '$1');
  return { label: parseText(label), value: line.slice(dateIndex) };
}

/** Reads periods written as prose. If one line is unreadable none is used, since its rank would get a wrong day. */
function parseGuidancePeriods(guidance, postedAt) {
  const entries = listSectionLines(guidance, PERIOD_HEADING_PATTERN)
    .map(splitPeriodLine)
    .filter(({ label, value }) => DATE_LIKE_PATTERN.test(value) && !OTHER_STAGE_PATTERN.test(label))
    .map(({ label, value }) => ({ label, ...parsePeriod(value) }));
  // A period that ends before the posting date has a mistyped year.
  const isReadable = entries.every(({ endDate }) => endDate >= postedAt);
  return isReadable ? { entries } : { entries: [], cautions: [UNREADABLE_PERIOD_CAUTION] };
}

const isInPerson = ({ label }) => label === IN_PERSON_WINDOW_LABEL;

function listMethods(entries, methodGuidance, officeAddresses) {
  const inPersonEntries = entries.filter(isInPerson);
  return listApplicationMethods({
    kinds: [
      ...methodGuidance.kinds,
      ...(entries.some(({ label }) => label === ONLINE_WINDOW_LABEL) ? ['ONLINE'] : []),
      ...(inPersonEntries.length > 0 ? ['IN_PERSON'] : []),
    ],
    guidance: methodGuidance,
    url: GH_ORIGIN,
    officeAddress: getOnlyValue(officeAddresses.map(parseText)),
    mainPeriod: findCommonPeriod(entries.filter((entry) => !isInPerson(entry))),
    inPersonPeriod:
      inPersonEntries.length > 0
        ? findCommonPeriod(inPersonEntries)
        : findEnclosedPeriod([methodGuidance.inPerson.period], entries),
  });
}

const listPeriodTexts = (complex) =>
  listUnique(Object.keys(APPLICATION_LABELS).map((label) => findScheduleValue(complex, label)));

/**
 * Returns the dates and `applicationMethods` of a record. The periods come from the first that has any: the complexes'
 * tabs, the prose of 안내사항, the main page.
 */
export function parseGhSchedule({ detail, mainPagePeriod, closingDate, postedAt }) {
  const { complexes = [], officeAddresses = [], guidance, remarks } = detail?.content ?? {};
  const methodGuidance = parseMethodGuidance([guidance, remarks]);
  const complexEntries = complexes.flatMap(listComplexEntries);
  const { entries: detailEntries, cautions } =
    complexEntries.length > 0 ? { entries: complexEntries } : parseGuidancePeriods(guidance, postedAt);
  const mainPageEntries = mainPagePeriod ? [parsePeriod(mainPagePeriod)] : [];
  const entries = (detailEntries.length > 0 ? detailEntries : mainPageEntries).map((entry) =>
    isInPerson(entry) && methodGuidance.inPerson.restriction ? { ...entry, isRestricted: true } : entry,
  );
  const methods = listMethods(entries, methodGuidance, officeAddresses);
  const schedule = resolveDetailSchedule({
    detail,
    listDeadline: parseDate(closingDate),
    postedAt,
    entries: entries.some(isInPerson) ? entries : addInPersonEntry(entries, methods),
    followUps: complexes.map(parseFollowUp),
    cautions,
  });
  return {
    ...schedule,
    applicationMethods: alignMethodPeriods(methods, entries, schedule),
    placeholderYear: findPlaceholderYear([closingDate]) ?? findPlaceholderYear(complexes.flatMap(listPeriodTexts)),
  };
}
