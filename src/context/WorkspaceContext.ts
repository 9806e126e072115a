import type { Workspace } from '@/domain/workspaces/workspace';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { createRequiredContext } from './createRequiredContext';

export const [WorkspaceContext, useWorkspace] =
  createRequiredContext<Workspace>('WorkspaceContext');

export const [WorkspaceStoreContext, useWorkspaceStore] =
  createRequiredContext<WorkspaceStore>('WorkspaceStoreContext');
