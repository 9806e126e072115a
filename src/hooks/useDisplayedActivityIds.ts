import { type Query, type QueryCache, useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The ids of the activities for which `usePhotos` is mounted. A change renders nothing. */
export function useDisplayedActivityIds(): StoreApi<string[]> {
  const queryCache = useQueryClient().getQueryCache();
  const [activityIds] = useState(() => createStore(() => listActivityIds(queryCache)));

  useEffect(() => {
    function updateActivityIds(): void {
      const nextIds = listActivityIds(queryCache);
      if (!isEqual(nextIds, activityIds.getState())) {
        activityIds.setState(nextIds, true);
      }
    }
    return queryCache.subscribe(({ query }) => getActivityId(query) && updateActivityIds());
  }, [queryCache, activityIds]);

  return activityIds;
}

function listActivityIds(queryCache: QueryCache): string[] {
  return queryCache.findAll({ type: 'active' }).flatMap((query) => getActivityId(query) ?? []);
}

/** Returns null unless `query` is that of `usePhotos` for a saved activity. */
function getActivityId(query: Pick<Query, 'queryKey'>): string | null {
  const [, , queryName, activityId] = query.queryKey;
  return queryName === 'photos' && typeof activityId === 'string' ? activityId : null;
}
