import type { ApiClient, ApiSchemas } from './apiClient';
import type { WorkspaceDetails } from './workspaces';

export type Invite = ApiSchemas['WorkspaceInvite'];

export async function fetchInvites(client: ApiClient, workspaceId: string): Promise<Invite[]> {
  return (await client.get<Invite[]>(`/workspaces/${workspaceId}/invites`)).data;
}

export async function createInvite(
  client: ApiClient,
  workspaceId: string,
  body: ApiSchemas['InviteCreate'],
): Promise<Invite> {
  return (await client.post<Invite>(`/workspaces/${workspaceId}/invites`, body)).data;
}

export async function resendInvite(
  client: ApiClient,
  workspaceId: string,
  inviteId: string,
): Promise<Invite> {
  return (await client.post<Invite>(`/workspaces/${workspaceId}/invites/${inviteId}/resend`)).data;
}

export async function revokeInvite(
  client: ApiClient,
  workspaceId: string,
  inviteId: string,
): Promise<void> {
  await client.delete(`/workspaces/${workspaceId}/invites/${inviteId}`);
}

export async function acceptInvite(
  client: ApiClient,
  body: ApiSchemas['InviteAcceptance'],
): Promise<WorkspaceDetails> {
  return (await client.post<WorkspaceDetails>('/invites/accept', body)).data;
}
