/** A closed page runs no code, so a browser syncs only while the app is open. */
export const createBackgroundTaskService = () => ({ registerTask: async () => {} });
