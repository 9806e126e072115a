import { and, asc, desc, eq, getTableColumns, notInArray, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { ActivitySummary } from '@/domain/activities/activity';
import { type FollowUp, hasFollowUp } from '@/domain/activities/followUps';
import type { LocalDate } from '@/domain/dates';
import { isActiveRecord, isInWorkspace } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { isInDateRange } from './dateRangeCondition';

/** The activities of a deal, or without `dealId`, all activities of a contact. */
export interface ActivityScope {
  contactId: string;
  dealId?: string;
}

const CONTACT_COLUMNS = pick(contacts, [
  'id',
  'firstName',
  'lastName',
  'company',
  'phones',
  'emails',
  'address',
  'lat',
  'lng',
  'geocodePrecision',
]);

export const IS_OPEN_FOLLOW_UP = sql`(${activities.followUpDone} = 0 AND ${activities.followUpDue} IS NOT NULL)`;

/** Matches meetings, visits, and calls that were entered ahead of their time. */
export const IS_APPOINTMENT = sql`(${activities.type} IN ('meeting', 'visit')
  OR (${activities.type} = 'call' AND ${activities.at} > ${activities.createdAt}))`;

/** Matches the activities on `date` in the device's time zone. */
export function isActivityOnDate(date: LocalDate): SQL | undefined {
  return isInDateRange(activities.at, { firstDate: date, lastDate: date });
}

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
  return (
    store.database.orm
      .select({
        ...getTableColumns(activities),
        contact: CONTACT_COLUMNS,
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

/** Like `isVisibleActivity`, for a query that does not join `contacts`. */
export function isCountedActivity(store: WorkspaceStore): SQL | undefined {
  // Few contacts are deleted, so excluding them is much faster than joining every contact.
  const deletedContactIds = store.database.orm
    .select({ id: contacts.id })
    .from(contacts)
    .where(and(isInWorkspace(store, contacts), eq(contacts.deleted, true)));
  return and(
    isActiveRecord(store, activities),
    notInArray(activities.contactId, deletedContactIds),
  );
}

export function countActivities(
  store: WorkspaceStore,
  condition: SQL | undefined,
): Promise<number> {
  return store.database.orm.$count(activities, and(isCountedActivity(store), condition));
}

/** Returns the appointments that match `condition`, earliest first. */
export function listAppointments(
  store: WorkspaceStore,
  condition: SQL | undefined,
  page?: Page,
): Promise<ActivitySummary[]> {
  const earliestFirst = [asc(activities.at), asc(activities.id)];
  return listActivities(store, and(IS_APPOINTMENT, condition), earliestFirst, page);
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
