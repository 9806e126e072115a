import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { MOST_ADVANCED_STAGE_ID } from './contactList';
import { isVisibleDeal } from './dealSummaries';
import { matchesContactFilter, matchesDealFilter } from './filterConditions';
import { formatContactName } from '@/domain/contacts/names';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import type { PinRecord } from '@/domain/map/pins';

/** The coordinates of a query that excludes the contacts without any. */
export const POSITION_COLUMNS = {
  lat: sql<number>`${contacts.lat}`,
  lng: sql<number>`${contacts.lng}`,
};

export async function listContactPins(
  store: WorkspaceStore,
  filter: RecordFilter,
): Promise<PinRecord[]> {
  const rows = await store.database.orm
    .select({
      ...POSITION_COLUMNS,
      contactId: contacts.id,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
      company: contacts.company,
      stageId: MOST_ADVANCED_STAGE_ID,
    })
    .from(contacts)
    .where(
      and(
        isActiveRecord(store, contacts),
        isNotNull(contacts.lat),
        matchesContactFilter(store, filter),
      ),
    );
  return rows.map((row) => ({
    contactId: row.contactId,
    dealId: null,
    label: formatContactName(row),
    lat: row.lat,
    lng: row.lng,
    stageId: row.stageId,
  }));
}

export function listDealPins(store: WorkspaceStore, filter: RecordFilter): Promise<PinRecord[]> {
  return store.database.orm
    .select({
      ...POSITION_COLUMNS,
      contactId: deals.contactId,
      dealId: deals.id,
      label: deals.title,
      stageId: deals.stageId,
    })
    .from(deals)
    .crossJoin(contacts)
    .where(
      and(
        isVisibleDeal(store),
        eq(deals.status, 'open'),
        isNotNull(contacts.lat),
        matchesDealFilter(store, filter),
      ),
    );
}
