import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const UNDEFINED_TABLE = '42P01';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

const NETWORK_ERROR_CODES = [
    'EAI_AGAIN',
    'ECONNREFUSED',
    'ECONNRESET',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOENT',
    'ENOTFOUND',
    'EPIPE',
    'ETIMEDOUT',
];

/** node-postgres gives its own connection errors no code. */
const CONNECTION_ERROR_MESSAGES = [
    'Client has encountered a connection error and is not queryable',
    'Connection terminated due to connection timeout',
    'Connection terminated unexpectedly',
    'Query read timeout',
    'timeout exceeded when trying to connect',
];

export function unwrapQueryError(error: unknown): unknown {
    return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isConnectionError(error: NodeJS.ErrnoException): boolean {
    if (error instanceof DatabaseError) {
        return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
    }
    return NETWORK_ERROR_CODES.includes(error.code ?? '') || CONNECTION_ERROR_MESSAGES.includes(error.message);
}

export function isDatabaseUnavailable(error: unknown): boolean {
    const cause = unwrapQueryError(error);
    return cause instanceof Error && isConnectionError(cause);
}

export function isUndefinedTable(error: unknown): boolean {
    const cause = unwrapQueryError(error);
    return cause instanceof DatabaseError && cause.code === UNDEFINED_TABLE;
}

/** Relies on Drizzle's constraint names: `<table>_<column>_<referenced table>_<referenced column>_fk`. */
export function isForeignKeyViolation(error: unknown, referencedTable: 'profiles' | 'roadmap_items'): boolean {
    const cause = unwrapQueryError(error);
    return (
        cause instanceof DatabaseError &&
        cause.code === FOREIGN_KEY_VIOLATION &&
        cause.constraint?.endsWith(`_${referencedTable}_id_fk`) === true
    );
}
