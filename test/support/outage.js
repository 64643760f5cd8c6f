import { executeSql, getServerUrl } from '../../dev/server/databaseServer.js';

/** Ends the connections of a scratch database and refuses new ones. Returns the function that ends the outage. */
export async function startOutage(databaseName) {
  const serverUrl = getServerUrl();
  const allowConnections = (isAllowed) =>
    executeSql(serverUrl, `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAllowed}`);
  await allowConnections(false);
  await executeSql(
    serverUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  return () => allowConnections(true);
}
