// The thread of extractionProcess.js that parses standard input. It posts `{ extraction }` or `{ refusal }`.
// Its modules import `@munpae/domain/<module>`, because every file would pay for loading the whole package.
import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { DocumentError } from './documentError.js';
import { readPdfPages } from './reading/pdfPages.js';
import { readDocument } from './reading/readDocument.js';

const STDIN_DESCRIPTOR = 0;

try {
  const pages = await readPdfPages(new Uint8Array(readFileSync(STDIN_DESCRIPTOR)), workerData.maxPageCount);
  parentPort.postMessage({ extraction: readDocument(pages) });
} catch (error) {
  if (!(error instanceof DocumentError)) throw error;
  parentPort.postMessage({ refusal: { code: error.code, message: error.message } });
}
