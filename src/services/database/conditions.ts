import { and, eq, or, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { parseSearchQuery } from '@/domain/contacts/search';
import type { WorkspaceStore } from './workspaceStore';

/** A store, or `STORE_PLACEHOLDERS`. */
export type StoreScope = Record<'workspaceId' | 'userId', string | Placeholder>;

export function isInWorkspace(store: StoreScope, table: { workspaceId: SQLiteColumn }): SQL {
  return eq(table.workspaceId, store.workspaceId);
}

/** Matches the workspace's records that are not deleted. */
export function isActiveRecord(
  store: WorkspaceStore,
  table: { workspaceId: SQLiteColumn; deleted: SQLiteColumn },
): SQL {
  return sql`(${isInWorkspace(store, table)} AND ${table.deleted} = 0)`;
}

/** Like `inArray`, but without SQLite's limit on the number of parameters. */
export function isOneOf(column: SQLiteColumn, values: string[] | Placeholder): SQL {
  const json = sql.param(values, { mapToDriverValue: JSON.stringify });
  return sql`${column} IN (SELECT value FROM json_each(${json}))`;
}

/** Matches normalized `searchText` against what the user typed. An empty query matches all. */
export function matchesSearch(searchText: SQLWrapper, query: string): SQL | undefined {
  const containsTerm = (term: string): SQL => sql`instr(${searchText}, ${term}) > 0`;
  return or(...parseSearchQuery(query).map((terms) => and(...terms.map(containsTerm))));
}

/** Matches records with at least one of `tagIds`. An empty list matches all. */
export function hasAnyTag(tagIdsColumn: SQLiteColumn, tagIds: string[]): SQL | undefined {
  // Searching the JSON text for the quoted id is faster than parsing it with `json_each`.
  return or(...tagIds.map((id) => sql`instr(${tagIdsColumn}, ${JSON.stringify(id)}) > 0`));
}
