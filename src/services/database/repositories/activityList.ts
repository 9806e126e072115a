import { and, asc, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import type { ActivitySummary } from '@/domain/activities/activity';
import { type FollowUp, hasFollowUp } from '@/domain/activities/followUps';

/** The activities of a deal, or without `dealId`, all activities of a contact. */
export interface ActivityScope {
  contactId: string;
  dealId?: string;
}

export const IS_OPEN_FOLLOW_UP = sql`(${activities.followUpDone} = 0 AND ${activities.followUpDue} IS NOT NULL)`;

/** Matches active activities whose contact is active. The query must join `contacts`. */
export function isVisibleActivity(store: WorkspaceStore): SQL | undefined {
  return and(
    isActiveRecord(store, activities),
    isActiveRecord(store, contacts),
    eq(contacts.id, activities.contactId),
  );
}

export function listActivities(
  store: WorkspaceStore,
  condition: SQL | undefined,
  sortExpressions: SQL[],
  page: Page = FIRST_PAGE,
): Promise<ActivitySummary[]> {
  const { id, firstName, lastName, company, address, lat, lng, phones, emails } = contacts;
  return (
    store.database.orm
      .select({
        ...getTableColumns(activities),
        contact: { id, firstName, lastName, company, address, lat, lng, phones, emails },
        dealTitle: deals.title,
      })
      .from(activities)
      // SQLite keeps the table order of a cross join, so the scan starts at an activity index.
      .crossJoin(contacts)
      .leftJoin(deals, and(isActiveRecord(store, deals), eq(deals.id, activities.dealId)))
      .where(and(isVisibleActivity(store), condition))
      .orderBy(...sortExpressions)
      .limit(page.limit)
      .offset(page.offset)
  );
}

/** Returns the open follow-ups that match `condition`, earliest due date first. */
export async function listFollowUps(
  store: WorkspaceStore,
  condition: SQL | undefined,
  page?: Page,
): Promise<FollowUp[]> {
  const byDueDate = [asc(activities.followUpDue), asc(activities.id)];
  const rows = await listActivities(store, and(IS_OPEN_FOLLOW_UP, condition), byDueDate, page);
  return rows.filter(hasFollowUp);
}

export function listOpenFollowUps(
  store: WorkspaceStore,
  scope: ActivityScope,
): Promise<FollowUp[]> {
  return listFollowUps(store, isInScope(scope));
}

/** Returns the latest `limit` activities, planned ones included. */
export function listTimeline(
  store: WorkspaceStore,
  scope: ActivityScope,
  limit: number,
): Promise<ActivitySummary[]> {
  const latestFirst = [desc(activities.at), desc(activities.id)];
  return listActivities(store, isInScope(scope), latestFirst, { offset: 0, limit });
}

function isInScope({ contactId, dealId }: ActivityScope): SQL {
  return dealId ? eq(activities.dealId, dealId) : eq(activities.contactId, contactId);
}
