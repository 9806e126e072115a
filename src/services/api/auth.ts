import type { ApiClient, ApiSchemas } from './apiClient';

type AuthSession = ApiSchemas['AuthSession'];

export async function registerUser(
  client: ApiClient,
  body: ApiSchemas['RegisterRequest'],
): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/register', body)).data;
}

export async function logIn(
  client: ApiClient,
  body: ApiSchemas['LoginRequest'],
): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/login', body)).data;
}

export async function refreshTokens(
  client: ApiClient,
  body: ApiSchemas['RefreshTokenRequest'],
): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/refresh', body)).data;
}

export async function logOut(
  client: ApiClient,
  body: ApiSchemas['RefreshTokenRequest'],
): Promise<void> {
  await client.post('/auth/logout', body);
}

export async function requestPasswordReset(
  client: ApiClient,
  body: ApiSchemas['PasswordResetRequest'],
): Promise<void> {
  await client.post('/auth/password-reset', body);
}

export async function confirmPasswordReset(
  client: ApiClient,
  body: ApiSchemas['PasswordResetConfirmation'],
): Promise<AuthSession> {
  return (await client.post<AuthSession>('/auth/password-reset/confirm', body)).data;
}
