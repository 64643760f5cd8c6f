import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LOCALES } from '@munpae/domain';
import { loadConfig } from '../../config.js';
import { parseIssuer } from '../parsing/issuer.js';
import { resolveLimits } from './adapter.js';
import {
  getDisabledReason,
  getResultsUrl,
  getSourceDefinition,
  resolveDownloadUrl,
  SOURCE_DEFINITIONS,
  SOURCE_NAMES,
} from './definitions.js';
import { createSourceAdapters } from './index.js';

const loadIngestionConfig = (env) => loadConfig(env, { requiresDatabase: false }).ingestion;
const listAdapterSources = (env) =>
  createSourceAdapters({ config: loadIngestionConfig(env) }).map(({ source }) => source);

test('every source directory is listed, declares its role and has a display name in each language', () => {
  const entries = readdirSync(new URL('.', import.meta.url), { withFileTypes: true });
  assert.equal(entries.filter((entry) => entry.isDirectory()).length, SOURCE_DEFINITIONS.length);
  for (const { source, role } of SOURCE_DEFINITIONS) {
    assert.match(role, /^(AGENCY|PORTAL)$/, source);
    if (role === 'AGENCY') assert.equal(parseIssuer(source.toLowerCase()), source);
  }
  for (const locale of LOCALES) {
    const catalog = JSON.parse(readFileSync(new URL(`../../../../src/i18n/${locale}.json`, import.meta.url)));
    assert.deepEqual(Object.keys(catalog.source).sort(), SOURCE_NAMES.toSorted());
  }
});

test('a source without its key has no adapter', () => {
  assert.deepEqual(listAdapterSources({ HUG_API_KEY: ' ' }), ['GH']);
  assert.deepEqual(listAdapterSources({ DATA_GO_KR_SERVICE_KEY: 'key' }), ['APPLYHOME', 'GH', 'LH', 'MYHOME']);
  assert.equal(getDisabledReason('HUG', loadIngestionConfig({})), 'HUG_API_KEY is not set');
});

test("a record links to its source's results, or else to its agency's", () => {
  assert.match(getResultsUrl({ source: 'MYHOME', issuer: 'LH' }), /^https:\/\/apply\.lh\.or\.kr\//);
  assert.match(getResultsUrl({ source: 'APPLYHOME', issuer: 'SH' }), /^https:\/\/www\.applyhome\.co\.kr\//);
  assert.equal(getResultsUrl({ source: 'MYHOME', issuer: '예시도시공사' }), null);
});

test('files are downloaded only from the known hosts of a source that is on and allows it', () => {
  const fileUrl = 'https://apply-cdn.gh.or.kr/sr/file.do?id=1';
  const config = loadIngestionConfig({ DATA_GO_KR_SERVICE_KEY: 'key' });
  assert.equal(resolveDownloadUrl('GH', fileUrl, config), fileUrl);
  const overriddenConfig = loadIngestionConfig({ GH_ORIGIN: 'http://127.0.0.1:9000' });
  assert.equal(resolveDownloadUrl('GH', fileUrl, overriddenConfig), 'http://127.0.0.1:9000/sr/file.do?id=1');
  for (const [source, url] of [
    ['GH', 'https://files.example/sr/file.do'],
    ['GH', 'file.do'],
    ['LH', 'https://apply.lh.or.kr/lhapply/lhFile.do?fileid=1'],
    ['HUG', 'https://www.khug.or.kr/notice.pdf'],
  ]) {
    assert.equal(resolveDownloadUrl(source, url, config), null, url);
  }
});

test('an optional source has an adapter only if OPTIONAL_SOURCES names it', () => {
  assert.deepEqual(listAdapterSources({ OPTIONAL_SOURCES: 'sh, SEOUL_YOUTH' }), ['GH', 'SEOUL_YOUTH', 'SH']);
  assert.equal(
    getDisabledReason('SH', loadIngestionConfig({ OPTIONAL_SOURCES: 'SEOUL_YOUTH' })),
    'OPTIONAL_SOURCES does not name SH',
  );
  assert.throws(
    () => loadIngestionConfig({ OPTIONAL_SOURCES: 'SH,SEOUL' }),
    /OPTIONAL_SOURCES must be .* SEOUL_YOUTH, SH/,
  );
});

test('no setting sends the real sites of Seoul more than one request a second', () => {
  for (const source of ['SH', 'SEOUL_YOUTH']) {
    const getInterval = (env) => resolveLimits(getSourceDefinition(source), loadIngestionConfig(env)).requestIntervalMs;
    const environments = [{}, { INGEST_REQUEST_INTERVAL_MS: '0' }, { INGEST_REQUEST_INTERVAL_MS: '3000' }];
    assert.deepEqual(environments.map(getInterval), [1000, 1000, 3000]);
  }
});
