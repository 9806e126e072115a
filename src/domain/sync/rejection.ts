import type { EntityName, EntityRecord } from '../entities';
import { isCreateOp, type SyncOp } from './syncOp';

/** An op that the server refused. It is kept until the user retries or discards it. */
export interface Rejection extends SyncOp {
  code: string;
  /** The record as this device showed it before the rejection. */
  record: EntityRecord<EntityName> | null;
  isMissingOnServer: boolean;
}

/** True when the rejection's record exists only on this device. */
export function isRejectedCreate(rejection: Rejection): boolean {
  return rejection.isMissingOnServer && isCreateOp(rejection);
}

export function canRetryRejection({ code }: Rejection): boolean {
  return code !== 'record_purged';
}

export function getRejectedAction(rejection: Rejection): 'create' | 'edit' | 'delete' | 'restore' {
  if (rejection.op === 'delete') {
    return 'delete';
  }
  if (isCreateOp(rejection)) {
    return 'create';
  }
  return rejection.payload.deleted === false ? 'restore' : 'edit';
}
