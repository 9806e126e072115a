import { partition } from 'es-toolkit';
import { BackupError, parseBackupLine } from '@/domain/backup/backupFormat';
import type { StageFields } from '@/domain/stages/stage';
import type { PickedFile } from '@/services/device/files';
import type { PhotoStorage } from '@/services/device/photos';
import type { Database } from '../database/database';
import { ENTITY_NAMES, storeRecords } from '../database/entityTables';
import { createRecords } from '../database/recordWrites';
import { listStages } from '../database/repositories/stages';
import { createSoloWorkspace } from '../database/repositories/workspaces';
import type { WorkspaceStore } from '../database/workspaceStore';
import { reconcilePhotoFiles } from '../photos/photoCleanup';
import { storePhotoFile } from '../photos/storePhotoFile';
import { parseHeader, parseRecord } from './parseLines';
import { isPhotoLine, parsePhotoLine } from './photoLines';
import { readLines } from './readLines';

export interface RestoreOptions {
  /** Derives the new workspace's name from the name in the backup. */
  buildName: (originalName: string) => string;
  /** For a backup without stages, as written before a shared workspace's first sync. */
  defaultStages: StageFields[];
  photoStorage: PhotoStorage;
}

/**
 * Creates a solo workspace from `file` and returns its id. A failure restores nothing. No SyncOps
 * are queued for the records, because uploading a solo workspace queues all of them.
 */
export async function restoreBackup(
  database: Database,
  file: PickedFile,
  options: RestoreOptions,
): Promise<string> {
  try {
    return await restoreWorkspace(database, file, options);
  } catch (error) {
    // The rollback does not remove the photo files that were already written.
    await reconcilePhotoFiles(database, options.photoStorage);
    throw error;
  }
}

function restoreWorkspace(
  database: Database,
  file: PickedFile,
  { buildName, defaultStages, photoStorage }: RestoreOptions,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    let store: WorkspaceStore | undefined;
    let recordCount = 0;
    let expectedCount: unknown;
    const storedKeys = new Set<string>();

    await readLines(file, async (texts) => {
      const lines = texts.map(parseBackupLine);
      if (!store) {
        const { name, currency } = parseHeader(lines.shift() ?? {});
        const workspace = { name: buildName(name), currency, stages: [] };
        store = await createSoloWorkspace(transaction, workspace);
      }
      if (lines.at(-1)?.recordCount !== undefined) {
        expectedCount = lines.pop()?.recordCount;
      }
      const [photoLines, recordLines] = partition(lines, isPhotoLine);
      await storeRecordLines(store, recordLines, storedKeys);
      for (const line of photoLines) {
        await storePhotoFile(store, photoStorage, parsePhotoLine(line));
      }
      recordCount += lines.length;
    });

    if (!store || recordCount !== expectedCount) {
      throw new BackupError('damaged', `recordCount must be ${recordCount}, got ${expectedCount}`);
    }
    if ((await listStages(store)).length === 0) {
      await createRecords(store, 'stage', defaultStages);
    }
    return store.workspaceId;
  });
}

async function storeRecordLines(
  store: WorkspaceStore,
  lines: Record<string, unknown>[],
  storedKeys: Set<string>,
): Promise<void> {
  const parsedLines = lines.map((line) => parseRecord(line, store));
  for (const { entity, record } of parsedLines) {
    const key = `${entity} ${record.id}`;
    if (storedKeys.has(key)) {
      throw new BackupError('damaged', `${key} occurs more than once`);
    }
    storedKeys.add(key);
  }
  for (const entity of ENTITY_NAMES) {
    const records = parsedLines.filter((line) => line.entity === entity).map((line) => line.record);
    await storeRecords(store.database, entity, records, 'FAIL');
  }
}
