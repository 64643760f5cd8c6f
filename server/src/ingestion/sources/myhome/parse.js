import { findPlaceholderYear, parseDate, parsePeriodFields } from '../../parsing/dates.js';
import { classifyRental, classifySale } from '../../parsing/housingType.js';
import { parseIssuer } from '../../parsing/issuer.js';
import { parseCount, parseDeposit, parseMonthlyRent, sumCounts } from '../../parsing/numbers.js';
import { parsePhone } from '../../parsing/phone.js';
import { resolveSchedule } from '../../parsing/schedule.js';
import { parseSite } from '../../parsing/sites.js';
import { parseIdentifier, parseText } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { createUnitType, findAmountExtremes, summarizeByDistrict } from '../../parsing/unitTypes.js';
import { parseUrl } from '../../parsing/url.js';
import { listUnique } from '../../parsing/values.js';
import { createExclusion, createRecord, hasFields } from '../record.js';

const COMMON_FIELDS = ['beginDe', 'endDe', 'brtcNm', 'url'];
const REQUIRED_FIELDS = { rental: [...COMMON_FIELDS, 'suplyTyNm'], sale: COMMON_FIELDS };
const LH_NEWLYWED_HOPE_UPPER_TYPE = '39';
const HOME_URL = 'https://www.myhome.go.kr';

// endDe can be the day on which a waiting list expires.
const EARLY_WINNERS_CAUTION = '당첨자 발표일이 마감일보다 빨라요. 아직 접수 중인지 공고문에서 확인해 주세요.';
// Some agencies enter the winners' date as endDe.
const SAME_DAY_WINNERS_CAUTION =
  '마감일이 당첨자 발표일과 같게 적혀 있어요. 접수가 더 일찍 끝날 수 있으니 공고문에서 확인해 주세요.';

/** Rentals and sales number their notices separately, so the id includes `kind`. */
export function getSourceId(kind, pblancId) {
  const identifier = parseIdentifier(pblancId);
  return identifier && identifier !== '0' ? `${kind}-${identifier}` : null;
}

function getRevisionKind(statusName, titleRevisionKind) {
  if (/취소/.test(statusName) || titleRevisionKind === 'CANCELLATION') return 'CANCELLATION';
  return /정정/.test(statusName) ? 'CORRECTION' : titleRevisionKind;
}

const getSiteName = (row) => parseText(row.hsmpNm) ?? parseText(row.signguNm) ?? parseText(row.brtcNm);

function parseSchedule(rows, postedAt) {
  const entries = rows.map((row) => ({
    siteName: getSiteName(row),
    ...parsePeriodFields(row.beginDe, row.endDe),
  }));
  const followUps = rows.map((row) => ({ winnersAt: parseDate(row.przwnerPresnatnDe) }));
  const hasEarlyWinners = entries.some(({ endDate }, index) => followUps[index].winnersAt < endDate);
  const hasSameDayWinners = entries.some(({ endDate }, index) => endDate && followUps[index].winnersAt === endDate);
  const cautions = [hasEarlyWinners && EARLY_WINNERS_CAUTION, hasSameDayWinners && SAME_DAY_WINNERS_CAUTION];
  return resolveSchedule({ entries, followUps, cautions: cautions.filter(Boolean).slice(0, 1), postedAt });
}

// enty, prtpay and surlus are minimum instalments. Their sum is well under any home's price, so a sale has no amount.
const parseComplexUnitType = (row) =>
  createUnitType({
    siteName: getSiteName(row),
    units: parseCount(row.sumSuplyCo),
    amounts: [
      { depositKrw: parseDeposit(row.rentGtn), monthlyRentKrw: parseMonthlyRent(row.mtRntchrg), basis: 'MINIMUM' },
    ],
  });

function listUnitTypes(rows) {
  const isComplex = (row) => parseText(row.hsmpNm) ?? parseComplexUnitType(row).amounts[0];
  const scatteredHomes = rows
    .filter((row) => !isComplex(row))
    .map((row) => ({
      provinceName: parseText(row.brtcNm),
      districtName: parseText(row.signguNm),
      units: row.sumSuplyCo,
    }));
  return [...rows.filter(isComplex).map(parseComplexUnitType), ...summarizeByDistrict(scatteredHomes)];
}

function classifyNotice(kind, row, title) {
  if (kind === 'sale') {
    return { tenure: 'SALE', programName: '공공분양', housingType: classifySale(row.houseTyNm, title) };
  }
  const programName = parseText(row.suplyTyNm);
  return { tenure: 'RENTAL', programName, housingType: classifyRental(programName, title) };
}

/** Parses `{ kind: 'rental'|'sale', rows }`: the rows of one revision, one per complex, district or province. */
export function parseMyhomePayload({ kind, rows: storedRows }) {
  const rows = storedRows
    .filter((storedRow) => hasFields(storedRow, REQUIRED_FIELDS[kind]))
    .sort((first, second) => parseCount(first.houseSn) - parseCount(second.houseSn));
  if (rows.length === 0) return { skipReason: 'INVALID_FIELDS' };
  const row = rows.find(({ pblancNm, rcritPblancDe }) => parseText(pblancNm) && parseDate(rcritPblancDe)) ?? rows[0];
  if (/민간임대/.test(parseText(row.suplyTyNm))) return createExclusion('EXCLUDED_PRIVATE');

  const titleFields = parseTitle(row.pblancNm);
  const agencyUrl = parseUrl(row.url);
  const agencyQuery = agencyUrl && new URL(agencyUrl).searchParams;
  const panId = parseIdentifier(agencyQuery?.get('panId'));
  const previousSourceId = getSourceId(kind, row.beforePblancId);
  const postedAt = parseDate(row.rcritPblancDe);
  const unitTypes = listUnitTypes(rows);

  return createRecord({
    source: 'MYHOME',
    sourceId: getSourceId(kind, row.pblancId),
    ...titleFields,
    revisionKind: getRevisionKind(parseText(row.sttusNm), titleFields.revisionKind),
    linkedAliases: listUnique([panId && `LH:${panId}`, previousSourceId && `MYHOME:${previousSourceId}`]),
    issuer: parseIssuer(row.suplyInsttNm),
    ...classifyNotice(kind, row, titleFields.title),
    ...(agencyQuery?.get('uppAisTpCd') === LH_NEWLYWED_HOPE_UPPER_TYPE && { housingType: 'NEWLYWED_HOPE' }),
    postedAt,
    provinceNames: rows.map(({ brtcNm }) => parseText(brtcNm)),
    sites: rows
      .map(({ hsmpNm, fullAdres, brtcNm, signguNm, pnu }) =>
        parseSite({ name: hsmpNm, address: fullAdres, provinceName: brtcNm, districtName: signguNm, pnu }),
      )
      .filter(({ name, address, districtName }) => name ?? address ?? districtName),
    ...parseSchedule(rows, postedAt),
    placeholderYear: findPlaceholderYear(rows.map(({ endDe }) => endDe)),
    units: sumCounts(rows.map(({ sumSuplyCo }) => sumSuplyCo)) ?? parseCount(row.suplyHoCo),
    unitTypes,
    ...findAmountExtremes(unitTypes),
    contact: parsePhone(row.refrnc),
    originalUrl: agencyUrl ?? parseUrl(row.mobileUrl) ?? parseUrl(row.pcUrl) ?? HOME_URL,
  });
}
