import { calculateClockOffset } from '@/domain/sync/clockOffset';
import { ENTITY_NAMES } from '../database/entityTables';
import { saveSharedWorkspace } from '../database/repositories/workspaces';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { dequeueOps, hasPendingOps } from './opQueue';
import { getPulledRecords, storePulledRecords } from './pulledRecords';
import { markPresentOnServer, saveRejection } from './rejections';
import { enqueueRecordCopies } from './restoreRecovery';
import {
  clearStaleMarks,
  markAllRecordsStale,
  sweepStaleRecords,
  unmarkStaleRecords,
} from './staleRecords';
import type { SyncExchange } from './syncExchange';
import { findSyncState, saveClockOffset, type SyncState, updateSyncState } from './syncState';

/** `complete` means that nothing is left to push or pull. A `superseded` response is discarded. */
type SyncOutcome = 'complete' | 'incomplete' | 'superseded';

/** Commits a response's results, page and cursor together. */
export function applyResponse(store: WorkspaceStore, exchange: SyncExchange): Promise<SyncOutcome> {
  const { state, response } = exchange;
  return runTransaction(store, async (transaction) => {
    if (await isSuperseded(transaction, state)) {
      return 'superseded';
    }
    await saveSharedWorkspace(transaction, response.workspace);
    await applyResults(transaction, exchange);
    const hasStaleRecords = await applyReset(transaction, exchange);
    await applyChanges(transaction, exchange, hasStaleRecords);

    const clockOffsetMs = calculateClockOffset(response.serverTime, exchange);
    if (clockOffsetMs !== null) {
      await saveClockOffset(transaction, clockOffsetMs);
    }
    const progress = { cursor: response.cursor, needsFullPull: false };
    if (response.hasMore || (await hasPendingOps(transaction))) {
      await updateSyncState(transaction, progress);
      return 'incomplete';
    }
    if (hasStaleRecords) {
      await sweepStaleRecords(transaction);
    }
    await updateSyncState(transaction, {
      ...progress,
      isFirstPull: false,
      uploadOpCount: null,
      lastSyncAt: new Date(exchange.receivedAtMs).toISOString(),
    });
    return 'complete';
  });
}

/** Another run, an account switch or a wipe may have changed the state during the request. */
async function isSuperseded(store: WorkspaceStore, requestState: SyncState): Promise<boolean> {
  const state = await findSyncState(store);
  return (
    state?.userId !== requestState.userId ||
    state.cursor !== requestState.cursor ||
    state.needsFullPull !== requestState.needsFullPull
  );
}

async function applyResults(store: WorkspaceStore, { ops, response }: SyncExchange): Promise<void> {
  if (ops.length === 0) {
    return;
  }
  const resultsById = new Map(response.results.map((result) => [result.id, result]));
  for (const op of ops) {
    const result = resultsById.get(op.id);
    if (result?.status === 'rejected') {
      const isMissingOnServer = getPulledRecords(response, op.entity).every(
        (record) => record.id !== op.entityId,
      );
      await saveRejection(store, { ...op, code: result.code ?? 'invalid_op', isMissingOnServer });
    }
  }
  const acknowledgedOps = ops.filter((op) => resultsById.has(op.id));
  await dequeueOps(store, acknowledgedOps);
}

/** Returns whether any records are marked as stale afterwards. */
async function applyReset(
  store: WorkspaceStore,
  { state, response }: SyncExchange,
): Promise<boolean> {
  switch (response.reset) {
    case 'cursor_expired':
      await markAllRecordsStale(store);
      return true;
    case 'database_restored':
      await clearStaleMarks(store);
      await enqueueRecordCopies(store, state.cursor);
      return false;
    default:
      return state.hasStaleRecords;
  }
}

async function applyChanges(
  store: WorkspaceStore,
  { ops, response }: SyncExchange,
  hasStaleRecords: boolean,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    const records = getPulledRecords(response, entity);
    if (records.length === 0) {
      continue;
    }
    await storePulledRecords(store, entity, records, ops);
    await markPresentOnServer(store, entity, records);
    if (hasStaleRecords) {
      await unmarkStaleRecords(store, entity, records);
    }
  }
}
