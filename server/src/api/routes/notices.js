import { toKoreaDate } from '@munpae/domain';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { DEFAULT_PAGE_SIZE, selectSearchPage, selectSyncPage, serializePage } from '../notices/noticePages.js';
import { createResponseCache } from '../notices/responseCache.js';
import { noticePageSchema, noticeSchema } from '../schemas/notice.js';
import { isSearchQuery, noticeQuerySchema } from '../schemas/noticeQuery.js';
import { sendJson } from '../sendJson.js';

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
  params: z.object({ id: z.string().describe('An id or alias. The id of a merged notice gives the surviving one.') }),
  response: { 200: noticeSchema },
};

export async function noticeRoutes(app, { catalog, clock, pageSize = DEFAULT_PAGE_SIZE }) {
  const sendCachedJson = createResponseCache(app.limitRate);

  app.get('/notices', { schema: LIST_SCHEMA }, async (request, reply) => {
    const query = { ...request.query, page: request.query.page ?? 1 };
    const { datasetId, syncedAt, entries } = await catalog.getSnapshot();
    const today = toKoreaDate(clock.now());
    const createBody = (selectPage) => serializePage(selectPage(entries, query, { today, pageSize }), syncedAt);

    if (isSearchQuery(query)) {
      await app.limitRate(request, reply);
      return sendJson(reply, createBody(selectSearchPage));
    }
    const cacheKey = `${datasetId}:${syncedAt}:${today}:${query.updatedAfter}:${query.page}`;
    return sendCachedJson(reply, cacheKey, () => createBody(selectSyncPage));
  });

  app.get('/notices/:id', { schema: GET_SCHEMA, onRequest: app.limitRate }, async (request, reply) => {
    const entry = await catalog.findEntry(request.params.id);
    if (!entry) throw new ApiError(404, 'NOTICE_NOT_FOUND', 'id: no notice has this id or alias');
    return sendJson(reply, entry.json);
  });
}
