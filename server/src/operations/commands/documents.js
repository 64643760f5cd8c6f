import { resolve } from 'node:path';
import { attachDocument, readDocumentFile } from '../../documents/attachDocument.js';
import { DocumentError } from '../../documents/documentError.js';
import { listUnclosedNotices, loadDocumentState } from '../../documents/documentStates.js';
import { deleteDocuments } from '../../documents/documentStore.js';
import { listDownloads, resetFailedDownloads } from '../../documents/downloading/downloadAttempts.js';
import { downloadDocuments, listDownloadSources } from '../../documents/downloading/downloadDocuments.js';
import { extractDocument } from '../../documents/extractDocument.js';
import { formatExtraction, formatMissingDocument, formatOutcome } from '../../documents/formatDocuments.js';
import { publishStoredRecords } from '../../ingestion/publishStoredRecords.js';
import { inspectNotices, listAffectedNotices } from '../noticeLookup.js';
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

async function inspectNotice(db, id) {
  const [result] = await inspectNotices(db, [id]);
  if (!result.notice) throw new CommandError(`The records of ${id} cannot be merged: ${result.defect.detail}`);
  return result;
}

async function printOutcomes(db, noticeIds) {
  for (const result of await listAffectedNotices(db, noticeIds)) console.log(formatOutcome(result));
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

async function attachFiles(dependencies, paths, { id, force: isForced }) {
  const { db } = dependencies;
  const options = id
    ? { isForced, state: await loadDocumentState(db, await inspectNotice(db, id)) }
    : { isForced, states: await listUnclosedNotices(dependencies) };
  const noticeIds = [];
  for (const path of paths) {
    const result = await reportRefusal(path, attachDocument(dependencies, resolvePath(path), options));
    if (!result) continue;
    console.log(`${path}: attached to ${result.noticeIds.join(', ')}\n${formatExtraction(result.extraction)}`);
    noticeIds.push(...result.noticeIds);
  }
  if (noticeIds.length === 0) return;
  await publishStoredRecords(dependencies);
  await printOutcomes(db, noticeIds);
}

async function detachDocuments(dependencies, id) {
  const { notice } = await inspectNotice(dependencies.db, id);
  const documents = await deleteDocuments(dependencies.db, notice.aliases);
  if (documents.length === 0) throw new CommandError(`${notice.id} has no document.`);
  await publishStoredRecords(dependencies);
  console.log(`Documents removed from ${notice.id}: ${documents.length}`);
}

async function runDownloads(dependencies) {
  await resetFailedDownloads(dependencies.db);
  const results = await downloadDocuments(dependencies);
  const failures = results.filter(({ errorCode }) => errorCode);
  const storedIds = results.filter(({ errorCode }) => !errorCode).map(({ noticeId }) => noticeId);
  await printOutcomes(dependencies.db, storedIds);
  for (const { noticeId, errorCode } of failures) console.log(`${noticeId}: ${errorCode}`);
  console.log(`Documents stored: ${storedIds.length}; failed: ${failures.length}`);
  if (failures.length > 0) process.exitCode = 1;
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
    .action(() => runCommand(runDownloads));
  program
    .command('extract')
    .description('print what a PDF says as JSON; needs no database')
    .argument('<file>')
    .action(printExtraction);
}
