import { randomUUID } from 'node:crypto';
import { isClosed, isListed, toKoreaDate, toKoreaTime } from '@munpae/domain';
import { loadNoticesByAlias } from '../../server/src/reminders/notices.js';
import { MOCKS } from './sources/mocks.js';

// Long enough for the app to read the new time and schedule its notification again.
const REMINDER_LEAD_MS = 8000;
const CANCELLABLE_SOURCES = [...MOCKS.keys()].filter((source) => MOCKS.get(source).hasCancellations);
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

const createHttpError = (statusCode, message) => Object.assign(new Error(message), { statusCode });

async function findNextReminder({ db, clock }, noticeId) {
  const reminder = await db
    .selectFrom('reminders')
    .select(['noticeId', 'offsetDays', 'fireAt'])
    .where('state', '=', 'SCHEDULED')
    .where('fireAt', '>', new Date(clock.now()))
    .where('noticeId', '=', noticeId)
    .orderBy('fireAt')
    .executeTakeFirst();
  if (!reminder) throw createHttpError(409, `${noticeId} has no reminder ahead. Choose one in the app first.`);
  return reminder;
}

async function findNotice(db, noticeId) {
  const newestReminder = db
    .selectFrom('reminders')
    .select('noticeId')
    .where('isSelected', '=', true)
    .orderBy('id', 'desc');
  const alias = noticeId ?? (await newestReminder.executeTakeFirst())?.noticeId;
  if (!alias) throw createHttpError(409, 'Choose a reminder in the app first, or name a notice id.');
  const notice = (await loadNoticesByAlias(db, [alias])).get(alias);
  if (!notice) throw createHttpError(404, `No notice has the id ${alias}.`);
  return notice;
}

function findEditableSample({ samples, clock }, notice) {
  if (!samples) throw createHttpError(409, 'Only sample notices can be edited. Unset DATA_GO_KR_SERVICE_KEY.');
  if (!isListed(notice) || isClosed(notice, toKoreaDate(clock.now()))) {
    throw createHttpError(409, `${notice.id} is closed or withdrawn. Choose another notice.`);
  }
  const sample = samples.findSample(notice);
  if (!sample) throw createHttpError(409, `The mock source no longer lists ${notice.id}. Choose another notice.`);
  return sample;
}

const SCENARIOS = {
  async 'move-deadline'(context, notice, { dayCount }) {
    const sample = findEditableSample(context, notice);
    await context.samples.moveDeadline(sample, { dayCount, today: toKoreaDate(context.clock.now()) });
    await context.ingestSources(sample.sources);
    const { applyEnd } = await findNotice(context.db, notice.id);
    return `the final deadline moved from ${notice.applyEnd} to ${applyEnd}`;
  },

  async withdraw(context, notice) {
    const sample = findEditableSample(context, notice);
    if (!CANCELLABLE_SOURCES.includes(notice.source)) {
      throw createHttpError(
        409,
        `${notice.source} posts no cancellations. Choose from ${CANCELLABLE_SOURCES.join(', ')}.`,
      );
    }
    await context.samples.postCancellation(sample);
    await context.ingestSources(sample.sources);
    const { withdrawn } = await findNotice(context.db, notice.id);
    if (!withdrawn) throw new Error(`Ingestion did not withdraw ${notice.id} after its cancellation.`);
    return 'withdrawn';
  },

  async remind(context, notice) {
    const reminder = await findNextReminder(context, notice.id);
    const fireAt = reminder.fireAt.getTime();
    context.clock.setTime(fireAt - REMINDER_LEAD_MS);
    // Otherwise the data would be days old on the new clock.
    if (context.samples) await context.ingestSources();
    return `the clock moved to ${toKoreaDate(fireAt)} ${toKoreaTime(fireAt)}; D-${reminder.offsetDays} fires in a few seconds`;
  },
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

/** Returns the Fastify plugin behind `npm run dev:scenario`. `context` is `{ db, clock, samples, ingestSources }`. */
export const createScenarioRoutes = (context) => async (app) => {
  let lastScenarioId = null;

  // dev/app/watchScenarios.js polls this.
  app.get('/dev/state', async () => ({ lastScenarioId, clockOffsetMs: context.clock.getOffset() }));

  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    app.put(`/dev/scenarios/${name}`, async ({ ip, body }) => {
      if (!LOOPBACK_ADDRESSES.includes(ip)) throw createHttpError(403, 'Scenarios run from this machine only.');
      const notice = await findNotice(context.db, body.noticeId);
      const outcome = await runScenario(context, notice, body);
      lastScenarioId = randomUUID();
      return { message: `${notice.title} (${notice.id}): ${outcome}.` };
    });
  }
};
