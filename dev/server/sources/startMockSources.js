import { toKoreaDate } from '@munpae/domain';
import Fastify from 'fastify';
import { SOURCE_NAMES } from '../../../server/src/ingestion/sources/definitions.js';
import { applyhomeRoutes } from './applyhome.js';
import { SERVICE_KEY } from './gateway.js';
import { ghRoutes } from './gh.js';
import { HUG_API_KEY, hugRoutes } from './hug.js';
import { lhRoutes } from './lh.js';
import { myhomeRoutes } from './myhome.js';
import { createPostIndex } from './posts.js';

/**
 * Serves the result of `generateSampleNotices` on loopback in the five providers' formats, as of `clock`'s date.
 * Returns `{ ingestionConfig, posts, close }`, where `ingestionConfig` replaces the server's `config.ingestion`.
 */
export async function startMockSources({ notices, clock }) {
  const posts = createPostIndex(notices, () => toKoreaDate(clock.now()));
  const app = Fastify({ forceCloseConnections: true });
  for (const routes of [applyhomeRoutes, ghRoutes, hugRoutes, lhRoutes, myhomeRoutes]) {
    app.register(routes, { posts, clock });
  }
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const ingestionConfig = {
    serviceKey: SERVICE_KEY,
    hugApiKey: HUG_API_KEY,
    origins: Object.fromEntries(SOURCE_NAMES.map((source) => [source, origin])),
    requestIntervalMs: 0,
  };
  return { ingestionConfig, posts, close: () => app.close() };
}
