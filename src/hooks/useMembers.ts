import type { UseQueryResult } from '@tanstack/react-query';
import { useStoreQuery } from './useStoreQuery';
import { useWorkspace, useWorkspaceStore } from '@/context/WorkspaceContext';
import type { Member } from '@/domain/workspaces/workspace';
import { listMembers } from '@/services/database/repositories/members';
import { listFormerMembers } from '@/services/database/repositories/workspaces';

export function useMembers(): UseQueryResult<Member[]> {
  return useStoreQuery({ queryKey: ['members'], topics: ['member'], queryFn: listMembers });
}

/** Returns null in a solo workspace, where there is nobody to tell apart. */
export function useMemberName(userId: string): string | null {
  const member = useMembers().data?.find((candidate) => candidate.userId === userId);
  const formerMember = useStoreQuery({
    queryKey: ['formerMembers'],
    topics: ['member'],
    queryFn: listFormerMembers,
  }).data?.find((candidate) => candidate.userId === userId);
  return member ? member.name || member.email : (formerMember?.name ?? null);
}

export function useIsWorkspaceOwner(): boolean {
  return useWorkspace().ownerId === useWorkspaceStore().userId;
}
