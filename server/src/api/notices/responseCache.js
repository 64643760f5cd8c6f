import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import { normalizeIP } from '@fastify/rate-limit';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { ApiError } from '../errors.js';
import { sendJson } from '../sendJson.js';

const MAX_ENTRY_COUNT = 2000;
const MIN_COMPRESSED_BYTES = 1024;
// A page of this size takes about a millisecond to compress. Smaller ones are never refused.
const LARGE_PAGE_BYTES = 128 * 1024;
const MAX_PENDING_PER_ADDRESS = 8;
const MAX_QUEUE_LENGTH = 128;
const RETRY_AFTER_SECONDS = 5;
const { BROTLI_PARAM_QUALITY, BROTLI_PARAM_LGWIN } = zlib.constants;
const BROTLI_OPTIONS = { params: { [BROTLI_PARAM_QUALITY]: 5, [BROTLI_PARAM_LGWIN]: 20 } };

const COMPRESSORS = {
  br: (input) => promisify(zlib.brotliCompress)(input, BROTLI_OPTIONS),
  gzip: (input) => promisify(zlib.gzip)(input),
};
const ENCODINGS = Object.keys(COMPRESSORS);

const countBytes = (chunks) => chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);

/** Returns `encodeChunks`, whose calls must not overlap: they share one input buffer, which bounds their memory. */
function createEncoder() {
  let input = Buffer.alloc(0);
  return async function encodeChunks({ chunks, byteCount, encoding }) {
    if (!encoding || byteCount < MIN_COMPRESSED_BYTES) return { body: Buffer.concat(chunks) };
    if (input.length < byteCount) input = Buffer.alloc(2 * byteCount);
    let offset = 0;
    for (const chunk of chunks) offset += chunk.copy(input, offset);
    return { body: await COMPRESSORS[encoding](input.subarray(0, byteCount)), encoding };
  };
}

/**
 * Returns `sendCachedJson(reply, key, createChunks)`. The Buffers from `createChunks` are joined and compressed once
 * per key and encoding, one page at a time and smallest first. A request that misses the cache first passes the hook
 * `limitRate`, and is refused if its page is large and its address or the queue has too many pages pending.
 */
export function createResponseCache({ maxBytes, limitRate }) {
  const encodeChunks = createEncoder();
  const queue = new PQueue({ concurrency: 1 });
  const pendingPages = new Map();
  const cache = new LRUCache({
    max: MAX_ENTRY_COUNT,
    maxSize: maxBytes,
    sizeCalculation: ({ body }) => body.buffer.byteLength,
  });

  function checkCapacity(address) {
    const options = { retryAfterSeconds: RETRY_AFTER_SECONDS };
    if ([...pendingPages.values()].filter((page) => page.address === address).length >= MAX_PENDING_PER_ADDRESS) {
      const message = `More than ${MAX_PENDING_PER_ADDRESS} uncached pages at once from this address`;
      throw new ApiError(429, 'RATE_LIMITED', message, options);
    }
    if (queue.size >= MAX_QUEUE_LENGTH) throw new ApiError(503, 'OVERLOADED', 'Too many uncached pages', options);
  }

  function enqueuePage(cacheKey, { address, chunks, encoding }) {
    const byteCount = countBytes(chunks);
    if (byteCount >= LARGE_PAGE_BYTES) checkCapacity(address);
    async function encodePage() {
      const response = await encodeChunks({ chunks, byteCount, encoding });
      cache.set(cacheKey, response);
      return response;
    }
    const promise = queue.add(encodePage, { priority: -byteCount }).finally(() => pendingPages.delete(cacheKey));
    pendingPages.set(cacheKey, { address, promise });
    return promise;
  }

  return async function sendCachedJson(reply, key, createChunks) {
    const { request } = reply;
    const encoding = negotiate(request.headers['accept-encoding'], ENCODINGS);
    const cacheKey = `${key}:${encoding}`;
    if (!cache.has(cacheKey)) await limitRate(request);
    const response = await (cache.get(cacheKey) ??
      pendingPages.get(cacheKey)?.promise ??
      enqueuePage(cacheKey, { address: normalizeIP(request.ip), chunks: createChunks(), encoding }));
    if (response.encoding) reply.header('content-encoding', response.encoding).header('vary', 'accept-encoding');
    return sendJson(reply, response.body);
  };
}
