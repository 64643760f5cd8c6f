import { formatInteger, getPageKeyFact } from '@munpae/domain';
import { formatTable } from '../operations/formatTable.js';
import { isDocumentCaution } from './applying/removeDocumentFacts.js';

const formatValue = (value) =>
  [value]
    .flat()
    .map((item) => (typeof item === 'number' ? formatInteger(item) : item))
    .join('; ');

/** Returns an Extraction as text for the operator to compare with the file. */
export function formatExtraction({ facts, rents, pages }) {
  const factRows = Object.entries(facts).map(([name, value]) => [pages[name], name, formatValue(value)]);
  const rentRows = rents.map(({ page, depositKrw, monthlyRentKrw, siteName, unitType, tier }) => [
    page,
    formatValue(depositKrw),
    formatValue(monthlyRentKrw),
    [siteName, unitType, tier].filter(Boolean).join(' '),
  ]);
  const tables = [
    [['Page', 'Fact', 'Value'], ...factRows],
    [['Page', 'Deposit', 'Rent', 'Home'], ...rentRows],
  ];
  return (
    tables
      .filter((rows) => rows.length > 1)
      .map((rows) => formatTable(rows))
      .join('\n') || '  No fact or rent was found.'
  );
}

/** Returns a line on what a BuildResult shows from its document, and one for each caution that this added. */
export function formatOutcome({ group: { id }, notice, defect }) {
  if (defect) return `${id}: stored, but the notice is not published: ${defect.detail}`;
  const { document, unitTypes = [], cautions } = notice;
  if (!document) return `${id}: stored; nothing is shown until its other documents are attached too`;
  const namedTypes = unitTypes.filter(({ name }) => name);
  const pricedCount = namedTypes.filter(({ amounts }) => amounts.some(({ documentPage }) => documentPage)).length;
  const parts = [
    ...new Set(Object.keys(document.pages).map(getPageKeyFact)),
    `rents of ${pricedCount} of ${namedTypes.length} unit types`,
  ];
  const ownCautions = cautions.filter(isDocumentCaution);
  return [`${id} shows: ${parts.join(', ')}`, ...ownCautions.map((caution) => `  Caution: ${caution}`)].join('\n');
}

function formatDownloadState(download) {
  if (!download) return 'the worker will download it';
  if (!download.errorCode) return 'detached';
  return `download failed: ${download.errorCode}${download.nextAttemptAt ? '; the worker will retry' : ''}`;
}

/** Returns the lines for a result of `listUnclosedNotices`. `downloads` is null where the worker may not download. */
export function formatMissingDocument({ notice, record, missingFiles }, downloads) {
  const fileLines = missingFiles.flatMap(({ name, url }) => {
    const download = downloads?.find(({ alias, fileUrl }) => alias === record.alias && fileUrl === url);
    return [downloads ? `${name} (${formatDownloadState(download)})` : name, url];
  });
  const lines =
    fileLines.length > 0
      ? fileLines
      : ['No PDF is listed. Look on this page, and attach with --id:', notice.originalUrl];
  return [
    `${notice.id}  ${notice.applyEnd ?? 'no deadline'}  ${notice.title}`,
    ...lines.map((line) => `  ${line}`),
  ].join('\n');
}
