import { and, desc, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { LocalDate } from '@/domain/dates';
import {
  buildRouteFields,
  type Route,
  type RouteChanges,
  type StartFields,
  toStoredStops,
} from '@/domain/routes/route';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { isInWorkspace } from '../conditions';
import { createRecord, deleteRecords, restoreRecords, updateRecords } from '../recordWrites';
import { routes } from '../schema/routes';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { findRoutePlan } from './routePlans';

/** The fields to set, or a function that computes them from the route as it is stored now. */
export type RouteEdit = RouteChanges | ((plan: RoutePlan) => RouteChanges);
export type NewRoute = RouteChanges & { date: LocalDate };

/** Returns the start point of the user's most recently changed route that has one. */
export async function findLatestStart(store: WorkspaceStore): Promise<StartFields | null> {
  const [start] = await store.database.orm
    .select(pick(getTableColumns(routes), ['startLat', 'startLng', 'startLabel', 'returnToStart']))
    .from(routes)
    .where(
      and(
        isInWorkspace(store, routes),
        eq(routes.ownerId, store.userId),
        isNotNull(routes.startLat),
      ),
    )
    .orderBy(desc(routes.updatedAt))
    .limit(1);
  return start ?? null;
}

/** Unless `fields` has a start point, the route starts where the user's latest route does. */
export function createRoute(store: WorkspaceStore, fields: NewRoute): Promise<Route> {
  return runTransaction(store, async (transaction) => {
    const latestStart = await findLatestStart(transaction);
    const stops = toStoredStops(fields.stops ?? []);
    const route = buildRouteFields({ ...latestStart, ...fields, stops, ownerId: store.userId });
    return createRecord(transaction, 'route', route);
  });
}

/** Ignores a route that was deleted meanwhile. Removing the last stop deletes the route. */
export function updateRoute(
  store: WorkspaceStore,
  { id, edit }: { id: string; edit: RouteEdit },
): Promise<void> {
  return runTransaction(store, async (transaction) => {
    const plan = await findRoutePlan(transaction, id);
    if (!plan) {
      return;
    }
    if (plan.ownerId !== store.userId) {
      throw new Error(`route ${id} belongs to user ${plan.ownerId}, not ${store.userId}`);
    }
    const changes = typeof edit === 'function' ? edit(plan) : edit;
    const stops = changes.stops && toStoredStops(changes.stops);
    if (stops?.length === 0) {
      await deleteRoute(transaction, id);
    } else {
      await updateRecords(transaction, 'route', [id], { ...changes, stops });
    }
  });
}

/** Copies any member's route to the user, with every stop pending. */
export function duplicateRoute(
  store: WorkspaceStore,
  { plan, date }: { plan: RoutePlan; date: LocalDate },
): Promise<Route> {
  return createRoute(store, {
    ...pick(plan, [
      'startLat',
      'startLng',
      'startLabel',
      'startTime',
      'returnToStart',
      'orderSource',
    ]),
    date,
    stops: plan.stops.map((stop) => ({ ...stop, status: 'pending' })),
  });
}

export function deleteRoute(store: WorkspaceStore, id: string): Promise<void> {
  return deleteRecords(store, 'route', [id]);
}

export function restoreRoute(store: WorkspaceStore, id: string): Promise<void> {
  return restoreRecords(store, 'route', [id]);
}
