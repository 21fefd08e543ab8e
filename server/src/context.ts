import type { Database } from './database/connection.js';
import type { Mailer } from './mailer.js';
import type { RateLimiters } from './rateLimiters.js';

/** The dependencies that route handlers receive. */
export interface AppContext {
    database: Database;
    mailer: Mailer;
    rateLimiters: RateLimiters;
    authSecret: string;
}
