import { difference, omit, union } from 'es-toolkit';
import { isSameLocation } from '../contacts/address';
import type { ContactFields } from '../contacts/contact';
import { POSITION_FIELDS } from '../contacts/position';
import { CLOSED_PROBABILITIES } from '../deals/transitions';
import type { EntityName, EntityRecord } from '../entities';
import { isCreateOp, type SyncOp, type SyncPayload } from './syncOp';

type SyncedRecord = EntityRecord<EntityName>;

interface TagChanges {
  addedTagIds?: string[];
  removedTagIds?: string[];
}

/** Applies `ops` in order. Without `record`, ops have no effect until one of them is a create. */
export function applyOps(
  record: SyncedRecord | undefined,
  ops: SyncOp[],
): SyncedRecord | undefined {
  return ops.reduce((current, op) => {
    if (current) {
      return applyOp(current, op);
    }
    return isCreateOp(op) ? buildCreatedRecord(op) : undefined;
  }, record);
}

/** Returns `record` as this device shows it while `op` is unsent. The server's merge is final. */
export function applyOp(record: SyncedRecord, op: SyncOp): SyncedRecord {
  const { addedTagIds = [], removedTagIds = [], ...fields }: SyncPayload & TagChanges = op.payload;
  const merged = {
    ...record,
    ...(keepsPosition(record, fields) ? omit(fields, POSITION_FIELDS) : fields),
    ...(op.op === 'delete' && { deleted: true, deletedAt: op.createdAt }),
    ...(fields.deleted === false && { deletedAt: null }),
    ...(op.createdAt >= record.updatedAt && { updatedAt: op.createdAt, updatedBy: op.userId }),
  };
  if ('tagIds' in merged) {
    merged.tagIds = difference(union(merged.tagIds, addedTagIds), removedTagIds);
  }
  if ('probability' in merged && merged.status !== 'open') {
    merged.probability = CLOSED_PROBABILITIES[merged.status];
  }
  return merged;
}

/** A geocoder result or a new address replaces no manual pin, and a result needs its address. */
function keepsPosition(record: SyncedRecord, fields: Partial<ContactFields>): boolean {
  if (!('geocodeStatus' in record) || fields.geocodeStatus === 'manual') {
    return false;
  }
  const { address = record.address, positionAddress = null, geocodeStatus } = fields;
  const isManual = record.geocodeStatus === 'manual';
  if (geocodeStatus === 'ok' || geocodeStatus === 'failed') {
    return isManual || !isSameLocation(positionAddress, address);
  }
  return isManual && 'address' in fields;
}

function buildCreatedRecord(op: SyncOp): SyncedRecord {
  // A create's payload holds every field of its entity.
  return {
    id: op.entityId,
    workspaceId: op.workspaceId,
    updatedAt: op.createdAt,
    updatedBy: op.userId,
    deleted: false,
    deletedAt: null,
    ...op.payload,
  } as SyncedRecord;
}
