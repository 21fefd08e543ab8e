import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerConfig } from './config.js';
import type { AppContext } from './context.js';
import { ApiError } from './errors.js';
import { createDeletionRouter } from './features/deletion/router.js';
import { handleError } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { routes } from './routes.js';

export function createApp(context: AppContext, trustProxy: ServerConfig['TRUST_PROXY']): Express {
    const app = express();
    app.set('trust proxy', trustProxy);
    app.use(createRequestLogger(context.logger), helmet());

    // Responses are personal, so neither a proxy nor the phone's HTTP cache may keep them.
    app.disable('etag');
    app.use((_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
    });

    for (const route of routes) {
        app[route.method](route.path, async (request, response) => {
            response.locals.operationId = route.operationId;
            await route.handleRequest(request, response, context);
        });
    }
    app.use(createDeletionRouter(context));
    app.use(() => {
        throw new ApiError('not_found', t => t('errors.notFound'));
    });
    app.use(handleError);
    return app;
}
