import { createAdapter } from './adapter.js';
import { getSourceDefinition, listEnabledSources, SOURCE_DEFINITIONS } from './definitions.js';

const MODULES = new Map(
  await Promise.all(SOURCE_DEFINITIONS.map(async ({ source, loadModule }) => [source, await loadModule()])),
);

/**
 * Reads a stored payload. An exception of the parser is returned as `error`, so that it never stops other records.
 *
 * @returns {import('./adapter.js').ParseResult}
 */
export function parseRecord(source, payload) {
  try {
    return MODULES.get(source).parsePayload(payload);
  } catch (error) {
    return { skipReason: 'INVALID_PAYLOAD', error };
  }
}

/**
 * Returns `{ source, collect(context), checkAccess() }` for each source that is on.
 *
 * @param options `{ config, clock, logger, signal?, limits? }`, where `limits` overrides DEFAULT_LIMITS in adapter.js
 */
export const createSourceAdapters = (options) =>
  listEnabledSources(options.config).map((source) => {
    const sourceModule = { ...MODULES.get(source), parsePayload: (payload) => parseRecord(source, payload) };
    return createAdapter(getSourceDefinition(source), sourceModule, options);
  });
