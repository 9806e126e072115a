import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ContactDetails } from '@/domain/contacts/contact';
import type { LinkedField } from '@/domain/deviceContacts/deviceLink';

export const deviceLinks = sqliteTable('device_links', {
  workspaceId: text('workspace_id').notNull(),
  deviceContactId: text('device_contact_id').notNull(),
  contactId: text('contact_id').notNull(),
  appMasterFields: text('app_master_fields', { mode: 'json' }).$type<LinkedField[]>().notNull(),
  snapshot: text('snapshot', { mode: 'json' }).$type<ContactDetails>().notNull(),
  linkedAt: integer('linked_at').notNull(),
});
