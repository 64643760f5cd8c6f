import { load } from 'cheerio';
import { assertSuccessStatus, createUnknownPageError, readApiDocument } from '../../http/responses.js';
import { SourceError } from '../../http/sourceError.js';
import { readPostFacts } from '../../parsing/posts/facts.js';
import { listRows } from '../../parsing/values.js';
import { readTotalCount } from '../paging.js';

// Parsing takes about 40 bytes of heap a character, and a pasted image is megabytes of them.
const EMBEDDED_FILE_PATTERN = /data:[\w/+-]+;base64,[^"')]*/g;
const MAX_BODY_LENGTH = 500_000;

function readFacts(content) {
  if (typeof content !== 'string') return undefined;
  const body = content.replace(EMBEDDED_FILE_PATTERN, '');
  return readPostFacts(load(body.length <= MAX_BODY_LENGTH ? body : '').root()[0]);
}

// Neither the body nor `optn3`, the landlord, is kept.
const readRow = ({ boardId, nttSj, optn1, optn2, atchFileId, content }) => ({
  ...{ boardId, nttSj, optn1, optn2, atchFileId },
  facts: readFacts(content),
});

/** Returns `{ rows, totalCount }`, where each row has the facts of its body. */
export function readListPage(response) {
  assertSuccessStatus(response.status);
  if (response.text.trimStart().startsWith('<')) throw createUnknownPageError();
  const { resultList, pagingInfo } = readApiDocument(response);
  if (!Array.isArray(resultList)) throw new SourceError('FORMAT', 'the response has no resultList');
  return { rows: listRows(resultList).map(readRow), totalCount: readTotalCount(pagingInfo?.totRow, 'totRow') };
}
