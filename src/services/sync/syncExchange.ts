import { HttpStatusCode } from 'axios';
import type { RoundTrip } from '@/domain/sync/clockOffset';
import type { SyncOp } from '@/domain/sync/syncOp';
import type { ApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { postSync, type SyncRequest, type SyncResponse } from '../api/sync';
import type { WorkspaceStore } from '../database/workspaceStore';
import type { Session } from '../session/session';
import type { SyncState } from './syncState';

export interface SyncConnection {
  apiClient: ApiClient;
  session: Session;
  deviceId: string;
  signal?: AbortSignal;
}

/** One request to `/sync` and its response. */
export interface SyncExchange extends RoundTrip {
  /** The state from which the request was built. */
  state: SyncState;
  ops: SyncOp[];
  response: SyncResponse;
}

/** Pushes `ops` and pulls the page that follows `state.cursor`. Stores nothing. */
export async function sendSyncRequest(
  store: WorkspaceStore,
  { apiClient, session, deviceId, signal }: SyncConnection,
  state: SyncState,
  ops: SyncOp[],
): Promise<SyncExchange> {
  // The client sends the current account's token, which may have changed since `ops` were read.
  requireSignedInUser(store, session);
  const sentAtMs = store.getDeviceTime();
  const response = await postSync(apiClient, buildRequest(state, deviceId, ops), signal);
  return { state, ops, response, sentAtMs, receivedAtMs: store.getDeviceTime() };
}

export function requireSignedInUser({ userId }: WorkspaceStore, session: Session): void {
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
