import BetterSqlite from 'better-sqlite3';
import type { SqlConnection } from '@/services/device/sqlite';

/** Real SQLite for Node: tests, benchmarks and command-line tools. */
export function openFileConnection(path: string): SqlConnection {
  const database = new BetterSqlite(path);
  return {
    async execute(sql, parameters = []) {
      const statement = database.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) {
        return statement.raw().all(parameters);
      }
      statement.run(parameters);
      return [];
    },
  };
}

export function openMemoryConnection(): SqlConnection {
  return openFileConnection(':memory:');
}
