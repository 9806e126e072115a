import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { v7 as createUuid } from 'uuid';
import type { Database } from '../database';
import { createRecords } from '../recordWrites';
import { workspaces } from '../schema/workspaces';
import { createWorkspaceStore, runTransaction, type WorkspaceStore } from '../workspaceStore';
import type { StageFields } from '@/domain/stages/stage';
import type { Workspace } from '@/domain/workspaces/workspace';

export interface NewWorkspace extends Pick<Workspace, 'name' | 'currency'> {
  stages: StageFields[];
}

/** Creates a workspace that exists only on this device, owned by a new local user id. */
export async function createSoloWorkspace(
  database: Database,
  { name, currency, stages }: NewWorkspace,
): Promise<WorkspaceStore> {
  const store = createWorkspaceStore(database, createUuid(), createUuid());
  await runTransaction(store, async (transaction) => {
    await transaction.database.orm.insert(workspaces).values({
      id: store.workspaceId,
      name,
      currency,
      ownerId: store.userId,
      createdAt: new Date(store.getDeviceTime()).toISOString(),
      isSolo: true,
    });
    await createRecords(transaction, 'stage', stages);
    transaction.database.publishChange('workspace');
  });
  return store;
}

export async function findWorkspace(database: Database, id: string): Promise<Workspace | null> {
  const row = await database.orm.select().from(workspaces).where(eq(workspaces.id, id)).get();
  return row ? omit(row, ['clockOffsetMs']) : null;
}
