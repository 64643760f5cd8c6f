import { createAdapter, parseSafely } from './adapter.js';
import { applyhomeSource } from './applyhome/request.js';
import { ghSource } from './gh/request.js';
import { hugSource } from './hug/request.js';
import { lhSource } from './lh/request.js';
import { myhomeSource } from './myhome/request.js';

const SOURCE_DEFINITIONS = [applyhomeSource, lhSource, myhomeSource, ghSource, hugSource];

/**
 * Returns `{ source, collect(context), checkAccess() }` for each source.
 *
 * @param options `{ config, clock, signal?, limits? }`, where `limits` overrides values of DEFAULT_LIMITS in adapter.js
 */
export const createSourceAdapters = (options) =>
  SOURCE_DEFINITIONS.map((definition) => createAdapter(definition, options));

/** Reads a stored payload, and returns `{ record }` or a `{ skipReason }` that starts with EXCLUDED or INVALID. */
export const parseRecord = (source, payload) =>
  parseSafely(
    SOURCE_DEFINITIONS.find((definition) => definition.source === source),
    payload,
  );
