/** Settles as `promise` does, or resolves to null after `timeoutMs`. */
export const resolveWithTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
