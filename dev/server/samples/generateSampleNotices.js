import { addDays, addMonths, countDaysBetween } from '@munpae/domain';
import { COMPLEX_NAMES, DISTRICTS } from './districts.js';
import { HUG_PROGRAM, PROGRAMS } from './programs.js';
import { createRandom } from './random.js';
import { addBusinessDays, createSchedule, isBusinessDay, shiftSchedule } from './schedules.js';

const EPOCH_DATE = '2020-01-06';
const DEFAULT_NOTICES_PER_DAY = 4;
const MAX_NOTICES_PER_DAY = 990;
const MOVE_IN_DELAY_MONTHS = { SALE: [20, 36], RENTAL: [5, 14] };
const HUG_ROUND_INTERVAL_DAYS = 14;
const HUG_REGION_CODES = ['11', '28', '41'];

// An invented number could be somebody's, so samples carry the public call centres of GH and LH.
const getCallCentreNumber = ({ sources }) => (sources[0] === 'GH' ? '1588-0466' : '1600-1004');

const getSerialNumber = (date, index) => countDaysBetween(EPOCH_DATE, date) * 1000 + index;
const listDistricts = (regionCode) => DISTRICTS.filter((district) => district.regionCode === regionCode);
const roundTo = (value, step) => Math.round(value / step) * step;

function createSite(random, program, district, blockNumber) {
  const name = random.drawItem(COMPLEX_NAMES);
  const block = program.tenure === 'SALE' ? `${random.drawItem('ABS')}-${blockNumber}블록` : `${blockNumber}단지`;
  const priceLevel = (district.priceLevel * random.drawInteger(85, 115)) / 100;
  return {
    ...district,
    name: `${district.cityName} ${name} ${block}`,
    address: [district.provinceName, district.districtName, `${name}로 ${random.drawInteger(1, 240)}`]
      .filter(Boolean)
      .join(' '),
    unitTypes: program.unitTypes.map(([size, group, tierRate = 1]) => ({
      code: `${size}A`,
      group,
      area: `${size}.${random.drawInteger(10, 99)}`,
      unitCount: random.drawInteger(8, 120),
      amountKrw: roundTo(size * program.amountKrwPerM2 * priceLevel * tierRate, 100_000),
      monthlyRentKrw: roundTo(size * program.monthlyRentKrwPerM2 * priceLevel * tierRate, 1000),
    })),
  };
}

function drawDistricts(random, { sources, tenure }) {
  const district = random.drawItem(sources[0] === 'GH' ? listDistricts('41') : DISTRICTS);
  if (tenure === 'SALE' || random.drawBoolean(0.8)) return [district];
  return [
    district,
    ...listDistricts(district.regionCode).filter((other) => other !== district && random.drawBoolean(0.5)),
  ];
}

function createTitle({ name, tenure }, sites, roundNumber) {
  if (sites.length > 1) return `${sites[0].shortProvinceName}지역 ${name} 예비입주자 ${roundNumber}차 모집`;
  return `${sites[0].name} ${name} ${tenure === 'SALE' ? '입주자모집공고' : '입주자 모집'}`;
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

// EPOCH_DATE is a Monday.
function getProgram(seed, postedAt, index) {
  const dayCount = countDaysBetween(EPOCH_DATE, postedAt);
  const weekdayCount = dayCount - 2 * Math.floor(dayCount / 7);
  const offset = createRandom(seed).drawInteger(0, PROGRAMS.length);
  return PROGRAMS[(offset + weekdayCount * DEFAULT_NOTICES_PER_DAY + index) % PROGRAMS.length];
}

function createNotice(seed, postedAt, index) {
  const random = createRandom(`${seed}:${postedAt}:${index}`);
  const program = getProgram(seed, postedAt, index);
  // Distinct within a posting date, so that ingestion does not take two samples for one notice.
  const blockNumber = (countDaysBetween(EPOCH_DATE, postedAt) % 9) + index + 1;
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

// A round lasts longer than the interval between rounds, so one is open on any day.
function createHugRound(seed, date) {
  const postedAt = isBusinessDay(date) ? date : addBusinessDays(date, 1);
  const random = createRandom(`${seed}:${date}:HUG`);
  return HUG_REGION_CODES.map((regionCode, index) => ({
    serialNumber: getSerialNumber(date, MAX_NOTICES_PER_DAY + index),
    program: HUG_PROGRAM,
    sources: HUG_PROGRAM.sources,
    postedAt,
    sites: listDistricts(regionCode).map((district) => createSite(random, HUG_PROGRAM, district, 1)),
    revisions: [{ kind: 'ORIGINAL', postedAt, schedule: createSchedule(HUG_PROGRAM, postedAt) }],
  }));
}

/**
 * Returns invented notices: `noticesPerDay` for each business day from `startDate` to `endDate`, and HUG's rounds.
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
    if (countDaysBetween(EPOCH_DATE, date) % HUG_ROUND_INTERVAL_DAYS === 0) notices.push(...createHugRound(seed, date));
  }
  return notices;
}
