import { isDeepStrictEqual } from 'node:util';
import { toKoreaDate } from '@munpae/domain';
import { isKnown } from '../ingestion/merging/mergeRules.js';
import { formatTable } from './formatTable.js';

const MAX_ITEM_COUNT = 8;
const HEADER_FIELDS = ['id', 'aliases', 'source', 'sourceId'];

const formatValue = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** Returns a table under `heading`, or nothing without `rows`. */
const listSection = (heading, header, rows) =>
  rows.length > 0 ? [`${heading}\n${formatTable([header, ...rows])}`] : [];

/** Returns how a BuildResult appears to users. */
function describeState({ group, notice, defect, isHidden }) {
  if (isHidden) return 'hidden';
  if (defect) return `${group.isPublished ? 'outdated' : 'unpublished'} (${defect.code})`;
  if (!group.isPublished) return 'not yet published';
  if (notice.withdrawn) return 'withdrawn';
  return notice.isPostponed ? 'postponed' : 'published';
}

export const formatSummaries = (results) =>
  formatTable([
    ['Id', 'Posted', 'Deadline', 'State', 'Title'],
    ...results.map((result) => {
      const { postedAt, applyEnd, applyEndTime, title } = result.notice ?? result.records[0];
      return [result.group.id, postedAt, [applyEnd, applyEndTime].join(' ').trim(), describeState(result), title];
    }),
  ]);

function describeOrigin({ notice, sourceNotice, corrections, fieldAliases }, field) {
  const isCorrected = corrections.some((correction) => correction.field === field);
  if (isCorrected || !isDeepStrictEqual(notice[field], sourceNotice[field])) return 'operator';
  const documentPage = notice.document?.pages[field];
  if (documentPage) return `document, page ${documentPage}`;
  return fieldAliases[field] ?? (field === 'cautions' ? 'grouping' : 'document');
}

function listFieldRows(result) {
  const fields = Object.keys(result.notice ?? {}).filter((field) => !HEADER_FIELDS.includes(field));
  return fields
    .filter((field) => isKnown(result.notice[field]))
    .flatMap((field) => {
      const items = [result.notice[field]].flat().map(formatValue);
      const lines = items.every((item) => /^\w+$/.test(item)) ? [items.join(', ')] : items;
      const [firstLine, ...otherLines] = lines.slice(0, MAX_ITEM_COUNT);
      if (lines.length > MAX_ITEM_COUNT) otherLines.push(`and ${lines.length - MAX_ITEM_COUNT} more; see --json`);
      return [[field, describeOrigin(result, field), firstLine], ...otherLines.map((line) => ['', '', line])];
    });
}

/** Returns the sections that list the operator's `corrections` and record `links`. */
export const listOperatorSections = (corrections, links) => [
  ...listSection(
    'Corrections',
    ['Id', 'Date', 'Field', 'Value', "Source's value then", 'Reason'],
    corrections.map(({ alias, createdAt, field, value, sourceValue, reason }) => [
      alias,
      toKoreaDate(createdAt.getTime()),
      field,
      formatValue(value),
      formatValue(sourceValue),
      reason,
    ]),
  ),
  ...listSection(
    'Links',
    ['Records', 'Date', 'Kind', 'Reason'],
    links.map(({ aliases, createdAt, kind, reason }) => [
      aliases.join(' '),
      toKoreaDate(createdAt.getTime()),
      kind,
      reason,
    ]),
  ),
];

/** Returns the text of `npm run notice -- show` for a BuildResult. */
export const formatNotice = (result, { links, findings }) =>
  [
    `${result.group.id}: ${describeState(result)}`,
    ...listSection(
      'Records, the preferred one first',
      ['Id', 'Kind', 'Posted', 'Deadline', 'Detail', 'Title'],
      result.records.map(({ alias, revisionKind, isSuperseded, revisedAt, applyEnd, hasDetail, rawTitle, title }) => [
        alias,
        revisionKind.toLowerCase() + (isSuperseded ? ', superseded' : ''),
        revisedAt,
        applyEnd,
        hasDetail ? 'yes' : 'no',
        rawTitle ?? title,
      ]),
    ),
    ...listSection('Fields', ['Field', 'From', 'Value'], listFieldRows(result)),
    ...listOperatorSections(result.corrections, links),
    ...listSection(
      'Findings',
      ['Code', 'Detail'],
      findings.map(({ code, detail }) => [code, detail]),
    ),
  ].join('\n\n');
