import { randomUUID } from 'node:crypto';
import { remove } from 'es-toolkit';
import type { ApiSchemas } from '@/services/api/apiClient';
import type { RouteHandlers } from './routeTypes';
import {
  sendCodeMail,
  requireSession,
  type ServerState,
  type StoredSession,
  type StoredUser,
  throwHttpError,
} from './serverState';

export const ACCESS_TOKEN_TTL_SECONDS = 900;

export const AUTH_ROUTES = {
  'POST /auth/register': ({ state, body: { email, password, name, language = 'en' } }) => {
    if (findUser(state, email)) {
      throwHttpError(409, 'email_taken');
    }
    const profile = { id: randomUUID(), email, name: name ?? email.replace(/@.*/, ''), language };
    const user = { profile, password, resetCode: null };
    state.users.push(user);
    return startSession(state, user);
  },
  'POST /auth/login': ({ state, body }) => {
    const user = findUser(state, body.email);
    return user?.password === body.password
      ? startSession(state, user)
      : throwHttpError(401, 'invalid_credentials');
  },
  'POST /auth/refresh': ({ state, body }) =>
    issueAccessToken(
      state.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken) ??
        throwHttpError(401, 'invalid_refresh_token'),
    ),
  'POST /auth/logout': ({ state, body }) => {
    remove(state.sessions, ({ refreshToken }) => refreshToken === body.refreshToken);
  },
  'POST /auth/password-reset': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (user) {
      user.resetCode = sendCodeMail(state, body.email);
    }
  },
  'POST /auth/password-reset/confirm': ({ state, body }) => {
    const user = findUser(state, body.email);
    if (user?.resetCode !== body.code) {
      throwHttpError(400, 'invalid_reset_code');
    }
    Object.assign(user, { password: body.newPassword, resetCode: null });
    remove(state.sessions, (session) => session.user === user);
    return startSession(state, user);
  },
  'GET /account': (request) => requireSession(request).user.profile,
  'PATCH /account': (request) => Object.assign(requireSession(request).user.profile, request.body),
  'POST /account/password': (request) => {
    const session = requireSession(request);
    requirePassword(session.user, request.body.currentPassword);
    session.user.password = request.body.newPassword;
    remove(request.state.sessions, (other) => other.user === session.user && other !== session);
  },
  'POST /account/delete': (request) => {
    const { user } = requireSession(request);
    const { users, sessions, workspaces } = request.state;
    requirePassword(user, request.body.password);
    const ownsTeam = workspaces.some(
      ({ details }) => details.ownerId === user.profile.id && details.members.length > 1,
    );
    if (ownsTeam) {
      throwHttpError(409, 'ownership_transfer_required');
    }
    remove(users, (candidate) => candidate === user);
    remove(sessions, (session) => session.user === user);
  },
} satisfies Partial<RouteHandlers>;

function findUser(state: ServerState, email: string): StoredUser | undefined {
  return state.users.find(({ profile }) => profile.email === email);
}

function requirePassword(user: StoredUser, password: string): void {
  if (user.password !== password) {
    throwHttpError(403, 'wrong_password');
  }
}

function startSession(state: ServerState, user: StoredUser): ApiSchemas['AuthSession'] {
  const session = { user, accessTokens: [], refreshToken: randomUUID() };
  state.sessions.push(session);
  return issueAccessToken(session);
}

/** The token has the claims of a JWT, but no signature: it is valid while the session lists it. */
function issueAccessToken(session: StoredSession): ApiSchemas['AuthSession'] {
  const { profile } = session.user;
  const iat = Math.floor(Date.now() / 1000);
  const claims = { sub: profile.id, jti: randomUUID(), iat, exp: iat + ACCESS_TOKEN_TTL_SECONDS };
  const accessToken = `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
  session.accessTokens.push(accessToken);
  return { accessToken, refreshToken: session.refreshToken, user: profile };
}
