import { toKoreaDate } from '@munpae/domain';
import { normalizeKey } from '../http/keys.js';
import { createSourceClient } from '../http/sourceClient.js';
import { catchSourceError, formatSourceError } from '../http/sourceError.js';
import { sanitizeString } from '../parsing/text.js';
import { isObject } from '../parsing/values.js';

const DEFAULT_LIMITS = {
  requestIntervalMs: 200,
  concurrency: 1,
  timeoutMs: 20_000,
  retryCount: 2,
  retryDelayMs: 500,
  maxConsecutiveFailures: 5,
  maxResponseBytes: 8 * 1024 * 1024,
  maxPageCount: 300,
  // Parsing markup takes about 40 bytes of heap a character and 1.5 KB a tag. These are thrice the largest known page.
  maxMarkupLength: 1_500_000,
  maxTagCount: 25_000,
};

/**
 * @typedef {object} SourceModule What a definition's `loadModule` resolves to.
 * @property {(run: AdapterRun) => Promise<void>} collect Reads the provider and saves a payload per record.
 * @property {(check: { client, today, checkDataset }) => Promise} checkAccess Sends one request per dataset.
 * @property {(payload: object) => ParseResult} parsePayload
 */

/**
 * @typedef {object} ParseResult Has either `record` or `skipReason`.
 * @property {object} [record]
 * @property {string} [skipReason]
 * @property {boolean} [isExcluded] The payload is valid, but not a notice that the product covers.
 * @property {Error} [error] What the parser threw.
 */

/**
 * @typedef {object} AdapterRun One collection of one source.
 * @property {ReturnType<typeof createSourceClient>} client
 * @property {number} now Start of the run, in epoch milliseconds.
 * @property {string} today
 * @property {typeof DEFAULT_LIMITS} limits
 * @property {Record<string, number>} counts Incremented by the source, and shown to the operator.
 * @property {object} state JSON that the source edits in place and receives again in its next run.
 * @property {(sourceId: string) => Promise<object|undefined>} getStoredPayload
 * @property {(payload: object) => ParseResult} parsePayload Never throws.
 * @property {(sourceId: string, payload: object) => Promise<void>} savePayload
 * @property {(dataset: { name: string }, error: Error) => void} reportError Fails the source, which users can see.
 * @property {(warning: { code: string, message: string, sourceId?: string }) => void} reportWarning For the operator.
 */

function sanitizePayload(value) {
  if (typeof value === 'string') return sanitizeString(value);
  if (Array.isArray(value)) return value.map(sanitizePayload);
  if (!isObject(value)) return value;
  const entries = Object.entries(value).filter(([, member]) => member !== undefined);
  return Object.fromEntries(entries.map(([name, member]) => [sanitizeString(name), sanitizePayload(member)]));
}

/** Returns a source's limits. `config.requestIntervalMs` cannot shorten the interval of a real website. */
export function resolveLimits({ source, isWebsite, limits: sourceLimits }, config) {
  const limits = { ...DEFAULT_LIMITS, ...sourceLimits };
  const minIntervalMs = isWebsite && !config.origins?.[source] ? limits.requestIntervalMs : 0;
  return {
    ...limits,
    requestIntervalMs: Math.max(config.requestIntervalMs ?? limits.requestIntervalMs, minIntervalMs),
  };
}

/**
 * @param {import('./definitions.js').SourceDefinition} definition
 * @param {SourceModule} sourceModule
 */
export function createAdapter(definition, sourceModule, { config, clock, logger, signal, limits: limitOverrides }) {
  const { source, credential, isWebsite } = definition;
  const key = credential && normalizeKey(config[credential.configName]);
  const limits = { ...resolveLimits(definition, config), ...limitOverrides };
  const origin = config.origins?.[source] ?? definition.origin;
  const clientOptions = { origin, keyParameter: credential?.parameter, key, isWebsite, limits, signal, logger };

  function parsePayload(payload) {
    const result = sourceModule.parsePayload(payload);
    if (result.error) logger?.error({ source, err: result.error }, 'Parser threw');
    return result;
  }

  /**
   * Resolves to `{ error, warnings, counts }` whatever the provider does, where `error` is the text for `/meta` or null.
   * Rejects on abort and when a callback rejects.
   */
  async function collect({ getStoredPayload, saveRecord, reserveRequest, stateStore, today }) {
    const client = createSourceClient({ ...clientOptions, reserveRequest });
    const counts = { rows: 0, invalidRows: 0, excludedRows: 0, emptyPages: 0, missingDetails: 0, deferredDetails: 0 };
    const state = (await stateStore?.loadState()) ?? {};
    const errorsByDataset = new Map();
    const warnings = [];
    await sourceModule.collect({
      client,
      now: clock.now(),
      today,
      limits,
      counts,
      state,
      getStoredPayload,
      parsePayload,
      async savePayload(sourceId, payload) {
        signal?.throwIfAborted();
        await saveRecord({ sourceId, payload: sanitizePayload(payload) });
      },
      reportError(dataset, error) {
        if (!errorsByDataset.has(dataset)) errorsByDataset.set(dataset, formatSourceError(dataset, error));
      },
      reportWarning: (warning) => warnings.push(warning),
    });
    await stateStore?.saveState(state);
    const error = [...errorsByDataset.values()].join('; ') || null;
    return { error, warnings, counts: { requests: client.getRequestCount(), ...counts } };
  }

  /** Sends one request per dataset, stores nothing, and resolves to `[{ dataset, error, warning, rowCount }]`. */
  async function checkAccess() {
    const results = [];
    await sourceModule.checkAccess({
      client: createSourceClient({
        ...clientOptions,
        limits: { ...limits, retryCount: 0 },
        reserveRequest: () => true,
      }),
      today: toKoreaDate(clock.now()),
      async checkDataset(dataset, pagePromise) {
        const { value: { rows, warning } = { rows: [] }, error } = await catchSourceError(pagePromise);
        const message = error ? formatSourceError(dataset, error) : null;
        results.push({ dataset: dataset.name, error: message, warning: warning?.message, rowCount: rows.length });
        return rows;
      },
    });
    return results;
  }

  return { source, collect, checkAccess };
}
