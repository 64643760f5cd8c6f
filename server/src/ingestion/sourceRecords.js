import { createHash } from 'node:crypto';
import { toKoreaDate } from '@munpae/domain';
import { getAlias } from './aliases.js';
import { hasMovedDate } from './merging/dateChanges.js';
import { pickFields, SCHEDULE_FIELDS } from './merging/scheduleFields.js';
import { parseRecord } from './sources/index.js';

const READ_BATCH_SIZE = 200;
const MAX_EARLIER_SCHEDULES = 10;

const selectRows = (db) => db.selectFrom('sourceRecords').select(['alias', 'source', 'payload', 'earlierSchedules']);

// Both payloads pass through the current parser, so a parser fix never looks like a change by the agency.
function listEarlierSchedules(storedRow, payload, today) {
  const { source, earlierSchedules } = storedRow;
  const { record: previous } = parseRecord(source, storedRow.payload);
  const { record: current } = parseRecord(source, payload);
  if (!previous || !current) return earlierSchedules;
  const isMoved = previous.hasDetail === current.hasDetail && hasMovedDate(previous, current);
  const isDeadlineRemoved = previous.applyEnd && !current.applyEnd;
  if (!isMoved && !isDeadlineRemoved) return earlierSchedules;
  const schedule = { ...pickFields(previous, SCHEDULE_FIELDS), replacedAt: today };
  return [schedule, ...earlierSchedules].slice(0, MAX_EARLIER_SCHEDULES);
}

/** Returns an adapter's `getStoredPayload` and `saveRecord`, and the `counts` of records that the latter wrote. */
export async function openRecordStore({ db, clock }, source) {
  const rows = await db
    .selectFrom('sourceRecords')
    .select(['alias', 'payloadHash'])
    .where('source', '=', source)
    .execute();
  const hashesByAlias = new Map(rows.map(({ alias, payloadHash }) => [alias, payloadHash]));
  const counts = { newRecords: 0, changedRecords: 0 };

  const findRow = async (alias) =>
    hashesByAlias.has(alias) ? selectRows(db).where('alias', '=', alias).executeTakeFirst() : undefined;

  const getStoredPayload = async (sourceId) => (await findRow(getAlias({ source, sourceId })))?.payload;

  async function saveRecord({ sourceId, payload }) {
    const alias = getAlias({ source, sourceId });
    const payloadJson = JSON.stringify(payload);
    const payloadHash = createHash('sha256').update(payloadJson).digest('base64');
    if (hashesByAlias.get(alias) === payloadHash) return;

    const storedRow = await findRow(alias);
    const earlierSchedules = JSON.stringify(
      storedRow ? listEarlierSchedules(storedRow, payload, toKoreaDate(clock.now())) : [],
    );
    const values = { payload: payloadJson, payloadHash, earlierSchedules, changedAt: new Date(clock.now()) };
    await db
      .insertInto('sourceRecords')
      .values({ alias, source, ...values })
      .onConflict((conflict) => conflict.column('alias').doUpdateSet(values))
      .execute();
    hashesByAlias.set(alias, payloadHash);
    counts[storedRow ? 'changedRecords' : 'newRecords'] += 1;
  }

  return { getStoredPayload, saveRecord, counts };
}

/** Yields `{ alias, source }` with `record` or `skipReason` for every stored record, holding one batch at a time. */
export async function* iterateStoredRecords(db) {
  let rows = [];
  do {
    const lastAlias = rows.at(-1)?.alias ?? '';
    rows = await selectRows(db).where('alias', '>', lastAlias).orderBy('alias').limit(READ_BATCH_SIZE).execute();
    for (const { alias, source, payload } of rows) yield { alias, source, ...parseRecord(source, payload) };
  } while (rows.length === READ_BATCH_SIZE);
}

/** Returns a Map from each alias to its parsed record, with the record's `earlierSchedules`. */
export async function loadRecords(db, aliases) {
  const rows = await selectRows(db).where('alias', 'in', aliases).execute();
  return new Map(
    rows.map(({ alias, source, payload, earlierSchedules }) => [
      alias,
      { ...parseRecord(source, payload).record, earlierSchedules },
    ]),
  );
}
