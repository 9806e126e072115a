import {
  endMembership,
  endNonOwnerMembership,
  isMember,
  requireMembership,
  requireOwnership,
  startMembership,
} from './memberships';
import type { RouteHandlers } from './routeTypes';
import { requireSession, throwHttpError } from './serverState';

export const WORKSPACE_ROUTES = {
  'GET /workspaces': (request) => {
    const { profile } = requireSession(request).user;
    const allDetails = request.state.workspaces.map(({ details }) => details);
    return allDetails.filter((details) => isMember(details, profile.id));
  },
  'POST /workspaces': (request) => {
    const { profile } = requireSession(request).user;
    const { state, body } = request;
    const existing = state.workspaces.find(({ details }) => details.id === body.id)?.details;
    if (existing) {
      return existing.ownerId === profile.id ? existing : throwHttpError(409, 'workspace_id_taken');
    }
    const createdAt = new Date().toISOString();
    const details = { ...body, ownerId: profile.id, createdAt, members: [], formerMembers: [] };
    startMembership(details, profile);
    state.workspaces.push({ details, invitesByCode: new Map(), changeLog: [] });
    return details;
  },
  'GET /workspaces/{workspaceId}': (request) => requireMembership(request).details,
  'PATCH /workspaces/{workspaceId}': (request) =>
    Object.assign(requireOwnership(request).details, request.body),
  'DELETE /workspaces/{workspaceId}': (request) => {
    const { details, invitesByCode } = requireOwnership(request);
    invitesByCode.clear();
    [...details.members].forEach(({ userId }) => endMembership(details, userId));
  },
  'POST /workspaces/{workspaceId}/transfer': (request) => {
    const { details } = requireOwnership(request);
    if (!isMember(details, request.body.userId)) {
      throwHttpError(404, 'member_not_found');
    }
    details.ownerId = request.body.userId;
    for (const member of details.members) {
      member.role = member.userId === details.ownerId ? 'owner' : 'member';
    }
    return details;
  },
  'POST /workspaces/{workspaceId}/leave': (request) => {
    const { profile } = requireSession(request).user;
    endNonOwnerMembership(requireMembership(request).details, profile.id);
  },
  'DELETE /workspaces/{workspaceId}/members/{userId}': (request) => {
    endNonOwnerMembership(requireOwnership(request).details, request.pathParameters.userId);
  },
} satisfies Partial<RouteHandlers>;
