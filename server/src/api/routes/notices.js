import {
  describeSchema,
  getSchemaFingerprint,
  NOTICE_SCHEMA_HEADER,
  noticePageSchema,
  servedNoticeSchema,
  SERVER_DATE_HEADER,
  toKoreaDate,
} from '@munpae/domain';
import * as v from 'valibot';
import { ApiError } from '../errors.js';
import { DEFAULT_PAGE_SIZE, selectSearchPage, selectSyncPage, serializePage } from '../notices/noticePages.js';
import { createResponseCache } from '../notices/responseCache.js';
import { isSearchQuery, noticeQuerySchema } from '../schemas/noticeQuery.js';
import { sendJson } from '../sendJson.js';

const SYNC_CACHE_BYTES = 8 * 1024 * 1024;
const SEARCH_CACHE_BYTES = 4 * 1024 * 1024;

const LIST_SCHEMA = {
  summary: 'Sync or search notices',
  description:
    'Without a filter, `bounds` or `sort`, lists the notices whose `applyEnd` is within the last 12 months or later, ' +
    'withdrawn and merged ones included. With one, searches the notices of that period that are neither.',
  querystring: noticeQuerySchema,
  response: { 200: noticePageSchema },
};

const GET_SCHEMA = {
  summary: 'Get one notice',
  params: v.object({
    id: describeSchema(v.string(), 'An id or alias. The id of a merged notice gives the surviving one.'),
  }),
  response: { 200: servedNoticeSchema },
};

export async function noticeRoutes(app, { catalog, clock, pageSize = DEFAULT_PAGE_SIZE }) {
  // Each kind of request has its own cache and queue, so that it neither evicts nor delays another.
  const [sendFirstSyncPage, sendChangePage, sendSearchPage] = [
    SYNC_CACHE_BYTES,
    SYNC_CACHE_BYTES,
    SEARCH_CACHE_BYTES,
  ].map((maxBytes) => createResponseCache({ maxBytes, limitRate: app.limitRate }));

  function getPageHandlers(query) {
    if (isSearchQuery(query)) return [selectSearchPage, sendSearchPage];
    return [selectSyncPage, query.updatedAfter === undefined ? sendFirstSyncPage : sendChangePage];
  }

  app.get('/notices', { schema: LIST_SCHEMA }, async (request, reply) => {
    const { datasetId, syncedAt, entries, updateTimes, matchesSchema } = await catalog.getSnapshot();
    const query = { ...request.query, page: request.query.page ?? 1 };
    // Cursors between two updates select the same notices, so they share a cached page.
    query.updatedAfter &&= updateTimes.find((updatedAt) => updatedAt <= query.updatedAfter) ?? 0;
    const [selectPage, sendPage] = getPageHandlers(query);
    const today = toKoreaDate(clock.now());
    reply.header(SERVER_DATE_HEADER, today);
    if (matchesSchema) reply.header(NOTICE_SCHEMA_HEADER, getSchemaFingerprint(servedNoticeSchema));
    return sendPage(reply, `${datasetId}:${syncedAt}:${today}:${JSON.stringify(query)}`, () =>
      serializePage(selectPage(entries, query, { today, pageSize }), { syncedAt, today }),
    );
  });

  app.get('/notices/:id', { schema: GET_SCHEMA, onRequest: app.limitRate }, async (request, reply) => {
    const entry = await catalog.findEntry(request.params.id);
    if (!entry) throw new ApiError(404, 'NOTICE_NOT_FOUND', 'id: no notice has this id or alias');
    return sendJson(reply, entry.json);
  });
}
