import { ruleSetsSchema } from '@munpae/domain';
import * as v from 'valibot';

export const createEligibilityRulesApi = (httpClient) => ({
  async listRuleSets() {
    const { data } = await httpClient.get('/eligibility-rules', { isPublic: true });
    return v.parse(ruleSetsSchema, data.ruleSets);
  },
});
