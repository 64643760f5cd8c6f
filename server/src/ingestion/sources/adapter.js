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
};

export const DATA_GO_KR_CREDENTIAL = {
  parameter: 'serviceKey',
  configName: 'serviceKey',
  variableName: 'DATA_GO_KR_SERVICE_KEY',
};

/** Parses a payload so that one which the parser cannot handle never stops the others. */
export function parseSafely({ parsePayload }, payload) {
  try {
    return parsePayload(payload);
  } catch {
    return { skipReason: 'INVALID_PAYLOAD' };
  }
}

function sanitizePayload(value) {
  if (typeof value === 'string') return sanitizeString(value);
  if (Array.isArray(value)) return value.map(sanitizePayload);
  if (!isObject(value)) return value;
  const entries = Object.entries(value).filter(([, member]) => member !== undefined);
  return Object.fromEntries(entries.map(([name, member]) => [sanitizeString(name), sanitizePayload(member)]));
}

/**
 * Builds the adapter of a source definition:
 * `{ source, origin, credential?, limits?, parsePayload(payload), collect(run), checkAccess(check) }`.
 */
export function createAdapter(definition, { config, clock, signal, limits: limitOverrides }) {
  const { source, credential } = definition;
  const key = credential && normalizeKey(config[credential.configName]);
  const configError = credential && !key ? `CONFIG: ${credential.variableName} is not set` : null;
  const limits = {
    ...DEFAULT_LIMITS,
    ...definition.limits,
    ...(config.requestIntervalMs != null && { requestIntervalMs: config.requestIntervalMs }),
    ...limitOverrides,
  };
  const origin = config.origins?.[source] ?? definition.origin;
  const clientOptions = { origin, keyParameter: credential?.parameter, key, limits, signal };

  /** Resolves to `{ error, counts }` whatever the provider does. Rejects on abort and when a callback rejects. */
  async function collect({ getStoredPayload, saveRecord, reserveRequest, today }) {
    const client = createSourceClient({ ...clientOptions, reserveRequest });
    const counts = { rows: 0, invalidRows: 0, excludedRows: 0, emptyPages: 0, missingDetails: 0, deferredDetails: 0 };
    if (configError) return { error: configError, counts: { requests: 0, ...counts } };

    const errorsByDataset = new Map();
    await definition.collect({
      client,
      today,
      limits,
      counts,
      getStoredPayload,
      parsePayload: (payload) => parseSafely(definition, payload),
      async savePayload(sourceId, payload) {
        signal?.throwIfAborted();
        await saveRecord({ sourceId, payload: sanitizePayload(payload) });
      },
      reportError(dataset, error) {
        if (!errorsByDataset.has(dataset)) errorsByDataset.set(dataset, formatSourceError(dataset, error));
      },
    });
    const error = [...errorsByDataset.values()].join('; ') || null;
    return { error, counts: { requests: client.getRequestCount(), ...counts } };
  }

  /** Sends one request per dataset, stores nothing, and resolves to `[{ dataset, error, rowCount }]`. */
  async function checkAccess() {
    if (configError) return [{ dataset: source, error: configError, rowCount: 0 }];
    const results = [];
    await definition.checkAccess({
      client: createSourceClient({
        ...clientOptions,
        limits: { ...limits, retryCount: 0 },
        reserveRequest: () => true,
      }),
      today: toKoreaDate(clock.now()),
      async checkDataset(dataset, pagePromise) {
        const { value: { rows } = { rows: [] }, error } = await catchSourceError(pagePromise);
        const message = error ? formatSourceError(dataset, error) : null;
        results.push({ dataset: dataset.name, error: message, rowCount: rows.length });
        return rows;
      },
    });
    return results;
  }

  return { source, collect, checkAccess };
}
