import type { Member } from '@/domain/workspaces/workspace';
import { isInWorkspace } from '../conditions';
import { formerMembers, members } from '../schema/workspaces';
import type { WorkspaceStore } from '../workspaceStore';

/** A solo workspace has no members. */
export function listMembers(store: WorkspaceStore): Promise<Member[]> {
  return store.database.orm
    .select()
    .from(members)
    .where(isInWorkspace(store, members))
    .orderBy(members.joinedAt);
}

/** Includes former members, whose activities stay in the timelines. */
export async function getMemberNamesByUserId(
  store: WorkspaceStore,
): Promise<Record<string, string>> {
  const { orm } = store.database;
  const formerRows = await orm
    .select()
    .from(formerMembers)
    .where(isInWorkspace(store, formerMembers));
  const currentRows = await listMembers(store);
  return Object.fromEntries([
    ...formerRows.map(({ userId, name }) => [userId, name]),
    ...currentRows.map(({ userId, name, email }) => [userId, name || email]),
  ]);
}
