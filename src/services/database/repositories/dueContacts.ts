import { endOfDay } from 'date-fns';
import { and, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Contact } from '@/domain/contacts/contact';
import { type LocalDate, parseLocalDate } from '@/domain/dates';
import type { Instant } from '@/domain/records';
import type { VisitHistory } from '@/domain/visits/dueDate';
import { isActiveRecord } from '../conditions';
import { getRecordsById } from '../recordReads';
import { contacts } from '../schema/contacts';
import { getCurrentDate, type WorkspaceStore } from '../workspaceStore';

export interface DueContactRow
  extends Omit<VisitHistory, 'createdAt'>, Pick<Contact, 'id' | 'lat' | 'lng'> {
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

type ResultRow = [
  id: string,
  lat: number | null,
  lng: number | null,
  visitIntervalWeeks: number,
  lastVisitAt: Instant | null,
  overdueDayCount: number,
  totalCount: number,
];

const NO_LIMIT = -1;
const INTERVAL_DAYS = sql`7 * visit_interval_weeks`;

/** The time of the contact's latest visit, which is in the future if one is planned. */
const LATEST_VISIT_AT = sql`(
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
  const isDue = isDueByDate(store, LATEST_VISIT_AT, getCurrentDate(store));
  return sql`${contacts.id} IN (
    SELECT id FROM contacts WHERE ${hasIntervalAndNoStop(store)} AND ${isDue})`;
}

/** Lists the due contacts, the longest overdue first. */
export async function listDueContactRows(
  store: WorkspaceStore,
  { date, condition, limit = NO_LIMIT }: DueContactQuery,
): Promise<DueContactRow[]> {
  const isDue = isDueByDate(store, sql`visit_at`, date);
  // Without MATERIALIZED, SQLite looks the latest visit up again for each use of visit_at.
  const rows = await store.database.orm.values<ResultRow>(sql`
    WITH history AS MATERIALIZED (
      SELECT id, lat, lng, created_at, visit_interval_weeks, ${LATEST_VISIT_AT} AS visit_at
      FROM contacts WHERE ${and(hasIntervalAndNoStop(store), condition)})
    SELECT id, lat, lng, visit_interval_weeks, visit_at,
      ${toJulianDay(store.getDeviceTime())}
        - coalesce(julianday(visit_at) + ${INTERVAL_DAYS}, julianday(created_at)) AS overdue_days,
      (SELECT count(*) FROM history WHERE ${isDue})
    FROM history WHERE ${isDue} ORDER BY overdue_days DESC, id LIMIT ${limit}`);
  return rows.map(
    ([id, lat, lng, visitIntervalWeeks, lastVisitAt, overdueDayCount, totalCount]) => ({
      id,
      lat,
      lng,
      visitIntervalWeeks,
      lastVisitAt,
      overdueDayCount,
      totalCount,
    }),
  );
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

function hasIntervalAndNoStop(store: WorkspaceStore): SQL | undefined {
  return and(
    isActiveRecord(store, contacts),
    isNotNull(contacts.visitIntervalWeeks),
    sql`${contacts.id} NOT IN (SELECT contact_id FROM (${selectPlannedStops(store)}))`,
  );
}

/** Mirrors `calculateDueDate`. False if `latestVisitAt` is in the future, and true if it is null. */
function isDueByDate(store: WorkspaceStore, latestVisitAt: SQL, date: LocalDate): SQL {
  const now = toJulianDay(store.getDeviceTime());
  const endOfDate = toJulianDay(endOfDay(parseLocalDate(date)).getTime());
  return sql`coalesce(julianday(${latestVisitAt}), 0) <= min(${now}, ${endOfDate} - ${INTERVAL_DAYS})`;
}

function toJulianDay(timeMs: number): SQL {
  return sql`julianday(${new Date(timeMs).toISOString()})`;
}
