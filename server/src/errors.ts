import type { TFunction } from 'i18next';
import { z } from 'zod';
import { DEFAULT_LANGUAGE, getTranslator, type Message } from './i18n.js';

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
        message: z.string().describe('A sentence that the app can show, in the language of Accept-Language.'),
        fieldErrors: z
            .record(z.string(), z.array(z.string()))
            .describe('Messages by request field name. Empty if the error concerns no field.'),
    })
    .meta({ id: 'ErrorResponse' });

export type ErrorCode = z.output<typeof errorCodeSchema>;
export type ErrorResponse = z.output<typeof errorResponseSchema>;
export type FieldMessages = Record<string, Message>;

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

/** An expected failure. The app shows its messages to the user, and `message` holds the English one. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    private readonly userMessage: Message;
    private readonly fieldMessages: FieldMessages;

    constructor(code: ErrorCode, userMessage: Message, options: ErrorOptions & { fieldMessages?: FieldMessages } = {}) {
        super(userMessage(getTranslator(DEFAULT_LANGUAGE)), options);
        this.code = code;
        this.userMessage = userMessage;
        this.fieldMessages = options.fieldMessages ?? {};
    }

    createResponseBody(t: TFunction): ErrorResponse {
        const fieldErrors: ErrorResponse['fieldErrors'] = {};
        for (const [fieldName, fieldMessage] of Object.entries(this.fieldMessages)) {
            fieldErrors[fieldName] = [fieldMessage(t)];
        }
        return { code: this.code, message: this.userMessage(t), fieldErrors };
    }
}

/** A failure that the app shows beside one field. */
export class FieldError extends ApiError {
    constructor(code: ErrorCode, fieldName: string, userMessage: Message, options?: ErrorOptions) {
        super(code, userMessage, { ...options, fieldMessages: { [fieldName]: userMessage } });
    }
}

export class UnauthorizedError extends ApiError {
    constructor() {
        super('unauthorized', t => t('errors.unauthorized'));
    }
}

export class RateLimitError extends ApiError {
    readonly retryAfterSeconds: number;

    constructor(retryAfterMs: number) {
        super('rate_limited', createRetryMessage(retryAfterMs));
        this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
    }
}

function createRetryMessage(delayMs: number): Message {
    const minuteCount = Math.ceil(delayMs / 60_000);
    return minuteCount <= 60
        ? t => t('errors.retryInMinutes', { count: minuteCount })
        : t => t('errors.retryInHours', { count: Math.ceil(minuteCount / 60) });
}
