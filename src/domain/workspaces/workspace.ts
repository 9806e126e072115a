import type { Instant } from '../records';

export interface Workspace {
  id: string;
  name: string;
  ownerId: string;
  currency: string;
  createdAt: Instant;
  /** A solo workspace exists only on this device, and `ownerId` is its local user id. */
  isSolo: boolean;
}

export type WorkspaceFields = Pick<Workspace, 'name' | 'currency'>;

export interface WorkspaceSummary {
  workspace: Workspace;
  /** Who the user is in it: the account, or the local user of a solo workspace. */
  userId: string;
  memberCount: number;
}

export type MemberRole = 'owner' | 'member';

export interface Member {
  workspaceId: string;
  userId: string;
  email: string;
  name: string;
  role: MemberRole;
  joinedAt: Instant;
}

export type FormerMember = Pick<Member, 'userId' | 'name'>;
