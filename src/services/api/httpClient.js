import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const ANONYMOUS_INSTALL_ID = '00000000-0000-4000-8000-000000000000';

/**
 * Returns the app's axios instance. A request with `isPublic` reads data that is the same for every install,
 * and is sent even while the install id cannot be read.
 */
export function createHttpClient({ config, identity, logger }) {
  const httpClient = axios.create({ baseURL: config.apiUrl, timeout: REQUEST_TIMEOUT_MS });
  httpClient.interceptors.request.use(async (request) => {
    const installId = await identity.getInstallId().catch((error) => {
      if (!request.isPublic) throw error;
      logger.logError('Reading the install id failed', error);
      return ANONYMOUS_INSTALL_ID;
    });
    request.headers.set('X-Install-Id', installId);
    return request;
  });
  return httpClient;
}
