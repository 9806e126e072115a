import type { ApiClient, ApiSchemas } from './apiClient';

export async function updateProfile(
  client: ApiClient,
  body: ApiSchemas['ProfileUpdate'],
): Promise<ApiSchemas['UserProfile']> {
  return (await client.patch<ApiSchemas['UserProfile']>('/account', body)).data;
}

export async function changePassword(
  client: ApiClient,
  body: ApiSchemas['PasswordChange'],
): Promise<void> {
  await client.post('/account/password', body);
}

export async function deleteAccount(
  client: ApiClient,
  body: ApiSchemas['AccountDeletion'],
): Promise<void> {
  await client.post('/account/delete', body);
}
