import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyRateLimit from '@fastify/rate-limit';
import { NOTICE_SCHEMA_HEADER, SERVER_DATE_HEADER } from '@munpae/domain';
import Fastify, { LogController } from 'fastify';
import { BODY_LIMIT_BYTES, sendError, sendRouteNotFound } from './errors.js';
import { createNoticeCatalog } from './notices/noticeCatalog.js';
import { createRateLimitHook, rejectNulCharacters, requireInstallId } from './requestGuards.js';
import { appLinkRoutes } from './routes/appLinks.js';
import { healthRoutes } from './routes/health.js';
import { metaRoutes } from './routes/meta.js';
import { noticeRoutes } from './routes/notices.js';
import { compileSerializer, compileValidator } from './schemas/compilers.js';
import { setJsonHeaders } from './securityHeaders.js';
import { serveWebApp } from './webApp.js';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_PATH_SEGMENT_LENGTH = 500;
const PREFLIGHT_MAX_AGE_SECONDS = 86_400;

/** Logs one line per request, with the route pattern in place of the URL, which holds search text and map bounds. */
class RouteLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const { statusCode } = reply;
    const level = error || statusCode >= 400 ? 'info' : 'debug';
    const durationMs = Math.round(reply.elapsedTime);
    const fields = { method: request.method, route: request.routeOptions.url, statusCode, durationMs, err: error };
    request.log[level](fields, 'Request completed');
  }
}

function setResponseHeaders(request, reply, done) {
  reply.header('cache-control', 'no-store');
  setJsonHeaders(request.raw, reply.raw, done);
}

async function installRoutes(app, { rateLimits, registerInstallDataRoutes, ...options }) {
  app.decorate('limitRate', createRateLimitHook(app, rateLimits));
  app.decorateRequest('installId', '');
  app.addHook('onRequest', requireInstallId);
  app.addHook('preHandler', rejectNulCharacters);
  app.register(noticeRoutes, options);
  app.register(metaRoutes, options);
  app.register(async (scope) => {
    scope.addHook('onRequest', app.limitRate);
    registerInstallDataRoutes(scope);
  });
}

async function apiRoutes(app, options) {
  app.addHook('onRequest', setResponseHeaders);
  app.register(healthRoutes, options);
  app.register(appLinkRoutes, { ...options.appLinks });
  app.register(installRoutes, options);
}

/**
 * Returns the API as a Fastify instance, independent of storage. `repository` has the interface of
 * `createNoticeRepository`, and `registerInstallDataRoutes(app)` adds the device and reminder routes.
 * The optional `registerPlugins(app)` runs before any route is added.
 * Further options: `clock`, `ruleSets`, `isPushAvailable`, `reportEmail`, `publicWebUrl`, `appLinks`, `pageSize` and
 * `rateLimits`.
 */
export function createServer({ repository, logger, webRoot, trustProxy = false, registerPlugins, ...options }) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RouteLogController(),
    trustProxy,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PATH_SEGMENT_LENGTH },
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendRouteNotFound);
  app.removeContentTypeParser('text/plain');

  // Any origin may call: the credential is a header that the caller must know, never a cookie.
  app.register(fastifyCors, {
    methods: 'GET, HEAD, PUT, DELETE',
    allowedHeaders: 'Content-Type, X-Install-Id',
    exposedHeaders: [NOTICE_SCHEMA_HEADER, SERVER_DATE_HEADER, 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
  app.register(fastifyRateLimit, { global: false });
  registerPlugins?.(app);
  if (webRoot) serveWebApp(app, webRoot);
  app.register(apiRoutes, { ...options, catalog: createNoticeCatalog(repository, options.clock) });
  return app;
}
