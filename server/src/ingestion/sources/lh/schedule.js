import { addInPersonEntry, alignMethodPeriods } from '../../parsing/applicationMethods.js';
import { findPlaceholderYear, parseDate, parsePeriod, parsePeriodFields } from '../../parsing/dates.js';
import { normalizeField, parseText } from '../../parsing/text.js';
import { findMaximum, findMinimum, listRows } from '../../parsing/values.js';
import { resolveDetailSchedule } from '../detailSchedule.js';
import { parseLhMethods } from './methods.js';

const PROSE_DATE = '(\\d{2,4} ?\\. ?\\d\\d? ?\\. ?\\d\\d?)';
const DATE_CHANGE_PATTERN = new RegExp(`(?:변경 ?전|당초|기존)\\D{0,6}${PROSE_DATE}.{1,40}?${PROSE_DATE}`, 'g');
const OUTDATED_FOLLOW_UP_CAUTION = '발표·서류 일정이 정정됐어요. 바뀐 날짜는 정정 사유와 공고문에서 확인해 주세요.';

// LH's system closes ten minutes after the time that its documents print.
const removeGracePeriod = (time) => time?.replace(/:10$/, ':00') ?? null;

const parseTimedPeriod = (row) =>
  row.UST_ACP_CLSG_DTTM ? parsePeriodFields(row.UST_ACP_ST_DTTM, row.UST_ACP_CLSG_DTTM) : parsePeriod(row.ACP_DTTM);

// A rental's row states its period twice, with and without times, and the two can disagree.
function parseEntry(row) {
  const timedPeriod = parseTimedPeriod(row);
  const startDate = timedPeriod.startDate ?? parseDate(row.SBSC_ACP_ST_DT);
  const endDate = findMinimum([timedPeriod.endDate, parseDate(row.SBSC_ACP_CLSG_DT)]);
  const hasValidStart = !(startDate > endDate);
  return {
    label: parseText(row.HS_SBSC_ACP_TRG_CD_NM),
    siteName: parseText(row.SBD_LGO_NM),
    startDate: hasValidStart ? startDate : null,
    startTime: hasValidStart ? timedPeriod.startTime : null,
    endDate,
    endTime: endDate === timedPeriod.endDate ? removeGracePeriod(timedPeriod.endTime) : null,
  };
}

const parseFollowUp = (row) => ({
  shortlistAt: parseDate(row.PPR_SBM_OPE_ANC_DT),
  documentStart: parseDate(row.PPR_ACP_ST_DT) ?? parseDate(row.PZWR_PPR_SBM_ST_DT),
  documentEnd: parseDate(row.PPR_ACP_CLSG_DT) ?? parseDate(row.PZWR_PPR_SBM_ED_DT),
  winnersAt: parseDate(row.PZWR_ANC_DT),
  contractStart: parseDate(row.CTRT_ST_DT),
  contractEnd: parseDate(row.CTRT_ED_DT),
});

// LH can announce a moved date in the correction's reason and leave the old one in the schedule.
const listReplacedDates = (correctionReason) =>
  [...normalizeField(correctionReason).matchAll(DATE_CHANGE_PATTERN)]
    .map(([, previousDate, currentDate]) => [parseDate(previousDate), parseDate(currentDate)])
    .flatMap(([previousDate, currentDate]) => (previousDate && previousDate !== currentDate ? [previousDate] : []));

const getEndField = (row) => row.SBSC_ACP_CLSG_DT || row.UST_ACP_CLSG_DTTM || row.ACP_DTTM;

/**
 * Returns the dates and `applicationMethods` of a record. `dsSplScdl` has one row per applicant group in sales and one
 * per complex in rentals.
 */
export function parseLhSchedule({ detail, closingDate, postedAt, notes, noteTexts }) {
  const datasets = detail?.content ?? {};
  const rows = listRows(datasets.dsSplScdl);
  const entries = rows.map(parseEntry);
  const methods = parseLhMethods({ datasets, noteTexts, entries });
  const followUps = rows.map(parseFollowUp);
  const replacedDates = listReplacedDates(notes.CRC_RSN);
  const isOutdated = followUps.flatMap(Object.values).some((date) => replacedDates.includes(date));
  const schedule = resolveDetailSchedule({
    detail,
    listDeadline: parseDate(closingDate),
    postedAt,
    entries: addInPersonEntry(entries, methods),
    otherDeadlines: [
      findMaximum(rows.flatMap((row) => [parseTimedPeriod(row).endDate, parseDate(row.SBSC_ACP_CLSG_DT)])),
    ],
    followUps: isOutdated ? [] : followUps,
    cautions: isOutdated ? [OUTDATED_FOLLOW_UP_CAUTION] : [],
  });
  return {
    ...schedule,
    applicationMethods: alignMethodPeriods(methods, entries, schedule),
    placeholderYear: findPlaceholderYear([closingDate]) ?? findPlaceholderYear(rows.map(getEndField)),
  };
}
