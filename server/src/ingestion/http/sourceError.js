/**
 * A provider fault. `message` is served to every app, so it holds only our own text and validated codes:
 * never a URL, a response body or another error's message, any of which can contain the key.
 */
export class SourceError extends Error {
  /** @param {'AUTH'|'QUOTA'|'UNAVAILABLE'|'FORMAT'} kind */
  constructor(kind, message, { isRetryable = false } = {}) {
    super(message);
    this.name = 'SourceError';
    this.kind = kind;
    this.isRetryable = isRetryable;
  }
}

export const formatSourceError = (dataset, { kind, message }) => `${kind}: ${dataset.name}: ${message}`;

/** Resolves to `{ value }`, or to `{ error }` for a provider fault. Any other failure rejects. */
export async function catchSourceError(promise) {
  try {
    return { value: await promise };
  } catch (error) {
    if (error instanceof SourceError) return { error };
    throw error;
  }
}
