import {
  createTolerantSchema,
  getSchemaFingerprint,
  isValidDate,
  NOTICE_SCHEMA_HEADER,
  noticePageSchema,
  parseValidItems,
  servedNoticeSchema,
  SERVER_DATE_HEADER,
  toFilterParams,
} from '@munpae/domain';
import * as v from 'valibot';

const tolerantNoticeSchema = createTolerantSchema(servedNoticeSchema);
const pageSchema = v.object({ ...noticePageSchema.entries, notices: v.custom(Array.isArray) });

// 400 is the answer to a malformed id, as in a mistyped link.
const NOT_FOUND_STATUSES = [400, 404];

export function createNoticesApi(httpClient) {
  /**
   * Passes each page's notices to `onPage`. Resolves to `{ cursor, serverDate }`: the first page's `syncedAt`, which no
   * later change precedes, and the server's date, or null if it reports none.
   */
  async function listPages(params, onPage, page = 1) {
    const { data, headers } = await httpClient.get('/notices', { params: { ...params, page }, isPublic: true });
    const { notices, nextPage, syncedAt } = v.parse(pageSchema, data);
    const isValidated = headers[NOTICE_SCHEMA_HEADER] === getSchemaFingerprint(servedNoticeSchema);
    onPage(isValidated ? notices : parseValidItems(tolerantNoticeSchema, notices));
    if (nextPage !== null) {
      if (nextPage <= page) throw new Error(`nextPage ${nextPage} does not follow page ${page}`);
      await listPages(params, onPage, nextPage);
    }
    const serverDate = headers[SERVER_DATE_HEADER];
    return { cursor: syncedAt, serverDate: isValidDate(serverDate) ? serverDate : null };
  }

  return {
    listChanges: ({ updatedAfter, onPage }) => listPages({ updatedAfter: updatedAfter ?? undefined }, onPage),

    listInBounds: ({ bounds: { south, west, north, east }, filters, onPage }) =>
      listPages({ bounds: [south, west, north, east].join(), ...toFilterParams(filters) }, onPage),

    /** Resolves to the notice with this id or alias, or null. */
    async getNotice(id) {
      try {
        const { data } = await httpClient.get(`/notices/${encodeURIComponent(id)}`, { isPublic: true });
        return v.parse(tolerantNoticeSchema, data);
      } catch (error) {
        if (NOT_FOUND_STATUSES.includes(error.response?.status)) return null;
        throw error;
      }
    },
  };
}
