import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntityName, EntityRecord } from '@/domain/entities';
import type { SyncOp, SyncPayload } from '@/domain/sync/syncOp';

const opColumns = {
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
};

export const syncOps = sqliteTable('sync_ops', opColumns);

export const syncRejections = sqliteTable('sync_rejections', {
  ...opColumns,
  code: text('code').notNull(),
  record: text('record', { mode: 'json' }).$type<EntityRecord<EntityName>>(),
  isMissingOnServer: integer('is_missing_on_server', { mode: 'boolean' }).notNull(),
});
