import { addDays, addMonths } from '@munpae/domain';
import { MOCKS } from '../sources/mocks.js';
import { DISTRICTS } from './districts.js';
import { PROGRAMS } from './programs.js';
import { createRandom } from './random.js';
import { createSite, getDayNumber, getSerialNumber, listDistricts } from './sampleParts.js';
import { addBusinessDays, createSchedule, isBusinessDay, shiftSchedule } from './schedules.js';

const DEFAULT_NOTICES_PER_DAY = 4;
const MAX_NOTICES_PER_DAY = 900;
const MOVE_IN_DELAY_MONTHS = { SALE: [20, 36], RENTAL: [5, 14] };

// An invented number could be somebody's, so samples carry the public call centres of GH and LH.
const getCallCentreNumber = ({ sources }) => (sources[0] === 'GH' ? '1588-0466' : '1600-1004');

function drawDistricts(random, { sources, tenure }) {
  const district = random.drawItem(sources[0] === 'GH' ? listDistricts('41') : DISTRICTS);
  if (tenure === 'SALE' || random.drawBoolean(0.8)) return [district];
  return [
    district,
    ...listDistricts(district.regionCode).filter((other) => other !== district && random.drawBoolean(0.5)),
  ];
}

function createTitle({ name, titleName = name, tenure }, sites, roundNumber) {
  if (sites.length > 1) return `${sites[0].shortProvinceName}지역 ${titleName} 예비입주자 ${roundNumber}차 모집`;
  return `${sites[0].name} ${titleName} ${tenure === 'SALE' ? '입주자모집공고' : '입주자 모집'}`;
}

// A revision has its original's date, so that it never changes a notice that an earlier run has published.
function drawRevisions(random, program, postedAt) {
  const schedule = createSchedule(program, addBusinessDays(postedAt, random.drawInteger(5, 16)));
  const original = { kind: 'ORIGINAL', postedAt, schedule, reason: '' };
  if (program.sources[0] !== 'LH' || random.drawBoolean(0.85)) return [original];
  if (random.drawBoolean(0.25)) {
    return [original, { kind: 'CANCELLATION', postedAt, schedule, reason: '공급 계획 변경으로 공고 취소' }];
  }
  const postponedSchedule = shiftSchedule(program, schedule, { dayCount: 2, today: postedAt });
  return [original, { kind: 'CORRECTION', postedAt, schedule: postponedSchedule, reason: '접수 일정 변경' }];
}

function getProgram(seed, postedAt, index) {
  const dayCount = getDayNumber(postedAt);
  const weekdayCount = dayCount - 2 * Math.floor(dayCount / 7);
  const offset = createRandom(seed).drawInteger(0, PROGRAMS.length);
  return PROGRAMS[(offset + weekdayCount * DEFAULT_NOTICES_PER_DAY + index) % PROGRAMS.length];
}

function createNotice(seed, postedAt, index) {
  const random = createRandom(`${seed}:${postedAt}:${index}`);
  const program = getProgram(seed, postedAt, index);
  // Distinct within a posting date, so that ingestion does not take two samples for one notice.
  const blockNumber = (getDayNumber(postedAt) % 9) + index + 1;
  const sites = drawDistricts(random, program).map((district) => createSite(random, program, district, blockNumber));
  // LH lists some notices without a detail record: they have no start date, address or supply.
  const hasDetail = program.sources[0] !== 'LH' || random.drawBoolean(0.95);
  return {
    serialNumber: getSerialNumber(postedAt, index),
    program,
    sources: hasDetail ? program.sources : ['LH'],
    title: createTitle(program, sites, blockNumber),
    postedAt,
    sites,
    hasDetail,
    closingTime: program.isInPersonOnly ? null : random.drawItem(['16:00', '17:00', '17:00', '17:00', null]),
    phoneNumber: random.drawBoolean(0.85) ? getCallCentreNumber(program) : '',
    revisions: drawRevisions(random, program, postedAt),
    // Sources give an occupied complex the month of its first residents.
    moveInMonth: addMonths(
      postedAt,
      sites.length > 1 ? -90 : random.drawInteger(...MOVE_IN_DELAY_MONTHS[program.tenure]),
    ).slice(0, 7),
    // The number of days, from the first, on which an office takes applications from seniors.
    officeDayCount: random.drawItem([0, 1, 3]),
  };
}

/**
 * Returns invented notices: `noticesPerDay` for each business day from `startDate` to `endDate`, and the mocks' own.
 * A notice depends only on `seed`, its posting date and its index, so another range leaves it unchanged.
 */
export function generateSampleNotices({ startDate, endDate, noticesPerDay = DEFAULT_NOTICES_PER_DAY, seed = 1 }) {
  if (!Number.isInteger(noticesPerDay) || noticesPerDay < 0 || noticesPerDay > MAX_NOTICES_PER_DAY) {
    throw new RangeError(
      `noticesPerDay must be an integer from 0 to ${MAX_NOTICES_PER_DAY}; received ${noticesPerDay}`,
    );
  }
  const notices = [];
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const noticeCount = isBusinessDay(date) ? noticesPerDay : 0;
    for (let index = 0; index < noticeCount; index += 1) notices.push(createNotice(seed, date, index));
    for (const [source, mock] of MOCKS)
      notices.push(...(mock.createSamples?.(date, createRandom(`${seed}:${date}:${source}`)) ?? []));
  }
  return notices;
}
