import type { ApiClient, ApiSchemas } from './apiClient';
import { ApiError } from './apiError';

export type SyncRequest = ApiSchemas['SyncRequest'];
export type SyncResponse = ApiSchemas['SyncResponse'];

export async function postSync(
  client: ApiClient,
  body: SyncRequest,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  const { data, status } = await client.post<SyncResponse | null>('/sync', body, { signal });
  // A captive portal can also answer with JSON.
  if (data?.workspace?.id !== body.workspaceId) {
    throw new ApiError('invalid_response', `expected workspace ${body.workspaceId}`, status);
  }
  return data;
}

export function getNotificationUrl(client: ApiClient): string {
  return client.getUri({ url: '/sync/notifications' }).replace(/^http/, 'ws');
}
