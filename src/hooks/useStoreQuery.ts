import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryKey,
  type QueryMeta,
  replaceEqualDeep,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import { shallow } from 'zustand/shallow';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { ChangeTopic } from '@/services/database/database';
import { type Page, PAGE_SIZE } from '@/services/database/paging';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

interface QueryIdentity {
  queryKey: QueryKey;
  /** Everything that the query reads. A write to any of these refetches it. */
  topics: readonly ChangeTopic[];
  enabled?: boolean;
}

interface StoreQueryOptions<Data> extends QueryIdentity {
  queryFn: (store: WorkspaceStore) => Promise<Data>;
  /** Shows the last result while a changed search or filter loads. */
  keepsPreviousData?: boolean;
  /** Replaces the default comparison, which copies each object of a large result. */
  isEqualResult?: (previous: Data, next: Data) => boolean;
}

interface ListItem {
  id: string;
}

interface PagedQueryOptions<Item> extends QueryIdentity {
  queryFn: (store: WorkspaceStore, page: Page) => Promise<Item[]>;
  pageSize?: number;
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads from the open workspace and stays current. */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const store = useWorkspaceStore();
  const { isEqualResult } = options;
  return useQuery<Data>({
    queryKey: [store.workspaceId, store.userId, ...options.queryKey],
    queryFn: () => options.queryFn(store),
    meta: useQueryMeta(options.topics),
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: isEqualResult
      ? (previous, next) =>
          previous && isEqualResult(previous as Data, next as Data) ? previous : next
      : true,
    staleTime: Infinity,
  });
}

/** Like `useStoreQuery`, for a list that `PagedList` loads one page at a time. */
export function usePagedStoreQuery<Item extends ListItem>(
  options: PagedQueryOptions<Item>,
): PagedQueryResult<Item> {
  const store = useWorkspaceStore();
  const { pageSize = PAGE_SIZE } = options;
  return useInfiniteQuery({
    queryKey: [store.workspaceId, store.userId, ...options.queryKey],
    queryFn: ({ pageParam }) => options.queryFn(store, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (items, _pages, offset) =>
      items.length < pageSize ? null : offset + pageSize,
    select: flattenPages<Item>,
    structuralSharing: shareItemsById,
    meta: useQueryMeta(options.topics),
    enabled: options.enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

function useQueryMeta(topics: readonly ChangeTopic[]): QueryMeta {
  // The context is undefined outside a screen: the sidebar and the inspector are always visible.
  return { topics, isVisible: useContext(NavigationContext)?.isFocused };
}

/** The default sharing compares by index, so one inserted item would render every row below it. */
function shareItemsById(previous: unknown, next: unknown): unknown {
  // React Query also passes the pages, before `select` flattens them.
  if (!Array.isArray(previous) || !Array.isArray(next)) {
    return next;
  }
  const previousById = new Map(previous.map((item: ListItem) => [item.id, item]));
  const items = next.map((item: ListItem) => replaceEqualDeep(previousById.get(item.id), item));
  return shallow(previous, items) ? previous : items;
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}
