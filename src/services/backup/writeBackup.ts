import { omit, pick } from 'es-toolkit';
import { ENTITY_NAMES } from '../database/entityTables';
import { readRecordBatches } from '../database/recordBatches';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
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

export function buildBackupFile(
  store: WorkspaceStore,
  workspace: BackupHeader['workspace'],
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
    // One transaction, so a sync cannot add a deal after its contact's table was written.
    writeContent: (appendText) =>
      runTransaction(store, async (transaction) => {
        appendText(formatBackupLine(header));
        let recordCount = 0;
        for (const entity of ENTITY_NAMES) {
          recordCount += await writeRecords(transaction, entity, appendText);
        }
        appendText(formatBackupLine({ recordCount }));
      }),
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
