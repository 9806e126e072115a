import { applyOp } from '@/domain/sync/applyOp';
import { isRejectedCreate, type Rejection } from '@/domain/sync/rejection';
import { buildCreatePayload, calculateEditTime } from '@/domain/sync/syncOp';
import { commitChanges, getCorrectedTime } from '../database/commitChanges';
import { getRecordsById } from '../database/recordReads';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { evictRecords } from './localRecords';
import { dequeueOps, listPendingOpsOfRecords } from './opQueue';
import { deleteRejections, listRejections } from './rejections';

type Resolver = (
  store: WorkspaceStore,
  rejection: Rejection,
  rejectionsOfRecord: Rejection[],
) => Promise<void>;

/** Queues each change again as a new edit. A record that the server lacks is sent whole. */
export function retryRejections(store: WorkspaceStore, rejections: Rejection[]): Promise<void> {
  return resolveRejections(store, rejections, retryRejection);
}

/** Forgets each change. A rejected create takes its record with it. */
export function discardRejections(store: WorkspaceStore, rejections: Rejection[]): Promise<void> {
  return resolveRejections(store, rejections, discardRejection);
}

function resolveRejections(
  store: WorkspaceStore,
  rejections: Rejection[],
  resolveRejection: Resolver,
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    for (const { id, entityId } of rejections) {
      const rejectionsOfRecord = await listRejections(transaction, entityId);
      const unresolvedRejection = rejectionsOfRecord.find((rejection) => rejection.id === id);
      if (unresolvedRejection) {
        await resolveRejection(transaction, unresolvedRejection, rejectionsOfRecord);
      }
    }
  });
}

const retryRejection: Resolver = async (store, rejection, rejectionsOfRecord) => {
  const { entity, entityId, op, payload } = rejection;
  const recordsById = await getRecordsById(store, entity, [entityId]);
  const currentRecord = recordsById.get(entityId) ?? rejection.record;
  if (!currentRecord) {
    return;
  }
  const updatedAt = calculateEditTime(currentRecord, await getCorrectedTime(store));
  if (rejection.isMissingOnServer) {
    // The create contains the record's queued edits, which the server would reject before it.
    await dequeueOps(store, await listPendingOpsOfRecords(store, [entityId]));
    const record = { ...currentRecord, updatedAt };
    await commitChanges(store, entity, [
      { op: 'upsert', payload: buildCreatePayload(record), record },
    ]);
    await deleteRejections(store, rejectionsOfRecord);
  } else {
    const record = applyOp(currentRecord, { ...rejection, createdAt: updatedAt });
    await commitChanges(store, entity, [{ op, payload, record }]);
    await deleteRejections(store, [rejection]);
  }
};

const discardRejection: Resolver = async (store, rejection, rejectionsOfRecord) => {
  if (isRejectedCreate(rejection)) {
    await dequeueOps(store, await listPendingOpsOfRecords(store, [rejection.entityId]));
    await evictRecords(store, [rejection]);
    await deleteRejections(store, rejectionsOfRecord);
  } else {
    await deleteRejections(store, [rejection]);
  }
};
