import { ApiError } from '../../errors.js';

export class ThreadNotFoundError extends ApiError {
    constructor() {
        super('not_found', 'We couldn’t find that conversation.');
    }
}

export class IdempotencyConflictError extends ApiError {
    constructor() {
        super(
            'idempotency_conflict',
            'We already have an earlier version of this message. Send your changes as a new one.',
        );
    }
}
