import { resolve } from 'node:path';
import { attachDocument, readDocumentFile } from '../../documents/attachDocument.js';
import { DocumentError } from '../../documents/documentError.js';
import { listUnclosedNotices, loadDocumentState } from '../../documents/documentStates.js';
import { deleteDocuments } from '../../documents/documentStore.js';
import { listDownloads, resetDownloads } from '../../documents/downloading/downloadAttempts.js';
import { downloadDocuments, listDownloadSources } from '../../documents/downloading/downloadDocuments.js';
import { extractDocument } from '../../documents/extractDocument.js';
import { formatExtraction, formatMissingDocument, formatOutcome } from '../../documents/formatDocuments.js';
import { findPublishedContent, loadNoticeRecords } from '../../ingestion/noticeGroups.js';
import { publishStoredRecords } from '../../ingestion/publishStoredRecords.js';
import { CommandError, runCommand } from '../runCommand.js';

// npm runs a script in the project's root, and passes the operator's working directory in INIT_CWD.
const resolvePath = (path) => resolve(process.env.INIT_CWD ?? '', path);

/** Awaits `promise`. If the file at `path` is refused, prints why, sets exit code 1 and resolves to undefined. */
const reportRefusal = (path, promise) =>
  promise.catch((error) => {
    if (!(error instanceof DocumentError)) throw error;
    console.error(`${path}: ${error.code}: ${error.message}`);
    process.exitCode = 1;
  });

async function loadNoticeState(db, id) {
  const notice = await findPublishedContent(db, id);
  if (!notice) throw new CommandError(`No notice has the id ${id}.`);
  return { notice, ...(await loadDocumentState(db, await loadNoticeRecords(db, id))) };
}

async function printExtraction(path) {
  const extraction = await reportRefusal(path, readDocumentFile(resolvePath(path)).then(extractDocument));
  if (extraction) console.log(JSON.stringify(extraction, null, 2));
}

async function printMissingDocuments({ db, config, clock }) {
  const states = (await listUnclosedNotices({ db, clock })).filter(({ isComplete }) => !isComplete);
  const downloads = await listDownloads(db);
  const sources = listDownloadSources(config.ingestion);
  for (const state of states)
    console.log(formatMissingDocument(state, sources.includes(state.record.source) ? downloads : null));
  console.log(`Unclosed notices without a document: ${states.length}`);
}

async function attachFiles(dependencies, paths, { id, force }) {
  const { db } = dependencies;
  const options = id ? { state: await loadNoticeState(db, id) } : { states: await listUnclosedNotices(dependencies) };
  const noticeIds = new Set();
  for (const path of paths) {
    const result = await reportRefusal(
      path,
      attachDocument(dependencies, resolvePath(path), { ...options, isForced: force }),
    );
    if (!result) continue;
    console.log(`${path}: attached to ${result.noticeIds.join(', ')}\n${formatExtraction(result.extraction)}`);
    for (const noticeId of result.noticeIds) noticeIds.add(noticeId);
  }
  if (noticeIds.size > 0) await publishStoredRecords(dependencies);
  for (const noticeId of noticeIds) console.log(formatOutcome(await findPublishedContent(db, noticeId)));
}

async function detachDocuments(dependencies, id) {
  const { notice } = await loadNoticeState(dependencies.db, id);
  const documents = await deleteDocuments(dependencies.db, notice.aliases);
  if (documents.length === 0) throw new CommandError(`${notice.id} has no document.`);
  await publishStoredRecords(dependencies);
  console.log(`${notice.id}: documents removed: ${documents.length}`);
}

async function downloadNow(dependencies) {
  await resetDownloads(dependencies.db);
  const results = await downloadDocuments(dependencies);
  for (const { noticeId, errorCode } of results) {
    console.log(
      errorCode ? `${noticeId}: ${errorCode}` : formatOutcome(await findPublishedContent(dependencies.db, noticeId)),
    );
  }
  const failureCount = results.filter(({ errorCode }) => errorCode).length;
  console.log(`Documents stored: ${results.length - failureCount}; failed: ${failureCount}`);
  if (failureCount > 0) process.exitCode = 1;
}

export function registerDocumentCommands(program) {
  program
    .command('missing-documents')
    .description('list the unclosed notices that lack a document, with the links to save')
    .action(() => runCommand(printMissingDocuments));
  program
    .command('attach')
    .description('read saved PDFs, matching each to a notice by its attachment name, and publish what they say')
    .argument('<files...>')
    .option('--id <id>', 'the notice, for a file that has another name')
    .option('--force', 'accept a file whose period or revision does not match')
    .action((paths, options) => runCommand((dependencies) => attachFiles(dependencies, paths, options)));
  program
    .command('detach')
    .description("remove what was read from a notice's documents")
    .argument('<id>')
    .action((id) => runCommand((dependencies) => detachDocuments(dependencies, id)));
  program
    .command('download')
    .description('download the missing documents now, as the worker does, including those that failed before')
    .action(() => runCommand(downloadNow));
  program
    .command('extract')
    .description('print what a PDF says as JSON; needs no database')
    .argument('<file>')
    .action(printExtraction);
}
