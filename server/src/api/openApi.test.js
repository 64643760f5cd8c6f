import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { generateOpenApi, OPENAPI_FILE_URL } from './openApi.js';

const document = await generateOpenApi();

test('docs/openapi.json matches the route schemas', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_FILE_URL));
  assert.deepEqual(committedDocument, document, 'docs/openapi.json is out of date. Run `npm run openapi`.');
});

test('docs/api.md lists every route', async () => {
  const page = await readFile(new URL('api.md', OPENAPI_FILE_URL), 'utf8');
  const routes = Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  assert.ok(routes.includes('HEAD /ping'));
  assert.deepEqual(
    routes.filter((route) => !page.includes(`\`${route}\``)),
    [],
  );
});
