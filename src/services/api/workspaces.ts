import type { ApiClient, ApiSchemas } from './apiClient';

export type WorkspaceDetails = ApiSchemas['WorkspaceDetails'];

export interface MemberRemoval {
  userId: string;
  /** The member who receives the records of `userId`. */
  reassignTo: string;
}

export async function fetchWorkspaces(client: ApiClient): Promise<WorkspaceDetails[]> {
  return (await client.get<WorkspaceDetails[]>('/workspaces')).data;
}

export async function fetchWorkspace(client: ApiClient, id: string): Promise<WorkspaceDetails> {
  return (await client.get<WorkspaceDetails>(`/workspaces/${id}`)).data;
}

/** Safe to repeat with the same `id`. */
export async function createWorkspace(
  client: ApiClient,
  body: ApiSchemas['WorkspaceCreate'],
): Promise<WorkspaceDetails> {
  return (await client.post<WorkspaceDetails>('/workspaces', body)).data;
}

export async function updateWorkspace(
  client: ApiClient,
  id: string,
  body: ApiSchemas['WorkspaceUpdate'],
): Promise<WorkspaceDetails> {
  return (await client.patch<WorkspaceDetails>(`/workspaces/${id}`, body)).data;
}

export async function transferOwnership(
  client: ApiClient,
  id: string,
  body: ApiSchemas['OwnershipTransfer'],
): Promise<WorkspaceDetails> {
  return (await client.post<WorkspaceDetails>(`/workspaces/${id}/transfer`, body)).data;
}

export async function removeMember(
  client: ApiClient,
  id: string,
  { userId, reassignTo }: MemberRemoval,
): Promise<void> {
  await client.delete(`/workspaces/${id}/members/${userId}`, { params: { reassignTo } });
}

export async function leaveWorkspace(client: ApiClient, id: string): Promise<void> {
  await client.post(`/workspaces/${id}/leave`);
}

export async function deleteWorkspace(client: ApiClient, id: string): Promise<void> {
  await client.delete(`/workspaces/${id}`);
}
