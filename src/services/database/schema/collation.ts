import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Language } from '@/domain/languages';

/** One row: the language for which every stored sort key was built. */
export const collation = sqliteTable('collation', {
  language: text('language').$type<Language>().notNull(),
});
