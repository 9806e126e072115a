import { remove } from 'es-toolkit';
import type { ApiSchemas } from '@/services/api/apiClient';
import type { WorkspaceDetails } from '@/services/api/workspaces';
import type { RouteRequest } from './routeTypes';
import { requireSession, type StoredWorkspace, throwHttpError } from './serverState';

type WorkspaceRequest = RouteRequest<unknown, { workspaceId: string }>;

export function isMember(details: WorkspaceDetails, userId: string): boolean {
  return details.members.some((member) => member.userId === userId);
}

export function requireMembership(request: WorkspaceRequest): StoredWorkspace {
  const userId = requireSession(request).user.profile.id;
  const { workspaceId } = request.pathParameters;
  const workspace = request.state.workspaces.find(({ details }) => details.id === workspaceId);
  if (workspace && isMember(workspace.details, userId)) {
    return workspace;
  }
  const wasMember = workspace?.details.formerMembers.some((member) => member.userId === userId);
  throwHttpError(403, wasMember ? 'membership_ended' : 'not_a_member');
}

export function requireOwnership(request: WorkspaceRequest): StoredWorkspace {
  const workspace = requireMembership(request);
  return workspace.details.ownerId === requireSession(request).user.profile.id
    ? workspace
    : throwHttpError(403, 'owner_required');
}

export function startMembership(details: WorkspaceDetails, user: ApiSchemas['UserProfile']): void {
  details.members.push({
    workspaceId: details.id,
    userId: user.id,
    email: user.email,
    name: user.name,
    role: user.id === details.ownerId ? 'owner' : 'member',
    joinedAt: new Date().toISOString(),
  });
}

export function endMembership(details: WorkspaceDetails, userId: string): void {
  const member =
    remove(details.members, (candidate) => candidate.userId === userId)[0] ??
    throwHttpError(404, 'member_not_found');
  details.formerMembers.push({ userId, name: member.name });
}

export function endNonOwnerMembership(details: WorkspaceDetails, userId: string): void {
  if (userId === details.ownerId) {
    throwHttpError(409, 'ownership_transfer_required');
  }
  endMembership(details, userId);
}
