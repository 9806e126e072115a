import { type Query, QueryClient } from '@tanstack/react-query';
import type { ChangeTopic, Database } from '@/services/database/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly ChangeTopic[] };
  }
}

/** Creates a client that refetches a query when a write changes one of its `meta.topics`. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    // SQLite is readable offline, and an API request must fail visibly instead of pausing.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribe((changedTopics) => {
    const predicate = (query: Query): boolean =>
      query.meta?.topics.some((topic) => changedTopics.has(topic)) ?? false;
    // Invalidation alone does not restart a first fetch, which may have read the old rows.
    void queryClient
      .cancelQueries({ predicate })
      .then(() => queryClient.invalidateQueries({ predicate }));
  });
  return queryClient;
}
