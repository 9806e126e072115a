import { and, count, desc, eq, type SQL } from 'drizzle-orm';
import { isOneOf } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import {
  type DealSummary,
  isVisibleDeal,
  listDealSummaries,
  matchesDealSearch,
} from './dealSummaries';

/** A map search, or the records of one pin. */
export interface MapListQuery {
  search?: string;
  ids?: string[];
}

/** Lists open deals, newest first. */
export function listMapDeals(
  store: WorkspaceStore,
  query: MapListQuery,
  page: Page = FIRST_PAGE,
): Promise<DealSummary[]> {
  const condition = matchesMapListQuery(query);
  return listDealSummaries(store, { condition, order: [desc(deals.id)] }, page);
}

export async function countMapDeals(store: WorkspaceStore, query: MapListQuery): Promise<number> {
  const [row] = await store.database.orm
    .select({ dealCount: count() })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), matchesMapListQuery(query)));
  return row?.dealCount ?? 0;
}

function matchesMapListQuery({ search = '', ids }: MapListQuery): SQL | undefined {
  return and(eq(deals.status, 'open'), ids && isOneOf(deals.id, ids), matchesDealSearch(search));
}
