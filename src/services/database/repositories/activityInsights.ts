import { addMinutes, type Day, startOfMinute } from 'date-fns';
import { and, count, desc, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { ActivitySummary } from '@/domain/activities/activity';
import {
  type ActivityCriteria,
  type ActivityInsights,
  buildActivityInsights,
} from '@/domain/insights/activityCounts';
import { splitIntoWeeks } from '@/domain/insights/periods';
import type { Instant } from '@/domain/records';
import type { Page } from '../paging';
import { activities } from '../schema/activities';
import type { WorkspaceStore } from '../workspaceStore';
import { countActivities, isCountedActivity, listActivities } from './activityList';
import { toInstantRange } from './dateRangeCondition';
import { listMembers } from './members';

export async function getActivityInsights(
  store: WorkspaceStore,
  criteria: ActivityCriteria,
  weekStartsOn: Day,
): Promise<ActivityInsights> {
  const weeks = splitIntoWeeks(criteria.range, weekStartsOn);
  const weekIndex = sql<number>`week.key`;
  const weekBounds = { start: sql`week.value ->> 'start'`, end: sql`week.value ->> 'end'` };
  const groups = await store.database.orm
    .select({ weekIndex, authorId: activities.authorId, activityCount: count() })
    .from(sql`json_each(${JSON.stringify(weeks.map(toInstantRange))}) AS week`)
    .crossJoin(activities)
    .where(and(isCountedActivity(store), hasAuthor(criteria), occurredBetween(store, weekBounds)))
    .groupBy(weekIndex, activities.authorId);
  const memberIds = (await listMembers(store)).map((member) => member.userId);
  return buildActivityInsights(criteria, groups, { weeks, memberIds });
}

export function countFigureActivities(
  store: WorkspaceStore,
  criteria: ActivityCriteria,
): Promise<number> {
  return countActivities(store, matchesCriteria(store, criteria));
}

/** Lists the activities that a figure counts, latest first. */
export function listFigureActivities(
  store: WorkspaceStore,
  criteria: ActivityCriteria,
  page?: Page,
): Promise<ActivitySummary[]> {
  const latestFirst = [desc(activities.at), desc(activities.id)];
  return listActivities(store, matchesCriteria(store, criteria), latestFirst, page);
}

function matchesCriteria(store: WorkspaceStore, criteria: ActivityCriteria): SQL | undefined {
  return and(hasAuthor(criteria), occurredBetween(store, toInstantRange(criteria.range)));
}

function hasAuthor({ authorId }: ActivityCriteria): SQL | undefined {
  return authorId ? eq(activities.authorId, authorId) : undefined;
}

/** Excludes `end`, and the activities for which `isPlanned` is true. */
function occurredBetween(
  store: WorkspaceStore,
  { start, end }: Record<'start' | 'end', Instant | SQLWrapper>,
): SQL {
  const nextMinute = addMinutes(startOfMinute(store.getDeviceTime()), 1).toISOString();
  // SQLite limits an index scan by one upper bound only.
  return sql`(${activities.at} >= ${start} AND ${activities.at} < min(${end}, ${nextMinute}))`;
}
