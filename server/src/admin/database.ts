import { databaseConfigSchema, parseConfig } from '../config.js';
import { createDatabase, type Database } from '../database/connection.js';
import { createLogger } from '../logger.js';

/** Connects only while `runQueries` runs, so that `--help` needs no configuration. */
export async function runWithDatabase<Result>(runQueries: (database: Database) => Promise<Result>): Promise<Result> {
    const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
    const database = createDatabase(DATABASE_URL, createLogger(process.stderr));
    try {
        return await runQueries(database);
    } finally {
        await database.$client.end();
    }
}
