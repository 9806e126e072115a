import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { ContactName } from '@/domain/contacts/contact';
import type { LocalDate } from '@/domain/dates';
import type { DealFields } from '@/domain/deals/deal';
import { type DealActivityDates, getIdleCutoff } from '@/domain/deals/followUpStatus';
import { isActiveRecord, matchesSearch } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { contacts } from '../schema/contacts';
import { deals } from '../schema/deals';
import type { WorkspaceStore } from '../workspaceStore';

/** What a card or a list row shows about a deal. */
export interface DealSummary extends Omit<DealFields, 'tagIds'>, DealActivityDates {
  id: string;
  contact: ContactName;
}

export const NEXT_FOLLOW_UP_DUE = sql<LocalDate | null>`(
  SELECT min(activities.follow_up_due) FROM activities
  WHERE activities.workspace_id = deals.workspace_id AND activities.deal_id = deals.id
    AND activities.deleted = 0 AND activities.follow_up_done = 0
    AND activities.follow_up_due IS NOT NULL
)`;

const LAST_ACTIVITY_AT = sql<string>`max(deals.created_at, coalesce((
  SELECT max(activities.at) FROM activities
  WHERE activities.workspace_id = deals.workspace_id AND activities.deal_id = deals.id
    AND activities.deleted = 0
), ''))`;

/** Matches the open deals for which `getFollowUpStatus` returns `idle`. */
export function isIdleDeal(today: LocalDate): SQL {
  return sql`(${deals.status} = 'open' AND ${LAST_ACTIVITY_AT} < ${getIdleCutoff(today)}
    AND ${NEXT_FOLLOW_UP_DUE} IS NULL)`;
}

/** For `deals CROSS JOIN contacts`: pairs each deal with its contact, and hides deleted ones. */
export function isVisibleDeal(store: WorkspaceStore): SQL | undefined {
  return and(
    isActiveRecord(store, deals),
    isActiveRecord(store, contacts),
    eq(contacts.id, deals.contactId),
  );
}

/** Matches the deal's title and its contact. */
export function matchesDealSearch(search: string): SQL | undefined {
  return matchesSearch(sql`${deals.searchText} || ' ' || ${contacts.searchText}`, search);
}

/** `condition` and `order` may refer to `deals` and `contacts`. */
export function listDealSummaries(
  store: WorkspaceStore,
  { condition, order }: { condition: SQL | undefined; order: SQL[] },
  page: Page = FIRST_PAGE,
): Promise<DealSummary[]> {
  return store.database.orm
    .select({
      id: deals.id,
      contactId: deals.contactId,
      title: deals.title,
      value: deals.value,
      currency: deals.currency,
      stageId: deals.stageId,
      probability: deals.probability,
      probabilityEdited: deals.probabilityEdited,
      expectedClose: deals.expectedClose,
      status: deals.status,
      closedAt: deals.closedAt,
      lostReason: deals.lostReason,
      ownerId: deals.ownerId,
      contact: {
        firstName: contacts.firstName,
        lastName: contacts.lastName,
        company: contacts.company,
      },
      nextFollowUpDue: NEXT_FOLLOW_UP_DUE,
      lastActivityAt: LAST_ACTIVITY_AT,
    })
    .from(deals)
    .crossJoin(contacts)
    .where(and(isVisibleDeal(store), condition))
    .orderBy(...order)
    .limit(page.limit)
    .offset(page.offset);
}
