import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { formatContactName } from '@/domain/contacts/names';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import type { PinRecord } from '@/domain/map/pins';
import { isActiveRecord, isInWorkspace } from '../conditions';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import { stages } from '../schema/stages';
import type { WorkspaceStore } from '../workspaceStore';
import { isVisibleDeal } from './dealSummaries';
import { matchesContactFilter, matchesDealFilter } from './filterConditions';

/** The coordinates of a query that excludes the contacts without any. */
export const POSITION_COLUMNS = {
  lat: sql<number>`${contacts.lat}`,
  lng: sql<number>`${contacts.lng}`,
};

type ContactRow = [
  id: string,
  lat: number,
  lng: number,
  firstName: string,
  lastName: string,
  company: string | null,
];

type DealRow = [
  id: string,
  contactId: string,
  lat: number,
  lng: number,
  title: string,
  stageId: string,
];

/** Reads rows as arrays: Drizzle's mapping to objects would add half to the time of 10,000 pins. */
export async function listContactPins(
  store: WorkspaceStore,
  filter: RecordFilter,
): Promise<PinRecord[]> {
  const stageIdsByContact = await getMostAdvancedStageIds(store);
  const condition = and(
    isActiveRecord(store, contacts),
    isNotNull(contacts.lat),
    matchesContactFilter(store, filter),
  );
  const rows = await store.database.orm.values<ContactRow>(
    sql`SELECT id, lat, lng, first_name, last_name, company FROM ${contacts} WHERE ${condition}`,
  );
  return rows.map(([contactId, lat, lng, firstName, lastName, company]) => ({
    contactId,
    dealId: null,
    label: formatContactName({ firstName, lastName, company }),
    lat,
    lng,
    stageId: stageIdsByContact.get(contactId) ?? null,
  }));
}

/** The rows are in stage order, so the last one of each contact remains in the map. */
async function getMostAdvancedStageIds(store: WorkspaceStore): Promise<Map<string, string>> {
  const rows = await store.database.orm.values<[contactId: string, stageId: string]>(sql`
    SELECT ${deals.contactId}, ${stages.id} FROM ${stages}
    CROSS JOIN ${deals} ON ${deals.stageId} = ${stages.id}
    WHERE ${isInWorkspace(store, stages)} AND ${isActiveRecord(store, deals)}
      AND ${deals.status} = 'open'
    ORDER BY ${stages.order}
  `);
  return new Map(rows);
}

export async function listDealPins(
  store: WorkspaceStore,
  filter: RecordFilter,
): Promise<PinRecord[]> {
  const condition = and(
    isVisibleDeal(store),
    eq(deals.status, 'open'),
    isNotNull(contacts.lat),
    matchesDealFilter(store, filter),
  );
  const rows = await store.database.orm.values<DealRow>(sql`
    SELECT ${deals.id}, contact_id, lat, lng, title, stage_id
    FROM ${deals} CROSS JOIN ${contacts} INDEXED BY contacts_for_search WHERE ${condition}
  `);
  return rows.map(([dealId, contactId, lat, lng, label, stageId]) => ({
    contactId,
    dealId,
    label,
    lat,
    lng,
    stageId,
  }));
}
