import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './recordColumns';

export const photos = sqliteTable('photos', {
  ...recordColumns,
  activityId: text('activity_id').notNull(),
  isUploaded: integer('is_uploaded', { mode: 'boolean' }).notNull(),
});

/** One row per JPEG on this device. It does not sync. */
export const photoFiles = sqliteTable('photo_files', {
  workspaceId: text('workspace_id').notNull(),
  photoId: text('photo_id').notNull(),
  fileName: text('file_name').notNull(),
  errorCode: text('error_code'),
});
