import { downloadDocuments } from './downloadDocuments.js';

const DOWNLOAD_TASK = 'downloadDocuments';

/** Returns the graphile-worker task and schedule of document downloads, which never hold the ingestion lock. */
export function createDocumentJobs({ db, config, clock, logger }) {
  let isRunning = false;

  async function runDownloads(_payload, { abortSignal }) {
    // Overlapping runs against a stalled host would occupy every job slot, and so delay reminders.
    if (isRunning) return;
    isRunning = true;
    try {
      await downloadDocuments({ db, config, clock, logger, signal: abortSignal });
    } catch (error) {
      logger[abortSignal.aborted ? 'info' : 'error']({ err: error }, 'Document downloads did not finish');
    } finally {
      isRunning = false;
    }
  }

  return {
    taskList: { [DOWNLOAD_TASK]: runDownloads },
    cronItems: [{ task: DOWNLOAD_TASK, match: '* * * * *', options: { maxAttempts: 1 } }],
    startupTasks: [DOWNLOAD_TASK],
  };
}
