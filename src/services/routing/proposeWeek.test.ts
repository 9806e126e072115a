import { range } from 'es-toolkit';
import { addLocalDays } from '@/domain/dates';
import { getCurrentPath } from '@/domain/routes/routePath';
import { countOvertimeMinutes, type ProposedDay } from '@/domain/week/proposal';
import {
  findMoveRefusal,
  listTargetDays,
  moveStopToDay,
  removeProposedStop,
} from '@/domain/week/proposalEdits';
import { listRankedContacts } from '@/services/database/repositories/rankedContacts';
import {
  loadScheduledWeek,
  saveWeekRoutes,
  undoWeekRoutes,
} from '@/services/database/repositories/weekRoutes';
import type { WorkspaceStore } from '@/services/database/workspaceStore';
import { createFakeRoutingClient } from '@dev/fakes/fakeRoutingClient';
import { addRoute, buildRoadPoint, listKilometers, ROUTE_DATE } from '@dev/testing/testRoutes';
import { addRegularContact, addVisit, createMorningStore } from '@dev/testing/testVisits';
import { measureProposedPlan, proposeWeek } from './proposeWeek';

const NEXT_DATE = addLocalDays(ROUTE_DATE, 1);
const DAYS = [ROUTE_DATE, NEXT_DATE].map((date) => ({
  date,
  startTime: '09:00',
  endTime: '10:30',
}));

let store: WorkspaceStore;
let routing: ReturnType<typeof createFakeRoutingClient>;

beforeEach(async () => {
  store = await createMorningStore();
  routing = createFakeRoutingClient();
});

async function proposeWithDueContacts(kilometers: number[]) {
  for (const kilometer of kilometers) {
    await addRegularContact(store, kilometer);
  }
  return proposeWeek(routing.client, store.userId, {
    ...(await loadScheduledWeek(store, ROUTE_DATE)),
    dueContacts: await listRankedContacts(store, { date: NEXT_DATE, includesTeamContacts: false }),
    start: { ...buildRoadPoint(0), label: 'Office' },
    returnToStart: false,
    days: DAYS,
    dwellMinutes: 30,
  });
}

async function listSavedKilometers() {
  const { routes } = await loadScheduledWeek(store, ROUTE_DATE);
  return routes.map((route) => listKilometers(route.stops));
}

function getFirstStop({ plan }: ProposedDay) {
  return { stop: plan.stops[0]!, date: plan.date };
}

describe('proposing', () => {
  test('sends only coordinates, times and ranks', async () => {
    const route = await addRoute(store, [5], { date: NEXT_DATE });
    await addVisit(store, route.stops[0]!.contactId, 1);

    await proposeWithDueContacts([2]);

    expect(routing.requests).toEqual([
      {
        start: buildRoadPoint(0),
        returnToStart: false,
        days: DAYS.map(({ startTime, endTime }) => ({ startTime, endTime })),
        visits: [
          {
            ...buildRoadPoint(5),
            dwellMinutes: 30,
            appointmentTime: '15:00',
            dayIndex: 1,
            rank: 0,
          },
          {
            ...buildRoadPoint(2),
            dwellMinutes: 30,
            appointmentTime: null,
            dayIndex: null,
            rank: 1,
          },
        ],
      },
    ]);
  });

  test('sends at most 99 visits and counts the other due contacts', async () => {
    const { omittedCount } = await proposeWithDueContacts(range(1, 104));

    expect(routing.requests[0]).toHaveProperty('visits.length', 99);
    expect(omittedCount).toBe(4);
  });

  test('gives the reason for each visit that is not in the plan', async () => {
    await addRegularContact(store, 0, { lat: null, lng: null, geocodeStatus: null });

    const { unplannedVisits } = await proposeWithDueContacts([1, 2, 3, 4, 5]);

    expect(unplannedVisits.map((visit) => visit.reason)).toEqual(['no_capacity', 'no_position']);
  });

  test('saves nothing', async () => {
    await proposeWithDueContacts([1, 2]);

    expect(await listSavedKilometers()).toEqual([]);
  });

  test.each([
    ['does not fit its day', [7, 8, 9], {}],
    ['is being driven', [7], { startedAt: new Date().toISOString() }],
  ])('keeps a saved route that %s', async (_, kilometers, fields) => {
    await addRoute(store, kilometers, fields);

    await saveWeekRoutes(store, (await proposeWithDueContacts([1])).days);

    expect(await listSavedKilometers()).toEqual([kilometers, [1]]);
  });
});

describe('editing', () => {
  test('a move that exceeds the working hours is reported', async () => {
    const proposal = await proposeWithDueContacts([1, 2, 10]);
    const day = moveStopToDay(proposal, getFirstStop(proposal.days[1]!), ROUTE_DATE).days[0]!;

    const plan = await measureProposedPlan(routing.client, day.plan);

    expect(countOvertimeMinutes({ ...day, plan })).toBe(10);
  });

  test('a day with 25 stops refuses another', async () => {
    const proposal = await proposeWithDueContacts([1]);
    const fullPlan = await addRoute(store, range(25));

    expect(findMoveRefusal(fullPlan, getFirstStop(proposal.days[0]!).stop)).toBe('limit');
  });

  test('a removed appointment can return only to its own day', async () => {
    await addVisit(store, (await addRegularContact(store)).id, 1);
    const proposal = await proposeWithDueContacts([]);

    const edited = removeProposedStop(proposal, getFirstStop(proposal.days[1]!));

    expect(listTargetDays(edited, edited.unplannedVisits[0]!)).toEqual([edited.days[1]]);
  });
});

describe('confirming', () => {
  test('stores each route with its path', async () => {
    await saveWeekRoutes(store, (await proposeWithDueContacts([1, 2, 3])).days);

    const { routes } = await loadScheduledWeek(store, ROUTE_DATE);

    expect(routes.map((route) => getCurrentPath(route)?.distanceMeters)).toEqual([2000, 3000]);
  });

  test('extends the existing route of a day', async () => {
    await addRoute(store, [9]);

    await saveWeekRoutes(store, (await proposeWithDueContacts([1])).days);

    expect(await listSavedKilometers()).toEqual([[1, 9]]);
  });

  test('twice duplicates nothing', async () => {
    const { days } = await proposeWithDueContacts([1, 2, 3]);

    await Promise.all([saveWeekRoutes(store, days), saveWeekRoutes(store, days)]);

    expect(await listSavedKilometers()).toEqual([[1, 2], [3]]);
  });

  test('saves nothing if a route was added after the proposal', async () => {
    const { days } = await proposeWithDueContacts([1, 2, 3]);
    await addRoute(store, [9], { date: NEXT_DATE });

    expect(await saveWeekRoutes(store, days)).toBeNull();
    expect(await listSavedKilometers()).toEqual([[9]]);
  });

  test('Undo restores a route whose only stop moved to another day', async () => {
    const route = await addRoute(store, [9]);
    const proposal = await proposeWithDueContacts([]);
    const { days } = moveStopToDay(proposal, getFirstStop(proposal.days[0]!), NEXT_DATE);

    await undoWeekRoutes(store, (await saveWeekRoutes(store, days))!);

    expect((await loadScheduledWeek(store, ROUTE_DATE)).routes).toMatchObject([
      { id: route.id, date: ROUTE_DATE, stops: route.stops },
    ]);
  });
});
