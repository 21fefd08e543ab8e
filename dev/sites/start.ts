import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import express, { type Express } from 'express';
import { SERVICES, type Service } from '../../src/filters/settings';
import { FIXTURE_ORIGINS } from './origins';
import { handlePhotoRequest } from './photo/handleRequest';
import { createAssetHandler } from './shared/assets';
import type { SiteHandler } from './shared/http';
import { handleVideoRequest } from './video/handleRequest';

const SITE_HANDLERS: Record<Service, SiteHandler> = { photo: handlePhotoRequest, video: handleVideoRequest };

const RESPONSE_HEADERS = {
    // A page runs the script that its parent frame passes in, so only local pages may embed it.
    'Content-Security-Policy': 'frame-ancestors http://localhost:* http://127.0.0.1:*',
    // The preview's WebView reads the status of a HEAD request from another origin.
    'Access-Control-Allow-Origin': '*',
};

function createSiteApp(service: Service): Express {
    const findAsset = createAssetHandler({
        site: path.join(__dirname, service, 'client/main.tsx'),
        frame: path.join(__dirname, '../webview/frame/main.ts'),
    });
    return express().use(express.text({ type: '*/*' }), (request, response) => {
        const url = new URL(request.url, FIXTURE_ORIGINS[service]);
        const { contentType, body } = findAsset(url) ?? SITE_HANDLERS[service]({ url, body: request.body ?? '' });
        response.set(RESPONSE_HEADERS).type(contentType).send(body);
    });
}

async function startSite(service: Service, stopSignal: AbortSignal): Promise<void> {
    const server = createServer(createSiteApp(service));
    server.listen({ host: '127.0.0.1', port: Number(new URL(FIXTURE_ORIGINS[service]).port), signal: stopSignal });
    stopSignal.addEventListener('abort', () => server.closeAllConnections());
    await once(server, 'listening');
    process.stdout.write(`Fixture ${service} site: ${FIXTURE_ORIGINS[service]}\n`);
}

const stopController = new AbortController();
process.once('SIGINT', () => stopController.abort());
process.once('SIGTERM', () => stopController.abort());

Promise.all(SERVICES.map(service => startSite(service, stopController.signal))).catch((error: Error) => {
    process.stderr.write(`The fixture sites did not start: ${error.message}\n`);
    process.exit(1);
});
