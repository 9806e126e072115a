import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntityName } from '@/domain/entities';
import type { SyncOp, SyncPayload } from '@/domain/sync/syncOp';

export const syncOps = sqliteTable('sync_ops', {
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  id: text('id').notNull(),
  workspaceId: text('workspace_id').notNull(),
  userId: text('user_id').notNull(),
  entity: text('entity').$type<EntityName>().notNull(),
  entityId: text('entity_id').notNull(),
  op: text('op').$type<SyncOp['op']>().notNull(),
  payload: text('payload', { mode: 'json' }).$type<SyncPayload>().notNull(),
  createdAt: text('created_at').notNull(),
  attempts: integer('attempts').notNull(),
});
