import type { EntityName } from '@/domain/entities';
import type { ApiSchemas } from '@/services/api/apiClient';

export interface StoredUser {
  profile: ApiSchemas['UserProfile'];
  password: string;
  resetCode: string | null;
}

export interface StoredSession {
  user: StoredUser;
  accessTokens: string[];
  refreshToken: string;
}

export interface StoredWorkspace {
  details: ApiSchemas['WorkspaceDetails'];
  invitesByCode: Map<string, ApiSchemas['WorkspaceInvite']>;
  /** Every version of every record, oldest first. A cursor is an index into it. */
  changeLog: { entity: EntityName; record: { id: string } }[];
}

export interface ServerState {
  users: StoredUser[];
  sessions: StoredSession[];
  workspaces: StoredWorkspace[];
  sentMail: { recipient: string; code: string }[];
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function throwHttpError(status: number, code: string): never {
  throw new HttpError(status, code);
}

export function requireSession(request: {
  state: ServerState;
  accessToken: string;
}): StoredSession {
  return (
    request.state.sessions.find(({ accessTokens }) => accessTokens.includes(request.accessToken)) ??
    throwHttpError(401, 'unauthorized')
  );
}

export function sendCodeMail(state: ServerState, recipient: string): string {
  const code = String(state.sentMail.length + 1).padStart(8, '0');
  state.sentMail.push({ recipient, code });
  return code;
}
