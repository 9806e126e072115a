import { and, count, desc, eq, gte, type SQL, sql } from 'drizzle-orm';
import { isActiveRecord, matchesSearch } from '../conditions';
import type { Page } from '../paging';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import { stages } from '../schema/stages';
import type { WorkspaceStore } from '../workspaceStore';
import {
  type DealSummary,
  isVisibleDeal,
  listDealSummaries,
  NEXT_FOLLOW_UP_DUE,
} from './dealSummaries';
import { matchesDealFilter } from './filterConditions';
import type { DealStatus } from '@/domain/deals/deal';
import { EMPTY_FILTER, type RecordFilter } from '@/domain/filters/recordFilter';
import { calculatePipelineTotals, type PipelineTotals } from '@/domain/pipeline/totals';
import type { Instant } from '@/domain/records';

export interface PipelineQuery {
  status?: DealStatus;
  stageId?: string;
  closedSince?: Instant;
  /** Matches the deal's title and its contact. */
  search?: string;
  filter?: RecordFilter;
}

/** Lists open deals by their next follow-up, and closed ones from the most recently closed. */
export function listPipelineDeals(
  store: WorkspaceStore,
  query: PipelineQuery,
  page?: Page,
): Promise<DealSummary[]> {
  const order =
    query.status === 'open' ? sql`${NEXT_FOLLOW_UP_DUE} NULLS LAST` : desc(deals.closedAt);
  const condition = matchesPipelineQuery(store, query);
  return listDealSummaries(store, { condition, order: [order, desc(deals.id)] }, page);
}

export async function getPipelineTotals(
  store: WorkspaceStore,
  query: PipelineQuery,
): Promise<PipelineTotals> {
  const groups = await store.database.orm
    .select({
      stageId: selectColumnStageId(store),
      currency: deals.currency,
      probability: deals.probability,
      dealCount: count(),
      valueCents: sql<number>`sum(${deals.value})`,
    })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), matchesPipelineQuery(store, query)))
    .groupBy(deals.stageId, deals.currency, deals.probability);
  return calculatePipelineTotals(groups);
}

function matchesPipelineQuery(store: WorkspaceStore, query: PipelineQuery): SQL | undefined {
  const { status, stageId, closedSince, search = '', filter = EMPTY_FILTER } = query;
  return and(
    status && eq(deals.status, status),
    eq(selectColumnStageId(store), stageId).if(stageId),
    closedSince ? gte(deals.closedAt, closedSince) : undefined,
    matchesSearch(sql`${deals.searchText} || ' ' || ${contacts.searchText}`, search),
    matchesDealFilter(store, filter),
  );
}

/** A deal whose stage was deleted on another device is in the first stage, where sync moves it. */
function selectColumnStageId(store: WorkspaceStore): SQL<string> {
  const stageIds = sql`SELECT ${stages.id} FROM ${stages} WHERE ${isActiveRecord(store, stages)}`;
  return sql`CASE WHEN ${deals.stageId} IN (${stageIds}) THEN ${deals.stageId}
    ELSE (${stageIds} ORDER BY ${stages.order}, ${stages.id} LIMIT 1) END`;
}
