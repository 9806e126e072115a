import { and, asc, between, desc, eq, gte, lt, ne, or, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { LocalDate } from '@/domain/dates';
import { buildRoutePlan, type RoutePlan } from '@/domain/routes/routePlan';
import { isActiveRecord } from '../conditions';
import type { Page } from '../paging';
import { getRecordsById } from '../recordReads';
import { routes } from '../schema/routes';
import { getCurrentDate, type WorkspaceStore } from '../workspaceStore';

export interface RouteListQuery {
  period: 'upcoming' | 'past';
  today: LocalDate;
  /** Null lists the routes of the whole team. */
  ownerId: string | null;
}

export interface OwnerDateRange {
  ownerId: string;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

const FIRST_ROW: Page = { offset: 0, limit: 1 };
const isDraft = eq(routes.status, 'draft');
const isSaved = ne(routes.status, 'draft');

/** Mirrors `buildRoutePlan`. CROSS JOIN makes SQLite look each contact up by its key. */
const hasVisibleStop = sql`EXISTS (
  SELECT 1 FROM json_each(routes.stops) AS stop CROSS JOIN contacts
  WHERE contacts.workspace_id = routes.workspace_id
    AND contacts.id = json_extract(stop.value, '$.contactId')
    AND (contacts.deleted = 0 OR routes.status = 'done'))`;

/** Returns null when the route is missing or deleted, or when all its contacts are. */
export async function findRoutePlan(store: WorkspaceStore, id: string): Promise<RoutePlan | null> {
  const [plan] = await selectRoutePlans(store, eq(routes.id, id), [], FIRST_ROW);
  return plan ?? null;
}

export async function getRoutePlan(store: WorkspaceStore, id: string): Promise<RoutePlan> {
  const plan = await findRoutePlan(store, id);
  if (!plan) {
    throw new Error(`route ${id} does not exist in workspace ${store.workspaceId}`);
  }
  return plan;
}

/** Two devices can each create a draft offline; the later one is current. */
export async function findRouteDraft(store: WorkspaceStore): Promise<RoutePlan | null> {
  const condition = and(isDraft, eq(routes.ownerId, store.userId));
  const [plan] = await selectRoutePlans(store, condition, [desc(routes.createdAt)], FIRST_ROW);
  return plan ?? null;
}

/** The upcoming routes include the user's draft. Teammates' drafts are never listed. */
export function listRoutePlans(
  store: WorkspaceStore,
  { period, today, ownerId }: RouteListQuery,
  page: Page,
): Promise<RoutePlan[]> {
  const hasOwner = ownerId === null ? undefined : eq(routes.ownerId, ownerId);
  if (period === 'past') {
    const order = [desc(routes.date), desc(routes.startTime), desc(routes.id)];
    return selectRoutePlans(store, and(hasOwner, isSaved, lt(routes.date, today)), order, page);
  }
  const isUpcoming = or(
    and(isSaved, gte(routes.date, today)),
    and(isDraft, eq(routes.ownerId, store.userId)),
  );
  const order = [desc(isDraft), asc(routes.date), asc(routes.startTime), asc(routes.id)];
  return selectRoutePlans(store, and(hasOwner, isUpcoming), order, page);
}

export function listSavedRoutePlans(
  store: WorkspaceStore,
  { ownerId, firstDate, lastDate }: OwnerDateRange,
): Promise<RoutePlan[]> {
  const condition = and(
    isSaved,
    eq(routes.ownerId, ownerId),
    between(routes.date, firstDate, lastDate),
  );
  return selectRoutePlans(store, condition, [asc(routes.date), asc(routes.startTime)]);
}

export function listOwnRoutePlans(store: WorkspaceStore, date: LocalDate): Promise<RoutePlan[]> {
  return listSavedRoutePlans(store, { ownerId: store.userId, firstDate: date, lastDate: date });
}

async function selectRoutePlans(
  store: WorkspaceStore,
  condition: SQL | undefined,
  order: SQL[],
  page?: Page,
): Promise<RoutePlan[]> {
  const query = store.database.orm
    .select()
    .from(routes)
    .where(and(isActiveRecord(store, routes), condition, hasVisibleStop))
    .orderBy(...order);
  const rows = await (page ? query.limit(page.limit).offset(page.offset) : query);
  const contactIds = uniq(rows.flatMap((route) => route.stops.map((stop) => stop.contactId)));
  const contactsById = await getRecordsById(store, 'contact', contactIds);
  const today = getCurrentDate(store);
  return rows.map((route) => {
    // A draft from an earlier day must not be saved into the past.
    const date = route.status === 'draft' && route.date < today ? today : route.date;
    return buildRoutePlan({ ...route, date }, contactsById);
  });
}
