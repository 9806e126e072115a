import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { EntityName } from '@/domain/entities';
import { isRejectedCreate, type Rejection } from '@/domain/sync/rejection';
import { isInWorkspace, isOneOf } from '../database/conditions';
import { prepareQuery, STORE_PLACEHOLDERS } from '../database/preparedQuery';
import { getRecordsById } from '../database/recordReads';
import { replaceRows } from '../database/replaceRows';
import { syncRejections } from '../database/schema/syncOps';
import type { WorkspaceStore } from '../database/workspaceStore';
import { hasIdOf, isOwnOp } from './opQueue';

/** Returns the user's rejections in the order in which their ops were made. */
export function listRejections(store: WorkspaceStore, recordId?: string): Promise<Rejection[]> {
  const isOfRecord = recordId ? eq(syncRejections.entityId, recordId) : undefined;
  return store.database.orm
    .select(omit(getTableColumns(syncRejections), ['sequence']))
    .from(syncRejections)
    .where(and(isOwnOp(store, syncRejections), isOfRecord))
    .orderBy(syncRejections.sequence);
}

/** Returns the ids of the records that exist only on this device. */
export async function listRejectedCreateIds(store: WorkspaceStore): Promise<Set<string>> {
  const rejections = await listRejections(store);
  return new Set(rejections.filter(isRejectedCreate).map((rejection) => rejection.entityId));
}

/** Must run before the server's record is stored, because it keeps the local one. */
export async function saveRejection(
  store: WorkspaceStore,
  rejection: Omit<Rejection, 'record'>,
): Promise<void> {
  const { entity, entityId } = rejection;
  const record = (await getRecordsById(store, entity, [entityId])).get(entityId);
  await replaceRows(store.database, syncRejections, [{ ...rejection, record }]);
}

const getPresenceUpdate = prepareQuery((orm) =>
  orm
    .update(syncRejections)
    .set({ isMissingOnServer: false })
    .where(
      and(
        isInWorkspace(STORE_PLACEHOLDERS, syncRejections),
        eq(syncRejections.entity, sql.placeholder('entity')),
        isOneOf(syncRejections.entityId, sql.placeholder('ids')),
      ),
    ),
);

/** After a database restore, another device can supply a record whose copy was rejected here. */
export async function markPresentOnServer(
  store: WorkspaceStore,
  entity: EntityName,
  records: { id: string }[],
): Promise<void> {
  const ids = records.map((record) => record.id);
  await getPresenceUpdate(store.database).run({ ...store, entity, ids });
}

export async function deleteRejections(
  store: WorkspaceStore,
  rejections: Rejection[],
): Promise<void> {
  await store.database.orm.delete(syncRejections).where(hasIdOf(syncRejections, rejections));
  store.database.publishChange('syncOp');
}
