import { and, asc, desc, isNotNull, type SQL, sql } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { getRecordsById } from '../recordReads';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';
import type { Contact } from '@/domain/contacts/contact';
import { addLocalDays, type LocalDate, parseLocalDate, toLocalDate } from '@/domain/dates';
import type { Instant } from '@/domain/records';
import type { VisitHistory } from '@/domain/visits/dueDate';

export interface DueContactRow extends VisitHistory, Pick<Contact, 'id' | 'lat' | 'lng'> {
  /** Includes the fraction of a day. Negative for a contact that is not due yet. */
  overdueDayCount: number;
  /** The number of due contacts, regardless of the limit. */
  totalCount: number;
}

interface DueContactQuery {
  /** The contacts are due on this date or earlier. */
  date: LocalDate;
  condition?: SQL;
  limit?: number;
}

const NO_LIMIT = -1;
const INTERVAL_DAYS = sql`7 * contacts.visit_interval_weeks`;

/** The time of the contact's latest visit, which is in the future if one is planned. */
const LATEST_VISIT_AT = sql<Instant | null>`(
  SELECT max(at) FROM activities INDEXED BY visits_by_contact
  WHERE workspace_id = contacts.workspace_id AND contact_id = contacts.id
    AND deleted = 0 AND type = 'visit')`;

/** Selects `contact_id` and `date` of each pending stop of the team's routes from today on. */
export function selectPlannedStops(store: WorkspaceStore): SQL {
  return sql`
    SELECT json_extract(stop.value, '$.contactId') AS contact_id, routes.date
    FROM routes, json_each(routes.stops) AS stop
    WHERE routes.workspace_id = ${store.workspaceId} AND routes.deleted = 0
      AND routes.date >= ${getCurrentDate(store)} AND routes.status = 'planned'
      AND json_extract(stop.value, '$.status') = 'pending'`;
}

/** For any query on `contacts`: matches those that are due today or overdue. */
export function isVisitDue(store: WorkspaceStore): SQL {
  return sql`${contacts.id} IN (
    SELECT id FROM contacts WHERE ${isDueByDate(store, getCurrentDate(store))})`;
}

/** Lists the due contacts, the longest overdue first. */
export function listDueContactRows(
  store: WorkspaceStore,
  { date, condition, limit = NO_LIMIT }: DueContactQuery,
): Promise<DueContactRow[]> {
  const overdueDayCount = sql<number>`${toJulianDay(store.getDeviceTime())} - coalesce(
    julianday(${LATEST_VISIT_AT}) + ${INTERVAL_DAYS}, julianday(contacts.created_at))`.as(
    'overdue',
  );
  return store.database.orm
    .select({
      id: contacts.id,
      lat: contacts.lat,
      lng: contacts.lng,
      createdAt: contacts.createdAt,
      visitIntervalWeeks: sql<number>`${contacts.visitIntervalWeeks}`,
      lastVisitAt: LATEST_VISIT_AT,
      overdueDayCount,
      totalCount: sql<number>`count(*) OVER ()`,
    })
    .from(contacts)
    .where(and(isDueByDate(store, date), condition))
    .orderBy(desc(overdueDayCount), asc(contacts.id))
    .limit(limit);
}

/** Completes each of `rows` with the fields of the contact that has its id. */
export async function joinContacts<Row extends { id: string }>(
  store: WorkspaceStore,
  rows: Row[],
): Promise<(Contact & Row)[]> {
  const ids = rows.map((row) => row.id);
  const contactsById = await getRecordsById(store, 'contact', ids);
  return rows.flatMap((row) => {
    const contact = contactsById.get(row.id);
    return contact ? [{ ...contact, ...row }] : [];
  });
}

/** Mirrors `calculateDueDate`. A contact with a planned visit or a planned stop is not due. */
function isDueByDate(store: WorkspaceStore, date: LocalDate): SQL | undefined {
  const now = toJulianDay(store.getDeviceTime());
  const endOfDate = toJulianDay(parseLocalDate(addLocalDays(date, 1)).getTime() - 1);
  return and(
    isActiveRecord(store, contacts),
    isNotNull(contacts.visitIntervalWeeks),
    sql`coalesce(julianday(${LATEST_VISIT_AT}), 0) <= min(${now}, ${endOfDate} - ${INTERVAL_DAYS})`,
    sql`${contacts.id} NOT IN (SELECT contact_id FROM (${selectPlannedStops(store)}))`,
  );
}

function toJulianDay(timeMs: number): SQL {
  return sql`julianday(${new Date(timeMs).toISOString()})`;
}

function getCurrentDate(store: WorkspaceStore): LocalDate {
  return toLocalDate(new Date(store.getDeviceTime()));
}
