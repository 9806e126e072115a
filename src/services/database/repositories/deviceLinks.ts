import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit, sortBy } from 'es-toolkit';
import { type DeviceLink, listPendingFields } from '@/domain/deviceContacts/deviceLink';
import { isActiveRecord, isInWorkspace } from '../conditions';
import { findRecord } from '../recordReads';
import { replaceRows } from '../replaceRows';
import { contacts } from '../schema/contacts';
import { deviceLinks } from '../schema/deviceLinks';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { countGeocodeProgress, type GeocodeProgress } from './geocodeProgress';

/** Returns the links of `contactId`, or of all contacts, except those of deleted contacts. */
export function listDeviceLinks(store: WorkspaceStore, contactId?: string): Promise<DeviceLink[]> {
  const isOfContact = contactId === undefined ? undefined : eq(deviceLinks.contactId, contactId);
  return store.database.orm
    .select(omit(getTableColumns(deviceLinks), ['workspaceId']))
    .from(deviceLinks)
    .innerJoin(contacts, eq(contacts.id, deviceLinks.contactId))
    .where(and(isInWorkspace(store, deviceLinks), isActiveRecord(store, contacts), isOfContact));
}

export async function getLinksByDeviceContactId(
  store: WorkspaceStore,
): Promise<Map<string, DeviceLink>> {
  const links = await listDeviceLinks(store);
  return new Map(links.map((link) => [link.deviceContactId, link]));
}

/** A contact has several links when the address book lists the person more than once. */
export async function findWriteBackLink(
  store: WorkspaceStore,
  contactId: string,
): Promise<DeviceLink | null> {
  const links = await listDeviceLinks(store, contactId);
  return sortBy(links, ['linkedAt', 'deviceContactId'])[0] ?? null;
}

export async function isWriteBackPending(
  store: WorkspaceStore,
  contactId: string,
): Promise<boolean> {
  const link = await findWriteBackLink(store, contactId);
  const contact = link && (await findRecord(store, 'contact', contactId));
  return Boolean(contact && listPendingFields(contact, link.snapshot).length > 0);
}

export function getLinkedGeocodeProgress(store: WorkspaceStore): Promise<GeocodeProgress> {
  const contactIds = store.database.orm
    .select({ id: deviceLinks.contactId })
    .from(deviceLinks)
    .where(isInWorkspace(store, deviceLinks));
  return countGeocodeProgress(store, contactIds);
}

/** Deletes all links of `contactId` and returns them. */
export function unlinkContact(store: WorkspaceStore, contactId: string): Promise<DeviceLink[]> {
  return runTransaction(store, async (transaction) => {
    const links = await listDeviceLinks(transaction, contactId);
    for (const link of links) {
      await deleteDeviceLink(transaction, link.deviceContactId);
    }
    return links;
  });
}

export async function saveDeviceLinks(store: WorkspaceStore, links: DeviceLink[]): Promise<void> {
  const rows = links.map((link) => ({ ...link, workspaceId: store.workspaceId }));
  await replaceRows(store.database, deviceLinks, rows);
  store.database.publishChange('deviceLink');
}

export async function deleteDeviceLink(
  store: WorkspaceStore,
  deviceContactId: string,
): Promise<void> {
  await store.database.orm
    .delete(deviceLinks)
    .where(
      and(isInWorkspace(store, deviceLinks), eq(deviceLinks.deviceContactId, deviceContactId)),
    );
  store.database.publishChange('deviceLink');
}
