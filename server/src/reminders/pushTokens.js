import { DAY_MS } from '@munpae/domain';
import { sql } from 'kysely';

export const REJECTION_COOLDOWN_MS = 7 * DAY_MS;

/** Whether the gateway rejected `pushToken` so recently that the device should keep reminding locally. */
export const isTokenRefused = ({ rejectedPushToken, tokenRejectedAt }, { pushToken, now }) =>
  tokenRejectedAt !== null && pushToken === rejectedPushToken && now - tokenRejectedAt < REJECTION_COOLDOWN_MS;

/** Takes `pushToken` from any other install, such as this app's before a reinstall. Call it before `lockDevice`. */
export async function claimToken(trx, { installId, pushToken }) {
  await sql`SELECT pg_advisory_xact_lock(hashtext('munpae.pushToken'), hashtext(${pushToken}))`.execute(trx);
  await sql`
    UPDATE devices SET push_token = NULL, rejected_push_token = NULL, channel = 'LOCAL'
    WHERE md5(coalesce(push_token, rejected_push_token)) = md5(${pushToken}) AND install_id <> ${installId}
  `.execute(trx);
}

/** Hands the devices of `rows` to the local channel, except one that registered another token during the send. */
export const rejectTokens = (db, rows, now) =>
  sql`
    UPDATE devices
    SET rejected_push_token = push_token, token_rejected_at = ${new Date(now)}, push_token = NULL, channel = 'LOCAL'
    WHERE install_id IN (
      SELECT install_id FROM devices
      WHERE channel = 'PUSH' AND (install_id, push_token) IN (SELECT * FROM unnest(
        ${rows.map(({ installId }) => installId)}::uuid[], ${rows.map(({ pushToken }) => pushToken)}::text[]))
      ORDER BY install_id FOR NO KEY UPDATE)`.execute(db);

/** Whether the device `d` has registered a rejected token again, and no push to it has succeeded since. */
export const IS_TOKEN_UNVERIFIED = sql`coalesce(d.push_token = d.rejected_push_token, false)`;

/** Records that a push to the token of each of `rows` has succeeded. */
export async function verifyTokens(db, rows) {
  for (const { installId, pushToken } of rows) {
    await sql`
      UPDATE devices SET rejected_push_token = NULL
      WHERE install_id = ${installId} AND push_token = ${pushToken}`.execute(db);
  }
}
