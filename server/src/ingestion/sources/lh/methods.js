import { findCommonPeriod, findEnclosedPeriod, listApplicationMethods } from '../../parsing/applicationMethods.js';
import { parsePeriodFields } from '../../parsing/dates.js';
import { parseMethodGuidance } from '../../parsing/methodGuidance.js';
import { parseText } from '../../parsing/text.js';
import { listRows, listUnique } from '../../parsing/values.js';

export const LH_APPLICATION_URL = 'https://apply.lh.or.kr';

/** Returns the ways to apply that the schedule's remarks and `noteTexts` name, with the periods of `entries`. */
export function parseLhMethods({ datasets, noteTexts, entries }) {
  const offices = listRows(datasets.dsCtrtPlc);
  const office = offices.length === 1 ? offices[0] : {};
  const remarks = listUnique(listRows(datasets.dsSplScdl).map(({ RMK }) => RMK));
  const guidance = parseMethodGuidance([...remarks, ...noteTexts]);
  // A rental's schedule has no remark, and has times only where LH's website takes the applications.
  const hasWebsiteHours = remarks.length === 0 && entries.some(({ endTime }) => endTime);
  const isImplicitlyOnline = guidance.kinds.length === 0 ? hasWebsiteHours : Boolean(guidance.inPerson.restriction);
  const kinds = [
    ...guidance.kinds,
    ...(isImplicitlyOnline && !guidance.deniedKinds.includes('ONLINE') ? ['ONLINE'] : []),
  ];
  // TSK_* is the office's operating period, which often runs from the announcement to the winners.
  const officePeriods = [guidance.inPerson.period, parsePeriodFields(office.TSK_ST_DTTM, office.TSK_ED_DTTM)];
  return listApplicationMethods({
    kinds,
    guidance,
    url: LH_APPLICATION_URL,
    officeAddress: listUnique([office.CTRT_PLC_ADR, office.CTRT_PLC_DTL_ADR].map(parseText)).join(' '),
    mainPeriod: findCommonPeriod(entries),
    inPersonPeriod: kinds.includes('ONLINE') ? findEnclosedPeriod(officePeriods, entries) : null,
  });
}
