import type { Logger } from 'pino';
import type { Database } from './database/connection.js';
import type { Mailer } from './mailer.js';
import type { RateLimiter } from './rateLimiter.js';

/** The dependencies that route handlers receive. */
export interface AppContext {
    database: Database;
    mailer: Mailer;
    rateLimiter: RateLimiter;
    logger: Logger;
    authSecret: string;
}
