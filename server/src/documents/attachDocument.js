import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { DocumentError } from './documentError.js';
import { hashFile, saveDocument } from './documentStore.js';
import { checkFileSize, extractDocument } from './extractDocument.js';
import { listNoticeFiles } from './revisions.js';

// Browsers replace some characters and number a repeated download, and macOS decomposes Hangul.
const getNameKey = (name) =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/ ?\(\d\d?\)(?=\.pdf$)|[^\p{L}\p{N}]/gu, '');

const findFile = ({ record }, name) =>
  listNoticeFiles(record).find((file) => getNameKey(file.name) === getNameKey(name));

/** Resolves to the content of a file, unless it is too large to parse. */
export async function readDocumentFile(path) {
  try {
    checkFileSize((await stat(path)).size);
    return await readFile(path);
  } catch (error) {
    throw error instanceof DocumentError
      ? error
      : new DocumentError('UNREADABLE', `the file cannot be opened (${error.code})`);
  }
}

/** Returns the notices among `states` that list a file called `name`. They are several only if it is the same file. */
function matchNotices(states, name) {
  const matches = states.filter((state) => findFile(state, name));
  if (matches.length === 0)
    throw new DocumentError('NO_MATCH', 'no unclosed notice lists a document of this name; give --id');
  if (new Set(matches.map((state) => findFile(state, name).url)).size > 1) {
    throw new DocumentError(
      'AMBIGUOUS',
      `${matches.map(({ notice }) => notice.id).join(', ')} list this name; give --id`,
    );
  }
  return matches;
}

function getFileUrl(state, name) {
  const files = listNoticeFiles(state.record);
  const file = files.length > 1 ? findFile(state, name) : (files[0] ?? { url: '' });
  if (file) return file.url;
  const names = files.map((listedFile) => listedFile.name).join(', ');
  throw new DocumentError('AMBIGUOUS', `${state.notice.id} has several documents; name the file as one of: ${names}`);
}

function checkOwnership({ notice, record, documents, storedDocuments }, { fileUrl, fileHash, extraction }) {
  const { applyStart, applyEnd } = extraction.facts;
  if (applyStart > notice.applyEnd || applyEnd < (notice.applyStart ?? notice.postedAt)) {
    const message = `its period, ${applyStart} to ${applyEnd ?? 'unknown'}, lies outside that of ${notice.id}`;
    throw new DocumentError('OTHER_NOTICE', `${message}; --force attaches it anyway`);
  }
  const isReplaced = (stored) =>
    !documents.includes(stored) && (stored.alias !== record.alias || stored.fileUrl !== fileUrl);
  const isAttached = documents.some((stored) => stored.fileHash === fileHash);
  if (!isAttached && storedDocuments.some((stored) => stored.fileHash === fileHash && isReplaced(stored))) {
    const message = `it was the document of an earlier revision of ${notice.id}`;
    throw new DocumentError('EARLIER_REVISION', `${message}; save it again, or --force if it is unchanged`);
  }
}

/**
 * Reads the PDF at `path` and stores the result, without publishing. Rejects with a DocumentError, having stored nothing.
 *
 * @param options.states the results of `listUnclosedNotices` among which the file's name selects
 * @param options.state the notice to attach it to, whatever its name
 * @param options.isForced skips the checks that the file belongs to the notice's latest revision
 * @returns `{ noticeIds, extraction }`
 */
export async function attachDocument(dependencies, path, { states, state, isForced }) {
  const name = basename(path);
  const bytes = await readDocumentFile(path);
  const targets = (state ? [state] : matchNotices(states, name)).map((target) => ({
    ...target,
    fileUrl: getFileUrl(target, name),
  }));
  const fields = { fileHash: hashFile(bytes), extraction: await extractDocument(bytes) };
  if (!isForced) for (const target of targets) checkOwnership(target, { ...target, ...fields });
  for (const target of targets) await saveDocument(dependencies, { ...target, ...fields });
  return { noticeIds: targets.map(({ notice }) => notice.id), extraction: fields.extraction };
}
