import { RULE_FORMAT_VERSION, ruleSetsSchema } from '@munpae/domain';
import * as v from 'valibot';

export const createEligibilityRulesApi = (httpClient) => ({
  async listRuleSets() {
    const { data } = await httpClient.get('/eligibility-rules', { isPublic: true });
    // The sets for older apps are not stored. Newer ones are, because an app update does not fetch the rules again.
    return v.parse(ruleSetsSchema, data.ruleSets).filter(({ formatVersion }) => !(formatVersion < RULE_FORMAT_VERSION));
  },
});
