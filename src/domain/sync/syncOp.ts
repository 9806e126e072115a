import { difference, omit } from 'es-toolkit';
import { POSITION_FIELDS } from '../contacts/position';
import type { EntityName } from '../entities';
import type { Instant, RecordMetadata } from '../records';

export type SyncPayload = Record<string, unknown>;

export interface SyncOp {
  id: string;
  workspaceId: string;
  userId: string;
  entity: EntityName;
  entityId: string;
  op: 'upsert' | 'delete';
  payload: SyncPayload;
  /** The record's `updatedAt` after this op. */
  createdAt: Instant;
  attempts: number;
}

/** Fields that are valid only in combination: a change to one sends all. */
const FIELD_GROUPS: Partial<Record<EntityName, string[][]>> = {
  contact: [POSITION_FIELDS],
  deal: [['status', 'closedAt', 'lostReason']],
  route: [
    ['startLat', 'startLng', 'startLabel'],
    ['distanceMeters', 'durationSeconds', 'polyline', 'legs', 'pathKey'],
  ],
};

/** Builds the payload that applies `changes` to `original` on the server. */
export function buildEditPayload(
  entity: EntityName,
  original: SyncPayload,
  changes: SyncPayload,
): SyncPayload {
  const { tagIds, ...payload } = changes;
  const changedGroups = FIELD_GROUPS[entity]?.filter((group) =>
    group.some((field) => field in changes),
  );
  for (const field of changedGroups?.flat() ?? []) {
    payload[field] = field in changes ? changes[field] : original[field];
  }
  if (Array.isArray(tagIds) && Array.isArray(original.tagIds)) {
    payload.addedTagIds = difference(tagIds, original.tagIds);
    payload.removedTagIds = difference(original.tagIds, tagIds);
  }
  return payload;
}

/** Builds the payload that creates `record`, or its tombstone, on the server. */
export function buildCreatePayload(record: RecordMetadata): SyncPayload {
  return omit(record, ['id', 'workspaceId', 'updatedAt', 'updatedBy']);
}

export function isCreateOp({ payload }: Pick<SyncOp, 'payload'>): boolean {
  return 'createdAt' in payload;
}

/** An edit must win over the value that it replaces, even when this device's clock is behind. */
export function calculateEditTime(record: RecordMetadata, currentTimeMs: number): Instant {
  return new Date(Math.max(currentTimeMs, Date.parse(record.updatedAt) + 1)).toISOString();
}
