// The child process of extractDocument.js. Its last line of output is `{ extraction }` or `{ refusal }`.
import { arrayBuffer } from 'node:stream/consumers';
import { Worker } from 'node:worker_threads';
import { DocumentError } from './documentError.js';
import { readPdfPages } from './reading/pdfPages.js';
import { readDocument } from './reading/readDocument.js';

const { maxPageCount, maxMemoryMb } = JSON.parse(process.argv[2]);
new Worker(new URL('memoryWatchdog.js', import.meta.url), {
  workerData: { maxMemoryMb, parentPid: process.ppid },
}).unref();

const printResult = (result) => process.stdout.write(`\n${JSON.stringify(result)}`);

try {
  const bytes = new Uint8Array(await arrayBuffer(process.stdin));
  printResult({ extraction: readDocument(await readPdfPages(bytes, maxPageCount)) });
} catch (error) {
  if (!(error instanceof DocumentError)) throw error;
  printResult({ refusal: { code: error.code, message: error.message } });
}
