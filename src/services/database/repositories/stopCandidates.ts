import { and, between, not, type SQL, sql } from 'drizzle-orm';
import { isActiveRecord, isOneOf } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { listContacts } from './contactList';
import { formatCustomerName } from '@/domain/contacts/names';
import { type Coordinates, getCoordinates } from '@/domain/geo/coordinates';
import { fitRegion } from '@/domain/geo/region';
import { selectSpacedPoints } from '@/domain/routes/spacedPoints';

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

const MAX_CANDIDATE_COUNT = 10;
const MAX_NEAREST_COUNT = 200;
const MIN_SEARCH_DELTA = 0.05;

/** Lists contacts near `waypoints` whose pins do not overlap. */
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
    .select({
      id: contacts.id,
      lat: sql<number>`${contacts.lat}`,
      lng: sql<number>`${contacts.lng}`,
    })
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
    .limit(MAX_NEAREST_COUNT);
  const ids = selectSpacedPoints(rows, waypoints, MAX_CANDIDATE_COUNT).map((row) => row.id);
  const summaries = await listContacts(store, { ids });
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
