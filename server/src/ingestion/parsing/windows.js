import { createHash } from 'node:crypto';
import { compareStrings } from '@munpae/domain';
import { parseGroups } from './groups.js';
import { removeSpaces } from './text.js';
import { findMinimum, groupBy, listUnique, sortByContent } from './values.js';

// Bookmarks store a window's id, so it derives from who applies in the window and never from its dates.
// `getWindowKind` reads the kind back from the id, which lets a choice survive a split or a join of the kind's periods.
const WINDOW_KINDS = [
  { id: 'pre-subscription', label: '사전청약 당첨자', pattern: /사전청약/ },
  { id: 'special', label: '특별공급', pattern: /특별|기관추천|협의양도/ },
  { id: 'general', label: '일반공급', pattern: /일반공급|신생아우선/ },
  { id: 'rank-1', label: '1순위', pattern: /^1순위(\(|$)/ },
  { id: 'rank-2', label: '2순위', pattern: /^2순위(\(|$)/ },
  { id: 'rank-3', label: '3순위', pattern: /^3순위(\(|$)/ },
  { id: 'rank-4', label: '4순위', pattern: /^4순위(\(|$)/ },
  { id: 'unranked', label: '무순위', pattern: /^무순위$/ },
  { id: 'newlywed', pattern: /^((예비)?신혼부부|한부모가족)$/ },
  { id: 'online', label: '온라인 접수', pattern: /^(온라인|인터넷)(접수)?$/ },
  { id: 'on-site', label: '현장 접수', pattern: /^(현장|방문)(접수)?$/ },
];
const UNNAMED_KIND = { id: 'site' };
const UNNAMED_LABEL = '그 밖의 접수';

const hashLabel = (label) => createHash('sha256').update(removeSpaces(label)).digest('hex').slice(0, 8);

function getKind({ label }) {
  if (!label) return UNNAMED_KIND;
  return WINDOW_KINDS.find(({ pattern }) => pattern.test(removeSpaces(label))) ?? { id: `other-${hashLabel(label)}` };
}

const listValues = (entries, field) => listUnique(entries.map((entry) => entry[field]));

const hasOnePeriod = (entries) =>
  ['startDate', 'endDate', 'endTime'].every((field) => listValues(entries, field).length <= 1);

const createWindow = (id, label, entries) => ({
  id,
  label,
  applicantGroups: parseGroups(entries.flatMap((entry) => entry.groupLabels ?? entry.label)),
  startDate: findMinimum(listValues(entries, 'startDate')),
  startTime: findMinimum(listValues(entries, 'startTime')),
  endDate: entries[0].endDate,
  endTime: findMinimum(listValues(entries, 'endTime')),
  ...(entries.every(({ isRestricted }) => isRestricted) && { isRestricted: true }),
});

function splitByPeriod(entries) {
  if (hasOnePeriod(entries)) return [entries];
  const periods = groupBy(entries, ({ startDate, endDate, endTime }) => `${endDate} ${endTime} ${startDate}`);
  return [...periods.keys()].sort().map((period) => periods.get(period));
}

function buildKindWindows(entries) {
  const kind = getKind(entries[0]);
  if (hasOnePeriod(entries)) {
    return [createWindow(kind.id, kind.label ?? (listValues(entries, 'label').join('·') || UNNAMED_LABEL), entries)];
  }
  const getFullLabel = ({ siteName, label }) => listUnique([siteName, label]).join(' ') || UNNAMED_LABEL;
  return [...groupBy(entries, (entry) => `${kind.id}-${hashLabel(getFullLabel(entry))}`)].flatMap(([id, members]) =>
    splitByPeriod(members).map((periodEntries, index) =>
      createWindow(index > 0 ? `${id}-${index + 1}` : id, getFullLabel(periodEntries[0]), periodEntries),
    ),
  );
}

/**
 * Builds application windows from entries `{ label?, siteName?, groupLabels?, isRestricted?, ...period }`. Entries of
 * one kind form one window while their periods agree, and one window each otherwise. One unlabelled period needs no
 * window. A window is restricted if all its entries are.
 */
export function buildWindows(entries) {
  const datedEntries = sortByContent(entries.filter(({ endDate }) => endDate));
  if (datedEntries.every(({ label }) => !label) && hasOnePeriod(datedEntries)) return [];
  const getKindIndex = (id) => WINDOW_KINDS.findIndex((kind) => id.startsWith(kind.id));
  const getSortKey = ({ endDate, startDate, id, label }) => `${endDate} ${startDate} ${getKindIndex(id)} ${label}`;
  return [...groupBy(datedEntries, (entry) => getKind(entry).id).values()]
    .flatMap(buildKindWindows)
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)));
}
