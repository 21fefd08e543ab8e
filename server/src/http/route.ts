import { promisify } from 'node:util';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import type { ErrorCode } from '../errors.js';
import { parseInput } from '../validation.js';

export const JSON_MEDIA_TYPE = 'application/json';

/** Who may call a route: its OpenAPI description and its check. */
export interface AccessPolicy<Session> {
    security: RouteConfig['security'];
    errorCodes: ErrorCode[];
    resolveSession(request: Request, context: AppContext): Promise<Session>;
}

export interface BodyFormat {
    mediaType: string;
    readBody(request: Request, response: Response): Promise<unknown>;
}

type RequestSchemas = Partial<Record<'params' | 'headers' | 'body', z.ZodObject>>;

interface RouteContract<Session, Schemas, Result> {
    operationId: string;
    summary: string;
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** In Express syntax, such as `/roadmap/:id/vote`. */
    path: string;
    access: AccessPolicy<Session>;
    request: Schemas;
    /** The default is JSON. */
    bodyFormat?: BodyFormat;
    response: { status: number; schema?: z.ZodType<Result>; mediaType?: string };
    /** Errors other than those that follow from `access` and `request`. */
    errorCodes?: ErrorCode[];
}

export interface Route extends RouteContract<unknown, RequestSchemas, unknown> {
    bodyFormat: BodyFormat;
    handleRequest(request: Request, response: Response, context: AppContext): Promise<void>;
}

type RouteHandler<Session, Schemas extends RequestSchemas, Result> = (
    input: z.output<z.ZodObject<Schemas>> & { session: Session; request: Request },
    context: AppContext,
) => Promise<Result>;

const parseJson = promisify(express.json({ limit: '32kb' }));

const jsonFormat: BodyFormat = {
    mediaType: JSON_MEDIA_TYPE,
    async readBody(request, response) {
        await parseJson(request, response);
        const body: unknown = request.body;
        return body ?? {};
    },
};

/** Declares a route once, for request validation, response filtering and the OpenAPI document. */
export function defineRoute<Session, Schemas extends RequestSchemas, Result = void>(
    contract: RouteContract<Session, Schemas, Result>,
    handler: RouteHandler<Session, Schemas, NoInfer<Result>>,
): Route {
    const inputSchema = z.object(contract.request);
    const bodyFormat = contract.bodyFormat ?? jsonFormat;
    const { status, schema: responseSchema, mediaType = JSON_MEDIA_TYPE } = contract.response;

    return {
        ...contract,
        bodyFormat,
        async handleRequest(request, response, context) {
            // Authentication comes first, so that an anonymous upload is never buffered.
            const session = await contract.access.resolveSession(request, context);
            const body = contract.request.body && (await bodyFormat.readBody(request, response));
            const input = parseInput(inputSchema, { params: request.params, headers: request.headers, body });
            const result = await handler({ ...input, session, request }, context);
            // Parsing removes the fields that the contract does not declare.
            response.status(status).type(mediaType).send(responseSchema?.parse(result));
        },
    };
}
