import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { setWebHeaders } from './securityHeaders.js';

// Expo puts an MD5 digest of the content in the name of each bundle and asset.
const HASHED_FILE_PATTERN = /[-.][0-9a-f]{32}[.@][^/\\]+$/;

// /notices/<id> is both a page of the app and an API route. Other pages match only the wildcard route of the files.
const isPagePath = ({ url, params }) => url.startsWith('/notices/') || ('*' in params && !extname(params['*']));

const isNavigation = ({ method, headers }) =>
  (method === 'GET' || method === 'HEAD') && Boolean(headers.accept?.includes('text/html'));

function setFileHeaders(response, filePath) {
  const isImmutable = HASHED_FILE_PATTERN.test(filePath);
  response.setHeader('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  response.appendHeader('vary', 'accept-encoding');
  setWebHeaders(response.req, response, () => {});
}

/** Serves the web export in `webRoot`, with `index.html` for each page path of the app. Call it before adding routes. */
export function serveWebApp(app, webRoot) {
  app.register(fastifyStatic, {
    root: webRoot,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders: setFileHeaders,
  });

  app.addHook('onRequest', (request, reply, done) => {
    if (!isPagePath(request)) return done();
    reply.raw.setHeader('vary', 'accept');
    if (!isNavigation(request)) return done();
    reply.sendFile('index.html');
  });
}
