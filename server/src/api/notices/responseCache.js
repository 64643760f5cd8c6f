import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { LRUCache } from 'lru-cache';
import { sendJson } from '../sendJson.js';

const MAX_ENTRY_COUNT = 2000;
const MIN_COMPRESSED_BYTES = 1024;
const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN } = zlib.constants;
const BROTLI_OPTIONS = { params: { [BROTLI_PARAM_QUALITY]: 5, [BROTLI_PARAM_LGWIN]: 20 } };

const COMPRESSORS = {
  br: (input) => promisify(zlib.brotliCompress)(input, BROTLI_OPTIONS),
  gzip: (input) => promisify(zlib.gzip)(input),
};
const ENCODINGS = Object.keys(COMPRESSORS);

const countBytes = (chunks) => chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);

// Many pages miss the cache at once after a publication. One encoder and one input buffer bound the memory that takes.
function createCompressionQueue() {
  let input = Buffer.alloc(0);
  let lastResult = Promise.resolve();

  async function compressAfter(previousResult, chunks, encoding) {
    await Promise.allSettled([previousResult]);
    const byteCount = countBytes(chunks);
    if (input.length < byteCount) input = Buffer.alloc(2 * byteCount);
    let offset = 0;
    for (const chunk of chunks) offset += chunk.copy(input, offset);
    return COMPRESSORS[encoding](input.subarray(0, byteCount));
  }

  return (chunks, encoding) => (lastResult = compressAfter(lastResult, chunks, encoding));
}

/**
 * Returns `sendCachedJson(reply, key, createChunks)`. The Buffers from `createChunks` are joined and compressed once
 * per key and encoding, on the thread pool. A request that misses the cache first passes the hook `limitRate`.
 */
export function createResponseCache({ maxBytes, limitRate }) {
  const compressChunks = createCompressionQueue();
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: maxBytes,
    sizeCalculation: ({ body }) => body.buffer.byteLength,
    // An entry that is evicted during compression still answers the requests that wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleValue, { context: { encoding, createChunks } }) {
      const chunks = createChunks();
      if (!encoding || countBytes(chunks) < MIN_COMPRESSED_BYTES) return { body: Buffer.concat(chunks) };
      return { body: await compressChunks(chunks, encoding), encoding };
    },
  });

  return async function sendCachedJson(reply, key, createChunks) {
    const encoding = negotiate(reply.request.headers['accept-encoding'], ENCODINGS);
    const cacheKey = `${key}:${encoding}`;
    let response = cache.get(cacheKey);
    if (!response) {
      await limitRate(reply.request, reply);
      response = await cache.fetch(cacheKey, { context: { encoding, createChunks } });
    }
    if (response.encoding) reply.header('content-encoding', response.encoding).header('vary', 'accept-encoding');
    return sendJson(reply, response.body);
  };
}
