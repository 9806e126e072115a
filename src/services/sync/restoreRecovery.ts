import { partition } from 'es-toolkit';
import { buildCreatePayload, type SyncOp } from '@/domain/sync/syncOp';
import { buildSyncOp, enqueueSyncOps } from '../database/commitChanges';
import { ENTITY_NAMES } from '../database/entityTables';
import { readRecordBatches } from '../database/recordBatches';
import type { WorkspaceStore } from '../database/workspaceStore';
import { dequeueOps, listPendingOps } from './opQueue';
import { listRejectedCreateIds } from './rejections';

/**
 * Queues a copy of every record and tombstone, with its own `updatedAt`, ahead of the pending ops.
 * `previousCursor` tells the restored server how much of the lost history the copies contain.
 */
export async function enqueueRecordCopies(
  store: WorkspaceStore,
  previousCursor: string | null,
): Promise<void> {
  const pendingOps = await listPendingOps(store);
  const rejectedCreateIds = await listRejectedCreateIds(store);
  const deferredCopies: SyncOp[] = [];
  await dequeueOps(store, pendingOps);

  for (const entity of ENTITY_NAMES) {
    await readRecordBatches(
      store,
      entity,
      async (records) => {
        const copies = records
          .filter((record) => !rejectedCreateIds.has(record.id))
          .map((record) => {
            const payload = {
              ...buildCreatePayload(record),
              updatedBy: record.updatedBy,
              previousCursor,
            };
            return buildSyncOp(store, entity, { op: 'upsert', payload, record });
          });
        const [stageDeletions, otherCopies] = partition(copies, isStageDeletion);
        deferredCopies.push(...stageDeletions);
        await enqueueSyncOps(store, otherCopies);
      },
      { includesDeleted: true },
    );
  }
  await enqueueSyncOps(store, [...deferredCopies, ...pendingOps]);
}

/** The server deletes a stage only after its deals have left it. */
function isStageDeletion({ entity, payload }: SyncOp): boolean {
  return entity === 'stage' && payload.deleted === true;
}
