import { omit, pick } from 'es-toolkit';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  formatBackupLine,
} from '@/domain/backup/backupFormat';
import { toLocalDate } from '@/domain/dates';
import type { EntityName } from '@/domain/entities';
import type { RecordMetadata } from '@/domain/records';
import type { SharedFile } from '@/services/device/files';
import type { PhotoStorage } from '@/services/device/photos';
import { ENTITY_NAMES } from '../database/entityTables';
import { readRecordBatches } from '../database/recordBatches';
import { listPhotoFiles } from '../database/repositories/photoFiles';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { buildPhotoLine } from './photoLines';

export function buildBackupFile(
  store: WorkspaceStore,
  workspace: BackupHeader['workspace'],
  photoStorage: PhotoStorage,
): SharedFile {
  const currentDate = new Date(store.getDeviceTime());
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: currentDate.toISOString(),
    workspace: pick(workspace, ['name', 'currency']),
  };
  return {
    name: `${BACKUP_FORMAT}-${toLocalDate(currentDate)}.jsonl`,
    mimeType: 'application/octet-stream',
    async writeContent(appendText) {
      appendText(formatBackupLine(header));
      let recordCount = 0;
      // One transaction, so a sync cannot add a deal after its contact's table was written.
      const photoFiles = await runTransaction(store, async (transaction) => {
        for (const entity of ENTITY_NAMES) {
          recordCount += await writeRecords(transaction, entity, appendText);
        }
        return listPhotoFiles(transaction);
      });
      for (const photoFile of photoFiles) {
        appendText(formatBackupLine(await buildPhotoLine(photoStorage, photoFile)));
      }
      appendText(formatBackupLine({ recordCount: recordCount + photoFiles.length }));
    },
  };
}

/** Includes deleted records, which other records reference and the user can still restore. */
async function writeRecords(
  store: WorkspaceStore,
  entity: EntityName,
  appendText: (text: string) => void,
): Promise<number> {
  let recordCount = 0;
  function writeBatch(records: RecordMetadata[]): void {
    const lines = records.map((record) => ({ entity, record: omit(record, ['workspaceId']) }));
    appendText(lines.map(formatBackupLine).join(''));
    recordCount += records.length;
  }
  await readRecordBatches(store, entity, writeBatch, { includesDeleted: true });
  return recordCount;
}
