import * as v from 'valibot';
import { timestampSchema } from './noticeSchema.js';

const createSourceMapSchema = (valueSchema) =>
  v.fallback(v.record(v.string(), v.fallback(v.nullable(valueSchema), null)), () => ({}));

export const metaSchema = v.object({
  datasetId: v.string(),
  lastIngestAt: v.nullish(timestampSchema, null),
  sourceErrors: createSourceMapSchema(v.string()),
  sourceUpdatedAt: createSourceMapSchema(timestampSchema),
  isPushAvailable: v.fallback(v.boolean(), false),
  rulesVersion: v.fallback(v.nullable(v.string()), null),
});

export const createMetaApi = (httpClient) => ({
  async getMeta() {
    const { data } = await httpClient.get('/meta', { isPublic: true });
    return v.parse(metaSchema, data);
  },
});
