import { isPlanned } from '@/domain/activities/activity';
import { type LocalDate, toLocalTime } from '@/domain/dates';
import { getCoordinates } from '@/domain/geo/coordinates';
import { insertStop } from '@/domain/routes/insertion';
import { buildStop, type RouteStop } from '@/domain/routes/route';
import { listContactIds, type RoutePlan } from '@/domain/routes/routePlan';
import { suggestStartTime } from '@/domain/routes/schedule';
import { appendStops, type StopAddition } from '@/domain/routes/stopAddition';
import { replaceStops } from '@/domain/routes/stopEdits';
import { getRecordsById } from '../recordReads';
import { getCurrentDate, runTransaction, type WorkspaceStore } from '../workspaceStore';
import { findRouteDraft, getRoutePlan, listOwnRoutePlans } from './routePlans';
import { createRoute, type NewRoute, updateRoute } from './routes';
import { listVisits } from './routeVisits';

export interface RouteAddition extends StopAddition {
  /** Null when no route was created, because no contact could become a stop. */
  routeId: string | null;
}

export function addContactsToDraft(
  store: WorkspaceStore,
  contactIds: string[],
): Promise<RouteAddition> {
  return runTransaction(store, async (transaction) => {
    const draft = await findRouteDraft(transaction);
    const date = getCurrentDate(store);
    return draft
      ? extendRoute(transaction, draft, buildStops(contactIds))
      : createRouteWithStops(transaction, { date, status: 'draft' }, buildStops(contactIds));
  });
}

export function addContactsToRoute(
  store: WorkspaceStore,
  { routeId, contactIds }: { routeId: string; contactIds: string[] },
): Promise<RouteAddition> {
  return runTransaction(store, async (transaction) => {
    const plan = await getRoutePlan(transaction, routeId);
    return extendRoute(transaction, plan, buildStops(contactIds));
  });
}

/** Like `addContactsToRoute`, but at the position that adds the least distance. */
export function insertContactIntoRoute(
  store: WorkspaceStore,
  { routeId, contactId }: { routeId: string; contactId: string },
): Promise<RouteAddition> {
  return runTransaction(store, async (transaction) => {
    const plan = await getRoutePlan(transaction, routeId);
    const stop = buildStop(contactId);
    const addition = await prepareAddition(transaction, plan.stops, [stop]);
    const [point] = addition.added.map(getCoordinates);
    const stops = point ? insertStop(plan, stop, point) : plan.stops;
    await updateRoute(transaction, { id: routeId, edit: replaceStops(plan, stops) });
    return { ...addition, stops, routeId };
  });
}

export function planRouteForContacts(
  store: WorkspaceStore,
  { date, contactIds }: { date: LocalDate; contactIds: string[] },
): Promise<RouteAddition> {
  return createRouteWithStops(store, { date }, buildStops(contactIds));
}

/** Adds the user's remaining visits on `date`, as appointments, to that day's unfinished route. */
export function planRouteForVisits(store: WorkspaceStore, date: LocalDate): Promise<RouteAddition> {
  return runTransaction(store, async (transaction) => {
    const range = { ownerId: store.userId, firstDate: date, lastDate: date };
    const visits = await listVisits(transaction, range);
    const stops = visits
      .filter((visit) => isPlanned(visit, store.getDeviceTime()))
      .map((visit) => buildStop(visit.contactId, toLocalTime(new Date(visit.at))));
    const startTime = suggestStartTime(date, stops, new Date(store.getDeviceTime()));
    const plans = await listOwnRoutePlans(transaction, date);
    const plan = plans.find(({ status }) => status === 'planned');
    return plan
      ? extendRoute(transaction, plan, stops)
      : createRouteWithStops(transaction, { date, startTime }, stops);
  });
}

function buildStops(contactIds: string[]): RouteStop[] {
  return contactIds.map((contactId) => buildStop(contactId));
}

async function extendRoute(
  store: WorkspaceStore,
  plan: RoutePlan,
  newStops: RouteStop[],
): Promise<RouteAddition> {
  const addition = await prepareAddition(store, plan.stops, newStops);
  if (addition.added.length > 0) {
    await updateRoute(store, { id: plan.id, edit: replaceStops(plan, addition.stops) });
  }
  return { ...addition, routeId: plan.id };
}

async function createRouteWithStops(
  store: WorkspaceStore,
  fields: NewRoute,
  newStops: RouteStop[],
): Promise<RouteAddition> {
  const addition = await prepareAddition(store, [], newStops);
  if (addition.added.length === 0) {
    return { ...addition, routeId: null };
  }
  const route = await createRoute(store, { ...fields, stops: addition.stops });
  return { ...addition, routeId: route.id };
}

async function prepareAddition(
  store: WorkspaceStore,
  currentStops: RouteStop[],
  newStops: RouteStop[],
): Promise<StopAddition> {
  const contactIds = listContactIds(newStops);
  return appendStops(currentStops, newStops, await getRecordsById(store, 'contact', contactIds));
}
