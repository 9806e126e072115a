import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** Stands for the store in a prepared query's conditions. Pass the store's values to run it. */
export const STORE_PLACEHOLDERS = {
  workspaceId: sql.placeholder('workspaceId'),
  userId: sql.placeholder('userId'),
};

/**
 * Returns a getter for a query whose SQL is built once per database. For the queries of every
 * write and sync: Drizzle takes longer to build them than SQLite takes to run them.
 */
export function prepareQuery<Query>(
  buildQuery: (orm: Database['orm']) => { prepare: () => Query },
): (database: Database) => Query {
  const queriesByOrm = new WeakMap<Database['orm'], Query>();
  return ({ orm }) => {
    const query = queriesByOrm.get(orm) ?? buildQuery(orm).prepare();
    queriesByOrm.set(orm, query);
    return query;
  };
}
