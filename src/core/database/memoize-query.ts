import type { Db } from './database';

/**
 * Returns a function that calls `prepareQuery` once per database. It is for the reads that most
 * commands repeat, whose SQL takes Drizzle longer to build than it takes SQLite to run.
 */
export function memoizeQuery<Query>(prepareQuery: (db: Db) => Query): (db: Db) => Query {
  const queriesByDb = new WeakMap<Db, Query>();
  return (db) => {
    const query = queriesByDb.get(db) ?? prepareQuery(db);
    queriesByDb.set(db, query);
    return query;
  };
}
