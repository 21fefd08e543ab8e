import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { routes } from '../src/routes.js';

test('openapi.json matches the routes', async () => {
    const committedDocument = JSON.parse(await readFile(new URL('../openapi.json', import.meta.url), 'utf8'));

    expect(committedDocument, 'Run `npm run openapi`').toEqual(createOpenApiDocument(routes));
});
