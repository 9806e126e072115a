import { and, eq } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { activities } from '../schema/activities';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import type { Contact, ContactDetails, ContactFields } from '@/domain/contacts/contact';
import { buildInitialPosition, getPositionChanges } from '@/domain/contacts/position';

export type NewContact = ContactDetails & Partial<ContactFields>;

export interface DependentRecordCounts {
  dealCount: number;
  activityCount: number;
}

export function buildContactFields(store: WorkspaceStore, contact: NewContact): ContactFields {
  return {
    tagIds: [],
    ownerId: store.userId,
    ...buildInitialPosition(contact.address),
    ...contact,
  };
}

export function createContact(store: WorkspaceStore, contact: NewContact): Promise<Contact> {
  return createRecord(store, 'contact', buildContactFields(store, contact));
}

/** A changed address is geocoded again, unless the pin was set manually. */
export function updateContact(
  store: WorkspaceStore,
  { id, changes }: { id: string; changes: Partial<ContactFields> },
): Promise<void> {
  return updateRecords(store, 'contact', [id], (contact) =>
    changes.address === undefined
      ? changes
      : { ...getPositionChanges(contact, changes.address), ...changes },
  );
}

/**
 * Marks only the contacts. Queries hide deals, activities and stops through their contact, so
 * those return with it, even the ones that a teammate added offline.
 */
export function deleteContacts(store: WorkspaceStore, ids: string[]): Promise<void> {
  return deleteRecords(store, 'contact', ids);
}

export function restoreContacts(store: WorkspaceStore, ids: string[]): Promise<void> {
  return restoreRecords(store, 'contact', ids);
}

export async function countDependentRecords(
  store: WorkspaceStore,
  contactId: string,
): Promise<DependentRecordCounts> {
  const countRows = (table: typeof deals | typeof activities): Promise<number> =>
    store.database.orm.$count(
      table,
      and(isActiveRecord(store, table), eq(table.contactId, contactId)),
    );
  return { dealCount: await countRows(deals), activityCount: await countRows(activities) };
}
