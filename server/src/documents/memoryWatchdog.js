// A thread of extractionProcess.js. V8's heap limit omits decompressed streams, and the parser blocks the main thread.
import { workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 20;

setInterval(() => {
  const isOrphaned = process.ppid !== workerData.parentPid;
  if (isOrphaned || process.memoryUsage.rss() > workerData.maxMemoryMb * 2 ** 20) process.kill(process.pid, 'SIGKILL');
}, POLL_INTERVAL_MS);
