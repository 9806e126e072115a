import { compact, delay, groupBy, partition } from 'es-toolkit';
import { IMPORT_BATCH_SIZE } from './runImport';
import type { ContactFields } from '@/domain/contacts/contact';
import { revertContactChange } from '@/domain/fileImport/contactChanges';
import { getRecordsById } from '@/services/database/recordReads';
import { deleteRecords, updateRecords } from '@/services/database/recordWrites';
import {
  type ImportChange,
  listUnusedTagIds,
  popImportChanges,
} from '@/services/database/repositories/importChanges';
import { markImportUndone } from '@/services/database/repositories/importRuns';
import { runTransaction, type WorkspaceStore } from '@/services/database/workspaceStore';

/** Reverts the run's changes, the latest first. After an interruption, a second call continues. */
export async function undoImport(store: WorkspaceStore, runId: string): Promise<void> {
  while (await runTransaction(store, (transaction) => revertBatch(transaction, runId))) {
    await delay(0);
  }
  await markImportUndone(store, runId);
}

/** Returns false when no change was left. */
async function revertBatch(transaction: WorkspaceStore, runId: string): Promise<boolean> {
  const changes = await popImportChanges(transaction, runId, IMPORT_BATCH_SIZE);
  const [edits, creations] = partition(changes, ({ contactChange }) => contactChange !== null);

  const editsById = groupBy(edits, ({ entityId }) => entityId);
  await updateRecords(
    transaction,
    'contact',
    await listStoredIds(transaction, 'contact', edits),
    (contact) =>
      compact(
        (editsById[contact.id] ?? []).map(({ contactChange }) => contactChange),
      ).reduce<ContactFields>(
        (fields, change) => ({ ...fields, ...revertContactChange(fields, change) }),
        contact,
      ),
  );
  for (const entity of ['deal', 'contact'] as const) {
    await deleteRecords(transaction, entity, await listStoredIds(transaction, entity, creations));
  }
  const tagIds = await listStoredIds(transaction, 'tag', creations);
  await deleteRecords(transaction, 'tag', await listUnusedTagIds(transaction, tagIds));
  return changes.length > 0;
}

/** Omits the records whose tombstone has been purged since the import. */
async function listStoredIds(
  store: WorkspaceStore,
  entity: ImportChange['entity'],
  changes: ImportChange[],
): Promise<string[]> {
  const ids = changes.filter((change) => change.entity === entity).map(({ entityId }) => entityId);
  return [...(await getRecordsById(store, entity, ids)).keys()];
}
