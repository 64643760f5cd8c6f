import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../../../server/src/api/errors.js';

const matchesRequest = ({ method, url = '' }, request) =>
  (!method || method === request.method) &&
  (url instanceof RegExp ? url.test(request.url) : request.url.startsWith(url));

/** Adds the hooks that delay, drop or refuse requests to `app`, and returns `{ addFault, clearFaults }`. */
export function installFaultHooks(app) {
  const faults = new Set();
  const faultsByRequest = new WeakMap();

  app.addHook('preValidation', async (request, reply) => {
    const fault = [...faults].find((candidate) => matchesRequest(candidate, request));
    if (!fault) return;
    faultsByRequest.set(request, fault);
    fault.count -= 1;
    if (fault.count === 0) faults.delete(fault);

    if (fault.delayMs) await sleep(fault.delayMs, undefined, { ref: false });
    await fault.waitFor?.();
    if (fault.statusCode) throw new ApiError(fault.statusCode, fault.code ?? 'REFUSED', 'Refused by an injected fault');
    if (fault.drop === 'REQUEST') reply.hijack().raw.destroy();
  });

  app.addHook('onSend', async (request, reply) => {
    if (faultsByRequest.get(request)?.drop === 'RESPONSE') reply.raw.destroy();
  });

  return {
    addFault(options) {
      const fault = { count: Infinity, ...options };
      faults.add(fault);
      return () => void faults.delete(fault);
    },
    clearFaults: () => faults.clear(),
  };
}
