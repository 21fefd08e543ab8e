import { z } from 'zod';

const errorCodeSchema = z
    .enum([
        'validation_failed',
        'malformed_request',
        'invalid_code',
        'unauthorized',
        'not_found',
        'idempotency_conflict',
        'payload_too_large',
        'rate_limited',
        'internal_error',
        'service_unavailable',
    ])
    .meta({ id: 'ErrorCode' });

export const errorResponseSchema = z
    .object({
        code: errorCodeSchema,
        message: z.string().describe('A sentence that the app can show.'),
        fieldErrors: z
            .record(z.string(), z.array(z.string()))
            .describe('Messages by request field name. Empty if the error concerns no field.'),
    })
    .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.output<typeof errorCodeSchema>;
export type ErrorResponse = z.output<typeof errorResponseSchema>;
export type FieldErrors = ErrorResponse['fieldErrors'];

export const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
    validation_failed: 400,
    malformed_request: 400,
    invalid_code: 400,
    unauthorized: 401,
    not_found: 404,
    idempotency_conflict: 409,
    payload_too_large: 413,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
};

/** An expected failure. The app shows its messages to the user. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly fieldErrors: FieldErrors;

    constructor(code: ErrorCode, message: string, options: ErrorOptions & { fieldErrors?: FieldErrors } = {}) {
        super(message, options);
        this.code = code;
        this.fieldErrors = options.fieldErrors ?? {};
    }
}

/** A failure that the app shows beside one field. */
export class FieldError extends ApiError {
    constructor(code: ErrorCode, fieldName: string, message: string, options?: ErrorOptions) {
        super(code, message, { ...options, fieldErrors: { [fieldName]: [message] } });
    }
}

export class UnauthorizedError extends ApiError {
    constructor() {
        super('unauthorized', 'Sign in to continue.');
    }
}

export class RateLimitError extends ApiError {
    readonly retryAfterSeconds: number;

    constructor(retryAfterMs: number) {
        super('rate_limited', `You’ve done that too many times. Try again ${formatDelay(retryAfterMs)}.`);
        this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
    }
}

const relativeTimeFormat = new Intl.RelativeTimeFormat('en');

function formatDelay(delayMs: number): string {
    const minuteCount = Math.ceil(delayMs / 60_000);
    return minuteCount <= 60
        ? relativeTimeFormat.format(minuteCount, 'minute')
        : relativeTimeFormat.format(Math.ceil(minuteCount / 60), 'hour');
}
