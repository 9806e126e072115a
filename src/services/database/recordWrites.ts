import { v7 as createUuid } from 'uuid';
import type { EntityFields, EntityName, EntityRecord } from '@/domain/entities';
import { type Instant, pickChangedFields } from '@/domain/records';
import { buildEditPayload, calculateEditTime } from '@/domain/sync/syncOp';
import { commitChanges, getCorrectedTime, type RecordChange } from './commitChanges';
import { getRecordsById } from './recordReads';
import { runTransaction, type WorkspaceStore } from './workspaceStore';

/** The fields to set, or a function that computes them from the stored record. */
export type RecordEdit<Name extends EntityName> =
  Partial<EntityFields[Name]> | ((record: EntityRecord<Name>) => Partial<EntityFields[Name]>);

export function createRecords<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  fieldsList: EntityFields[Name][],
): Promise<EntityRecord<Name>[]> {
  return runTransaction(store, async (transaction) => {
    const createdAt = new Date(await getCorrectedTime(transaction)).toISOString();
    const changes = fieldsList.map((fields): RecordChange<Name> => ({
      op: 'upsert',
      payload: { ...fields, createdAt },
      record: {
        ...fields,
        id: createUuid(),
        workspaceId: store.workspaceId,
        createdAt,
        updatedAt: createdAt,
        updatedBy: store.userId,
        deleted: false,
        deletedAt: null,
      },
    }));
    await commitChanges(transaction, entity, changes);
    return changes.map((change) => change.record);
  });
}

export async function createRecord<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  fields: EntityFields[Name],
): Promise<EntityRecord<Name>> {
  const [record] = await createRecords(store, entity, [fields]);
  return record as EntityRecord<Name>;
}

/** Applies `edit` to each of `ids`. Only fields that differ are stored and synced. */
export function updateRecords<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  ids: string[],
  edit: RecordEdit<Name>,
): Promise<void> {
  return changeRecords(store, entity, ids, (record) => {
    const editedFields = typeof edit === 'function' ? edit(record) : edit;
    const changes = pickChangedFields<EntityFields[Name]>(record, editedFields);
    if (Object.keys(changes).length === 0) {
      return null;
    }
    const payload = buildEditPayload(entity, { ...record }, changes);
    return { op: 'upsert', payload, record: { ...record, ...changes } };
  });
}

export function deleteRecords(
  store: WorkspaceStore,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  return changeRecords(store, entity, ids, (record, deletedAt) =>
    record.deleted
      ? null
      : { op: 'delete', payload: {}, record: { ...record, deleted: true, deletedAt } },
  );
}

export function restoreRecords(
  store: WorkspaceStore,
  entity: EntityName,
  ids: string[],
): Promise<void> {
  const payload = { deleted: false };
  return changeRecords(store, entity, ids, (record) =>
    record.deleted
      ? { op: 'upsert', payload, record: { ...record, deleted: false, deletedAt: null } }
      : null,
  );
}

function changeRecords<Name extends EntityName>(
  store: WorkspaceStore,
  entity: Name,
  ids: string[],
  buildChange: (record: EntityRecord<Name>, updatedAt: Instant) => RecordChange<Name> | null,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const currentTime = await getCorrectedTime(transaction);
    const recordsById = await getRecordsById(transaction, entity, ids);
    const changes: RecordChange<Name>[] = [];
    for (const id of new Set(ids)) {
      const record = recordsById.get(id);
      if (!record) {
        throw new Error(`${entity} ${id} does not exist in workspace ${store.workspaceId}`);
      }
      const updatedAt = calculateEditTime(record, currentTime);
      const change = buildChange(record, updatedAt);
      if (change) {
        changes.push({
          ...change,
          record: { ...change.record, updatedAt, updatedBy: store.userId },
        });
      }
    }
    await commitChanges(transaction, entity, changes);
  });
}
