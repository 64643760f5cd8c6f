import { parsePhone } from '../../ingestion/parsing/phone.js';
import { createFinding, findUnanimous, searchPages } from './textSearch.js';

const PHONE_PATTERN = /(?<![\d-])(?:1[568]\d\d-\d{4}|0\d{1,2}[-)]\d{3,4}-\d{4})/g;
const OTHER_PARTY_PATTERN = /(ARS|우체국|은행|국세청|보험|공제회|부동산원|관리(사무)?소|팩스|FAX)[^\d]{0,12}$/i;
const ENQUIRY_HEADING_PATTERN = /(임대문의|분양문의|문의처|문의사항|문의전화)(?!.*\d-\d{4}).{0,70}$/;
const OFFICE_PATTERN = /(콜센터|임대(관리)?센터|대표전화)[^\d]{0,12}$/;

const startsBranchList = ({ text, after }) => text.startsWith('0') && /^.{0,80}0\d{1,2}[-)]\d{3,4}-\d{4}/.test(after);

/** Returns a Finding with the main enquiry number. */
export function readContactPhone(pages) {
  const matches = searchPages(pages, PHONE_PATTERN).filter(({ before }) => !OTHER_PARTY_PATTERN.test(before));
  const listFindings = (isMainNumber) =>
    matches.filter(isMainNumber).map((match) => createFinding(parsePhone(match.text), match));
  return (
    listFindings(({ after }) => /^[^■▪•※]{0,20}?\)등?[을를]통[해하]/.test(after))[0] ??
    findUnanimous(listFindings((match) => ENQUIRY_HEADING_PATTERN.test(match.before) && !startsBranchList(match))) ??
    findUnanimous(listFindings(({ before }) => OFFICE_PATTERN.test(before)))
  );
}
