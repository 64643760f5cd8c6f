import * as v from 'valibot';

export const ruleSetsSchema = v.array(v.looseObject({ effectiveFrom: v.string() }));

export const createEligibilityRulesApi = (httpClient) => ({
  async listRuleSets() {
    const { data } = await httpClient.get('/eligibility-rules', { isPublic: true });
    return v.parse(ruleSetsSchema, data.ruleSets);
  },
});
