/** Resolves to the value of `promise`, or to null after `timeoutMs` or a rejection, which `onError` receives. */
export const resolveOrNull = (promise, timeoutMs, onError) =>
  new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), timeoutMs);
    promise
      .then(resolve, (error) => {
        onError(error);
        resolve(null);
      })
      .finally(() => clearTimeout(timeoutId));
  });
