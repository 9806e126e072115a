import type { SqlConnection } from '@/services/device/sqlite';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

const PRAGMAS = [
  // Applies to a new database only, and must precede the journal mode.
  'page_size = 16384',
  'journal_mode = WAL',
  // A bulk write changes the same index pages in each transaction. A checkpoint copies each once.
  'wal_autocheckpoint = 4000',
  `journal_size_limit = ${64 * 1024 * 1024}`,
  // A negative size is in KiB. The default of 2 MB does not hold the indexes of 10,000 contacts.
  `cache_size = ${-64 * 1024}`,
  // A multi-row insert otherwise writes its statement journal to a temporary file.
  'temp_store = MEMORY',
];

export async function openDatabase(
  connection: SqlConnection,
  migrations: string[][] = MIGRATIONS,
): Promise<Database> {
  const database = createDatabase(connection);
  for (const pragma of PRAGMAS) {
    await database.execute(`PRAGMA ${pragma}`);
  }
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
