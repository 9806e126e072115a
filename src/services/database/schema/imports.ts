import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ContactChange } from '@/domain/fileImport/contactChanges';
import type { ImportRecordType } from '@/domain/fileImport/importFields';
import type { RowIssue } from '@/domain/fileImport/importIssues';

export const importRuns = sqliteTable('import_runs', {
  id: text('id').primaryKey(),
  workspaceId: text('workspace_id').notNull(),
  fileName: text('file_name').notNull(),
  recordType: text('record_type').$type<ImportRecordType>().notNull(),
  startedAt: text('started_at').notNull(),
  recordCount: integer('record_count').notNull(),
  createdCount: integer('created_count').notNull(),
  updatedCount: integer('updated_count').notNull(),
  unchangedCount: integer('unchanged_count').notNull(),
  skippedCount: integer('skipped_count').notNull(),
  isUndone: integer('is_undone', { mode: 'boolean' }).notNull(),
  issues: text('issues', { mode: 'json' }).$type<RowIssue[]>().notNull(),
});

/** The undo log of the file imports on this device. */
export const importChanges = sqliteTable('import_changes', {
  sequence: integer('sequence').primaryKey(),
  workspaceId: text('workspace_id').notNull(),
  runId: text('run_id').notNull(),
  entity: text('entity').$type<ImportRecordType | 'tag'>().notNull(),
  entityId: text('entity_id').notNull(),
  /** Null when the import created the record. */
  contactChange: text('contact_change', { mode: 'json' }).$type<ContactChange>(),
});
