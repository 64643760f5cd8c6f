import { createDocumentJobs } from '../documents/downloading/jobs.js';
import { createIngestionJobs } from '../ingestion/jobs.js';
import { createReminderJobs } from '../reminders/jobs.js';
import { startJobRunner } from './jobRunner.js';

/** Starts scheduled ingestion, document downloads and reminder delivery. Resolves to `{ stop }`. */
export const startWorker = ({ db, pool, config, clock, logger, pushGateway }) =>
  startJobRunner({
    pool,
    logger,
    jobGroups: [
      createIngestionJobs({ db, pool, config, clock, logger }),
      createDocumentJobs({ db, config, clock, logger }),
      createReminderJobs({ db, pool, clock, logger, pushGateway }),
    ],
  });
