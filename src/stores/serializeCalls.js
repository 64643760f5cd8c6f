/**
 * Returns a function that runs `task` after any run in progress. Calls made before a run starts share that run.
 */
export function serializeCalls(task) {
  let lastRun = Promise.resolve();
  let isQueued = false;
  const startRun = () => {
    isQueued = false;
    return task();
  };
  return () => {
    if (!isQueued) lastRun = lastRun.then(startRun, startRun);
    isQueued = true;
    return lastRun;
  };
}
