import type { NextFunction, Request, Response } from 'express';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors.js';
import { ApiError, RateLimitError, STATUS_BY_ERROR_CODE, UnauthorizedError, type ErrorResponse } from '../errors.js';

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
    if (response.headersSent) {
        next(error);
        return;
    }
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
    const body: ErrorResponse = { code: apiError.code, message: apiError.message, fieldErrors: apiError.fieldErrors };
    response.status(STATUS_BY_ERROR_CODE[apiError.code]).json(body);
}

function convertToApiError(error: unknown): ApiError {
    if (error instanceof ApiError) {
        return error;
    }
    // Express and its body parser mark a client's mistake with a 4xx `status`.
    const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
    if (status === 413) {
        return new ApiError('payload_too_large', 'That’s too long to send. Shorten it and try again.');
    }
    if (status < 500) {
        return new ApiError('malformed_request', 'We couldn’t read that request. Try again.');
    }
    // The account was deleted after this request was authenticated.
    if (isForeignKeyViolation(error, 'profiles')) {
        return new UnauthorizedError();
    }
    if (isDatabaseUnavailable(error)) {
        return new ApiError('service_unavailable', 'We can’t do that right now. Try again soon.', { cause: error });
    }
    return new ApiError('internal_error', 'Something went wrong on our side. Try again.', { cause: error });
}
