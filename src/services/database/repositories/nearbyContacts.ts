import { and, between, ne, type SQL, sql } from 'drizzle-orm';
import { toRad } from 'geolib';
import type { ContactName } from '@/domain/contacts/contact';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import { type Circle, METERS_PER_DEGREE } from '@/domain/geo/circle';
import type { Coordinates } from '@/domain/geo/coordinates';
import { isActiveRecord } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import { MOST_ADVANCED_STAGE_ID } from './contactList';
import { matchesContactFilter } from './filterConditions';
import { POSITION_COLUMNS } from './pinRecords';

export interface NearbyQuery extends Circle {
  filter: RecordFilter;
  excludedId?: string;
}

export interface NearbyContact extends ContactName, Coordinates {
  id: string;
  stageId: string | null;
}

/** Lists the contacts inside the circle, nearest first. */
export function listNearbyContacts(
  store: WorkspaceStore,
  query: NearbyQuery,
  page: Page = FIRST_PAGE,
): Promise<NearbyContact[]> {
  const { id, firstName, lastName, company } = contacts;
  return store.database.orm
    .select({
      id,
      firstName,
      lastName,
      company,
      ...POSITION_COLUMNS,
      stageId: MOST_ADVANCED_STAGE_ID,
    })
    .from(contacts)
    .where(matchesNearbyQuery(store, query))
    .orderBy(buildSquaredDistance(query.center), id)
    .limit(page.limit)
    .offset(page.offset);
}

export function countNearbyContacts(store: WorkspaceStore, query: NearbyQuery): Promise<number> {
  return store.database.orm.$count(contacts, matchesNearbyQuery(store, query));
}

function matchesNearbyQuery(store: WorkspaceStore, query: NearbyQuery): SQL | undefined {
  const { center, excludedId } = query;
  const radiusDegrees = query.radiusMeters / METERS_PER_DEGREE;
  return and(
    isActiveRecord(store, contacts),
    between(contacts.lat, center.lat - radiusDegrees, center.lat + radiusDegrees),
    sql`${buildSquaredDistance(center)} <= ${radiusDegrees ** 2}`,
    excludedId === undefined ? undefined : ne(contacts.id, excludedId),
    matchesContactFilter(store, query.filter),
  );
}

/**
 * The squared equirectangular distance in degrees. SQLite may lack trigonometry, so the cosine of
 * the mean latitude is expanded around `center`. Within 100 km the error is below 0.1%.
 */
function buildSquaredDistance(center: Coordinates): SQL {
  const cosine = Math.cos(toRad(center.lat));
  const cosineSlope = toRad(-Math.sin(toRad(center.lat)));
  const latOffset = sql`(${contacts.lat} - ${center.lat})`;
  // The shorter arc, which may cross the antimeridian.
  const lngOffset = sql`(180 - abs(180 - abs(${contacts.lng} - ${center.lng})))`;
  const eastOffset = sql`(${lngOffset} * (${cosine} + ${cosineSlope / 2} * ${latOffset}))`;
  return sql`(${latOffset} * ${latOffset} + ${eastOffset} * ${eastOffset})`;
}
