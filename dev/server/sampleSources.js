import { addDays, toKoreaDate } from '@munpae/domain';
import { generateSampleNotices } from './samples/generateSampleNotices.js';
import { shiftSchedule } from './samples/schedules.js';
import { MOCKS } from './sources/mocks.js';
import { startMockSources } from './sources/startMockSources.js';

const PAST_DAY_COUNT = 100;
// The mock sources reveal these as their posting dates arrive.
const FUTURE_DAY_COUNT = 30;

/**
 * Starts the mock sources with notices around `clock`'s date. Edits are stored in the database,
 * because a restart that undid them would reach the app as another changed deadline.
 */
export async function startSampleSources({ pool, clock, hasDocuments }) {
  const getToday = () => toKoreaDate(clock.now());
  const notices = generateSampleNotices({
    startDate: addDays(getToday(), -PAST_DAY_COUNT),
    endDate: addDays(getToday(), FUTURE_DAY_COUNT),
  });

  await pool.query('CREATE TABLE IF NOT EXISTS sample_edits (id integer PRIMARY KEY, revisions jsonb NOT NULL)');
  const { rows } = await pool.query('SELECT id, revisions FROM sample_edits');
  const storedRevisions = new Map(rows.map(({ id, revisions }) => [id, revisions]));
  for (const notice of notices) notice.revisions = storedRevisions.get(notice.serialNumber) ?? notice.revisions;

  const { ingestionConfig, posts, close } = await startMockSources({ notices, clock, hasDocuments });

  async function saveRevisions(notice, revisions) {
    await pool.query('INSERT INTO sample_edits VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET revisions = $2', [
      notice.serialNumber,
      JSON.stringify(revisions),
    ]);
    posts.setRevisions(notice, revisions);
  }

  return {
    ingestionConfig,
    close,
    /** Returns the sample behind a published notice. */
    findSample(notice) {
      const { findPost } = MOCKS.get(notice.source);
      return (findPost ? findPost(posts, notice) : posts.findPost(notice.sourceId.replace(/\D/g, '')))?.notice;
    },
    /** Edits the latest revision in place. `shift` is `{ dayCount, today }`. */
    moveDeadline(notice, shift) {
      const latest = notice.revisions.at(-1);
      const schedule = shiftSchedule(notice.program, latest.schedule, shift);
      return saveRevisions(notice, notice.revisions.with(-1, { ...latest, schedule }));
    },
    postCancellation(notice) {
      const cancellation = { ...notice.revisions.at(-1), kind: 'CANCELLATION', postedAt: getToday(), reason: '' };
      return saveRevisions(notice, [...notice.revisions, cancellation]);
    },
  };
}
