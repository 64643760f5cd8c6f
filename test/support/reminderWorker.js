// A worker process with the reminder jobs only. Its clock stands at the last timestamp that the parent sent.
import pino from 'pino';
import { createDatabase } from '../../server/src/database/connection.js';
import { createReminderJobs } from '../../server/src/reminders/jobs.js';
import { createRelayGateway } from '../../server/src/reminders/relayGateway.js';
import { startJobRunner } from '../../server/src/worker/jobRunner.js';

const [databaseUrl, relayUrl, startTime] = process.argv.slice(2);
let now = Number(startTime);
process.on('message', (timestamp) => {
  now = timestamp;
  process.send(now);
});
process.on('disconnect', () => process.exit());

const logger = pino({ level: 'silent' });
const { db, pool } = createDatabase({ databaseUrl, poolSize: 5 });
const jobs = createReminderJobs({
  db,
  clock: { now: () => now },
  logger,
  pushGateway: createRelayGateway({ relayUrl }),
});
await startJobRunner({ pool, logger, jobGroups: [jobs] });
