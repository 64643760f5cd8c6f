const LOCK_KEY = "hashtext('munpae.ingestion')";

/**
 * Returns the result of `callback(lockSignal)`, or null without calling it if another session holds the lock.
 * PostgreSQL frees the lock when its connection ends, so a killed process blocks nobody; `lockSignal` aborts then.
 */
export async function runWithIngestionLock({ pool, logger }, callback) {
  const client = await pool.connect();
  const controller = new AbortController();
  client.on('error', (error) => controller.abort(error));
  try {
    const { rows } = await client.query(`SELECT pg_try_advisory_lock(${LOCK_KEY}) AS is_locked`);
    return rows[0].is_locked ? await callback(controller.signal) : null;
  } finally {
    // Closing the connection frees the lock too, but later than a run that starts at once would need.
    await client
      .query('SELECT pg_advisory_unlock_all()')
      .catch((err) => logger.warn({ err }, 'Ingestion lock not released'));
    client.release(true);
  }
}
