import { and, desc, eq, isNull } from 'drizzle-orm';
import { type Address, isSameLocation } from '@/domain/contacts/address';
import type { Contact } from '@/domain/contacts/contact';
import {
  buildGeocodedPosition,
  buildInitialPosition,
  buildManualPosition,
  type GeocodeMatch,
} from '@/domain/contacts/position';
import type { Coordinates } from '@/domain/geo/coordinates';
import { isActiveRecord } from '../conditions';
import type { Page } from '../paging';
import { updateRecords } from '../recordWrites';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';

export interface PendingAddress {
  contactId: string;
  address: Address;
}

export interface GeocodeResult extends PendingAddress {
  match: GeocodeMatch | null;
}

export function listContactsWithoutCoordinates(
  store: WorkspaceStore,
  page: Page,
): Promise<Contact[]> {
  return store.database.orm
    .select()
    .from(contacts)
    .where(and(isActiveRecord(store, contacts), isNull(contacts.lat)))
    .orderBy(contacts.nameSortKey, contacts.id)
    .limit(page.limit)
    .offset(page.offset);
}

/** The latest edit comes first, so a contact that was just saved does not wait for an import. */
export async function listPendingAddresses(
  store: WorkspaceStore,
  limit: number,
): Promise<PendingAddress[]> {
  const rows = await store.database.orm
    .select({ contactId: contacts.id, address: contacts.address })
    .from(contacts)
    .where(
      and(
        isActiveRecord(store, contacts),
        isNull(contacts.lat),
        eq(contacts.geocodeStatus, 'pending'),
      ),
    )
    .orderBy(desc(contacts.updatedAt))
    .limit(limit);
  return rows.filter((row): row is PendingAddress => row.address !== null);
}

/** Discards a result whose contact has since been given another address or a manual pin. */
export function applyGeocodeResults(
  store: WorkspaceStore,
  results: GeocodeResult[],
): Promise<void> {
  const resultsById = new Map(results.map((result) => [result.contactId, result]));
  return updateRecords(store, 'contact', [...resultsById.keys()], (contact) => {
    const result = resultsById.get(contact.id);
    const isCurrent =
      result &&
      contact.geocodeStatus === 'pending' &&
      isSameLocation(contact.address, result.address);
    return isCurrent ? buildGeocodedPosition(result.address, result.match) : {};
  });
}

/** Discards the contact's position, a manual one too, and queues its address. */
export function requestGeocode(store: WorkspaceStore, id: string): Promise<void> {
  return updateRecords(store, 'contact', [id], (contact) => buildInitialPosition(contact.address));
}

export function setManualPosition(
  store: WorkspaceStore,
  { id, coordinates }: { id: string; coordinates: Coordinates },
): Promise<void> {
  return updateRecords(store, 'contact', [id], (contact) =>
    buildManualPosition(contact.address, coordinates),
  );
}
