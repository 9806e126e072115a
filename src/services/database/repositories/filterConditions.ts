import { and, eq, gte, inArray, lte, or, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { MAX_DEAL_VALUE } from '@/domain/deals/deal';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import { hasAnyTag, isActiveRecord } from '../conditions';
import { activities } from '../schema/activities';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';
import { IS_OPEN_FOLLOW_UP } from './activityList';
import { isVisitDue } from './dueContacts';

/**
 * For a query on `contacts`. A tag may be on the contact or on one of its open deals, and one open
 * deal must meet both the stages and the value range.
 */
export function matchesContactFilter(store: WorkspaceStore, filter: RecordFilter): SQL | undefined {
  return and(
    or(
      hasAnyTag(contacts.tagIds, filter.tagIds),
      hasOpenDeal(store, hasAnyTag(deals.tagIds, filter.tagIds)),
    ),
    hasOpenDeal(store, matchesStageAndValue(filter)),
    isAnyOf(contacts.ownerId, filter.ownerIds),
    isInOpenFollowUps(store, contacts.id, activities.contactId).if(filter.hasOpenFollowUp),
    isVisitDue(store).if(filter.isVisitDue),
  );
}

/** For a query on `deals` joined with `contacts`. A tag may be on the deal or on its contact. */
export function matchesDealFilter(store: WorkspaceStore, filter: RecordFilter): SQL | undefined {
  return and(
    or(hasAnyTag(deals.tagIds, filter.tagIds), hasAnyTag(contacts.tagIds, filter.tagIds)),
    matchesStageAndValue(filter),
    isAnyOf(deals.ownerId, filter.ownerIds),
    isInOpenFollowUps(store, deals.id, activities.dealId).if(filter.hasOpenFollowUp),
    isVisitDue(store).if(filter.isVisitDue),
  );
}

function matchesStageAndValue({ stageIds, valueRange }: RecordFilter): SQL | undefined {
  const isInRange = valueRange
    ? and(
        eq(deals.currency, valueRange.currency),
        gte(deals.value, valueRange.min ?? 0),
        lte(deals.value, valueRange.max ?? MAX_DEAL_VALUE),
      )
    : undefined;
  return and(isAnyOf(deals.stageId, stageIds), isInRange);
}

function isAnyOf(column: SQLiteColumn, ids: string[]): SQL | undefined {
  return ids.length > 0 ? inArray(column, ids) : undefined;
}

function hasOpenDeal(store: WorkspaceStore, condition: SQL | undefined): SQL | undefined {
  return sql`${contacts.id} IN (
    SELECT ${deals.contactId} FROM ${deals}
    WHERE ${isActiveRecord(store, deals)} AND ${deals.status} = 'open' AND ${condition}
  )`.if(condition);
}

function isInOpenFollowUps(store: WorkspaceStore, id: SQLiteColumn, reference: SQLiteColumn): SQL {
  return sql`${id} IN (
    SELECT ${reference} FROM ${activities}
    WHERE ${isActiveRecord(store, activities)} AND ${IS_OPEN_FOLLOW_UP}
  )`;
}
