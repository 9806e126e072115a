import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { getImportStatus } from '@/domain/fileImport/importRun';
import { openDatabase } from '@/services/database/openDatabase';
import { countContacts } from '@/services/database/repositories/contactList';
import { listImportRuns } from '@/services/database/repositories/importRuns';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { openFileConnection } from '@dev/fakes/nodeSqlite';
import { importFile } from '@dev/testing/importFiles';
import { createTestStore } from '@dev/testing/testStore';
import { IMPORT_BATCH_SIZE } from './runImport';
import { undoImport } from './undoImport';

const ROW_COUNT = IMPORT_BATCH_SIZE + 10;
const CONTENT = ['Company', ...range(ROW_COUNT).map((index) => `Branch ${index}`)].join('\n');

let directory: string;
let store: WorkspaceStore;

/** Opens the database files as they are on disk in the middle of the second batch's transaction. */
async function restartDuringSecondBatch(): Promise<WorkspaceStore> {
  const originalPath = join(directory, 'original.db');
  const snapshotPath = join(directory, 'snapshot.db');
  const connection = openFileConnection(originalPath);
  let batchCount = 0;
  const database = await openDatabase({
    execute(sql, parameters) {
      if (sql.startsWith('update "import_runs"') && ++batchCount === 2) {
        cpSync(originalPath, snapshotPath);
        cpSync(`${originalPath}-wal`, `${snapshotPath}-wal`);
      }
      return connection.execute(sql, parameters);
    },
  });
  const originalStore = await createTestStore(database);
  await importFile(originalStore, CONTENT);
  return { ...originalStore, database: await openDatabase(openFileConnection(snapshotPath)) };
}

describe('after the app is killed during an import', () => {
  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'pinroute-import-'));
    store = await restartDuringSecondBatch();
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('the stored contacts are those that the run counted', async () => {
    expect(await listImportRuns(store)).toMatchObject([{ createdCount: IMPORT_BATCH_SIZE }]);
    expect(await countContacts(store, {})).toBe(IMPORT_BATCH_SIZE);
  });

  test('the run shows as interrupted', async () => {
    const [run] = await listImportRuns(store);
    expect(getImportStatus(run!, false)).toBe('interrupted');
  });

  test('importing the file again adds only the rest', async () => {
    await importFile(store, CONTENT);
    expect(await countContacts(store, {})).toBe(ROW_COUNT);
  });

  test('the run can be undone', async () => {
    const [run] = await listImportRuns(store);
    await undoImport(store, run!.id);
    expect(await countContacts(store, {})).toBe(0);
  });
});
