import { buildApi } from '../src/api/buildApi.js';
import { ConfigError } from '../src/config.js';
import { runCommand } from '../src/operations/runCommand.js';
import { waitForShutdownSignal } from '../src/operations/shutdown.js';
import { createRelayGateway } from '../src/reminders/relayGateway.js';

// Requests share the dataset query, so one stalled connection would block them all. The app waits no longer either.
const SOCKET_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function serveApi({ config, logger, clock, db }) {
  const { host, port, webRoot, trustProxy, pushRelayUrl, reportEmail, publicWebUrl } = config;
  const appLinks = { appleTeamId: config.appleTeamId, androidCertFingerprints: config.androidCertFingerprints };
  const shutdownSignal = waitForShutdownSignal(logger);
  const pushGateway = pushRelayUrl && createRelayGateway({ relayUrl: pushRelayUrl });
  const api = buildApi({ db, clock, logger, pushGateway, webRoot, trustProxy, reportEmail, publicWebUrl, appLinks });
  await api.ready();
  await api.listen({ host, port }).catch((error) => {
    throw new ConfigError(`Cannot listen on HOST=${host} PORT=${port}: ${error.message}`);
  });
  await shutdownSignal;
  // `close` ends only the connections that are idle now, and would wait out the keep-alive time of the others.
  setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await api.close();
}

await runCommand(serveApi, { socketTimeoutMs: SOCKET_TIMEOUT_MS });
