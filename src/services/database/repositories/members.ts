import { isInWorkspace } from '../conditions';
import { members } from '../schema/workspaces';
import type { WorkspaceStore } from '../workspaceStore';
import type { Member } from '@/domain/workspaces/workspace';

/** A solo workspace has no members. */
export function listMembers(store: WorkspaceStore): Promise<Member[]> {
  return store.database.orm
    .select()
    .from(members)
    .where(isInWorkspace(store, members))
    .orderBy(members.joinedAt);
}
