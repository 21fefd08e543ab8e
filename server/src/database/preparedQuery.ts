import type { Database } from './connection.js';

/** Builds a query once per database. On the most frequent requests, building SQL costs more than running it. */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query): (database: Database) => Query {
    const queries = new WeakMap<Database, Query>();
    return database => {
        let query = queries.get(database);
        if (!query) {
            query = prepareQuery(database);
            queries.set(database, query);
        }
        return query;
    };
}
