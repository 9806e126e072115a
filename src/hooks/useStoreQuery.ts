import {
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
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
}

interface PagedQueryOptions<Item> extends QueryIdentity {
  queryFn: (store: WorkspaceStore, page: Page) => Promise<Item[]>;
  pageSize?: number;
}

export type PagedQueryResult<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads from the open workspace and stays current. */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>): UseQueryResult<Data> {
  const store = useWorkspaceStore();
  return useQuery<Data>({
    queryKey: [store.workspaceId, store.userId, ...options.queryKey],
    queryFn: () => options.queryFn(store),
    meta: { topics: options.topics },
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    staleTime: Infinity,
  });
}

/** Like `useStoreQuery`, for a list that `PagedList` loads one page at a time. */
export function usePagedStoreQuery<Item>(options: PagedQueryOptions<Item>): PagedQueryResult<Item> {
  const store = useWorkspaceStore();
  const { pageSize = PAGE_SIZE } = options;
  return useInfiniteQuery({
    queryKey: [store.workspaceId, store.userId, ...options.queryKey],
    queryFn: ({ pageParam }) => options.queryFn(store, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (items, _pages, offset) =>
      items.length < pageSize ? null : offset + pageSize,
    select: flattenPages<Item>,
    meta: { topics: options.topics },
    enabled: options.enabled,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}

function flattenPages<Item>({ pages }: { pages: Item[][] }): Item[] {
  return pages.flat();
}
