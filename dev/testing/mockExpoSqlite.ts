import type { SqlValue } from '@/services/device/sqlite';
import { openMemoryConnection } from '../fakes/nodeSqlite';

/** The part of expo-sqlite that the native adapter calls, on real SQLite. */
export async function openDatabaseAsync(): Promise<object> {
  const connection = openMemoryConnection();
  return {
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: SqlValue[]) {
        const rows = await connection.execute(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}
