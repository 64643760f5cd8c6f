import * as v from 'valibot';

const INSTALL_ID_KEY = 'munpae.installId';
const installIdSchema = v.pipe(v.string(), v.uuid());

/**
 * Returns the identity service over a key-value store. An id is created only after a read that found none,
 * and is used only once it is stored.
 */
export function createInstallIdProvider({ readValue, writeValue, generateId }) {
  let pendingId = null;

  async function loadInstallId() {
    const storedId = await readValue(INSTALL_ID_KEY);
    if (v.is(installIdSchema, storedId)) return storedId;
    const installId = generateId();
    await writeValue(INSTALL_ID_KEY, installId);
    return installId;
  }

  return {
    getInstallId() {
      pendingId ??= loadInstallId().catch((error) => {
        pendingId = null;
        throw error;
      });
      return pendingId;
    },
  };
}
