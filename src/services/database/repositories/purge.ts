import { and, eq, lt, or } from 'drizzle-orm';
import type { EntityName } from '@/domain/entities';
import type { Instant } from '@/domain/records';
import { getRetentionCutoff } from '@/domain/retention';
import { findSyncState } from '@/services/sync/syncState';
import { getCorrectedTime } from '../commitChanges';
import { isInWorkspace, isOneOf } from '../conditions';
import { ENTITY_NAMES, ENTITY_TABLES } from '../entityTables';
import { activities } from '../schema/activities';
import { deviceLinks } from '../schema/deviceLinks';
import { syncOps } from '../schema/syncOps';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { findWorkspace } from './workspaces';

/**
 * Erases the records that were deleted more than 30 days ago, with everything that belongs to a
 * purged contact or activity. It queues no op, because the server and other devices do the same.
 */
export function purgeExpiredRecords(store: WorkspaceStore): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const { database } = transaction;
    const cutoff = await findPurgeCutoff(transaction);
    if (cutoff === null) {
      return;
    }

    const purgedIds: Partial<Record<EntityName, string[]>> = {};
    for (const entity of ENTITY_NAMES) {
      const table = ENTITY_TABLES[entity];
      const isExpired = and(eq(table.deleted, true), lt(table.deletedAt, cutoff));
      const hasPurgedContact =
        'contactId' in table ? isOneOf(table.contactId, purgedIds.contact ?? []) : undefined;
      const hasPurgedActivity =
        'activityId' in table ? isOneOf(table.activityId, purgedIds.activity ?? []) : undefined;
      const rows = await database.orm
        .delete(table)
        .where(and(isInWorkspace(store, table), or(isExpired, hasPurgedContact, hasPurgedActivity)))
        .returning({ id: table.id });
      purgedIds[entity] = rows.map((row) => row.id);
    }
    if (purgedIds.photo?.length) {
      database.publishChange('photo');
    }

    await database.orm
      .update(activities)
      .set({ dealId: null })
      .where(
        and(isInWorkspace(store, activities), isOneOf(activities.dealId, purgedIds.deal ?? [])),
      );
    await database.orm
      .delete(deviceLinks)
      .where(
        and(
          isInWorkspace(store, deviceLinks),
          isOneOf(deviceLinks.contactId, purgedIds.contact ?? []),
        ),
      );
    await database.orm
      .delete(syncOps)
      .where(
        and(
          isInWorkspace(store, syncOps),
          isOneOf(syncOps.entityId, Object.values(purgedIds).flat()),
        ),
      );
  });
}

/** Returns null while nothing may be purged. */
async function findPurgeCutoff(store: WorkspaceStore): Promise<Instant | null> {
  const workspace = await findWorkspace(store.database, store.workspaceId);
  if (workspace?.isSolo) {
    return getRetentionCutoff(store.getDeviceTime());
  }
  const lastSyncAt = (await findSyncState(store))?.lastSyncAt;
  // An unsent op may be the delete itself.
  const pendingOpCount = await store.database.orm.$count(syncOps, isInWorkspace(store, syncOps));
  if (!lastSyncAt || pendingOpCount > 0) {
    return null;
  }
  // A teammate may have restored a contact since the last sync. Its deals and activities have not
  // changed, so a pull would not return them.
  const storeAtLastSync = { ...store, getDeviceTime: (): number => Date.parse(lastSyncAt) };
  return getRetentionCutoff(await getCorrectedTime(storeAtLastSync));
}
