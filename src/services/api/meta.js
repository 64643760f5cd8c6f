import { createTolerantSchema, metaSchema } from '@munpae/domain';
import * as v from 'valibot';

export const tolerantMetaSchema = createTolerantSchema(metaSchema);

export const createMetaApi = (httpClient) => ({
  async getMeta() {
    const { data } = await httpClient.get('/meta', { isPublic: true });
    return v.parse(tolerantMetaSchema, data);
  },
});
