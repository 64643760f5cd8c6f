/** A browser runs no task for a closed page. An open page syncs on the sync store's timer. */
export async function registerBackgroundSync() {}
