import { writeFile } from 'node:fs/promises';
import { generateOpenApi, OPENAPI_FILE_URL } from '../src/api/openApi.js';

await writeFile(OPENAPI_FILE_URL, JSON.stringify(await generateOpenApi()));
