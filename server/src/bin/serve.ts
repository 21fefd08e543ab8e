import { parseConfig, serverConfigSchema } from '../config.js';
import { createLogger } from '../logger.js';
import { startServer } from '../server.js';
import { runCommand } from './runCommand.js';

// The listeners stay attached, because npm forwards a signal that the terminal has already sent.
const shutdownSignal = new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

await runCommand(async () => {
    const logger = createLogger();
    const server = await startServer(parseConfig(serverConfigSchema, process.env), logger);
    logger.info({ port: server.port }, 'Listening');

    logger.info({ signal: await shutdownSignal }, 'Shutting down');
    await server.stop();
});
