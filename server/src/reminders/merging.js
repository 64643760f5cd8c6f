// Moves reminders when notices merge, and back when they split. A row's `origins` make the second possible.
import { sql } from 'kysely';
import { transferChangeNotifications } from './changeNotifications.js';

/** Returns the SQL expression of a reminder's origins, for the row that `tableName` names. */
function getOriginsExpression(tableName) {
  const row = sql.table(tableName);
  return sql`coalesce(${row}.origins, jsonb_build_object(${row}.notice_id, ${row}.window_id))`;
}

/** The `origins` of a stored reminder after an insert conflicts with it. They outlast a deselection, as in Undo. */
export const UPSERTED_ORIGINS = sql`CASE
  WHEN NOT reminders.is_selected AND reminders.origins IS NULL THEN excluded.origins
  WHEN reminders.origins IS NULL AND excluded.origins IS NULL THEN NULL
  ELSE ${getOriginsExpression('reminders')} || ${getOriginsExpression('excluded')} END`;

const selectOwnReminders = (noticeId) =>
  sql`SELECT own.window_id FROM reminders own
      WHERE (own.install_id, own.kind) = (r.install_id, r.kind) AND own.notice_id = ${noticeId} AND own.is_selected`;

/** Where an install has the same reminder on both notices, keeps one row: a selected one, preferably the survivor's. */
async function removeDuplicateReminders(trx, mergedId, survivorId) {
  await sql`
    WITH pairs AS (
      SELECT CASE WHEN m.is_selected AND NOT s.is_selected THEN ARRAY[m.id, s.id] ELSE ARRAY[s.id, m.id] END AS ids,
        m.pushed_deadlines || s.pushed_deadlines AS pushed_deadlines,
        CASE WHEN m.is_selected AND s.is_selected THEN ${getOriginsExpression('m')} || ${getOriginsExpression('s')} END
          AS origins
      FROM reminders m JOIN reminders s USING (install_id, kind, offset_days)
      WHERE m.notice_id = ${mergedId} AND s.notice_id = ${survivorId}
    ), kept AS (
      UPDATE reminders r SET pushed_deadlines = pairs.pushed_deadlines, origins = coalesce(pairs.origins, r.origins)
      FROM pairs WHERE id = pairs.ids[1]
    )
    DELETE FROM reminders USING pairs WHERE id = pairs.ids[2]`.execute(trx);
}

/**
 * Moves the reminders of the Notice `previous` to `survivor`. An install that follows both notices keeps the survivor's
 * deadline, unless it has a window only on `previous`. The app combines two bookmarks by the same rule.
 */
export async function mergeReminders(trx, { previous, survivor }, now) {
  const isNewDeadline = sql`NOT EXISTS (
    ${selectOwnReminders(survivor.id)} AND (own.window_id IS NOT NULL OR r.window_id IS NULL))`;
  const condition = sql`r.notice_id = ${previous.id} AND ${isNewDeadline}`;
  await transferChangeNotifications(trx, { previous, current: survivor, condition }, now);
  const windowId = sql`coalesce(
    (${selectOwnReminders(survivor.id)} LIMIT 1), (${selectOwnReminders(previous.id)} LIMIT 1))`;
  await sql`
    UPDATE reminders r SET origins = ${getOriginsExpression('r')}, window_id = ${windowId}
    WHERE r.notice_id IN (${previous.id}, ${survivor.id}) AND r.is_selected AND r.window_id IS DISTINCT FROM ${windowId}
      AND EXISTS (${selectOwnReminders(previous.id)}) AND EXISTS (${selectOwnReminders(survivor.id)})`.execute(trx);
  await removeDuplicateReminders(trx, previous.id, survivor.id);
  await sql`
    UPDATE reminders r
    SET notice_id = ${survivor.id}, origins = CASE WHEN r.is_selected THEN ${getOriginsExpression('r')} END
    WHERE r.notice_id = ${previous.id}`.execute(trx);
}

/** A deselected reminder does not move in a split, and must not repeat that split when it is selected again. */
export const clearSplitOrigins = (trx, noticeIds) =>
  sql`
    UPDATE reminders r SET origins = NULL
    WHERE r.notice_id = ANY (${noticeIds}::text[]) AND NOT r.is_selected AND r.origins IS NOT NULL AND EXISTS (
      SELECT FROM jsonb_object_keys(r.origins) AS origin_id
      JOIN notice_aliases target ON target.alias = origin_id
      JOIN notice_aliases own ON own.alias = r.notice_id
      WHERE target.notice_id <> own.notice_id)`.execute(trx);

/** Returns `{ noticeId, targetId }` for each notice that holds reminders with an origin in another notice. */
export async function listSplits(trx) {
  const { rows } = await sql`
    SELECT DISTINCT r.notice_id, target.notice_id AS target_id
    FROM reminders r
    CROSS JOIN jsonb_object_keys(r.origins) AS origin_id
    JOIN notice_aliases target ON target.alias = origin_id
    JOIN notice_aliases own ON own.alias = r.notice_id
    WHERE r.is_selected AND r.origins IS NOT NULL AND target.notice_id <> own.notice_id`.execute(trx);
  return rows;
}

/**
 * Gives the Notice `target` the reminders of `previous` that originate in it, each with the window chosen there.
 * A reminder also stays on `previous` if it has another origin.
 */
export async function splitReminders(trx, { previous, target }, now) {
  const isRetained = sql`r.origins - l.origin_ids <> '{}'`;
  const { rows } = await sql`
    WITH leaving AS (
      SELECT r.id, array_agg(origin.key) AS origin_ids, jsonb_object_agg(origin.key, origin.value) AS origins,
        min(origin.value) AS window_id
      FROM reminders r
      CROSS JOIN jsonb_each_text(r.origins) AS origin
      JOIN notice_aliases a ON a.alias = origin.key
      WHERE r.notice_id = ${previous.id} AND r.is_selected AND a.notice_id = ${target.id}
      GROUP BY r.id
    ), remaining AS (
      UPDATE reminders r
      SET origins = nullif(r.origins - l.origin_ids, '{}'), is_selected = ${isRetained},
        state = CASE WHEN ${isRetained} OR r.state = 'SENT' THEN r.state ELSE 'CANCELLED' END
      FROM leaving l WHERE r.id = l.id
    )
    INSERT INTO reminders (install_id, notice_id, kind, offset_days, window_id, origins, deadline_date, fire_at, state,
      next_attempt_at, pushed_deadlines)
    SELECT r.install_id, ${target.id}, r.kind, r.offset_days, l.window_id, l.origins, r.deadline_date, r.fire_at,
      r.state, r.fire_at, r.pushed_deadlines
    FROM reminders r JOIN leaving l USING (id)
    ON CONFLICT (install_id, notice_id, kind, offset_days) DO UPDATE
    SET is_selected = true, origins = ${UPSERTED_ORIGINS},
      window_id = CASE WHEN reminders.is_selected THEN reminders.window_id ELSE excluded.window_id END
    RETURNING id`.execute(trx);
  const condition = sql`r.id = ANY (${rows.map(({ id }) => id)}::bigint[])`;
  await transferChangeNotifications(trx, { previous, current: target, condition }, now);
}
