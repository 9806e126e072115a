import { and, between, not, type SQL, sql } from 'drizzle-orm';
import { isActiveRecord, isOneOf } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { listContacts } from './contactList';
import { formatCustomerName } from '@/domain/contacts/names';
import { type Coordinates, getCoordinates } from '@/domain/geo/coordinates';
import { fitRegion } from '@/domain/geo/region';

/** A contact that the editor's map offers as a further stop. */
export interface StopCandidate extends Coordinates {
  contactId: string;
  label: string;
  stageId: string | null;
}

export interface StopCandidateQuery {
  waypoints: Coordinates[];
  excludedIds: string[];
}

const MAX_CANDIDATE_COUNT = 12;
const MIN_SEARCH_DELTA = 0.05;

/** Lists the contacts that are nearest to any of `waypoints`. */
export async function listStopCandidates(
  store: WorkspaceStore,
  { waypoints, excludedIds }: StopCandidateQuery,
): Promise<StopCandidate[]> {
  // With a single argument, SQLite's min() would be the aggregate function.
  if (waypoints.length < 2) {
    return [];
  }
  const { lat, lng, latDelta, lngDelta } = fitRegion(waypoints, MIN_SEARCH_DELTA);
  const rows = await store.database.orm
    .select({ id: contacts.id })
    .from(contacts)
    .where(
      and(
        isActiveRecord(store, contacts),
        between(contacts.lat, lat - latDelta / 2, lat + latDelta / 2),
        between(contacts.lng, lng - lngDelta / 2, lng + lngDelta / 2),
        not(isOneOf(contacts.id, excludedIds)),
      ),
    )
    .orderBy(sql`min(${sql.join(waypoints.map(buildSquaredDistance), sql`, `)})`)
    .limit(MAX_CANDIDATE_COUNT);
  const summaries = await listContacts(store, { ids: rows.map((row) => row.id) });
  return summaries.flatMap((contact) => {
    const coordinates = getCoordinates(contact);
    const label = formatCustomerName(contact);
    return coordinates
      ? { ...coordinates, contactId: contact.id, label, stageId: contact.stageId }
      : [];
  });
}

/** A planar approximation in degrees of latitude, which is enough for ranking. */
function buildSquaredDistance({ lat, lng }: Coordinates): SQL {
  const north = sql`(${contacts.lat} - ${lat})`;
  const east = sql`((${contacts.lng} - ${lng}) * ${Math.cos((lat * Math.PI) / 180)})`;
  return sql`${north} * ${north} + ${east} * ${east}`;
}
