import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlite';
import { createCachingConnection } from '../statementCache';

const DATABASE_NAME = 'pinroute.db';

export async function openNativeSqlConnection(): Promise<SqlConnection> {
  // A retried startup would share the first attempt's connection, which Android closes when that
  // attempt is garbage collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return createCachingConnection(async (sql) => {
    const statement = await database.prepareAsync(sql);
    return {
      async execute(parameters) {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return result.getAllAsync();
      },
      finalize: () => statement.finalizeAsync(),
    };
  });
}
