import type { TFunction } from 'i18next';
import type { components } from './schema';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The API responded with an error. `message` and `fieldErrors` are in the app's language. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: ErrorResponse['code'];
    readonly fieldErrors: ErrorResponse['fieldErrors'];

    constructor(status: number, { code, message, fieldErrors }: ErrorResponse) {
        super(message);
        this.status = status;
        this.code = code;
        this.fieldErrors = fieldErrors;
    }
}

/** No response of the API arrived. */
export class ConnectionError extends Error {}

/** The app stopped waiting for the response, so the server may still be processing the request. */
export class TimeoutError extends ConnectionError {}

/** The session of the request is no longer the current one. Callers show nothing and change nothing. */
export class SessionEndedError extends Error {}

/** Returns true when the failed request may still have taken effect on the server. */
export function isOutcomeUnknown(error: unknown): boolean {
    return error instanceof ConnectionError || (error instanceof ApiError && error.status >= 500);
}

export function getErrorMessage(error: unknown, t: TFunction, connectionErrorMessage?: string): string {
    if (error instanceof ApiError) {
        return Object.values(error.fieldErrors)[0]?.[0] ?? error.message;
    }
    if (error instanceof ConnectionError) {
        return connectionErrorMessage ?? t('api.unreachable');
    }
    return t('api.deviceFailure');
}
