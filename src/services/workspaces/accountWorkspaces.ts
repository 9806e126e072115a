import { differenceBy } from 'es-toolkit';
import type { StageFields } from '@/domain/stages/stage';
import type { Workspace } from '@/domain/workspaces/workspace';
import { hasErrorCode } from '../api/apiError';
import {
  createWorkspace,
  fetchWorkspace,
  fetchWorkspaces,
  type WorkspaceDetails,
} from '../api/workspaces';
import { createRecords } from '../database/recordWrites';
import { listStages } from '../database/repositories/stages';
import {
  listVisibleWorkspaces,
  type NewWorkspace,
  saveSharedWorkspace,
} from '../database/repositories/workspaces';
import {
  createWorkspaceStore,
  runTransaction,
  type WorkspaceStore,
} from '../database/workspaceStore';
import type { Services } from '../services';
import { wipeWorkspace } from '../sync/wipeWorkspace';
import { claimWorkspace } from '../sync/workspaceClaim';

/** The services, and the account on whose behalf they are used. */
export interface AccountScope extends Pick<Services, 'apiClient' | 'database' | 'preferences'> {
  accountId: string;
}

export function createAccountStore(scope: AccountScope, workspaceId: string): WorkspaceStore {
  return createWorkspaceStore(scope.database, workspaceId, scope.accountId);
}

/** Also adds the stages of a workspace that this device has created. */
export async function saveAccountWorkspace(
  scope: AccountScope,
  details: WorkspaceDetails,
): Promise<void> {
  const stagesKey = getInitialStagesKey(details.id);
  const initialStages = scope.preferences.getState()[stagesKey] as StageFields[] | undefined;
  const store = createAccountStore(scope, details.id);
  if (!initialStages || details.ownerId !== scope.accountId) {
    return saveSharedWorkspace(store, details);
  }
  await runTransaction(store, async (transaction) => {
    await saveSharedWorkspace(transaction, details);
    await claimWorkspace(transaction);
    if ((await listStages(transaction)).length === 0) {
      await createRecords(transaction, 'stage', initialStages);
    }
  });
  scope.preferences.setState({ [stagesKey]: undefined });
}

function getInitialStagesKey(workspaceId: string): string {
  return `${workspaceId}/initialStages`;
}

/** Stores the account's workspaces. Wipes and returns the local ones whose membership has ended. */
export async function refreshAccountWorkspaces(scope: AccountScope): Promise<Workspace[]> {
  const remoteWorkspaces = await fetchWorkspaces(scope.apiClient);
  const localWorkspaces = await listVisibleWorkspaces(scope.database, scope.accountId);
  for (const details of remoteWorkspaces) {
    // A solo workspace that the server knows is an interrupted upload, with no record queued yet.
    if (!localWorkspaces.some(({ id, isSolo }) => isSolo && id === details.id)) {
      await saveAccountWorkspace(scope, details);
    }
  }
  const wipedWorkspaces: Workspace[] = [];
  for (const workspace of differenceBy(localWorkspaces, remoteWorkspaces, ({ id }) => id)) {
    if (!workspace.isSolo && (await hasMembershipEnded(scope, workspace.id))) {
      await wipeWorkspace(createAccountStore(scope, workspace.id), scope.preferences);
      wipedWorkspaces.push(workspace);
    }
  }
  return wipedWorkspaces;
}

/** A server that was restored from a backup omits a workspace too, which must wipe nothing. */
function hasMembershipEnded({ apiClient }: AccountScope, workspaceId: string): Promise<boolean> {
  return fetchWorkspace(apiClient, workspaceId).then(
    () => false,
    (error: unknown) => hasErrorCode(error, 'membership_ended'),
  );
}

/** Repeating a failed call with the same `id` creates no second workspace. */
export async function createSharedWorkspace(
  scope: AccountScope,
  { stages, ...workspace }: NewWorkspace & { id: string },
): Promise<void> {
  // If the response is lost, a refresh finds the workspace and still needs its stages.
  scope.preferences.setState({ [getInitialStagesKey(workspace.id)]: stages });
  await saveAccountWorkspace(scope, await createWorkspace(scope.apiClient, workspace));
}

export async function wipeAccountWorkspaces(scope: AccountScope): Promise<void> {
  const workspaces = await listVisibleWorkspaces(scope.database, scope.accountId);
  for (const { id } of workspaces.filter(({ isSolo }) => !isSolo)) {
    await wipeWorkspace(createAccountStore(scope, id), scope.preferences);
  }
}
