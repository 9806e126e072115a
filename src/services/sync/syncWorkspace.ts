import { HttpStatusCode } from 'axios';
import { noop } from 'es-toolkit';
import { isCreateOp, type SyncOp } from '@/domain/sync/syncOp';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { SyncResponse } from '../api/sync';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { applyResponse } from './applyResponse';
import { dequeueOps, hasPendingOps, incrementAttempts, readNextBatch } from './opQueue';
import { saveRejection } from './rejections';
import {
  requireSignedInUser,
  sendSyncRequest,
  type SyncConnection,
  type SyncExchange,
} from './syncExchange';
import { getDeviceId, updateSyncState } from './syncState';
import { claimWorkspace } from './workspaceClaim';

export interface SyncOptions extends Omit<SyncConnection, 'deviceId'> {
  onResponse?: (response: SyncResponse) => void;
}

/** Pushes and pulls until the queue is empty and the last page is stored. */
export async function syncWorkspace(
  store: WorkspaceStore,
  { apiClient, session, signal, onResponse }: SyncOptions,
): Promise<void> {
  const connection = { apiClient, session, signal, deviceId: await getDeviceId(store.database) };
  let exchange = await sendNextBatch(store, connection);
  while (true) {
    const prefetch = prefetchNextPage(store, connection, exchange);
    // A failed prefetch is reported only where it is awaited, after this page has been stored.
    prefetch.catch(noop);
    const outcome = await applyResponse(store, exchange);
    onResponse?.(exchange.response);
    if (outcome === 'complete') {
      return;
    }
    const prefetchedExchange = outcome === 'superseded' ? null : await prefetch;
    exchange = prefetchedExchange ?? (await sendNextBatch(store, connection));
  }
}

async function sendNextBatch(
  store: WorkspaceStore,
  connection: SyncConnection,
): Promise<SyncExchange> {
  requireSignedInUser(store, connection.session);
  const state = await claimWorkspace(store);
  const ops = await readNextBatch(store);
  try {
    return await sendSyncRequest(store, connection, state, ops);
  } catch (error) {
    await incrementAttempts(store, ops);
    await recoverOrThrow(store, ops, error);
    return sendNextBatch(store, connection);
  }
}

/** Downloads the next page while this one is stored. Returns null if ops or a reset come first. */
async function prefetchNextPage(
  store: WorkspaceStore,
  connection: SyncConnection,
  { state, response }: SyncExchange,
): Promise<SyncExchange | null> {
  if (!response.hasMore || response.reset || (await hasPendingOps(store))) {
    return null;
  }
  const nextState = { ...state, cursor: response.cursor, needsFullPull: false };
  return sendSyncRequest(store, connection, nextState, []);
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
