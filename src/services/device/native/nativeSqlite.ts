import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlite';

const DATABASE_NAME = 'pinroute.db';

export async function openNativeSqlConnection(): Promise<SqlConnection> {
  // A retried startup would share the first attempt's connection, which Android closes when that
  // attempt is garbage collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    async execute(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
