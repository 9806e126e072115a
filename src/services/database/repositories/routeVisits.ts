import { and, asc, eq } from 'drizzle-orm';
import type { ActivitySummary } from '@/domain/activities/activity';
import { activities } from '../schema/activities';
import type { WorkspaceStore } from '../workspaceStore';
import { listActivities } from './activityList';
import { isInDateRange } from './dateRangeCondition';
import type { OwnerDateRange } from './routePlans';

/** Far more than one person makes in a week, and few enough to draw without clustering. */
const MAX_VISIT_COUNT = 300;

/** Lists one member's logged and planned visits by time. The dates are in the device's time zone. */
export function listVisits(
  store: WorkspaceStore,
  { ownerId, ...range }: OwnerDateRange,
): Promise<ActivitySummary[]> {
  const condition = and(
    eq(activities.type, 'visit'),
    eq(activities.authorId, ownerId),
    isInDateRange(activities.at, range),
  );
  return listActivities(store, condition, [asc(activities.at)], {
    offset: 0,
    limit: MAX_VISIT_COUNT,
  });
}
