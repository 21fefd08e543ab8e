import { STATUS_CODES } from 'node:http';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorResponseSchema, STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.js';
import { JSON_MEDIA_TYPE, type Route } from './route.js';

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

export function createOpenApiDocument(routes: Route[]): OpenApiDocument {
    const registry = new OpenAPIRegistry();
    registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
    for (const route of routes) {
        registry.registerPath(describeRoute(route));
    }
    return new OpenApiGeneratorV31(registry.definitions).generateDocument({
        openapi: '3.1.0',
        info: {
            title: 'Plainfeed API',
            version: '1.1.0',
            description:
                'Account, roadmap and support. Text lengths are counted in code points after trimming. ' +
                'Error messages and e-mails follow the Accept-Language header.',
        },
    });
}

function describeRoute(route: Route): RouteConfig {
    const { params, headers, body } = route.request;
    const { status, schema, mediaType = JSON_MEDIA_TYPE } = route.response;
    return {
        operationId: route.operationId,
        summary: route.summary,
        method: route.method,
        path: route.path.replaceAll(/:(\w+)/g, '{$1}'),
        security: route.access.security,
        request: {
            params,
            headers,
            body: body && { required: true, content: { [route.bodyFormat.mediaType]: { schema: body } } },
        },
        responses: {
            [status]: { description: STATUS_CODES[status] ?? '', content: schema && { [mediaType]: { schema } } },
            ...describeErrors(listErrorCodes(route)),
        },
    };
}

function listErrorCodes({ access, request, errorCodes = [] }: Route): ErrorCode[] {
    const codes: ErrorCode[] = [...access.errorCodes, ...errorCodes, 'internal_error', 'service_unavailable'];
    if (Object.keys(request).length > 0) {
        codes.push('validation_failed', 'malformed_request');
    }
    if (request.body) {
        codes.push('payload_too_large');
    }
    return codes;
}

function describeErrors(codes: ErrorCode[]): RouteConfig['responses'] {
    const responses: RouteConfig['responses'] = {};
    for (const status of new Set(codes.map(code => STATUS_BY_ERROR_CODE[code]))) {
        responses[status] = {
            description: codes.filter(code => STATUS_BY_ERROR_CODE[code] === status).join(', '),
            content: { [JSON_MEDIA_TYPE]: { schema: errorResponseSchema } },
        };
    }
    return responses;
}
