import { END_OF_DAY } from '@munpae/domain';
import { IN_PERSON_WINDOW_LABEL, ONLINE_WINDOW_LABEL } from '../applicationMethods.js';
import { resolveSchedule } from '../schedule.js';
import { findMaximum, groupBy } from '../values.js';
import { countPeriodDays, parsePostPeriod } from './periods.js';

const CHANNEL_LABELS = {
  ONLINE: ONLINE_WINDOW_LABEL,
  IN_PERSON: IN_PERSON_WINDOW_LABEL,
  POSTAL: '우편 접수',
  EMAIL: '이메일 접수',
};
// A longer 계약기간 is the term of the lease.
const MAX_STAGE_DAYS = 120;

const CAUTIONS = {
  lowerRanks: '앞 순위에서 신청자가 많으면 다음 순위는 접수하지 않을 수 있어요. 내 순위의 접수일을 확인해 주세요.',
  misprint: '원문의 접수 날짜에 연도나 요일이 맞지 않는 곳이 있어요. 공고문에서 확인해 주세요.',
  splitDays: '지역이나 단지에 따라 접수하는 날이 나뉘어 있어요. 원문에서 내 접수일을 확인해 주세요.',
  // The first release of the app drops a closing time of 24:00, so the caution carries it.
  midnight: '마감일 밤 12시(24:00)까지 접수해요.',
};

const FOLLOW_UP_READERS = {
  SHORTLIST: ({ startDate, endDate }) => ({ shortlistAt: startDate ?? endDate }),
  WINNERS: ({ startDate, endDate }) => ({ winnersAt: startDate ?? endDate }),
  DOCUMENTS: ({ startDate, endDate, endTime }) => ({
    documentStart: startDate,
    documentEnd: endDate,
    documentEndTime: endTime,
  }),
  CONTRACT: ({ startDate, endDate }) => ({ contractStart: startDate, contractEnd: endDate }),
};

function getLoneDateRole({ kind, isDeadline, isRevised }) {
  if (isDeadline || (isRevised && kind === 'APPLICATION')) return 'END';
  return kind === 'DOCUMENTS' ? 'END_IF_TIMED' : undefined;
}

const selectRevised = (stages) =>
  stages.some(({ isRevised }) => isRevised) ? stages.filter(({ isRevised }) => isRevised) : stages;

const containsPeriod = (outer, inner) => outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;

/** Returns the one period of a rank and channel, or null if the post gives several that contradict each other. */
function resolveRepetitions(repetitions) {
  const [first, ...others] = selectRevised(repetitions);
  const differentPeriods = others.filter(
    ({ endDate, endTime }) => endDate !== first.endDate || (endTime && first.endTime && endTime !== first.endTime),
  );
  // A table under a period assigns its days to districts.
  const isDivided = differentPeriods.every(
    (period) => period.isInTable && !first.isInTable && containsPeriod(first, period),
  );
  return first.endDate && isDivided ? { ...first, hasSplitDays: differentPeriods.length > 0 } : null;
}

// Beside those of the website or of the ranks, a later period without a rank or channel is for something else.
function isUnexplainedExtension({ rank, channels, endDate }, periods) {
  const mainPeriods = periods.filter((period) => period.rank || period.channels.includes('ONLINE'));
  return !rank && channels.length === 0 && endDate > findMaximum(mainPeriods.map((period) => period.endDate));
}

/** Returns one period per rank and set of channels. One period in doubt makes them all unknown. */
function listApplicationPeriods(stages) {
  const certainStages = stages.filter(({ isUncertain }) => !isUncertain);
  const periods = [
    ...groupBy(
      certainStages.flatMap((stage) =>
        (stage.ranks.length > 0 ? stage.ranks : [null]).map((rank) => ({ ...stage, rank })),
      ),
      ({ rank, channels }) => `${rank} ${channels}`,
    ).values(),
  ].map(resolveRepetitions);
  if (periods.includes(null) || periods.some((period) => isUnexplainedExtension(period, periods))) return [];
  const isExplained = ({ endDate }) => !endDate || periods.some((period) => period.endDate === endDate);
  return stages.filter(({ isUncertain }) => isUncertain).every(isExplained) ? periods : [];
}

// `접수기간` above the periods of its ranks or channels only sums them up.
function isSummary(period, periods) {
  const details = periods.filter(
    (other) =>
      other !== period &&
      (!period.rank || other.rank === period.rank) &&
      period.channels.every((channel) => other.channels.includes(channel)),
  );
  return (
    findMaximum(details.map(({ endDate }) => endDate)) === period.endDate &&
    details.some(({ startDate }) => startDate === period.startDate)
  );
}

function createEntries(periods, restrictedChannels) {
  return periods.map(({ rank, channels, startDate, startTime, endDate, endTime }) => {
    const hasAlternative = periods.filter((other) => !rank || other.rank === rank).length > 1;
    const channelLabel = hasAlternative ? channels.map((channel) => CHANNEL_LABELS[channel]).join('·') : '';
    const label = rank && channelLabel ? `${rank}(${channelLabel})` : (rank ?? channelLabel);
    return {
      label: label || (hasAlternative ? '청약 접수' : undefined),
      // A group can apply in several ranks, so its name must not make a later window the suggested one.
      groupLabels: [],
      isRestricted:
        hasAlternative && channels.length > 0 && channels.every((channel) => restrictedChannels.includes(channel)),
      ...{ rank, channels, startDate, startTime, endDate, endTime },
    };
  });
}

function selectStagePeriods(periods) {
  const [first, ...others] = selectRevised(periods).filter((period) => countPeriodDays(period) <= MAX_STAGE_DAYS);
  return first ? [first, ...others.filter((period) => !containsPeriod(first, period))] : [];
}

function listCautions(periods) {
  const rankedPeriods = periods.filter(({ rank }) => rank?.endsWith('순위'));
  const hasLaterRank = rankedPeriods.some((first) => rankedPeriods.some((second) => second.startDate > first.endDate));
  return [
    hasLaterRank && CAUTIONS.lowerRanks,
    periods.some(({ isMisprinted }) => isMisprinted) && CAUTIONS.misprint,
    periods.some(({ hasSplitDays }) => hasSplitDays) && CAUTIONS.splitDays,
    periods.some(({ endTime }) => endTime === END_OF_DAY) && CAUTIONS.midnight,
  ].filter(Boolean);
}

/**
 * Returns the `schedule` fields of a record and the application `entries` behind them.
 *
 * @param {import('./facts.js').PostFacts} facts
 */
export function parsePostSchedule({ stages, restrictedChannels }, postedAt) {
  const listPeriods = (kind) =>
    stages
      .filter((stage) => stage.kind === kind)
      .map((stage) => ({ ...stage, ...parsePostPeriod(stage.period, postedAt, getLoneDateRole(stage)) }));

  const periods = listApplicationPeriods(listPeriods('APPLICATION'));
  // A period that ended before the post was written is left over from an earlier round.
  const isCurrent = periods.some(({ endDate }) => endDate >= postedAt);
  const entries = createEntries(
    isCurrent ? periods.filter((period) => !isSummary(period, periods)) : [],
    restrictedChannels,
  );
  const followUps = Object.entries(FOLLOW_UP_READERS).flatMap(([kind, readFields]) =>
    selectStagePeriods(listPeriods(kind)).map(readFields),
  );
  return { entries, schedule: resolveSchedule({ entries, followUps, cautions: listCautions(periods) }) };
}
