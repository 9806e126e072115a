import { isEqual, pick } from 'es-toolkit';
import { isPlanned } from '@/domain/activities/activity';
import { type LocalDate, toLocalDate, toLocalTime } from '@/domain/dates';
import {
  buildStop,
  type RouteChanges,
  type RouteFields,
  toStoredStops,
} from '@/domain/routes/route';
import { buildPlanStop, type RoutePlan } from '@/domain/routes/routePlan';
import type { ProposedDay } from '@/domain/week/proposal';
import { getWeekEnd } from '@/domain/week/week';
import { isDayReplaceable, type ScheduledWeek } from '@/domain/week/weekRequest';
import { getRecordsById } from '../recordReads';
import { deleteRecords } from '../recordWrites';
import { runTransaction, type WorkspaceStore } from '../workspaceStore';
import { listOwnRoutePlans, listSavedRoutePlans } from './routePlans';
import { createRoute, restoreRoute, updateRoute } from './routes';
import { listVisits } from './routeVisits';

/** What `undoWeekRoutes` needs to revert a confirmed proposal. */
export interface WeekReceipt {
  createdIds: string[];
  reverseEdits: { id: string; edit: RouteChanges }[];
}

export async function loadScheduledWeek(
  store: WorkspaceStore,
  firstDate: LocalDate,
): Promise<ScheduledWeek> {
  const range = { ownerId: store.userId, firstDate, lastDate: getWeekEnd(firstDate) };
  const visits = await listVisits(store, range);
  const contactIds = visits.map((visit) => visit.contactId);
  const contactsById = await getRecordsById(store, 'contact', contactIds);
  const appointments = visits.flatMap((visit) => {
    const contact = contactsById.get(visit.contactId);
    if (!contact || !isPlanned(visit, store.getDeviceTime())) {
      return [];
    }
    const start = new Date(visit.at);
    const stop = buildPlanStop(buildStop(contact.id, toLocalTime(start)), contact);
    return [{ stop, date: toLocalDate(start) }];
  });
  return { routes: (await listSavedRoutePlans(store, range)).filter(isUnfinished), appointments };
}

/** Saves all `days`, or none and returns null if a day's routes changed after the proposal. */
export function saveWeekRoutes(
  store: WorkspaceStore,
  days: ProposedDay[],
): Promise<WeekReceipt | null> {
  return runTransaction(store, async (transaction) => {
    const routes: RoutePlan[] = [];
    for (const { plan } of days) {
      routes.push(...(await listOwnRoutePlans(transaction, plan.date)).filter(isUnfinished));
    }
    if (!days.every((day) => isDayCurrent(day, routes))) {
      return null;
    }
    const receipt: WeekReceipt = { createdIds: [], reverseEdits: [] };
    for (const { plan } of days) {
      const route = routes.find(({ date }) => date === plan.date);
      if (route) {
        const edit = pick(route, Object.keys(plan) as (keyof RouteFields)[]);
        receipt.reverseEdits.push({ id: route.id, edit });
        await updateRoute(transaction, { id: route.id, edit: plan });
      } else if (plan.stops.length > 0) {
        receipt.createdIds.push((await createRoute(transaction, plan)).id);
      }
    }
    return receipt;
  });
}

export function undoWeekRoutes(store: WorkspaceStore, receipt: WeekReceipt): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await deleteRecords(transaction, 'route', receipt.createdIds);
    for (const reverseEdit of receipt.reverseEdits) {
      // A route whose last stop moved to another day was deleted.
      await restoreRoute(transaction, reverseEdit.id);
      await updateRoute(transaction, reverseEdit);
    }
  });
}

function isUnfinished(route: RoutePlan): boolean {
  return route.status !== 'done';
}

/** True if the stored stops are those that the proposal was made from, or those that it proposes. */
function isDayCurrent({ plan, savedRoute }: ProposedDay, routes: RoutePlan[]): boolean {
  const storedStops = toStoredStops(routes.find(({ date }) => date === plan.date)?.stops ?? []);
  return (
    isDayReplaceable(routes, plan.date) &&
    [savedRoute?.stops ?? [], plan.stops].some((stops) =>
      isEqual(toStoredStops(stops), storedStops),
    )
  );
}
