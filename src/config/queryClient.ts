import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import { debounce, throttle } from 'es-toolkit';
import type { ChangeTopic, Database } from '@/services/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      topics: readonly ChangeTopic[];
      /** Returns false while another screen covers the observer. */
      isVisible?: () => boolean;
    };
  }
}

export const BURST_REFETCH_INTERVAL_MS = 500;
export const HIDDEN_REFETCH_DELAY_MS = 1000;

/**
 * Creates a client that refetches a query when a write changes one of its `meta.topics`. During a
 * burst of background writes, visible queries refetch at an interval and hidden ones wait for its
 * end. A successful mutation refetches all of them at once.
 */
export function createQueryClient(database: Database): QueryClient {
  const outdatedQueries = new Set<Query>();
  const queryClient = new QueryClient({
    // SQLite is readable offline, and an API request must fail visibly instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({ onSuccess: () => void refetchAllOutdated() }),
  });

  async function refetchQueries(queries: Query[]): Promise<void> {
    queries.forEach((query) => outdatedQueries.delete(query));
    const predicate = (query: Query): boolean => queries.includes(query);
    // Invalidation alone does not restart a first fetch, which may have read the old rows.
    await queryClient.cancelQueries({ predicate });
    await queryClient.invalidateQueries({ predicate });
  }

  const refetchAllOutdated = (): Promise<void> => refetchQueries([...outdatedQueries]);
  const refetchAfterBurst = debounce(refetchAllOutdated, HIDDEN_REFETCH_DELAY_MS);
  const refetchVisibleQueries = throttle(
    () => refetchQueries([...outdatedQueries].filter(isVisible)),
    BURST_REFETCH_INTERVAL_MS,
  );

  database.subscribe((changedTopics) => {
    const cache = queryClient.getQueryCache();
    for (const query of cache.getAll().filter((cached) => readsAnyTopic(cached, changedTopics))) {
      if (query.getObserversCount() > 0) {
        outdatedQueries.add(query);
      } else {
        // A screen that mounts later would show the old result until its refetch ends.
        cache.remove(query);
      }
    }
    refetchVisibleQueries();
    refetchAfterBurst();
  });
  return queryClient;
}

function readsAnyTopic({ meta }: Query, topics: ReadonlySet<ChangeTopic>): boolean {
  return meta?.topics.some((topic) => topics.has(topic)) ?? false;
}

function isVisible({ observers }: Query): boolean {
  return observers.some(({ options }) => options.meta?.isVisible?.() ?? true);
}
