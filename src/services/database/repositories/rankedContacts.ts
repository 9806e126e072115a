import { and, eq, sql } from 'drizzle-orm';
import type { LocalDate } from '@/domain/dates';
import { type ContactDealValue, rankDueContacts } from '@/domain/visits/ranking';
import { MAX_WEEK_VISIT_COUNT, type RankedContacts } from '@/domain/week/weekRequest';
import { isActiveRecord, isOneOf } from '../conditions';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { IS_OPEN_FOLLOW_UP } from './activityList';
import { joinContacts, listDueContactRows } from './dueContacts';

export interface RankedContactQuery {
  /** The contacts are due on this date or earlier. */
  date: LocalDate;
  includesTeamContacts: boolean;
}

export async function listRankedContacts(
  store: WorkspaceStore,
  { date, includesTeamContacts }: RankedContactQuery,
): Promise<RankedContacts> {
  const condition = eq(contacts.ownerId, store.userId).if(!includesTeamContacts);
  const rows = await listDueContactRows(store, { date, condition });
  const rankedRows = rankDueContacts(
    rows,
    await listFollowUpContactIds(store),
    await listDealValues(
      store,
      rows.map((row) => row.id),
    ),
  );
  const placedRows = rankedRows.filter((row) => row.lat !== null);
  const unplacedRows = rankedRows.filter((row) => row.lat === null);
  return {
    contacts: await joinContacts(store, [
      ...placedRows.slice(0, MAX_WEEK_VISIT_COUNT),
      ...unplacedRows.slice(0, MAX_WEEK_VISIT_COUNT),
    ]),
    totalCount: rows.length,
  };
}

async function listFollowUpContactIds(store: WorkspaceStore): Promise<Set<string>> {
  const rows = await store.database.orm
    .select({ contactId: activities.contactId })
    .from(activities)
    .where(and(isActiveRecord(store, activities), IS_OPEN_FOLLOW_UP));
  return new Set(rows.map((row) => row.contactId));
}

function listDealValues(store: WorkspaceStore, contactIds: string[]): Promise<ContactDealValue[]> {
  return store.database.orm
    .select({
      contactId: deals.contactId,
      currency: deals.currency,
      weightedValue: sql<number>`total(${deals.value} * ${deals.probability})`,
    })
    .from(deals)
    .where(
      and(
        isActiveRecord(store, deals),
        eq(deals.status, 'open'),
        isOneOf(deals.contactId, contactIds),
      ),
    )
    .groupBy(deals.contactId, deals.currency);
}
