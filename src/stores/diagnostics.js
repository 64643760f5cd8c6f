const formatTimestamp = (timestamp) => (timestamp == null ? 'never' : new Date(timestamp).toISOString());

/** Returns the text of "Copy diagnostics". It holds no install id, bookmark or profile answer. */
export function formatDiagnostics({ services: { config, logger }, stores }, platform) {
  const { lastSuccessAt, failure } = stores.sync.getState();
  const { noticesById, meta } = stores.notices.getState();
  const errors = logger.listEntries();
  return [
    `Munpae ${config.version} (${platform})`,
    `Last sync: ${formatTimestamp(lastSuccessAt)}`,
    `Sync failure: ${failure ?? 'none'}`,
    `Last ingestion: ${formatTimestamp(meta?.lastIngestAt)}`,
    `Notices: ${noticesById.size}`,
    `Storage problem: ${stores.storage.getState().problem ?? 'none'}`,
    `Recent errors: ${errors.length}`,
    ...errors.map(({ timestamp, message, count, detail }) =>
      `\n${formatTimestamp(timestamp)} ${message} (${count}x)\n${detail}`.trimEnd(),
    ),
  ].join('\n');
}
