import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ActivityType } from '@/domain/activities/activity';
import { recordColumns } from './recordColumns';

export const activities = sqliteTable('activities', {
  ...recordColumns,
  contactId: text('contact_id').notNull(),
  dealId: text('deal_id'),
  type: text('type').$type<ActivityType>().notNull(),
  at: text('at').notNull(),
  note: text('note').notNull(),
  followUpDue: text('follow_up_due'),
  followUpDone: integer('follow_up_done', { mode: 'boolean' }).notNull(),
  authorId: text('author_id').notNull(),
});
