import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/**
 * Returns a function whose concurrent callers share one execution of `execute`. Executions never overlap, and each
 * caller gets the result of one that started after its call, so the result is as fresh as that of a call of its own.
 */
export function coalesceCalls(execute) {
  let lastExecution = Promise.resolve();
  let queuedExecution = null;

  async function executeAfter(previousExecution) {
    await Promise.allSettled([previousExecution]);
    // Lets the requests that are already readable on other sockets join.
    await yieldToEventLoop();
    queuedExecution = null;
    return execute();
  }

  return () => {
    if (!queuedExecution) {
      queuedExecution = executeAfter(lastExecution);
      lastExecution = queuedExecution;
    }
    return queuedExecution;
  };
}
