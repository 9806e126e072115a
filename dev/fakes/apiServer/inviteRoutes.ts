import { randomUUID } from 'node:crypto';
import { addWeeks } from 'date-fns';
import type { Invite } from '@/services/api/invites';
import { isMember, requireOwnership, startMembership } from './memberships';
import type { RouteHandlers } from './routeTypes';
import { sendCodeMail, requireSession, type StoredWorkspace, throwHttpError } from './serverState';

export const INVITE_ROUTES = {
  'GET /workspaces/{workspaceId}/invites': (request) => [
    ...requireOwnership(request).invitesByCode.values(),
  ],
  'POST /workspaces/{workspaceId}/invites': (request) => {
    const { details, invitesByCode } = requireOwnership(request);
    const { email } = request.body;
    if (details.members.some((member) => member.email === email)) {
      throwHttpError(409, 'already_member');
    }
    const now = new Date();
    const invite: Invite = {
      id: randomUUID(),
      email,
      mailStatus: 'sent',
      createdAt: now.toISOString(),
      expiresAt: addWeeks(now, 1).toISOString(),
    };
    invitesByCode.set(sendCodeMail(request.state, email), invite);
    return invite;
  },
  'POST /workspaces/{workspaceId}/invites/{inviteId}/resend': (request) => {
    const workspace = requireOwnership(request);
    const invite = removeInvite(workspace, request.pathParameters.inviteId);
    workspace.invitesByCode.set(sendCodeMail(request.state, invite.email), invite);
    return invite;
  },
  'DELETE /workspaces/{workspaceId}/invites/{inviteId}': (request) => {
    removeInvite(requireOwnership(request), request.pathParameters.inviteId);
  },
  'POST /invites/accept': (request) => {
    const { profile } = requireSession(request).user;
    const { code } = request.body;
    const { details, invitesByCode } =
      request.state.workspaces.find((workspace) => workspace.invitesByCode.has(code)) ??
      throwHttpError(400, 'invalid_invite_code');
    if (isMember(details, profile.id)) {
      throwHttpError(409, 'already_member');
    }
    invitesByCode.delete(code);
    startMembership(details, profile);
    return details;
  },
} satisfies Partial<RouteHandlers>;

function removeInvite({ invitesByCode }: StoredWorkspace, inviteId: string): Invite {
  const [code, invite] =
    [...invitesByCode].find(([, { id }]) => id === inviteId) ??
    throwHttpError(404, 'invite_not_found');
  invitesByCode.delete(code);
  return invite;
}
