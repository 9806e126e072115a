import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { EntityName } from '@/domain/entities';

/** One row, with the id under which the server remembers this installation's ops. */
export const syncDevice = sqliteTable('sync_device', { id: text('id').notNull() });

export const syncStates = sqliteTable('sync_states', {
  workspaceId: text('workspace_id').notNull(),
  /** The account whose unsent changes the workspace's records contain. */
  userId: text('user_id'),
  cursor: text('cursor'),
  /** The entities and fields that the app could store when it pulled the records. */
  schemaSignature: text('schema_signature').notNull(),
  needsFullPull: integer('needs_full_pull', { mode: 'boolean' }).notNull(),
  hasStaleRecords: integer('has_stale_records', { mode: 'boolean' }).notNull(),
  /** True until this device has held all of the workspace's records once. */
  isFirstPull: integer('is_first_pull', { mode: 'boolean' }).notNull(),
  /** The number of ops that the upload of a solo workspace queued. Null once they are sent. */
  uploadOpCount: integer('upload_op_count'),
  lastSyncAt: text('last_sync_at'),
});

/** The records that the server has not returned since the cursor expired. */
export const syncStaleRecords = sqliteTable('sync_stale_records', {
  workspaceId: text('workspace_id').notNull(),
  entity: text('entity').$type<EntityName>().notNull(),
  id: text('id').notNull(),
});
