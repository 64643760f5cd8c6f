import fastifySwagger from '@fastify/swagger';
import { describeSchema, reminderSchema, servedNoticeSchema } from '@munpae/domain';
import { toJsonSchema, toJsonSchemaDefs } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { buildApi } from './buildApi.js';

export const OPENAPI_FILE_URL = new URL('../../../docs/openapi.json', import.meta.url);

const errorSchema = describeSchema(
  v.object({ code: v.string(), message: v.string() }),
  'The message names the parameter or the cause.',
);

const CONVERSION_CONFIG = {
  target: 'draft-2020-12',
  typeMode: 'input',
  // Custom checks have no JSON Schema equivalent.
  errorMode: 'ignore',
  definitions: { Notice: servedNoticeSchema, Reminder: reminderSchema, Error: errorSchema },
  overrideRef: ({ referenceId }) => `#/components/schemas/${referenceId}`,
  overrideAction: ({ valibotAction, jsonSchema }) => ({ ...jsonSchema, ...valibotAction.metadata }),
  // A later release may add fields.
  overrideSchema: ({ valibotSchema, jsonSchema }) =>
    valibotSchema.type === 'strict_object' ? { ...jsonSchema, additionalProperties: undefined } : undefined,
};

function convertSchemas(values) {
  const convertValue = (value) =>
    value.kind === 'schema'
      ? { ...toJsonSchema(value, CONVERSION_CONFIG), $schema: undefined, $defs: undefined }
      : value;
  const entries = Object.entries(values).map(([name, value]) => [name, convertValue(value)]);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}

const SWAGGER_OPTIONS = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Munpae API', version: '1.0.0' },
    components: {
      schemas: toJsonSchemaDefs(CONVERSION_CONFIG.definitions, CONVERSION_CONFIG),
      securitySchemes: {
        installId: {
          type: 'apiKey',
          in: 'header',
          name: 'X-Install-Id',
          description: 'A UUID that the app generates.',
        },
      },
    },
    security: [{ installId: [] }],
  },
  transform: ({ url, schema: { response, ...schema } }) => ({
    url,
    schema: {
      ...convertSchemas(schema),
      response: convertSchemas({ ...response, '4xx': errorSchema, '5xx': errorSchema }),
    },
  }),
};

/** Returns the OpenAPI document of the route schemas. */
export async function generateOpenApi() {
  const api = buildApi({ registerPlugins: (app) => app.register(fastifySwagger, SWAGGER_OPTIONS) });
  await api.ready();
  const document = JSON.parse(JSON.stringify(api.swagger()));
  await api.close();
  return document;
}
