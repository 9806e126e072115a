import { sumBy } from 'es-toolkit';
import type { LocalDate } from '../dates';
import type { DealStatus } from '../deals/deal';
import { type DealGroup, sumValues, sumWeightedValues } from '../pipeline/totals';
import type { DateRange } from './periods';

/** The criteria that every deal figure shares. */
export interface DealScope {
  currency: string;
  /** Null matches every owner. */
  ownerId: string | null;
  today: LocalDate;
}

/** Identifies the deals of one figure. */
export interface DealCriteria extends DealScope {
  statuses: DealStatus[];
  stageId?: string;
  /** The first date of a forecast month, or an `UnchartedBucket`. */
  forecastBucket?: string;
  closedRange?: DateRange;
  /** Results of `toLossReasonKey`. */
  lossReasonKeys?: string[];
}

/** Deals that are equal in every field that a figure distinguishes. */
export interface InsightDealGroup extends Omit<DealGroup, 'currency'> {
  status: DealStatus;
  forecastBucket: string;
  /** Empty when the deals have none. */
  lostReason: string;
}

export interface DealFigure {
  criteria: DealCriteria;
  dealCount: number;
  value: number;
  weightedValue: number;
}

/** `groups` must be those that match `criteria`. */
export function buildDealFigure(criteria: DealCriteria, groups: InsightDealGroup[]): DealFigure {
  return {
    criteria,
    dealCount: sumBy(groups, (group) => group.dealCount),
    value: sumValues(groups),
    weightedValue: sumWeightedValues(groups),
  };
}
