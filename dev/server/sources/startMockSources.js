import { toKoreaDate } from '@munpae/domain';
import Fastify from 'fastify';
import {
  OPTIONAL_SOURCE_NAMES,
  SOURCE_DEFINITIONS,
  SOURCE_NAMES,
} from '../../../server/src/ingestion/sources/definitions.js';
import { createSampleDocument } from '../documents/sampleDocument.js';
import { SERVICE_KEY } from './gateway.js';
import { MOCKS } from './mocks.js';
import { createPostIndex } from './posts.js';

/**
 * Serves the result of `generateSampleNotices` on loopback in each provider's format, as of `clock`'s date.
 * Returns `{ ingestionConfig, posts, close }`, where `ingestionConfig` replaces the server's `config.ingestion`.
 * If `hasDocuments` is false, requests for the notices' PDFs get HTTP 404.
 */
export async function startMockSources({ notices, clock, hasDocuments = true }) {
  const posts = createPostIndex(notices, () => toKoreaDate(clock.now()));
  const app = Fastify({ forceCloseConnections: true });
  const sendDocument = async (reply, post) =>
    hasDocuments ? reply.type('application/pdf').send(await createSampleDocument(post)) : reply.callNotFound();
  for (const { registerRoutes } of MOCKS.values()) app.register(registerRoutes, { posts, clock, sendDocument });
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const keyEntries = SOURCE_DEFINITIONS.filter(({ credential }) => credential).map(({ source, credential }) => [
    credential.configName,
    MOCKS.get(source).apiKey ?? SERVICE_KEY,
  ]);
  const ingestionConfig = {
    ...Object.fromEntries(keyEntries),
    optionalSources: OPTIONAL_SOURCE_NAMES,
    origins: Object.fromEntries(SOURCE_NAMES.map((source) => [source, origin])),
    requestIntervalMs: 0,
  };
  return { ingestionConfig, posts, close: () => app.close() };
}
