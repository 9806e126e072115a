import { groupBy, sumBy, uniq } from 'es-toolkit';
import type { DateRange } from './periods';

/** Identifies the activities of one figure. */
export interface ActivityCriteria {
  range: DateRange;
  /** Null matches every author. */
  authorId: string | null;
}

export interface ActivityGroup {
  weekIndex: number;
  authorId: string;
  activityCount: number;
}

export interface ActivityFigure {
  criteria: ActivityCriteria;
  activityCount: number;
}

export interface AuthorFigure extends ActivityFigure {
  authorId: string;
}

export interface ActivityBreakdown extends ActivityFigure {
  authors: AuthorFigure[];
}

/** The period and each of its weeks list the same authors in the same order. */
export interface ActivityInsights extends ActivityBreakdown {
  weeks: ActivityBreakdown[];
}

/** Lists each of `memberIds`, with or without activities, and then any other author in `groups`. */
export function buildActivityInsights(
  criteria: ActivityCriteria,
  groups: ActivityGroup[],
  { weeks, memberIds }: { weeks: DateRange[]; memberIds: string[] },
): ActivityInsights {
  const authorIds = criteria.authorId
    ? [criteria.authorId]
    : uniq([...memberIds, ...groups.map((group) => group.authorId)]);
  const groupsByWeekIndex = groupBy(groups, (group) => group.weekIndex);

  function buildBreakdown(range: DateRange, rangeGroups: ActivityGroup[]): ActivityBreakdown {
    return {
      criteria: { ...criteria, range },
      activityCount: sumCounts(rangeGroups),
      authors: authorIds.map((authorId) => ({
        authorId,
        criteria: { range, authorId },
        activityCount: sumCounts(rangeGroups.filter((group) => group.authorId === authorId)),
      })),
    };
  }

  return {
    ...buildBreakdown(criteria.range, groups),
    weeks: weeks.map((week, weekIndex) => buildBreakdown(week, groupsByWeekIndex[weekIndex] ?? [])),
  };
}

function sumCounts(groups: ActivityGroup[]): number {
  return sumBy(groups, (group) => group.activityCount);
}
