import { parseDate } from '../../parsing/dates.js';
import { classifyRental, classifySale } from '../../parsing/housingType.js';
import { parsePhone } from '../../parsing/phone.js';
import {
  findEligibilitySentences,
  listLines,
  parseCautions,
  parseCorrectionReason,
  parseEligibilityLine,
} from '../../parsing/prose.js';
import { listLeaseTerms, parseMoveInMonth } from '../../parsing/terms.js';
import { parseCode, parseIdentifier, parseText } from '../../parsing/text.js';
import { parseTitle } from '../../parsing/title.js';
import { parseUrl } from '../../parsing/url.js';
import { findMinimum, listRows, listUnique } from '../../parsing/values.js';
import { createExclusion, createRecord, hasFields } from '../record.js';
import { parseLhAttachments } from './attachments.js';
import { LH_APPLICATION_URL } from './methods.js';
import { parseLhSchedule } from './schedule.js';
import { parseLhSites } from './sites.js';
import { parseLhSupply } from './supply.js';

/** Rental, housing welfare, sale and newlywed hope. The other upper types are land and shops. */
export const HOUSING_UPPER_TYPES = ['06', '13', '05', '39'];
const SALE_UPPER_TYPE = '05';
const NEWLYWED_HOPE_SALE_TYPE = '39';
const DAY_CARE_TYPE = '40';

const REQUIRED_FIELDS = ['UPP_AIS_TP_CD', 'AIS_TP_CD', 'AIS_TP_CD_NM', 'CNP_CD_NM', 'PAN_DT', 'CLSG_DT'];
const NOTE_FIELDS = ['CAU_FCTS', 'ETC_CTS', 'ETC_CTS2', 'PAN_DTL_CTS', 'ETC_FCTS', 'SIL_OFC_GUD_FCTS'];
const MAX_ELIGIBILITY_LINES = 8;
const CALL_CENTER_PHONE = '1600-1004';

export const getListDeadline = (row) => parseDate(row.CLSG_DT);

// Sales have no CRC_RSN. Their notice text then starts with a heading and a list of what was corrected.
function listCorrectionLines(notes) {
  if (parseText(notes.CRC_RSN)) return listLines(notes.CRC_RSN);
  const [heading, ...lines] = listLines(notes.PAN_DTL_CTS);
  return /정정/.test(heading) ? lines.filter((line) => /(정정|변경|수정|추가|삭제)$/.test(line)) : [];
}

function parseTexts(datasets, notes, noteTexts) {
  const offices = listRows(datasets.dsCtrtPlc);
  const requirements = listUnique(
    listRows(datasets.dsEtcList).map((row) => parseEligibilityLine(row.PAN_ETC_INF_CD_NM, row.ETC_CTS)),
  ).slice(0, MAX_ELIGIBILITY_LINES);
  return {
    eligibility: requirements.length > 0 ? requirements : findEligibilitySentences(noteTexts),
    cautions: parseCautions(noteTexts),
    leaseTerms: listLeaseTerms({
      '임대 조건': notes.LSC_CTS,
      '임대 기간': notes.LSTR_CTS,
      '지원 한도': notes.SPPT_LMT_AMT_CTS,
      '대상 주택': notes.TRG_HS_CTS,
    }),
    correctionReason: parseCorrectionReason(listCorrectionLines(notes)),
    contact: offices.map((office) => parsePhone(office.SIL_OFC_TLNO)).find(Boolean) ?? CALL_CENTER_PHONE,
  };
}

/** Parses `{ row, detail?, supply? }`: a list row and the datasets of its detail and supply responses. */
export function parseLhPayload({ row, detail, supply }) {
  if (!hasFields(row, REQUIRED_FIELDS)) return { skipReason: 'INVALID_FIELDS' };
  const upperType = parseCode(row.UPP_AIS_TP_CD, 2);
  const type = parseCode(row.AIS_TP_CD, 2);
  if (!HOUSING_UPPER_TYPES.includes(upperType)) return createExclusion('EXCLUDED_NOT_HOUSING');
  if (type === DAY_CARE_TYPE) return createExclusion('EXCLUDED_OPERATOR_RECRUITMENT');

  const titleFields = parseTitle(row.PAN_NM);
  const programName = parseText(row.AIS_TP_CD_NM);
  const isSale = upperType === SALE_UPPER_TYPE || type === NEWLYWED_HOPE_SALE_TYPE;
  const datasets = detail?.content ?? {};
  const [notes = {}] = listRows(datasets.dsEtcInfo);
  const noteTexts = [notes, ...listRows(datasets.dsCtrtPlc)].flatMap((noteRow) =>
    NOTE_FIELDS.map((field) => noteRow[field]),
  );
  const complexRows = listRows(datasets.dsSbd);
  const supplyRows = Object.values(supply?.content ?? {}).flatMap(listRows);
  const announcedAt = parseDate(row.PAN_DT);
  const revisedAt = parseDate(row.PAN_NT_ST_DT) ?? announcedAt;

  return createRecord({
    source: 'LH',
    sourceId: parseIdentifier(row.PAN_ID),
    ...titleFields,
    issuer: 'LH',
    programName,
    housingType: (isSale ? classifySale : classifyRental)(programName, titleFields.title),
    tenure: isSale ? 'SALE' : 'RENTAL',
    postedAt: announcedAt ?? revisedAt,
    originalPostedAt: announcedAt,
    revisedAt,
    provinceNames: [parseText(row.CNP_CD_NM)],
    sites: parseLhSites({ complexRows, supplyRows, notes }),
    groupLabels: listUnique([
      ...listRows(datasets.dsSplScdl).map((scheduleRow) => parseText(scheduleRow.HS_SBSC_ACP_TRG_CD_NM)),
      ...supplyRows.map((supplyRow) => parseText(supplyRow.HTY_NNA)),
    ]),
    ...parseLhSchedule({
      detail,
      closingDate: row.CLSG_DT,
      postedAt: findMinimum([announcedAt, revisedAt]),
      notes,
      noteTexts,
    }),
    ...parseLhSupply({ supplyRows, complexRows, notes, isSale }),
    ...parseTexts(datasets, notes, noteTexts),
    attachments: parseLhAttachments(datasets),
    moveInMonth: parseMoveInMonth(
      complexRows.map(({ MVIN_XPC_YM }) => MVIN_XPC_YM),
      announcedAt ?? revisedAt,
    ),
    originalUrl: parseUrl(row.DTL_URL) ?? parseUrl(row.DTL_URL_MOB) ?? LH_APPLICATION_URL,
    hasDetail: Boolean(detail?.content),
  });
}
