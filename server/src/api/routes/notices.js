import { describeSchema, noticePageSchema, noticeSchema, toKoreaDate } from '@munpae/domain';
import * as v from 'valibot';
import { ApiError } from '../errors.js';
import { DEFAULT_PAGE_SIZE, selectSearchPage, selectSyncPage, serializePage } from '../notices/noticePages.js';
import { createResponseCache } from '../notices/responseCache.js';
import { isSearchQuery, noticeQuerySchema } from '../schemas/noticeQuery.js';
import { sendJson } from '../sendJson.js';

const SYNC_CACHE_BYTES = 16 * 1024 * 1024;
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
  response: { 200: noticeSchema },
};

export async function noticeRoutes(app, { catalog, clock, pageSize = DEFAULT_PAGE_SIZE }) {
  // Separate caches, so that searches neither evict nor delay sync pages.
  const sendSyncPage = createResponseCache({ maxBytes: SYNC_CACHE_BYTES, limitRate: app.limitRate });
  const sendSearchPage = createResponseCache({ maxBytes: SEARCH_CACHE_BYTES, limitRate: app.limitRate });

  app.get('/notices', { schema: LIST_SCHEMA }, async (request, reply) => {
    const query = { ...request.query, page: request.query.page ?? 1 };
    const [selectPage, sendPage] = isSearchQuery(query)
      ? [selectSearchPage, sendSearchPage]
      : [selectSyncPage, sendSyncPage];
    const { datasetId, syncedAt, entries } = await catalog.getSnapshot();
    const today = toKoreaDate(clock.now());
    return sendPage(reply, `${datasetId}:${syncedAt}:${today}:${JSON.stringify(query)}`, () =>
      serializePage(selectPage(entries, query, { today, pageSize }), syncedAt),
    );
  });

  app.get('/notices/:id', { schema: GET_SCHEMA, onRequest: app.limitRate }, async (request, reply) => {
    const entry = await catalog.findEntry(request.params.id);
    if (!entry) throw new ApiError(404, 'NOTICE_NOT_FOUND', 'id: no notice has this id or alias');
    return sendJson(reply, entry.json);
  });
}
