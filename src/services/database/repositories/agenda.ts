import { and, asc, desc, eq, gt, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { ActivitySummary, DateCount } from '@/domain/activities/activity';
import type { FollowUp } from '@/domain/activities/followUps';
import { type AgendaFilter, listRecentDates, type SectionLimits } from '@/domain/today/agenda';
import type { DueContact } from '@/domain/visits/dueDate';
import { isOneOf } from '../conditions';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import {
  countActivities,
  IS_APPOINTMENT,
  IS_OPEN_FOLLOW_UP,
  isActivityOnDate,
  listAppointments,
  listFollowUps,
} from './activityList';
import { type DealSummary, isIdleDeal, isVisibleDeal, listDealSummaries } from './dealSummaries';
import { joinContacts, listDueContactRows } from './dueContacts';

export interface AgendaSection<Item> {
  /** The first items, up to the section's limit. */
  items: Item[];
  totalCount: number;
}

/** The content of the Today screen. */
export interface Agenda {
  overdue: AgendaSection<FollowUp>;
  dueToday: AgendaSection<FollowUp>;
  upcoming: AgendaSection<FollowUp>;
  appointments: AgendaSection<ActivitySummary>;
  dueVisits: AgendaSection<DueContact>;
  deals: AgendaSection<DealSummary>;
}

export async function loadAgenda(
  store: WorkspaceStore,
  filter: AgendaFilter,
  limits: SectionLimits,
): Promise<Agenda> {
  const isInScope = matchesAuthor(store, filter);
  const isToday = and(isInScope, isActivityOnDate(filter.today));

  async function loadFollowUps(isDue: SQL, limit: number): Promise<AgendaSection<FollowUp>> {
    return {
      items: await listFollowUps(store, and(isInScope, isDue), { offset: 0, limit }),
      totalCount: await countActivities(store, and(IS_OPEN_FOLLOW_UP, isInScope, isDue)),
    };
  }

  return {
    overdue: await loadFollowUps(lt(activities.followUpDue, filter.today), limits.overdue),
    dueToday: await loadFollowUps(eq(activities.followUpDue, filter.today), limits.dueToday),
    upcoming: await loadFollowUps(gt(activities.followUpDue, filter.today), limits.upcoming),
    appointments: {
      items: await listAppointments(store, isToday, { offset: 0, limit: limits.appointments }),
      totalCount: await countActivities(store, and(IS_APPOINTMENT, isToday)),
    },
    dueVisits: await loadDueVisits(store, filter, limits.dueVisits),
    deals: await loadOverdueOrIdleDeals(store, filter, limits.deals),
  };
}

/** Returns the number of activities on each of the last seven days, without planned ones. */
export function countRecentActivities(
  store: WorkspaceStore,
  filter: AgendaFilter,
): Promise<DateCount[]> {
  const isInScope = matchesAuthor(store, filter);
  const isPast = lte(activities.at, new Date(store.getDeviceTime()).toISOString());
  return Promise.all(
    listRecentDates(filter.today).map(async (date) => ({
      date,
      count: await countActivities(
        store,
        and(isInScope, isActivityOnDate(date), date === filter.today ? isPast : undefined),
      ),
    })),
  );
}

async function loadDueVisits(
  store: WorkspaceStore,
  { today, scope }: AgendaFilter,
  limit: number,
): Promise<AgendaSection<DueContact>> {
  const condition = eq(contacts.ownerId, store.userId).if(scope === 'mine');
  const rows = await listDueContactRows(store, { date: today, condition, limit });
  return { items: await joinContacts(store, rows), totalCount: rows[0]?.totalCount ?? 0 };
}

/** Deals past their close date come first, then the most valuable. */
async function loadOverdueOrIdleDeals(
  store: WorkspaceStore,
  { today, scope }: AgendaFilter,
  limit: number,
): Promise<AgendaSection<DealSummary>> {
  const isPastCloseDate = sql`coalesce(${deals.expectedClose} < ${today}, 0)`;
  const condition = and(
    eq(deals.status, 'open'),
    eq(deals.ownerId, store.userId).if(scope === 'mine'),
    or(isPastCloseDate, isIdleDeal(today)),
  );
  const order = [desc(isPastCloseDate), desc(deals.value), asc(deals.id)];
  // The idle condition reads the activities of every open deal, so one query both counts and pages.
  const matches = await store.database.orm
    .select({ id: deals.id, totalCount: sql<number>`count(*) OVER ()` })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), condition))
    .orderBy(...order)
    .limit(limit);
  const ids = matches.map(({ id }) => id);
  return {
    items: await listDealSummaries(
      store,
      { condition: isOneOf(deals.id, ids), order },
      { offset: 0, limit },
    ),
    totalCount: matches[0]?.totalCount ?? 0,
  };
}

function matchesAuthor(store: WorkspaceStore, { scope }: AgendaFilter): SQL | undefined {
  return eq(activities.authorId, store.userId).if(scope === 'mine');
}
