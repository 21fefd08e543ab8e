import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs the operation and its status. URLs, headers, bodies and IP addresses can identify a member and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        wrapSerializers: false,
        serializers: {
            req: (request: Request) => ({ id: request.id, method: request.method }),
            res: (response: Response<unknown, { operationId?: string }>) => ({
                operationId: response.locals.operationId,
                statusCode: response.statusCode,
            }),
            err: serializeError,
        },
    });
}
