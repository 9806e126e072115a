import type { FormerMember, Member } from '@/domain/workspaces/workspace';
import { isInWorkspace } from '../conditions';
import { prepareQuery, STORE_PLACEHOLDERS } from '../preparedQuery';
import { formerMembers, members } from '../schema/workspaces';
import type { WorkspaceStore } from '../workspaceStore';

const getMembersQuery = prepareQuery((orm) =>
  orm
    .select()
    .from(members)
    .where(isInWorkspace(STORE_PLACEHOLDERS, members))
    .orderBy(members.joinedAt),
);
const getFormerMembersQuery = prepareQuery((orm) =>
  orm
    .select({ userId: formerMembers.userId, name: formerMembers.name })
    .from(formerMembers)
    .where(isInWorkspace(STORE_PLACEHOLDERS, formerMembers)),
);

/** A solo workspace has no members. */
export function listMembers(store: WorkspaceStore): Promise<Member[]> {
  return getMembersQuery(store.database).all(store);
}

export function listFormerMembers(store: WorkspaceStore): Promise<FormerMember[]> {
  return getFormerMembersQuery(store.database).all(store);
}

/** Includes former members, whose activities stay in the timelines. */
export async function getMemberNamesByUserId(
  store: WorkspaceStore,
): Promise<Record<string, string>> {
  const formerRows = await listFormerMembers(store);
  const currentRows = await listMembers(store);
  return Object.fromEntries([
    ...formerRows.map(({ userId, name }) => [userId, name]),
    ...currentRows.map(({ userId, name, email }) => [userId, name || email]),
  ]);
}
