import type { UseQueryResult } from '@tanstack/react-query';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Member } from '@/domain/workspaces/workspace';
import { getMemberNamesByUserId, listMembers } from '@/services/database/repositories/members';
import { useStoreQuery } from './useStoreQuery';

export function useMembers(): UseQueryResult<Member[]> {
  return useStoreQuery({ queryKey: ['members'], topics: ['member'], queryFn: listMembers });
}

/** Names a current or former member. Returns null in a solo workspace and for a deleted account. */
export function useMemberName(userId: string): string | null {
  const { data: namesByUserId } = useStoreQuery({
    queryKey: ['members', 'names'],
    topics: ['member'],
    queryFn: getMemberNamesByUserId,
  });
  return namesByUserId?.[userId] ?? null;
}

export function useIsWorkspaceOwner(): boolean {
  return useWorkspace().ownerId === useWorkspaceStore().userId;
}
