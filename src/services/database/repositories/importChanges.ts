import { desc, eq, inArray } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { EntityFields, EntityRecord } from '@/domain/entities';
import { hasAnyTag } from '../conditions';
import { listActiveRecords } from '../recordReads';
import { createRecords } from '../recordWrites';
import { replaceRows } from '../replaceRows';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import { importChanges } from '../schema/imports';
import type { WorkspaceStore } from '../workspaceStore';
import { countGeocodeProgress, type GeocodeProgress } from './geocodeProgress';

export type ImportChange = Pick<
  typeof importChanges.$inferSelect,
  'entity' | 'entityId' | 'contactChange'
>;

export function logImportChanges(
  store: WorkspaceStore,
  runId: string,
  changes: ImportChange[],
): Promise<void> {
  const { database, workspaceId } = store;
  return replaceRows(
    database,
    importChanges,
    changes.map((change) => ({ ...change, workspaceId, runId })),
  );
}

/** Creates the records and logs them, so that undoing the run deletes them. */
export async function createImportedRecords<Name extends ImportChange['entity']>(
  store: WorkspaceStore,
  runId: string,
  entity: Name,
  fieldsList: EntityFields[Name][],
): Promise<EntityRecord<Name>[]> {
  const records = await createRecords(store, entity, fieldsList);
  await logImportChanges(
    store,
    runId,
    records.map(({ id }) => ({ entity, entityId: id, contactChange: null })),
  );
  return records;
}

/** Removes up to `limit` of the run's changes from the log and returns them, the latest first. */
export async function popImportChanges(
  store: WorkspaceStore,
  runId: string,
  limit: number,
): Promise<ImportChange[]> {
  const { orm } = store.database;
  const changes = await orm
    .select()
    .from(importChanges)
    .where(eq(importChanges.runId, runId))
    .orderBy(desc(importChanges.sequence))
    .limit(limit);
  await orm.delete(importChanges).where(
    inArray(
      importChanges.sequence,
      changes.map(({ sequence }) => sequence),
    ),
  );
  return changes;
}

/** Counts the contacts that the run created or changed, by the state of their pin. */
export function getGeocodeProgress(store: WorkspaceStore, runId: string): Promise<GeocodeProgress> {
  const recordIds = store.database.orm
    .select({ id: importChanges.entityId })
    .from(importChanges)
    .where(eq(importChanges.runId, runId));
  return countGeocodeProgress(store, recordIds);
}

export async function listUnusedTagIds(store: WorkspaceStore, tagIds: string[]): Promise<string[]> {
  if (tagIds.length === 0) {
    return [];
  }
  const taggedRecords = [
    ...(await listActiveRecords(store, 'contact', hasAnyTag(contacts.tagIds, tagIds))),
    ...(await listActiveRecords(store, 'deal', hasAnyTag(deals.tagIds, tagIds))),
  ];
  return difference(
    tagIds,
    taggedRecords.flatMap((record) => record.tagIds),
  );
}
