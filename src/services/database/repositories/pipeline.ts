import { and, count, desc, eq, gte, inArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { DealStatus } from '@/domain/deals/deal';
import { EMPTY_FILTER, type RecordFilter } from '@/domain/filters/recordFilter';
import { calculatePipelineTotals, type PipelineTotals } from '@/domain/pipeline/totals';
import type { Instant } from '@/domain/records';
import { isActiveRecord, isInWorkspace } from '../conditions';
import type { Page } from '../paging';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import { stages } from '../schema/stages';
import type { WorkspaceStore } from '../workspaceStore';
import {
  type DealSummary,
  isVisibleDeal,
  listDealSummaries,
  matchesDealSearch,
  NEXT_FOLLOW_UP_DUE,
} from './dealSummaries';
import { matchesDealFilter } from './filterConditions';

/** A column shows about six cards, and the board loads a page of every column at once. */
export const PIPELINE_PAGE_SIZE = 25;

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
  page: Page = { offset: 0, limit: PIPELINE_PAGE_SIZE },
): Promise<DealSummary[]> {
  const order = [
    query.status === 'open' ? sql`${NEXT_FOLLOW_UP_DUE} NULLS LAST` : desc(deals.closedAt),
    desc(deals.id),
  ];
  // Sorting only the ids spares the summary's subqueries for every deal outside the page.
  const pageIds = store.database.orm
    .select({ id: deals.id })
    .from(deals)
    .where(matchesPipelineQuery(store, query))
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
  const condition = inArray(deals.id, pageIds);
  return listDealSummaries(store, { condition, order }, { ...page, offset: 0 });
}

export async function getPipelineTotals(
  store: WorkspaceStore,
  query: PipelineQuery,
): Promise<PipelineTotals> {
  const groups = await store.database.orm
    .select({
      stageId: selectColumnId(store, deals.stageId),
      currency: deals.currency,
      probability: deals.probability,
      dealCount: count(),
      valueCents: sql<number>`sum(${deals.value})`,
    })
    .from(deals)
    .where(matchesPipelineQuery(store, query))
    .groupBy(deals.stageId, deals.currency, deals.probability);
  return calculatePipelineTotals(groups);
}

function matchesPipelineQuery(store: WorkspaceStore, query: PipelineQuery): SQL | undefined {
  const { status, stageId, closedSince, search = '', filter = EMPTY_FILTER } = query;
  return and(
    isActiveRecord(store, deals),
    status && eq(deals.status, status),
    stageId ? isInColumn(store, stageId) : undefined,
    closedSince ? gte(deals.closedAt, closedSince) : undefined,
    matchesDealFilter(store, { ...filter, tagIds: [], hasOpenFollowUp: false, isVisitDue: false }),
    // One index lookup per deal; the shared condition would list every follow-up for each column.
    sql`${NEXT_FOLLOW_UP_DUE} IS NOT NULL`.if(filter.hasOpenFollowUp),
    hasActiveContact(
      store,
      and(
        matchesDealSearch(search),
        matchesDealFilter(store, {
          ...EMPTY_FILTER,
          tagIds: filter.tagIds,
          isVisitDue: filter.isVisitDue,
        }),
      ),
    ),
  );
}

/** Without a `condition`, excluding the few deleted contacts spares a lookup for every deal. */
function hasActiveContact(store: WorkspaceStore, condition: SQL | undefined): SQL {
  return condition
    ? sql`EXISTS (
        SELECT 1 FROM ${contacts} INDEXED BY contacts_for_search
        WHERE ${and(isVisibleDeal(store), condition)}
      )`
    : sql`${deals.contactId} NOT IN (
        SELECT ${contacts.id} FROM ${contacts}
        WHERE ${isInWorkspace(store, contacts)} AND ${contacts.deleted} = 1
      )`;
}

function isInColumn(store: WorkspaceStore, columnId: string): SQL {
  return sql`${deals.stageId} IN (
    SELECT ${stages.id} FROM ${stages}
    WHERE ${isInWorkspace(store, stages)} AND ${selectColumnId(store, stages.id)} = ${columnId}
  )`;
}

/** Deals of a stage that another device deleted are in the first column, where sync moves them. */
export function selectColumnId(store: WorkspaceStore, stageId: SQLiteColumn): SQL<string> {
  const activeIds = sql`SELECT ${stages.id} FROM ${stages} WHERE ${isActiveRecord(store, stages)}`;
  return sql`CASE WHEN ${stageId} IN (${activeIds}) THEN ${stageId}
    ELSE (${activeIds} ORDER BY ${stages.order}, ${stages.id} LIMIT 1) END`;
}
