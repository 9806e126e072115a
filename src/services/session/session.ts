import { Mutex } from 'async-mutex';
import { HttpStatusCode } from 'axios';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Account } from '@/domain/accounts/account';
import type { ApiClient, ApiSchemas } from '../api/apiClient';
import { ApiError, hasErrorCode } from '../api/apiError';
import { logOut, refreshTokens } from '../api/auth';
import type { SecureStorage } from '../device/secureStorage';
import { addAuthInterceptors, type GetAccessToken } from './authInterceptors';
import {
  buildTokens,
  type Credentials,
  getTokenAccountId,
  readCredentials,
  type Tokens,
  writeCredentials,
} from './credentials';

export interface SessionState {
  account: Account | null;
  /** True when the server has refused the refresh token. The account's local data stays usable. */
  isExpired: boolean;
}

export interface Session {
  state: StoreApi<SessionState>;
  /** Rejects with code `session_expired` while the user is signed out or has to sign in again. */
  getAccessToken: GetAccessToken;
  startSession: (auth: ApiSchemas['AuthSession']) => Promise<void>;
  updateAccount: (account: Account) => Promise<void>;
  endSession: () => Promise<void>;
}

/** Restores the stored session without a request, and authenticates `client` with it. */
export async function loadSession(
  client: ApiClient,
  storage: SecureStorage,
  getDeviceTime: () => number = () => Date.now(),
): Promise<Session> {
  let credentials = await readCredentials(storage);
  let pendingRefresh: Promise<void> | null = null;
  const state = createStore(() => toSessionState(credentials));
  const storageMutex = new Mutex();

  async function setCredentials(nextCredentials: Credentials | null): Promise<void> {
    credentials = nextCredentials;
    const nextState = toSessionState(nextCredentials);
    if (!isEqual(nextState, state.getState())) {
      state.setState(nextState);
    }
    await storageMutex.runExclusive(() => writeCredentials(storage, nextCredentials));
  }

  const startSession: Session['startSession'] = (auth) =>
    setCredentials({ account: auth.user, tokens: buildTokens(auth, getDeviceTime()) });

  async function replaceTokens(tokens: Tokens): Promise<void> {
    const auth = await requestNewTokens(client, tokens);
    // The user may have signed out, or in as someone else, during the request.
    if (credentials?.tokens === tokens) {
      await (auth ? startSession(auth) : setCredentials({ ...credentials, tokens: null }));
    }
  }

  const getAccessToken: GetAccessToken = async (rejectedToken) => {
    const accountId = rejectedToken ? getTokenAccountId(rejectedToken) : credentials?.account.id;
    const tokens = requireTokens(credentials, accountId);
    if (tokens.accessToken === rejectedToken || getDeviceTime() >= tokens.refreshAtMs) {
      pendingRefresh ??= replaceTokens(tokens).finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return requireTokens(credentials, accountId).accessToken;
  };

  addAuthInterceptors(client, getAccessToken);
  return {
    state,
    getAccessToken,
    startSession,
    async updateAccount(account) {
      if (credentials?.account.id === account.id) {
        await setCredentials({ ...credentials, account });
      }
    },
    async endSession() {
      const refreshToken = credentials?.tokens?.refreshToken;
      await setCredentials(null);
      if (refreshToken) {
        // Signing out must work offline. An unrevoked token is stored nowhere and expires.
        logOut(client, { refreshToken }).catch(() => undefined);
      }
    },
  };
}

export function requireAccount(session: Session): Account {
  const { account } = session.state.getState();
  if (!account) {
    throw createExpiryError('no account is signed in');
  }
  return account;
}

function createExpiryError(message: string): ApiError {
  return new ApiError('session_expired', message, HttpStatusCode.Unauthorized);
}

function toSessionState(credentials: Credentials | null): SessionState {
  return { account: credentials?.account ?? null, isExpired: credentials?.tokens === null };
}

function requireTokens(credentials: Credentials | null, accountId: string | undefined): Tokens {
  if (!credentials?.tokens || credentials.account.id !== accountId) {
    throw createExpiryError(`account ${accountId} has no valid refresh token`);
  }
  return credentials.tokens;
}

/** Returns null only when the server refuses the refresh token. */
async function requestNewTokens(
  client: ApiClient,
  { refreshToken }: Tokens,
): Promise<ApiSchemas['AuthSession'] | null> {
  try {
    return await refreshTokens(client, { refreshToken });
  } catch (error) {
    if (hasErrorCode(error, 'invalid_refresh_token')) {
      return null;
    }
    throw error;
  }
}
