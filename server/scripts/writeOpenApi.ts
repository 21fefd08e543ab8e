import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 4)}\n`);
