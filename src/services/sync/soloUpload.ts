import { prepareRecordForUpload } from '@/domain/sync/soloRecords';
import { buildCreatePayload } from '@/domain/sync/syncOp';
import type { Workspace } from '@/domain/workspaces/workspace';
import type { ApiClient } from '../api/apiClient';
import { createWorkspace } from '../api/workspaces';
import { commitChanges } from '../database/commitChanges';
import { isInWorkspace } from '../database/conditions';
import { ENTITY_NAMES } from '../database/entityTables';
import { readRecordBatches } from '../database/recordBatches';
import { listStages } from '../database/repositories/stages';
import { findWorkspace, saveSharedWorkspace } from '../database/repositories/workspaces';
import { syncOps } from '../database/schema/syncOps';
import { runTransaction, type WorkspaceStore } from '../database/workspaceStore';
import { updateSyncState } from './syncState';
import { claimWorkspace } from './workspaceClaim';

/**
 * Turns a solo workspace into a shared one that the account `store.userId` owns. The records are
 * only queued here. The next syncs send them, so the upload resumes after any interruption.
 */
export async function uploadSoloWorkspace(
  store: WorkspaceStore,
  apiClient: ApiClient,
  { id, name, currency }: Pick<Workspace, 'id' | 'name' | 'currency'>,
): Promise<void> {
  const details = await createWorkspace(apiClient, { id, name, currency });
  await runTransaction(store, async (transaction) => {
    const workspace = await findWorkspace(transaction.database, id);
    if (!workspace?.isSolo) {
      return;
    }
    await saveSharedWorkspace(transaction, details);
    await transaction.database.orm.delete(syncOps).where(isInWorkspace(store, syncOps));
    await claimWorkspace(transaction);
    const uploadOpCount = await enqueueAllRecords(transaction);
    await updateSyncState(transaction, { isFirstPull: false, uploadOpCount });
  });
}

async function enqueueAllRecords(store: WorkspaceStore): Promise<number> {
  const [firstStage] = await listStages(store);
  const queuedIds = new Set<string>();
  const context = { accountId: store.userId, queuedIds, firstStageId: firstStage?.id };
  for (const entity of ENTITY_NAMES) {
    await readRecordBatches(
      store,
      entity,
      async (records) => {
        const changes = records
          .map((record) => prepareRecordForUpload(record, context))
          .map((record) => ({
            op: 'upsert' as const,
            payload: buildCreatePayload(record),
            record,
          }));
        await commitChanges(store, entity, changes);
        records.forEach((record) => queuedIds.add(record.id));
      },
      { includesDeleted: true },
    );
  }
  return queuedIds.size;
}
