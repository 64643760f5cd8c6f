import { ConfigError, loadConfig } from '../../server/src/config.js';
import { getDatabaseUrl, getServerUrl } from './databaseServer.js';
import { SetupError } from './setupError.js';

const DEFAULT_EXPO_PORT = '8081';

function loadServerConfig(env) {
  try {
    return loadConfig(env);
  } catch (error) {
    throw error instanceof ConfigError ? new SetupError(error.message) : error;
  }
}

/** Returns the server's configuration on the development database, plus the settings of `npm run dev`. */
export function loadDevConfig(env) {
  const serverUrl = getServerUrl(env);
  // A phone on the same network must reach the API.
  const config = loadServerConfig({ ...env, DATABASE_URL: serverUrl, HOST: env.HOST || '0.0.0.0', WEB_ROOT: '' });
  const expoPort = Number(env.EXPO_PORT || DEFAULT_EXPO_PORT);
  if (!(Number.isInteger(expoPort) && expoPort > 0 && expoPort < 2 ** 16)) {
    throw new SetupError(`EXPO_PORT must be a port number; received "${env.EXPO_PORT}".`);
  }
  const isSampleData = !config.ingestion.serviceKey;
  const databaseName = isSampleData ? 'munpae_dev_sample' : 'munpae_dev_live';
  const databaseUrl = getDatabaseUrl(serverUrl, databaseName);
  return { ...config, databaseUrl, serverUrl, databaseName, isSampleData, expoPort };
}
