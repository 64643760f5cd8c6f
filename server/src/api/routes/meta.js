import { createHash } from 'node:crypto';
import { SOURCES } from '@munpae/domain';
import { z } from 'zod';
import { sendJson } from '../sendJson.js';
import { timestampSchema } from '../schemas/common.js';

const META_SCHEMA = {
  summary: 'Get data freshness and server capabilities',
  response: {
    200: z
      .object({
        lastIngestAt: timestampSchema.nullable().describe('The last run in which at least one source succeeded.'),
        sourceErrors: z.partialRecord(z.enum(SOURCES), z.string()).describe('Sources whose latest run failed.'),
        sourceUpdatedAt: z.partialRecord(z.enum(SOURCES), timestampSchema).describe('Last success per source.'),
        isPushAvailable: z.boolean(),
        datasetId: z.string().describe('When it changes, sync from the start and upload the reminders again.'),
        rulesVersion: z.string().describe('When it changes, fetch `/eligibility-rules` again.'),
      })
      .describe('The Meta record.'),
  },
};

const RULES_SCHEMA = {
  summary: 'List the standard eligibility rules',
  response: {
    200: z
      .object({ ruleSets: z.array(z.looseObject({ effectiveFrom: z.iso.date(), effectiveUntil: z.iso.date() })) })
      .describe('Dated rule sets; docs/eligibility.md describes their fields.'),
  },
};

const formatTimestamp = (timestamp) => (timestamp === null ? null : new Date(timestamp).toISOString());

const mapBySource = (sources, getValue) =>
  Object.fromEntries(sources.map((row) => [row.source, getValue(row)]).filter(([, value]) => value !== null));

export async function metaRoutes(app, { catalog, isPushAvailable, ruleSets }) {
  const rulesVersion = createHash('sha256').update(JSON.stringify(ruleSets)).digest('hex').slice(0, 12);

  const serializeMeta = ({ datasetId, lastIngestAt, sources }) =>
    JSON.stringify({
      lastIngestAt: formatTimestamp(lastIngestAt),
      sourceErrors: mapBySource(sources, ({ error }) => error),
      sourceUpdatedAt: mapBySource(sources, ({ updatedAt }) => formatTimestamp(updatedAt)),
      isPushAvailable,
      datasetId,
      rulesVersion,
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
