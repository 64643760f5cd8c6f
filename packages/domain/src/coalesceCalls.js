/**
 * Returns a function whose concurrent callers share one execution of `execute`. Executions never overlap, and each
 * caller gets the result of one that started after its call. The optional `waitForCallers()` delays each start.
 */
export function coalesceCalls(execute, waitForCallers) {
  let lastExecution = Promise.resolve();
  let isQueued = false;
  function startExecution() {
    isQueued = false;
    return execute();
  }
  return () => {
    if (!isQueued) {
      if (waitForCallers) lastExecution = lastExecution.then(waitForCallers, waitForCallers);
      lastExecution = lastExecution.then(startExecution, startExecution);
    }
    isQueued = true;
    return lastExecution;
  };
}
