import { and, eq, exists } from 'drizzle-orm';
import { isActiveRecord } from '../conditions';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { listActivities } from './activityList';
import { isVisibleDeal } from './dealSummaries';

/** What the workspace has to report on, before any filter. */
export interface InsightSources {
  dealCurrencies: string[];
  hasActivities: boolean;
}

export async function getInsightSources(store: WorkspaceStore): Promise<InsightSources> {
  const { orm } = store.database;
  const candidates = orm
    .selectDistinct({ currency: deals.currency })
    .from(deals)
    .where(isActiveRecord(store, deals))
    .as('candidates');
  // Finding one visible deal per currency is much faster than joining every deal's contact.
  const visibleDeals = orm
    .select({ id: deals.id })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), eq(deals.currency, candidates.currency)));
  const currencyRows = await orm
    .select()
    .from(candidates)
    .where(exists(visibleDeals))
    .orderBy(candidates.currency);
  const activityRows = await listActivities(store, undefined, [], { offset: 0, limit: 1 });
  return {
    dealCurrencies: currencyRows.map((row) => row.currency),
    hasActivities: activityRows.length > 0,
  };
}
