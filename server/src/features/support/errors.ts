import { ApiError } from '../../errors.js';

export class ThreadNotFoundError extends ApiError {
    constructor() {
        super('not_found', t => t('support.threadNotFound'));
    }
}

export class IdempotencyConflictError extends ApiError {
    constructor() {
        super('idempotency_conflict', t => t('support.idempotencyConflict'));
    }
}
