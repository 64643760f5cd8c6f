import { compareStrings } from '@munpae/domain';
import { parseDate, parsePeriodFields } from '../../parsing/dates.js';
import { resolveSchedule } from '../../parsing/schedule.js';
import { removeDuplicates } from '../../parsing/values.js';

const RESIDENCE_AREAS = { CRSPAREA: '해당지역', ETC_GG: '기타경기', ETC_AREA: '기타지역' };

const UNASSIGNED_PERIODS_CAUTION =
  '특별공급과 일반공급의 접수일이 다를 수 있어요. 내 접수일을 공고문에서 확인해 주세요.';
const PRE_SUBSCRIPTION_CAUTION = '사전청약 당첨자는 접수일이 따로 있어요. 내 접수일을 공고문에서 확인해 주세요.';

export const parseWholePeriod = (row) =>
  parsePeriodFields(row.RCEPT_BGNDE ?? row.SUBSCRPT_RCEPT_BGNDE, row.RCEPT_ENDDE ?? row.SUBSCRPT_RCEPT_ENDDE);

const listRankPeriods = (row) =>
  [1, 2]
    .flatMap((rank) =>
      Object.entries(RESIDENCE_AREAS).map(([area, areaName]) => ({
        label: `${rank}순위 (${areaName})`,
        period: parsePeriodFields(row[`GNRL_RNK${rank}_${area}_RCPTDE`], row[`GNRL_RNK${rank}_${area}_ENDDE`]),
      })),
    )
    .filter(({ period }) => period.endDate);

const parseSpecialPeriod = (row) => parsePeriodFields(row.SPSPLY_RCEPT_BGNDE, row.SPSPLY_RCEPT_ENDDE);

/** Whether the agency takes the applications on its own site. It then leaves the special-supply dates empty. */
export const isOnAgencySite = (row, { housingType, isPublicHousingAct }) =>
  housingType === 'NEWLYWED_HOPE' || (isPublicHousingAct && !parseSpecialPeriod(row).endDate);

/**
 * An agency that takes applications on its own site spreads its whole period over the rank fields. "Rank 1" is then
 * the special supply or the pre-subscription winners, so the periods are kept without a rank. 신혼희망타운 has neither
 * special supply nor ranks.
 */
function parseWindowEntries(row, { housingType, isPublicHousingAct, specialSupplyLabels }) {
  if (housingType === 'NEWLYWED_HOPE') {
    return { entries: [], cautions: /본청약/.test(row.HOUSE_NM) ? [PRE_SUBSCRIPTION_CAUTION] : [] };
  }
  const rankPeriods = listRankPeriods(row);
  if (!isOnAgencySite(row, { housingType, isPublicHousingAct })) {
    const entries = [
      { label: '특별공급', groupLabels: specialSupplyLabels, ...parseSpecialPeriod(row) },
      ...rankPeriods.map(({ label, period }) => ({ label, groupLabels: ['일반공급'], ...period })),
    ];
    return { entries: entries.filter(({ endDate }) => endDate) };
  }
  const periods = removeDuplicates(rankPeriods.map(({ period }) => period));
  if (periods.length < 2) return { entries: [] };
  const entries = periods
    .sort((first, second) => compareStrings(first.endDate, second.endDate))
    .map((period, index) => ({ label: `접수 기간 ${index + 1} (대상은 공고문 확인)`, ...period }));
  return { entries, cautions: [UNASSIGNED_PERIODS_CAUTION] };
}

export function parseApplyhomeSchedule(row, options) {
  const wholePeriod = parseWholePeriod(row);
  const { entries, cautions } = parseWindowEntries(row, options);
  const isCoveredByWindows = entries.some(({ endDate }) => endDate >= wholePeriod.endDate);
  return resolveSchedule({
    entries: [...entries, isCoveredByWindows ? { startDate: wholePeriod.startDate } : wholePeriod],
    otherDeadlines: [wholePeriod.endDate],
    followUps: [
      {
        winnersAt: parseDate(row.PRZWNER_PRESNATN_DE),
        contractStart: parseDate(row.CNTRCT_CNCLS_BGNDE),
        contractEnd: parseDate(row.CNTRCT_CNCLS_ENDDE),
      },
    ],
    cautions,
    postedAt: options.postedAt,
  });
}
