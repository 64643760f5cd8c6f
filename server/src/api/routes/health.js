import { describeSchema } from '@munpae/domain';
import * as v from 'valibot';
import { ApiError } from '../errors.js';

const HEALTH_SCHEMA = {
  summary: 'Check readiness',
  security: [],
  response: {
    200: describeSchema(v.object({ status: v.literal('ok') }), 'The database answers and the notices are loaded.'),
  },
};

const PING_SCHEMA = {
  summary: 'Check reachability',
  security: [],
  response: { 204: describeSchema(v.null(), 'The process answers. The database is not queried.') },
};

export async function healthRoutes(app, { catalog }) {
  app.get('/health', { schema: HEALTH_SCHEMA }, async (request) => {
    await catalog.getSnapshot().catch((error) => {
      request.log.error({ err: error }, 'Readiness check failed');
      throw new ApiError(503, 'DATABASE_UNAVAILABLE', 'The database is unavailable');
    });
    return { status: 'ok' };
  });

  const config = { swagger: { exposeHeadRoute: true } };
  app.head('/ping', { schema: PING_SCHEMA, config }, async (_request, reply) => reply.code(204).send());
}
