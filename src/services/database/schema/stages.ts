import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './recordColumns';

export const stages = sqliteTable('stages', {
  ...recordColumns,
  name: text('name').notNull(),
  order: integer('sort_order').notNull(),
  defaultProbability: integer('default_probability').notNull(),
  color: text('color').notNull(),
});
