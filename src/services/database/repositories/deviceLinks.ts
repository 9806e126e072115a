import { and, eq, getTableColumns } from 'drizzle-orm';
import { omit, sortBy } from 'es-toolkit';
import { isActiveRecord, isInWorkspace } from '../conditions';
import { replaceRows } from '../replaceRows';
import { contacts } from '../schema/contacts';
import { deviceLinks } from '../schema/deviceLinks';
import type { WorkspaceStore } from '../workspaceStore';
import type { DeviceLink } from '@/domain/deviceContacts/deviceLink';

/** Returns the links of `contactId`, or of all contacts, except those of deleted contacts. */
export function listDeviceLinks(store: WorkspaceStore, contactId?: string): Promise<DeviceLink[]> {
  const isOfContact = contactId === undefined ? undefined : eq(deviceLinks.contactId, contactId);
  return store.database.orm
    .select(omit(getTableColumns(deviceLinks), ['workspaceId']))
    .from(deviceLinks)
    .innerJoin(contacts, eq(contacts.id, deviceLinks.contactId))
    .where(and(isInWorkspace(store, deviceLinks), isActiveRecord(store, contacts), isOfContact));
}

/** A contact has several links when the address book lists the person more than once. */
export async function findWriteBackLink(
  store: WorkspaceStore,
  contactId: string,
): Promise<DeviceLink | null> {
  const links = await listDeviceLinks(store, contactId);
  return sortBy(links, ['linkedAt', 'deviceContactId'])[0] ?? null;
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
