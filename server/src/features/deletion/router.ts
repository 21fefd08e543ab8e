import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import { contentSecurityPolicy } from 'helmet';
import type { AppContext } from '../../context.js';
import { RateLimitError, type ErrorResponse } from '../../errors.js';
import { getLanguage, getNetwork } from '../../http/client.js';
import { prepareErrorResponse } from '../../http/errorHandler.js';
import { getTranslator } from '../../i18n.js';
import { parseInput } from '../../validation.js';
import { codeRequestSchema } from '../auth/schemas.js';
import { sendCode } from '../auth/sendCode.js';
import { deletionRequestSchema, formValuesSchema, type FormValues } from './schemas.js';
import { deleteAccountWithCode } from './service.js';

const PAGE_PATH = '/delete-account';
const VIEWS_DIRECTORY = fileURLToPath(new URL('../../../views', import.meta.url));
const FONTS_DIRECTORY = fileURLToPath(new URL('files', import.meta.resolve('@fontsource-variable/inter')));

interface PageState {
    view: 'email' | 'code' | 'deleted' | 'noAccount';
    form?: FormValues;
    error?: ErrorResponse;
}

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

const setSecurityPolicy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
    },
});

/** The page at which someone without the app deletes their account. It has no script and sets no cookie. */
export function createDeletionRouter(context: AppContext): Router {
    // The page's URLs are relative, to work under a proxy's path prefix, so a trailing slash would break them.
    const router = Router({ strict: true });
    router.use(PAGE_PATH, setSecurityPolicy, (_request, response, next) => {
        response.locals.operationId = 'deletionPage';
        next();
    });
    router.get(`${PAGE_PATH}/`, (_request, response) => response.redirect(`..${PAGE_PATH}`));
    router.get(`${PAGE_PATH}/styles.css`, (_request, response) =>
        response.sendFile('styles.css', { root: VIEWS_DIRECTORY }),
    );
    router.get(`${PAGE_PATH}/inter.woff2`, (_request, response) =>
        response
            .set('Cache-Control', 'max-age=86400')
            .sendFile('inter-latin-wght-normal.woff2', { root: FONTS_DIRECTORY }),
    );
    router.get(PAGE_PATH, (request, response) => sendPage(request, response, { view: 'email' }));
    router.post(PAGE_PATH, express.urlencoded({ limit: '4kb' }), (request, response) =>
        handleForm(context, request, response),
    );
    router.use(PAGE_PATH, handleUnreadableForm);
    return router;
}

async function handleForm(context: AppContext, request: Request, response: Response): Promise<void> {
    // Another site could otherwise request codes and guess from the network of each of its visitors.
    if (request.get('Sec-Fetch-Site') === 'cross-site') {
        sendPage(request, response.status(403), { view: 'email' });
        return;
    }
    const form = formValuesSchema.parse(request.body ?? {});
    try {
        const view = await runFormAction(context, request, form);
        sendPage(request, response, { view, form: { ...form, code: '' } });
    } catch (error) {
        const isCodeForm = form.action === 'resendCode' || form.action === 'delete';
        // At a rate limit, a code that was already sent can still be entered.
        const view = isCodeForm || error instanceof RateLimitError ? 'code' : 'email';
        sendPage(request, response, { view, form, error: prepareErrorResponse(error, request, response) });
    }
}

/** Returns the view that follows the form's action. */
async function runFormAction(context: AppContext, request: Request, form: FormValues): Promise<PageState['view']> {
    const network = getNetwork(request);
    if (form.action === 'delete') {
        const { email, code } = parseInput(deletionRequestSchema, form);
        const hadAccount = await deleteAccountWithCode(context, { email, code, network }, form.idempotencyKey);
        return hadAccount ? 'deleted' : 'noAccount';
    }
    const { email } = parseInput(codeRequestSchema, form);
    if (form.action !== 'enterCode') {
        await sendCode(context, { email, network, language: getLanguage(request), mailTemplate: 'deletion' });
    }
    return 'code';
}

function handleUnreadableForm(error: unknown, request: Request, response: Response, next: NextFunction): void {
    if (response.headersSent) {
        next(error);
        return;
    }
    sendPage(request, response, { view: 'email', error: prepareErrorResponse(error, request, response) });
}

function sendPage(request: Request, response: Response, { view, form, error }: PageState): void {
    const language = getLanguage(request);
    response
        .set('Content-Language', language)
        .send(eta.render(view, { t: getTranslator(language), language, form, error }));
}
