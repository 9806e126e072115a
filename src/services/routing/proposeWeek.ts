import { partition } from 'es-toolkit';
import { buildRouteFields, toStartFields } from '@/domain/routes/route';
import { buildPathFields, type Itinerary } from '@/domain/routes/routePath';
import { listContactIds, type PlanFields } from '@/domain/routes/routePlan';
import { sortStops } from '@/domain/routes/stopEdits';
import type { ProposedDay, UnplannedVisit, WeekProposal } from '@/domain/week/proposal';
import {
  isDayReplaceable,
  listWeekVisits,
  MAX_WEEK_VISIT_COUNT,
  type WeekRequest,
} from '@/domain/week/weekRequest';
import type { ApiClient } from '@/services/api/apiClient';
import { type DayItinerary, fetchPlanItinerary, fetchWeekPlan } from '@/services/api/routing';

/**
 * Stores nothing. A saved route never loses a stop: if one does not fit, its day stays as it is and
 * the other days are planned again.
 */
export async function proposeWeek(
  client: ApiClient,
  ownerId: string,
  request: WeekRequest,
): Promise<WeekProposal> {
  const workingDays = request.days.filter((day) => isDayReplaceable(request.routes, day.date));
  const [placedVisits, unplacedVisits] = partition(
    listWeekVisits({ ...request, days: workingDays }),
    (visit) => visit.stop.coordinates !== null,
  );
  const visits = placedVisits.slice(0, MAX_WEEK_VISIT_COUNT);
  const weekPlan = await fetchWeekPlan(client, { ...request, days: workingDays, visits });
  const days = weekPlan.days.map((itinerary) => buildProposedDay(ownerId, request, itinerary));

  const overfullDates = days.filter(dropsSavedStop).map((day) => day.plan.date);
  if (overfullDates.length > 0) {
    const otherDays = workingDays.filter((day) => !overfullDates.includes(day.date));
    return proposeWeek(client, ownerId, { ...request, days: otherDays });
  }
  const dueVisits = [...visits, ...unplacedVisits].filter((visit) => visit.date === null);
  return {
    days,
    keptRoutes: request.routes.filter(({ date }) => !workingDays.some((day) => day.date === date)),
    unplannedVisits: [
      ...weekPlan.unplannedVisits,
      ...unplacedVisits.map((visit): UnplannedVisit => ({ ...visit, reason: 'no_position' })),
    ],
    omittedCount: request.dueContacts.totalCount - dueVisits.length,
  };
}

/** Measures an edited day, and optimizes it if it has received a stop. */
export async function measureProposedPlan(
  client: ApiClient,
  plan: PlanFields,
): Promise<PlanFields> {
  const keepOrder = plan.orderSource !== 'added';
  const itinerary = await fetchPlanItinerary(client, plan, { keepOrder });
  const orderSource = keepOrder ? plan.orderSource : 'optimized';
  return applyItinerary({ ...plan, orderSource }, itinerary);
}

function buildProposedDay(
  ownerId: string,
  { start, returnToStart, routes }: WeekRequest,
  { day: { date, startTime, endTime }, stops, ...itinerary }: DayItinerary,
): ProposedDay {
  const fields = buildRouteFields({
    ownerId,
    date,
    startTime,
    returnToStart,
    orderSource: 'optimized',
    ...toStartFields(start),
  });
  return {
    plan: applyItinerary({ ...fields, stops }, itinerary),
    endTime,
    savedRoute: routes.find((route) => route.date === date) ?? null,
  };
}

function applyItinerary(plan: PlanFields, itinerary: Itinerary): PlanFields {
  const orderedPlan = { ...plan, stops: sortStops(plan.stops, itinerary.contactIds) };
  return { ...orderedPlan, ...buildPathFields(orderedPlan, itinerary) };
}

function dropsSavedStop({ plan, savedRoute }: ProposedDay): boolean {
  const contactIds = listContactIds(plan.stops);
  return savedRoute?.stops.some((stop) => !contactIds.includes(stop.contactId)) ?? false;
}
