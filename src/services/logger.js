const MAX_ENTRY_COUNT = 30;
const MAX_DETAIL_LENGTH = 600;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

// Only the message and the stack are read, because a request error also holds its headers and body.
function describeError(error) {
  const summary = String(error);
  const stack = error.stack?.replace(summary, '').trim() ?? '';
  return `${summary}\n${stack}`.replace(UUID_PATTERN, '<uuid>').slice(0, MAX_DETAIL_LENGTH).trim();
}

/** Writes errors to the console and keeps the latest in memory for "Copy diagnostics". It sends nothing. */
export function createLogger({ clock }, writeLine = console.info) {
  let entries = [];
  return {
    /** `message` names the operation that failed. A repeated error replaces its entry and increments its `count`. */
    logError(message, error) {
      const detail = error == null ? '' : describeError(error);
      const previous = entries.find((entry) => entry.message === message && entry.detail === detail);
      const entry = { timestamp: clock.now(), message, detail, count: (previous?.count ?? 0) + 1 };
      entries = [entry, ...entries.filter((other) => other !== previous)].slice(0, MAX_ENTRY_COUNT);
      writeLine(`${message}\n${detail}`.trim());
    },

    /** Returns `{ timestamp, message, detail, count }` entries, latest first. */
    listEntries: () => entries,
  };
}
