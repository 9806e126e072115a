import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './recordColumns';

export const tags = sqliteTable('tags', {
  ...recordColumns,
  name: text('name').notNull(),
  color: text('color').notNull(),
});
