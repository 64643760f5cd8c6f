import { addMonths } from '@munpae/domain';
import { listAttachments } from '../../parsing/attachments.js';
import { parseDate } from '../../parsing/dates.js';
import { classifyRental } from '../../parsing/housingType.js';
import { parseAreaRange, parseCount, parseDeposit, parseMonthlyRent, sumCounts } from '../../parsing/numbers.js';
import { parsePhone } from '../../parsing/phone.js';
import { listLines, parseCautions, parseCorrectionReason, parseEligibilityLine } from '../../parsing/prose.js';
import { parseDistrictSite, parseSite } from '../../parsing/sites.js';
import { listLeaseTerms, parseMoveInMonth } from '../../parsing/terms.js';
import { parseIdentifier, parseText } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { createUnitType, findAmountExtremes } from '../../parsing/unitTypes.js';
import { listUnique } from '../../parsing/values.js';
import { createExclusion, createRecord, hasFields } from '../record.js';
import { listSectionLines } from './guidance.js';
import { parseGhSchedule } from './schedule.js';
import { getDetailPath, GH_ORIGIN } from './urls.js';

const REQUIRED_FIELDS = ['typeName', 'closingDate'];
const CORRECTION_KIND_CODE = '02';
const PROVINCE_NAME = '경기도';
const CALL_CENTER_PHONE = '1588-0466';
const MAX_ELIGIBILITY_LINES = 6;
// A correction has only its own posting date, and a window can have closed since the original's.
const MAX_CORRECTION_DELAY_MONTHS = 2;
const GROUP_NAME_PATTERN = /대학생|청년|신혼부부|한부모가족|고령자|주거급여수급자|산업단지근로자|산단근로자|창업인/g;

export const getListDeadline = (row) => parseDate(row.closingDate);

// The list files a notice for many cities under one of them, so that city counts only if the title names one place.
function parseSites(row, complexes) {
  if (complexes.length > 0) return complexes.map(({ name, address }) => parseSite({ name, address }));
  const site = parseDistrictSite(row.areaName);
  const isSingleSite = site && (row.title.includes(site.districtName.slice(0, -1)) || /단지|블록|BL/.test(row.title));
  return isSingleSite ? [site] : [];
}

function parseEligibility(guidance, unitTypeLabels) {
  const groupNames = listUnique(unitTypeLabels.join().replaceAll(' ', '').match(GROUP_NAME_PATTERN) ?? []);
  return listUnique([
    ...listSectionLines(guidance, /^(신청|입주)자격$/).map((line) => parseEligibilityLine(null, line)),
    parseEligibilityLine('공급 대상', groupNames.join(', ')),
  ]).slice(0, MAX_ELIGIBILITY_LINES);
}

const listCorrectionLines = (guidance) =>
  listLines(guidance).flatMap((line) => line.match(/(?:수정|정정) ?(?:사항|사유|내용) ?: ?(.+)/)?.[1] ?? []);

function listUnitTypes({ name, area, units, unitTypes }) {
  if (unitTypes.length === 0) return [createUnitType({ siteName: name, areas: [area], units: parseCount(units) })];
  return unitTypes.map((row) =>
    createUnitType({
      siteName: name,
      name: row.label,
      areas: [row.area],
      units: parseCount(row.units),
      amounts: [
        { depositKrw: parseDeposit(row.deposit), monthlyRentKrw: parseMonthlyRent(row.monthlyRent), basis: 'EXACT' },
      ],
    }),
  );
}

function parseLeaseTerms(guidance) {
  const getSectionText = (headingPattern) => listSectionLines(guidance, headingPattern).join('\n\n');
  return listLeaseTerms({
    '임대 조건': getSectionText(/^임대조건$/),
    '임대 기간': getSectionText(/^(임대|거주)기간$/),
  });
}

const resolveLink = (href) => (href?.startsWith('/') ? GH_ORIGIN + href : href);

/** Parses `{ row, mainPagePeriod?, detail? }`: the text of a list row, its card on the main page and its own page. */
export function parseGhPayload({ row, mainPagePeriod, detail }) {
  if (!hasFields(row, REQUIRED_FIELDS)) return { skipReason: 'INVALID_FIELDS' };
  const programName = parseText(row.typeName);
  if (/상가/.test(programName)) return createExclusion('EXCLUDED_NOT_HOUSING');

  const titleFields = parseTitle(row.title);
  const isUnmarkedCorrection = titleFields.revisionKind === 'ORIGINAL' && row.pbancKndCd === CORRECTION_KIND_CODE;
  const isCorrection = isUnmarkedCorrection || titleFields.revisionKind === 'CORRECTION';
  const postedAt = parseDate(row.postedAt);
  const firstPostedAt = isCorrection && postedAt ? addMonths(postedAt, -MAX_CORRECTION_DELAY_MONTHS) : postedAt;
  const { complexes = [], phones = [], files = [], guidance, remarks } = detail?.content ?? {};
  const unitTypes = complexes.flatMap(listUnitTypes);
  const unitTypeLabels = complexes.flatMap((complex) => complex.unitTypes.map(({ label }) => label));

  return createRecord({
    source: 'GH',
    sourceId: parseIdentifier(row.pbancNo),
    ...titleFields,
    ...(isUnmarkedCorrection && { revisionKind: 'CORRECTION' }),
    correctionReason: parseCorrectionReason(listCorrectionLines(guidance)),
    issuer: 'GH',
    programName,
    housingType: classifyRental(programName, titleFields.title),
    tenure: 'RENTAL',
    postedAt,
    provinceNames: [PROVINCE_NAME],
    sites: parseSites(row, complexes),
    groupLabels: unitTypeLabels,
    ...parseGhSchedule({ detail, mainPagePeriod, closingDate: row.closingDate, postedAt: firstPostedAt }),
    units: sumCounts(complexes.map(({ units }) => units)),
    ...parseAreaRange(complexes.map(({ area }) => area)),
    unitTypes,
    ...findAmountExtremes(unitTypes),
    attachments: listAttachments(files.map(({ name, href }) => ({ name, url: resolveLink(href) }))),
    moveInMonth: parseMoveInMonth(
      complexes.map(({ moveInMonth }) => moveInMonth),
      postedAt,
    ),
    leaseTerms: parseLeaseTerms(guidance),
    eligibility: parseEligibility(guidance, unitTypeLabels),
    cautions: parseCautions([guidance, remarks]),
    contact: phones.map(parsePhone).find(Boolean) ?? CALL_CENTER_PHONE,
    originalUrl: GH_ORIGIN + getDetailPath(row),
    hasDetail: Boolean(detail?.content),
  });
}
