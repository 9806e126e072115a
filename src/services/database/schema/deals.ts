import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DealStatus } from '@/domain/deals/deal';
import { fromCents, toCents } from '@/domain/money/cents';
import { recordColumns } from './recordColumns';

/** A decimal amount in TypeScript and integer cents in SQL. */
const money = customType<{ data: number; driverData: number }>({
  dataType: () => 'integer',
  toDriver: toCents,
  fromDriver: fromCents,
});

export const deals = sqliteTable('deals', {
  ...recordColumns,
  contactId: text('contact_id').notNull(),
  title: text('title').notNull(),
  value: money('value_cents').notNull(),
  currency: text('currency').notNull(),
  stageId: text('stage_id').notNull(),
  probability: integer('probability').notNull(),
  probabilityEdited: integer('probability_edited', { mode: 'boolean' }).notNull(),
  expectedClose: text('expected_close'),
  status: text('status').$type<DealStatus>().notNull(),
  closedAt: text('closed_at'),
  lostReason: text('lost_reason'),
  tagIds: text('tag_ids', { mode: 'json' }).$type<string[]>().notNull(),
  ownerId: text('owner_id').notNull(),
  searchText: text('search_text').notNull(),
});
