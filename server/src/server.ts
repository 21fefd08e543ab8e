import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createHttpTerminator } from 'http-terminator';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { ServerConfig } from './config.js';
import type { AppContext } from './context.js';
import { startCleanupJob } from './database/cleanup.js';
import { createDatabase } from './database/connection.js';
import { createMailer } from './mailer.js';
import { createRateLimiter } from './rateLimiter.js';

/** Exceeds the usual 60 s idle timeout of proxies, so that a proxy never reuses a connection that Node is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
    port: number;
    /** Refuses new requests, finishes those in flight and disconnects from the database. */
    stop(): Promise<void>;
}

export async function startServer(config: ServerConfig, logger: Logger): Promise<RunningServer> {
    const database = createDatabase(config.DATABASE_URL, logger);
    const context: AppContext = {
        database,
        mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
        rateLimiter: createRateLimiter(config.AUTH_SECRET),
        logger,
        authSecret: config.AUTH_SECRET,
    };
    const app = createApp(context, config.TRUST_PROXY);
    const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
    const terminator = createHttpTerminator({ server, gracefulTerminationTimeout: SHUTDOWN_TIMEOUT_MS });

    server.listen(config.PORT, config.LISTEN_HOST);
    await once(server, 'listening');
    const stopCleanupJob = startCleanupJob(database, logger);

    return {
        port: (server.address() as AddressInfo).port,
        async stop() {
            await Promise.all([terminator.terminate(), stopCleanupJob()]);
            await database.$client.end();
        },
    };
}
