import { pino, type DestinationStream, type Logger } from 'pino';
import { isConnectionError } from './database/errors.js';
import { findEnhancedStatus } from './mailer.js';

/** Diagnostic properties of Node, PostgreSQL and SMTP errors that never hold request data. */
const LOGGED_ERROR_PROPERTIES = [
    'code',
    'originalCode',
    'syscall',
    'query',
    'constraint',
    'routine',
    'command',
    'responseCode',
];

/** Omits most error messages: those of Drizzle, PostgreSQL and SMTP servers quote parameters and addresses. */
export function serializeError(error: unknown): Record<string, unknown> {
    if (!(error instanceof Error)) {
        return { type: typeof error };
    }
    return {
        type: error.constructor.name,
        message: isConnectionError(error) ? error.message : undefined,
        ...Object.fromEntries(Object.entries(error).filter(([name]) => LOGGED_ERROR_PROPERTIES.includes(name))),
        smtpStatus: findEnhancedStatus(error),
        stackFrames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

export function createLogger(destination?: DestinationStream): Logger {
    return pino({ serializers: { err: serializeError } }, destination);
}
