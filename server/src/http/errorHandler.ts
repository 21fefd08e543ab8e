import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors.js';
import { ApiError, RateLimitError, STATUS_BY_ERROR_CODE, UnauthorizedError, type ErrorResponse } from '../errors.js';
import { getTranslator } from '../i18n.js';
import { getLanguage } from './client.js';

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
    if (response.headersSent) {
        next(error);
        return;
    }
    response.json(prepareErrorResponse(error, request, response));
}

/** Logs the cause of `error`, sets the status and headers of `response`, and returns the translated body. */
export function prepareErrorResponse(error: unknown, request: Request, response: Response): ErrorResponse {
    const apiError = convertToApiError(error);
    if (apiError.cause !== undefined) {
        request.log.error({ err: apiError.cause }, 'Request failed');
    }
    if (apiError instanceof RateLimitError) {
        response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    if (apiError instanceof UnauthorizedError) {
        response.set('WWW-Authenticate', 'Bearer');
    }
    const language = getLanguage(request);
    response.status(STATUS_BY_ERROR_CODE[apiError.code]).set('Content-Language', language);
    return apiError.createResponseBody(getTranslator(language));
}

function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    // Express and its body parser mark a client's mistake with a 4xx `status`.
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === 413) {
        return new ApiError('payload_too_large', t => t('errors.payloadTooLarge'));
    }
    if (status < 500) {
        return new ApiError('malformed_request', t => t('errors.malformedRequest'));
    }
    // The account was deleted after this request was authenticated.
    if (isForeignKeyViolation(error, 'profiles')) {
        return new UnauthorizedError();
    }
    if (isDatabaseUnavailable(error)) {
        return new ApiError('service_unavailable', t => t('errors.unavailable'), { cause: error });
    }
    return new ApiError('internal_error', t => t('errors.internal'), { cause: error });
}
