import { and } from 'drizzle-orm';
import type { Contact, ContactDetails, ContactFields } from '@/domain/contacts/contact';
import { buildInitialPosition, getPositionChanges } from '@/domain/contacts/position';
import { isActiveRecord, isOneOf } from '../conditions';
import { getRecordsById } from '../recordReads';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { activities } from '../schema/activities';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';

export type NewContact = ContactDetails & Partial<ContactFields>;

export interface DependentRecordCounts {
  dealCount: number;
  activityCount: number;
}

export function buildContactFields(store: WorkspaceStore, contact: NewContact): ContactFields {
  return {
    tagIds: [],
    ownerId: store.userId,
    visitIntervalWeeks: null,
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

export function assignContacts(
  store: WorkspaceStore,
  { ids, ownerId }: { ids: string[]; ownerId: string },
): Promise<void> {
  return updateRecords(store, 'contact', ids, { ownerId });
}

/** Returns the tags that every one of the contacts has. */
export async function listSharedTagIds(store: WorkspaceStore, ids: string[]): Promise<string[]> {
  const [first, ...others] = (await getRecordsById(store, 'contact', ids)).values();
  return (
    first?.tagIds.filter((tagId) => others.every(({ tagIds }) => tagIds.includes(tagId))) ?? []
  );
}

export async function countDependentRecords(
  store: WorkspaceStore,
  contactIds: string[],
): Promise<DependentRecordCounts> {
  const countRows = (table: typeof deals | typeof activities): Promise<number> =>
    store.database.orm.$count(
      table,
      and(isActiveRecord(store, table), isOneOf(table.contactId, contactIds)),
    );
  return { dealCount: await countRows(deals), activityCount: await countRows(activities) };
}
