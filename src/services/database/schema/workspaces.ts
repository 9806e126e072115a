import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MemberRole } from '@/domain/workspaces/workspace';

export const workspaces = sqliteTable('workspaces', {
  id: text('id').notNull(),
  name: text('name').notNull(),
  ownerId: text('owner_id').notNull(),
  currency: text('currency').notNull(),
  createdAt: text('created_at').notNull(),
  isSolo: integer('is_solo', { mode: 'boolean' }).notNull(),
  /** Server time minus device time at the last sync. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
});

export const members = sqliteTable('members', {
  workspaceId: text('workspace_id').notNull(),
  userId: text('user_id').notNull(),
  email: text('email').notNull(),
  name: text('name').notNull(),
  role: text('role').$type<MemberRole>().notNull(),
  joinedAt: text('joined_at').notNull(),
});

/** Users who left or were removed. Their activities still show their name. */
export const formerMembers = sqliteTable('former_members', {
  workspaceId: text('workspace_id').notNull(),
  userId: text('user_id').notNull(),
  name: text('name').notNull(),
});

/** The accounts that may open this device's copy of a shared workspace. */
export const workspaceAccess = sqliteTable('workspace_access', {
  workspaceId: text('workspace_id').notNull(),
  userId: text('user_id').notNull(),
});
