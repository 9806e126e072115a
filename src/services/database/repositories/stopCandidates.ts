import { and, between, not, sql } from 'drizzle-orm';
import { formatCustomerName } from '@/domain/contacts/names';
import { type Coordinates, getCoordinates } from '@/domain/geo/coordinates';
import { fitRegion } from '@/domain/geo/region';
import { selectSpacedPoints } from '@/domain/routes/spacedPoints';
import { isActiveRecord, isOneOf } from '../conditions';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { listContacts } from './contactList';
import { POSITION_COLUMNS } from './pinRecords';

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
/** The query returns one contact per cell of a grid over the route, however dense the territory. */
const GRID_SIZE = 16;
const MIN_SEARCH_DELTA = 0.05;

/** Lists contacts near `waypoints` whose pins do not overlap. */
export async function listStopCandidates(
  store: WorkspaceStore,
  { waypoints, excludedIds }: StopCandidateQuery,
): Promise<StopCandidate[]> {
  if (waypoints.length === 0) {
    return [];
  }
  const { lat, lng, latDelta, lngDelta } = fitRegion(waypoints, MIN_SEARCH_DELTA);
  const rows = await store.database.orm
    .select({ id: contacts.id, ...POSITION_COLUMNS })
    .from(contacts)
    .where(
      and(
        isActiveRecord(store, contacts),
        between(contacts.lat, lat - latDelta / 2, lat + latDelta / 2),
        between(contacts.lng, lng - lngDelta / 2, lng + lngDelta / 2),
        not(isOneOf(contacts.id, excludedIds)),
      ),
    )
    .groupBy(
      sql`round(${contacts.lat} / ${latDelta / GRID_SIZE})`,
      sql`round(${contacts.lng} / ${lngDelta / GRID_SIZE})`,
    );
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
