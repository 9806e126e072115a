import { groupBy, maxBy, orderBy, uniq } from 'es-toolkit';
import {
  buildDealFigure,
  type DealCriteria,
  type DealFigure,
  type InsightDealGroup,
} from './dealFigure';

const MAX_LOSS_REASON_COUNT = 5;

export interface LossReasonFigure extends DealFigure {
  /** Empty for the deals without a reason. */
  reason: string;
}

export interface LossReasons {
  mostFrequent: LossReasonFigure[];
  /** The lost deals that `mostFrequent` does not count. */
  remaining: DealFigure;
}

export interface ClosedDealInsights {
  total: DealFigure;
  won: DealFigure;
  lost: DealFigure;
  /** The percentage of closed deals that were won, or null when none were closed. */
  winRate: number | null;
  lossReasons: LossReasons;
}

/** Reasons that differ only in case or whitespace have the same key. */
export function toLossReasonKey(reason: string): string {
  return reason.replace(/\s/g, '').toUpperCase();
}

export function buildClosedDealInsights(
  criteria: DealCriteria,
  groups: InsightDealGroup[],
): ClosedDealInsights {
  const wonGroups = groups.filter((group) => group.status === 'won');
  const lostGroups = groups.filter((group) => group.status === 'lost');
  const total = buildDealFigure(criteria, groups);
  const won = buildDealFigure({ ...criteria, statuses: ['won'] }, wonGroups);
  const lost = buildDealFigure({ ...criteria, statuses: ['lost'] }, lostGroups);
  const winRate = total.dealCount > 0 ? (won.dealCount * 100) / total.dealCount : null;
  return { total, won, lost, winRate, lossReasons: buildLossReasons(lost.criteria, lostGroups) };
}

function buildLossReasons(criteria: DealCriteria, groups: InsightDealGroup[]): LossReasons {
  const getKey = (group: InsightDealGroup): string => toLossReasonKey(group.lostReason);
  const buildFigure = (reasonGroups: InsightDealGroup[]): DealFigure =>
    buildDealFigure({ ...criteria, lossReasonKeys: uniq(reasonGroups.map(getKey)) }, reasonGroups);

  const figures = Object.values(groupBy(groups, getKey)).map((reasonGroups) => ({
    reason: getReasonLabel(reasonGroups),
    ...buildFigure(reasonGroups),
  }));
  const sortedFigures = orderBy(figures, ['dealCount', 'value', 'reason'], ['desc', 'desc', 'asc']);
  const mostFrequent = sortedFigures.slice(0, MAX_LOSS_REASON_COUNT);
  const listedKeys = mostFrequent.map(({ reason }) => toLossReasonKey(reason));
  const remaining = buildFigure(groups.filter((group) => !listedKeys.includes(getKey(group))));
  return { mostFrequent, remaining };
}

function getReasonLabel(groups: InsightDealGroup[]): string {
  const spelling = maxBy(groups, (group) => group.dealCount)?.lostReason ?? '';
  return spelling.replace(/\s+/g, ' ').trim();
}
