import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { buildApi } from './buildApi.js';
import { ERROR_RESPONSES } from './schemas/common.js';

export const OPENAPI_FILE_URL = new URL('../../../docs/openapi.json', import.meta.url);

const SWAGGER_OPTIONS = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Munpae API', version: '1.0.0' },
    components: {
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
  transform: ({ schema, ...route }) =>
    jsonSchemaTransform({ ...route, schema: { ...schema, response: { ...schema.response, ...ERROR_RESPONSES } } }),
  transformObject: jsonSchemaTransformObject,
};

// The type provider emits an input and an output variant of every named schema, whether or not a route uses it.
function removeUnreferencedSchemas(document) {
  const text = JSON.stringify(document);
  const schemas = Object.entries(document.components.schemas).filter(([name]) => text.includes(`/schemas/${name}"`));
  return { ...document, components: { ...document.components, schemas: Object.fromEntries(schemas) } };
}

/** Returns the OpenAPI document of the route schemas. */
export async function generateOpenApi() {
  const api = buildApi({ registerPlugins: (app) => app.register(fastifySwagger, SWAGGER_OPTIONS) });
  await api.ready();
  const document = JSON.parse(JSON.stringify(api.swagger()));
  await api.close();
  return removeUnreferencedSchemas(document);
}
