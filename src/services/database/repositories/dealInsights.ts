import { and, count, desc, eq, inArray, isNull, or, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { LocalDate } from '@/domain/dates';
import {
  buildClosedDealInsights,
  type ClosedDealInsights,
  toLossReasonKey,
} from '@/domain/insights/closedDeals';
import {
  buildDealFigure,
  type DealCriteria,
  type DealFigure,
  type DealScope,
  type InsightDealGroup,
} from '@/domain/insights/dealFigure';
import {
  buildOpenDealInsights,
  FORECAST_MONTH_COUNT,
  getForecastMonth,
  type OpenDealInsights,
} from '@/domain/insights/openDeals';
import type { DateRange } from '@/domain/insights/periods';
import { isOneOf } from '../conditions';
import type { Page } from '../paging';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { isInDateRange } from './dateRangeCondition';
import { type DealSummary, isVisibleDeal, listDealSummaries } from './dealSummaries';
import { selectColumnId } from './pipeline';
import { listStages } from './stages';

export async function getOpenDealInsights(
  store: WorkspaceStore,
  scope: DealScope,
): Promise<OpenDealInsights> {
  const criteria: DealCriteria = { ...scope, statuses: ['open'] };
  const groups = await listDealGroups(store, criteria);
  return buildOpenDealInsights(criteria, groups, await listStages(store));
}

export async function getClosedDealInsights(
  store: WorkspaceStore,
  scope: DealScope,
  closedRange: DateRange,
): Promise<ClosedDealInsights> {
  const criteria: DealCriteria = { ...scope, statuses: ['won', 'lost'], closedRange };
  return buildClosedDealInsights(criteria, await listDealGroups(store, criteria));
}

export async function getDealFigure(
  store: WorkspaceStore,
  criteria: DealCriteria,
): Promise<DealFigure> {
  return buildDealFigure(criteria, await listDealGroups(store, criteria));
}

/** Lists the deals that a figure counts, highest value first. */
export async function listFigureDeals(
  store: WorkspaceStore,
  criteria: DealCriteria,
  page?: Page,
): Promise<DealSummary[]> {
  const condition = await buildCondition(store, criteria);
  return listDealSummaries(store, { condition, order: [desc(deals.value), desc(deals.id)] }, page);
}

async function listDealGroups(
  store: WorkspaceStore,
  criteria: DealCriteria,
): Promise<InsightDealGroup[]> {
  const condition = await buildCondition(store, criteria);
  const forecastBucket = selectForecastBucket(criteria.today);
  return store.database.orm
    .select({
      status: deals.status,
      stageId: selectColumnId(store, deals.stageId),
      forecastBucket,
      lostReason: sql<string>`coalesce(${deals.lostReason}, '')`,
      probability: deals.probability,
      dealCount: count(),
      valueCents: sql<number>`sum(${deals.value})`,
    })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), condition))
    .groupBy(deals.status, deals.stageId, forecastBucket, deals.lostReason, deals.probability);
}

async function buildCondition(
  store: WorkspaceStore,
  criteria: DealCriteria,
): Promise<SQL | undefined> {
  const { ownerId, stageId, forecastBucket, closedRange, lossReasonKeys } = criteria;
  return and(
    inArray(deals.status, criteria.statuses),
    eq(deals.currency, criteria.currency),
    ownerId ? eq(deals.ownerId, ownerId) : undefined,
    stageId ? eq(selectColumnId(store, deals.stageId), stageId) : undefined,
    forecastBucket ? eq(selectForecastBucket(criteria.today), forecastBucket) : undefined,
    closedRange && isInDateRange(deals.closedAt, closedRange),
    lossReasonKeys && (await buildLossReasonCondition(store, { ...criteria, lossReasonKeys })),
  );
}

/** SQLite folds the case of ASCII letters only, so the stored spellings are matched here. */
async function buildLossReasonCondition(
  store: WorkspaceStore,
  { lossReasonKeys, ...otherCriteria }: DealCriteria & { lossReasonKeys: string[] },
): Promise<SQL | undefined> {
  const groups = await listDealGroups(store, otherCriteria);
  const spellings = uniq(groups.map((group) => group.lostReason)).filter((reason) =>
    lossReasonKeys.includes(toLossReasonKey(reason)),
  );
  return or(
    isOneOf(deals.lostReason, spellings),
    spellings.includes('') ? isNull(deals.lostReason) : undefined,
  );
}

function selectForecastBucket(today: LocalDate): SQL<string> {
  return sql`CASE
    WHEN ${deals.expectedClose} IS NULL THEN 'undated'
    WHEN ${deals.expectedClose} < ${today} THEN 'overdue'
    WHEN ${deals.expectedClose} >= ${getForecastMonth(today, FORECAST_MONTH_COUNT)} THEN 'later'
    ELSE date(${deals.expectedClose}, 'start of month') END`;
}
