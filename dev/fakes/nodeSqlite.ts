import BetterSqlite from 'better-sqlite3';
import { asyncNoop } from 'es-toolkit';
import type { SqlConnection } from '@/services/device/sqlite';
import { createCachingConnection } from '@/services/device/statementCache';

/** Real SQLite for Node: tests, benchmarks and command-line tools. */
export function openFileConnection(path: string): SqlConnection {
  const database = new BetterSqlite(path);
  return createCachingConnection(async (sql) => {
    const statement = database.prepare<unknown[], unknown[]>(sql);
    return {
      async execute(parameters) {
        if (statement.reader) {
          return statement.raw().all(parameters);
        }
        statement.run(parameters);
        return [];
      },
      // better-sqlite3 finalizes a statement when it is garbage collected.
      finalize: asyncNoop,
    };
  });
}

export function openMemoryConnection(): SqlConnection {
  return openFileConnection(':memory:');
}
