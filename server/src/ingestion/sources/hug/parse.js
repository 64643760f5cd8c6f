import { getRegion } from '@munpae/domain';
import { locateSite } from '../../location/index.js';
import { findCommonPeriod, listApplicationMethods } from '../../parsing/applicationMethods.js';
import { findPlaceholderYear, parseDate, parsePeriodFields } from '../../parsing/dates.js';
import { parseAreaRange, parseDeposit } from '../../parsing/numbers.js';
import { resolveSchedule } from '../../parsing/schedule.js';
import { parseDistrictSite, parseSite } from '../../parsing/sites.js';
import { parseTitle } from '../../parsing/title.js';
import { summarizeByDistrict, summarizeDeposits, summarizeHomes } from '../../parsing/unitTypes.js';
import { groupBy, removeDuplicates, sortByContent } from '../../parsing/values.js';
import { createRecord, hasFields } from '../record.js';

const REQUIRED_FIELDS = ['SBSR_RCVI_SDT', 'SBSR_RCVI_EDT'];
const CALL_CENTER_PHONE = '1566-9009';
const NOTICE_URL = 'https://www.khug.or.kr/jeonse/web/s07/s070102.jsp';
const DOCUMENT_DIRECTORY_URL = 'https://www.khug.or.kr/hug/homepage_file_upload';

// The API has no text, so these lines describe the programme and say that they are general.
const ELIGIBILITY = [
  '일반 기준: 공고일에 세대원 모두 무주택인 만 19세 이상 성인',
  '일반 기준: 소득과 자산은 보지 않고 추첨으로 뽑아요.',
];
const CAUTIONS = [
  '한 세대가 한 집만 온라인으로 신청할 수 있어요. 중복 신청하면 모두 무효예요.',
  '서류 제출 대상자가 기한 안에 서류를 내지 않으면 다음 회차에 신청할 수 없어요.',
  '든든전세주택의 일반 안내예요. 이번 회차의 조건은 공고문에서 확인해 주세요.',
];
const LEASE_TERMS = [
  '임대 조건(일반 기준): 월세 없이 시세의 90% 이하 전세보증금',
  '임대 기간(일반 기준): 2년, 재계약 3회 가능(최장 8년)',
];

// The API has no link. HUG names each round's document after its posting date.
const createDocumentAttachment = (postedAt) => ({
  kind: 'NOTICE',
  name: '든든전세주택 입주자 모집 공고문.pdf',
  url: `${DOCUMENT_DIRECTORY_URL}/jeonse_notice_${postedAt.slice(2).replaceAll('-', '')}.pdf`,
});

// Street addresses are typed by hand, so the location comes from the province and district fields.
const parseRowSite = (row) =>
  parseSite({ provinceName: row.AREA_DCD_NM, districtName: parseDistrictSite(row.AREA_DTL_DCD_NM)?.districtName });

const getRegionCode = (row) => locateSite(parseRowSite(row), { provinceNames: [] }).regionCode;

/** HUG lists dwellings without a notice. One round in one province is a notice, whatever its deadline. */
export function getSourceId(row) {
  const postedAt = parseDate(row.COLL_ANNO_DT);
  const regionCode = getRegionCode(row);
  return postedAt && regionCode ? `${postedAt.replaceAll('-', '')}-${regionCode}` : null;
}

/** Returns one site per district, the one with the most dwellings first. */
const listDistrictSites = (sites) =>
  [...groupBy(sortByContent(sites), ({ districtName }) => districtName).values()]
    .sort((first, second) => second.length - first.length)
    .map(([site]) => site)
    .filter(({ districtName }) => districtName);

/** Parses `{ rows }`: the dwellings of one round in one province. */
export function parseHugPayload({ rows: storedRows }) {
  const rows = storedRows.filter((row) => hasFields(row, REQUIRED_FIELDS));
  if (rows.length === 0) return { skipReason: 'INVALID_FIELDS' };
  const sourceId = getSourceId(rows[0]);
  if (!sourceId) return { skipReason: 'INVALID_ID' };

  const postedAt = parseDate(rows[0].COLL_ANNO_DT);
  const region = getRegion(getRegionCode(rows[0]));
  const sites = rows.map(parseRowSite);
  const entries = rows.map((row, index) => ({
    siteName: sites[index].districtName,
    ...parsePeriodFields(row.SBSR_RCVI_SDT, row.SBSR_RCVI_EDT),
  }));
  const homes = rows.map((row, index) => ({
    provinceName: region.name,
    districtName: sites[index].districtName,
    area: row.EXUS_ARA,
    units: 1,
    depositKrw: parseDeposit(row.LEAS_GUAR_WN),
  }));
  const deposits = summarizeDeposits(homes);

  return createRecord({
    source: 'HUG',
    sourceId,
    ...parseTitle(`HUG 든든전세주택 입주자 모집 (${region.shortName}, ${postedAt.replaceAll('-', '.')} 공고)`),
    issuer: 'HUG',
    programName: '든든전세주택',
    housingType: 'SECURE_JEONSE',
    tenure: 'RENTAL',
    postedAt,
    provinceNames: [region.name],
    sites: listDistrictSites(sites),
    ...resolveSchedule({ entries: removeDuplicates(entries), postedAt }),
    placeholderYear: findPlaceholderYear(rows.map((row) => row.SBSR_RCVI_EDT)),
    units: rows.length,
    ...parseAreaRange(rows.map((row) => row.EXUS_ARA)),
    depositMinKrw: deposits.minimum,
    depositMedianKrw: deposits.median,
    unitTypes: [summarizeHomes(null, homes), ...summarizeByDistrict(homes)],
    applicationMethods: listApplicationMethods({
      kinds: ['ONLINE'],
      url: NOTICE_URL,
      mainPeriod: findCommonPeriod(entries),
    }),
    attachments: [createDocumentAttachment(postedAt)],
    leaseTerms: LEASE_TERMS,
    eligibility: ELIGIBILITY,
    cautions: CAUTIONS,
    contact: CALL_CENTER_PHONE,
    originalUrl: NOTICE_URL,
    hasDetail: true,
  });
}
