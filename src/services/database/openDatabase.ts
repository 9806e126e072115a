import type { SqlConnection } from '@/services/device/sqlite';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

export async function openDatabase(
  connection: SqlConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  await database.execute('PRAGMA journal_mode = WAL');
  // A multi-row insert otherwise writes its statement journal to a temporary file.
  await database.execute('PRAGMA temp_store = MEMORY');
  await applyMigrations(database, migrations);
  return database;
}

async function applyMigrations(database: Database, migrations: string[][]): Promise<void> {
  const [versionRow] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }
  await database.runTransaction(async (transaction) => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
