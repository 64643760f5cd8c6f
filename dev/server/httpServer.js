import { once } from 'node:events';
import { createServer } from 'node:http';
import cors from '@fastify/cors';
import Fastify from 'fastify';

/**
 * Serves `api`, and under /dev/ the Fastify plugins in `devRoutes`, on one port. Those run in their own
 * instance, so the API is exactly the production one. Returns `{ port, close }`.
 */
export async function startHttpServer({ api, devRoutes, host = '127.0.0.1', port = 0 }) {
  const devApi = Fastify().register(cors);
  for (const plugin of devRoutes) devApi.register(plugin);
  await Promise.all([api.ready(), devApi.ready()]);

  const server = createServer((request, response) =>
    (request.url.startsWith('/dev/') ? devApi : api).routing(request, response),
  );
  await once(server.listen(port, host), 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await Promise.all([api.close(), devApi.close()]);
  }
  return { port: server.address().port, close };
}
