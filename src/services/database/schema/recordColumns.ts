import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns of `RecordMetadata`. Keys and indexes are declared in the migrations. */
export const recordColumns = {
  workspaceId: text('workspace_id').notNull(),
  id: text('id').notNull(),
  createdAt: text('created_at').notNull(),
  updatedAt: text('updated_at').notNull(),
  updatedBy: text('updated_by').notNull(),
  deleted: integer('deleted', { mode: 'boolean' }).notNull(),
  deletedAt: text('deleted_at'),
};
