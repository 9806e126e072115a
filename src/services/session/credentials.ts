import { jwtDecode } from 'jwt-decode';
import type { Account } from '@/domain/accounts/account';
import type { ApiSchemas } from '../api/apiClient';
import type { SecureStorage } from '../device/secureStorage';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** The device time after which `accessToken` must be replaced. */
  refreshAtMs: number;
}

export interface Credentials {
  account: Account;
  /** Null after the server has refused the refresh token. */
  tokens: Tokens | null;
}

interface AccessTokenClaims {
  sub: string;
  iat: number;
  exp: number;
}

const STORAGE_KEY = 'credentials';
const REFRESH_MARGIN_MS = 30_000;

/** Adds the token's lifetime to `receivedAtMs`, because the device clock may differ from `exp`'s. */
export function buildTokens(
  { accessToken, refreshToken }: ApiSchemas['AuthSession'],
  receivedAtMs: number,
): Tokens {
  const { iat, exp } = jwtDecode<AccessTokenClaims>(accessToken);
  const refreshAtMs = receivedAtMs + (exp - iat) * 1000 - REFRESH_MARGIN_MS;
  return { accessToken, refreshToken, refreshAtMs };
}

export function getTokenAccountId(accessToken: string): string {
  return jwtDecode<AccessTokenClaims>(accessToken).sub;
}

export async function readCredentials(storage: SecureStorage): Promise<Credentials | null> {
  // An entry that the keystore cannot decrypt must lead to sign-in, not to a failed startup.
  const json = await storage.getItem(STORAGE_KEY).catch(() => null);
  return json ? JSON.parse(json) : null;
}

export function writeCredentials(
  storage: SecureStorage,
  credentials: Credentials | null,
): Promise<void> {
  return credentials
    ? storage.setItem(STORAGE_KEY, JSON.stringify(credentials))
    : storage.deleteItem(STORAGE_KEY);
}
