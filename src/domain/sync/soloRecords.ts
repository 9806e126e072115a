import type { EntityName, EntityRecord } from '../entities';

export interface UploadContext {
  accountId: string;
  /** The ids of the records that are already queued. */
  queuedIds: ReadonlySet<string>;
  firstStageId: string | undefined;
}

/**
 * Replaces the local user id with the account's. Also drops references to purged records, which
 * the server has never seen and would reject.
 */
export function prepareRecordForUpload(
  record: EntityRecord<EntityName>,
  { accountId, queuedIds, firstStageId }: UploadContext,
): EntityRecord<EntityName> {
  const prepared = { ...record, updatedBy: accountId };
  if ('ownerId' in prepared) {
    prepared.ownerId = accountId;
  }
  if ('authorId' in prepared) {
    prepared.authorId = accountId;
  }
  if ('tagIds' in prepared) {
    prepared.tagIds = prepared.tagIds.filter((tagId) => queuedIds.has(tagId));
  }
  if ('stops' in prepared) {
    prepared.stops = prepared.stops.filter((stop) => queuedIds.has(stop.contactId));
  }
  if ('stageId' in prepared && firstStageId && !queuedIds.has(prepared.stageId)) {
    prepared.stageId = firstStageId;
  }
  return prepared;
}
