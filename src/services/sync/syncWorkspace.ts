import { HttpStatusCode } from 'axios';
import { isCreateOp, type SyncOp } from '@/domain/sync/syncOp';
import type { ApiClient } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import { postSync, type SyncRequest, type SyncResponse } from '../api/sync';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import type { Session } from '../session/session';
import { applyResponse } from './applyResponse';
import { dequeueOps, incrementAttempts, readNextBatch } from './opQueue';
import { saveRejection } from './rejections';
import { getDeviceId, type SyncState, updateSyncState } from './syncState';
import { claimWorkspace } from './workspaceClaim';

export interface SyncOptions {
  apiClient: ApiClient;
  session: Session;
  signal?: AbortSignal;
  onResponse?: (response: SyncResponse) => void;
}

/** Pushes and pulls until the queue is empty and the last page is stored. */
export async function syncWorkspace(store: WorkspaceStore, options: SyncOptions): Promise<void> {
  let isComplete = false;
  while (!isComplete) {
    isComplete = await exchangeBatch(store, options);
  }
}

async function exchangeBatch(
  store: WorkspaceStore,
  { apiClient, session, signal, onResponse }: SyncOptions,
): Promise<boolean> {
  requireSignedInUser(store, session);
  const state = await claimWorkspace(store);
  const ops = await readNextBatch(store);
  const request = buildRequest(state, await getDeviceId(store.database), ops);

  // The client sends the current account's token, which may have changed during the reads.
  requireSignedInUser(store, session);
  const sentAtMs = store.getDeviceTime();
  let response: SyncResponse;
  try {
    response = await postSync(apiClient, request, signal);
  } catch (error) {
    await incrementAttempts(store, ops);
    await recoverOrThrow(store, ops, error);
    return false;
  }
  const receivedAtMs = store.getDeviceTime();
  const isComplete = await applyResponse(store, { state, ops, response, sentAtMs, receivedAtMs });
  onResponse?.(response);
  return isComplete;
}

function requireSignedInUser({ userId }: WorkspaceStore, session: Session): void {
  if (session.state.getState().account?.id !== userId) {
    const message = `user ${userId} is not signed in`;
    throw new ApiError('session_expired', message, HttpStatusCode.Unauthorized);
  }
}

function buildRequest(state: SyncState, deviceId: string, ops: SyncOp[]): SyncRequest {
  return {
    workspaceId: state.workspaceId,
    deviceId,
    cursor: state.cursor,
    restartPull: state.needsFullPull,
    ops: ops.map(({ id, entity, entityId, op, payload, createdAt }) => ({
      id,
      entity,
      entityId,
      op,
      payload,
      updatedAt: createdAt,
    })),
  };
}

/** Returns if the next request can succeed at once. After a 413, `attempts` halves the batch. */
async function recoverOrThrow(store: WorkspaceStore, ops: SyncOp[], error: unknown): Promise<void> {
  if (hasErrorCode(error, 'invalid_cursor')) {
    return updateSyncState(store, { cursor: null });
  }
  const [firstOp] = ops;
  // A proxy's 413 has no error code.
  const isTooLarge = error instanceof ApiError && error.status === HttpStatusCode.PayloadTooLarge;
  if (!isTooLarge || !firstOp) {
    throw error;
  }
  if (ops.length === 1) {
    await rejectOversizedOp(store, firstOp);
  }
}

function rejectOversizedOp(store: WorkspaceStore, op: SyncOp): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const isMissingOnServer = isCreateOp(op);
    await saveRejection(transaction, { ...op, code: 'body_too_large', isMissingOnServer });
    await dequeueOps(transaction, [op]);
    // No response returned the server's version of the record.
    await updateSyncState(transaction, { needsFullPull: true });
  });
}
