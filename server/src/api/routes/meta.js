import { createHash } from 'node:crypto';
import { describeSchema, metaSchema, ruleSetsSchema } from '@munpae/domain';
import * as v from 'valibot';
import { sendJson } from '../sendJson.js';

const META_SCHEMA = { summary: 'Get data freshness and server capabilities', response: { 200: metaSchema } };

const RULES_SCHEMA = {
  summary: 'List the standard eligibility rules',
  response: {
    200: describeSchema(v.object({ ruleSets: ruleSetsSchema }), 'docs/eligibility.md describes the fields.'),
  },
};

const formatTimestamp = (timestamp) => (timestamp === null ? null : new Date(timestamp).toISOString());

const mapBySource = (sources, getValue) =>
  Object.fromEntries(sources.map((row) => [row.source, getValue(row)]).filter(([, value]) => value !== null));

export async function metaRoutes(app, { catalog, isPushAvailable, ruleSets, reportEmail, publicWebUrl }) {
  const rulesVersion = createHash('sha256').update(JSON.stringify(ruleSets)).digest('hex').slice(0, 12);

  const serializeMeta = ({ datasetId, lastIngestAt, sources }) =>
    JSON.stringify({
      lastIngestAt: formatTimestamp(lastIngestAt),
      sourceErrors: mapBySource(sources, ({ error }) => error),
      sourceUpdatedAt: mapBySource(sources, ({ updatedAt }) => formatTimestamp(updatedAt)),
      isPushAvailable,
      datasetId,
      rulesVersion,
      reportEmail,
      publicWebUrl,
    });
  let latest = {};

  app.get('/meta', { schema: META_SCHEMA }, async (_request, reply) => {
    const dataset = await catalog.readDataset();
    // Requests that shared a query also share its JSON.
    if (latest.dataset !== dataset) latest = { dataset, json: serializeMeta(dataset) };
    return sendJson(reply, latest.json);
  });

  app.get('/eligibility-rules', { schema: RULES_SCHEMA, onRequest: app.limitRate }, async () => ({ ruleSets }));
}
