import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_ADDRESS } from './settings';

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

interface CorsProxy {
    port: number;
    stop(): Promise<void>;
}

/** Lets the browser preview call the API from another local origin. A phone needs no CORS, so the API has none. */
export async function startCorsProxy(port: number, apiPort: number): Promise<CorsProxy> {
    const server = createServer((request, response) => {
        setCorsHeaders(request, response);
        if (request.method === 'OPTIONS') {
            response.writeHead(204).end();
        } else {
            forwardRequest(request, response, apiPort);
        }
    });
    await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
    return {
        port: (server.address() as AddressInfo).port,
        async stop() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}

function setCorsHeaders({ headers }: IncomingMessage, response: ServerResponse): void {
    if (headers.origin && LOCAL_ORIGIN_PATTERN.test(headers.origin)) {
        response.setHeader('Access-Control-Allow-Origin', headers.origin);
        response.setHeader('Access-Control-Allow-Methods', 'GET, POST, PUT, PATCH, DELETE');
        response.setHeader('Access-Control-Allow-Headers', headers['access-control-request-headers'] ?? '');
        response.setHeader('Access-Control-Expose-Headers', '*');
    }
}

function forwardRequest(request: IncomingMessage, response: ServerResponse, apiPort: number): void {
    const { method, url: path, headers } = request;
    const apiRequest = sendRequest({ host: LOOPBACK_ADDRESS, port: apiPort, method, path, headers }, apiResponse => {
        apiResponse.pipe(response.writeHead(apiResponse.statusCode ?? 502, apiResponse.headers));
    });
    // The preview then sees a network error, as a phone does when the API is unreachable.
    apiRequest.on('error', () => response.destroy());
    request.pipe(apiRequest);
}
