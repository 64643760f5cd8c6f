import { parseDate, parsePeriod } from '../../parsing/dates.js';
import { parseText } from '../../parsing/text.js';
import { resolveDetailSchedule } from '../detailSchedule.js';
import { listSectionLines, splitLabel } from './guidance.js';

const APPLICATION_LABELS = { 온라인접수기간: '온라인 접수', 현장접수기간: '현장 접수' };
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

/** Takes the periods from the first that has any: the complexes' tabs, the prose of 안내사항, the main page. */
export function parseGhSchedule({ detail, mainPagePeriod, listDeadline, postedAt }) {
  const { complexes = [], guidance } = detail?.content ?? {};
  const complexEntries = complexes.flatMap(listComplexEntries);
  const { entries, cautions } =
    complexEntries.length > 0 ? { entries: complexEntries } : parseGuidancePeriods(guidance, postedAt);
  const mainPageEntries = mainPagePeriod ? [parsePeriod(mainPagePeriod)] : [];
  return resolveDetailSchedule({
    detail,
    listDeadline,
    entries: entries.length > 0 ? entries : mainPageEntries,
    followUps: complexes.map(parseFollowUp),
    cautions,
  });
}
