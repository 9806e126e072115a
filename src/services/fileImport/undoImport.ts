import { delay, omit, partition, pick } from 'es-toolkit';
import type { Contact } from '@/domain/contacts/contact';
import { POSITION_FIELDS } from '@/domain/contacts/position';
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
import { IMPORT_BATCH_SIZE } from './runImport';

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

  await revertContactEdits(transaction, edits);
  for (const entity of ['deal', 'contact'] as const) {
    await deleteRecords(transaction, entity, await listStoredIds(transaction, entity, creations));
  }
  const tagIds = await listStoredIds(transaction, 'tag', creations);
  await deleteRecords(transaction, 'tag', await listUnusedTagIds(transaction, tagIds));
  return changes.length > 0;
}

async function revertContactEdits(
  transaction: WorkspaceStore,
  edits: ImportChange[],
): Promise<void> {
  const contactsById = await getRecordsById(
    transaction,
    'contact',
    edits.map(({ entityId }) => entityId),
  );
  for (const { entityId, contactChange } of edits) {
    const contact = contactsById.get(entityId);
    if (contact && contactChange) {
      contactsById.set(entityId, { ...contact, ...revertContactChange(contact, contactChange) });
    }
  }
  const ids = [...contactsById.keys()];
  const getRevertedContact = (contact: Contact): Contact => contactsById.get(contact.id) ?? contact;
  // The server removes a manual pin only for a reset that is sent without an address.
  await updateRecords(transaction, 'contact', ids, (contact) =>
    omit(getRevertedContact(contact), POSITION_FIELDS),
  );
  await updateRecords(transaction, 'contact', ids, (contact) =>
    pick(getRevertedContact(contact), POSITION_FIELDS),
  );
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
