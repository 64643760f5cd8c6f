// The child process of extractDocument.js. Its last line of output is `{ extraction }` or `{ refusal }`.
import { Worker } from 'node:worker_threads';

const POLL_INTERVAL_MS = 20;

const { maxPageCount, maxMemoryMb } = JSON.parse(process.argv[2]);
const parentPid = process.ppid;
const killProcess = () => process.kill(process.pid, 'SIGKILL');

// V8's heap limit omits decompressed streams, and the parser blocks its own thread.
setInterval(() => {
  if (process.ppid !== parentPid || process.memoryUsage.rss() > maxMemoryMb * 2 ** 20) killProcess();
}, POLL_INTERVAL_MS).unref();

new Worker(new URL('extractionThread.js', import.meta.url), {
  workerData: { maxPageCount },
  // Makes V8 collect garbage well before the resident size reaches the cap. A V8 flag would slow the start-up.
  resourceLimits: { maxOldGenerationSizeMb: Math.ceil(maxMemoryMb / 2) },
})
  .on('message', (result) => process.stdout.write(`\n${JSON.stringify(result)}`))
  .on('error', (error) => {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') killProcess();
    throw error;
  });
