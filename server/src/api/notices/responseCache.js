import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { sendJson } from '../sendJson.js';

const MAX_CACHE_BYTES = 24 * 1024 * 1024;
const MAX_ENTRY_COUNT = 2000;
const MIN_COMPRESSED_BYTES = 1024;
const BROTLI_OPTIONS = {
  params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 7, [zlib.constants.BROTLI_PARAM_LGWIN]: 21 },
};

const COMPRESSORS = {
  br: (body) => promisify(zlib.brotliCompress)(body, BROTLI_OPTIONS),
  gzip: (body) => promisify(zlib.gzip)(body, { level: zlib.constants.Z_BEST_COMPRESSION }),
};
const ENCODINGS = Object.keys(COMPRESSORS);

/**
 * Returns `sendCachedJson(reply, key, createBody)`. The Buffer from `createBody` is compressed once per key and
 * encoding, on the thread pool. A request that misses the cache first passes the hook `limitRate`.
 */
export function createResponseCache(limitRate) {
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ body }) => body.buffer.byteLength,
    // An entry that is evicted during compression still answers the requests that wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: { encoding, createBody } }) {
      const body = createBody();
      if (!encoding || body.length < MIN_COMPRESSED_BYTES) return { body };
      return { body: await COMPRESSORS[encoding](body), encoding };
    },
  });

  return async function sendCachedJson(reply, key, createBody) {
    const encoding = negotiate(reply.request.headers['accept-encoding'], ENCODINGS);
    const cacheKey = `${key}:${encoding}`;
    let response = cache.get(cacheKey);
    if (!response) {
      await limitRate(reply.request, reply);
      response = await cache.fetch(cacheKey, { context: { encoding, createBody } });
    }
    if (response.encoding) reply.header('content-encoding', response.encoding).header('vary', 'accept-encoding');
    return sendJson(reply, response.body);
  };
}
