/** Inclusive bounds for deals in `currency`. A null bound is open. */
export interface ValueRange {
  currency: string;
  min: number | null;
  max: number | null;
}

/** Narrows contacts or deals. A record must meet every criterion, and any one id of each list. */
export interface RecordFilter {
  tagIds: string[];
  stageIds: string[];
  valueRange: ValueRange | null;
  ownerIds: string[];
  hasOpenFollowUp: boolean;
  isVisitDue: boolean;
}

export type IdCriterion = 'tagIds' | 'stageIds' | 'ownerIds';

export const EMPTY_FILTER: RecordFilter = {
  tagIds: [],
  stageIds: [],
  valueRange: null,
  ownerIds: [],
  hasOpenFollowUp: false,
  isVisitDue: false,
};

export function countActiveCriteria(filter: RecordFilter): number {
  return [
    filter.tagIds.length > 0,
    filter.stageIds.length > 0,
    filter.valueRange !== null,
    filter.ownerIds.length > 0,
    filter.hasOpenFollowUp,
    filter.isVisitDue,
  ].filter(Boolean).length;
}
