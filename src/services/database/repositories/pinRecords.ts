import { and, isNotNull, sql } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { MOST_ADVANCED_STAGE_ID } from './contactList';
import { formatContactName } from '@/domain/contacts/names';
import type { PinRecord } from '@/domain/map/pins';

export async function listPinRecords(store: WorkspaceStore): Promise<PinRecord[]> {
  const rows = await store.database.orm
    .select({
      contactId: contacts.id,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
      company: contacts.company,
      lat: sql<number>`${contacts.lat}`,
      lng: sql<number>`${contacts.lng}`,
      stageId: MOST_ADVANCED_STAGE_ID,
    })
    .from(contacts)
    .where(and(isActiveRecord(store, contacts), isNotNull(contacts.lat)));
  return rows.map((row) => ({
    contactId: row.contactId,
    label: formatContactName(row),
    lat: row.lat,
    lng: row.lng,
    stageId: row.stageId,
  }));
}
