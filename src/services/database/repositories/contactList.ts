import { and, desc, inArray, type SQL, sql } from 'drizzle-orm';
import type { Contact, ContactName } from '@/domain/contacts/contact';
import { hasAnyTag, isActiveRecord, isInWorkspace, isOneOf, matchesSearch } from '../conditions';
import { FIRST_PAGE, type Page } from '../paging';
import { contacts } from '../schema/contacts';
import type { WorkspaceStore } from '../workspaceStore';

export const CONTACT_SORT_ORDERS = ['name', 'company', 'city', 'newest', 'updated'] as const;
export type ContactSortOrder = (typeof CONTACT_SORT_ORDERS)[number];

export interface ContactQuery {
  search?: string;
  tagIds?: string[];
  ids?: string[];
  hasCoordinates?: boolean;
  sortOrder?: ContactSortOrder;
}

export interface ContactSummary
  extends ContactName, Pick<Contact, 'id' | 'address' | 'lat' | 'lng' | 'geocodeStatus'> {
  /** The stage of the contact's most advanced open deal. */
  stageId: string | null;
}

const SORT_EXPRESSIONS: Record<ContactSortOrder, SQL> = {
  name: sql`${contacts.nameSortKey}`,
  company: sql`${contacts.companySortKey} NULLS LAST, ${contacts.nameSortKey}`,
  city: sql`${contacts.citySortKey} NULLS LAST, ${contacts.nameSortKey}`,
  newest: desc(contacts.createdAt),
  updated: desc(contacts.updatedAt),
};

// Plain SQL, because Drizzle omits table names in the select list of a single-table query.
export const MOST_ADVANCED_STAGE_ID = sql<string | null>`(
  SELECT stages.id FROM deals
  CROSS JOIN stages ON stages.workspace_id = deals.workspace_id AND stages.id = deals.stage_id
  WHERE deals.workspace_id = contacts.workspace_id AND deals.contact_id = contacts.id
    AND deals.deleted = 0 AND deals.status = 'open'
  ORDER BY stages.sort_order DESC LIMIT 1
)`;

export function listContacts(
  store: WorkspaceStore,
  query: ContactQuery = {},
  page: Page = FIRST_PAGE,
): Promise<ContactSummary[]> {
  const order = SORT_EXPRESSIONS[query.sortOrder ?? 'name'];
  // The unary plus keeps SQLite from reading every row in name order to find a few matches.
  const unindexedOrder = sql`+${order}`;
  const pageIds = store.database.orm
    .select({ id: contacts.id })
    .from(contacts)
    .where(matchesContactQuery(store, query))
    .orderBy(query.search || query.ids ? unindexedOrder : order, contacts.id)
    .limit(page.limit)
    .offset(page.offset);
  return store.database.orm
    .select({
      id: contacts.id,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
      company: contacts.company,
      address: contacts.address,
      lat: contacts.lat,
      lng: contacts.lng,
      geocodeStatus: contacts.geocodeStatus,
      stageId: MOST_ADVANCED_STAGE_ID,
    })
    .from(contacts)
    .where(and(isInWorkspace(store, contacts), inArray(contacts.id, pageIds)))
    .orderBy(unindexedOrder, contacts.id);
}

export function countContacts(store: WorkspaceStore, query: ContactQuery = {}): Promise<number> {
  return store.database.orm.$count(contacts, matchesContactQuery(store, query));
}

export async function listMatchingContactIds(
  store: WorkspaceStore,
  query: ContactQuery,
): Promise<string[]> {
  const rows = await store.database.orm
    .select({ id: contacts.id })
    .from(contacts)
    .where(matchesContactQuery(store, query));
  return rows.map((row) => row.id);
}

function matchesContactQuery(store: WorkspaceStore, query: ContactQuery): SQL | undefined {
  const { search = '', tagIds = [], ids, hasCoordinates } = query;
  return and(
    isActiveRecord(store, contacts),
    matchesSearch(contacts.searchText, search),
    hasAnyTag(contacts.tagIds, tagIds),
    ids && isOneOf(contacts.id, ids),
    sql`${contacts.lat} IS NOT NULL`.if(hasCoordinates === true),
    sql`${contacts.lat} IS NULL`.if(hasCoordinates === false),
  );
}
