import type { UseQueryResult } from '@tanstack/react-query';
import type { MapLayer } from '@/domain/map/pins';
import { countContacts } from '@/services/database/repositories/contactList';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import {
  countMapDeals,
  listMapDeals,
  type MapListQuery,
} from '@/services/database/repositories/mapDeals';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';

export function useMapDealList(query: MapListQuery): PagedQueryResult<DealSummary> {
  return usePagedStoreQuery({
    queryKey: ['mapLists', 'deals', query],
    topics: ['contact', 'deal'],
    queryFn: (store, page) => listMapDeals(store, query, page),
  });
}

export function useMapListCounts(query: MapListQuery): UseQueryResult<Record<MapLayer, number>> {
  return useStoreQuery({
    queryKey: ['mapLists', 'counts', query],
    topics: ['contact', 'deal'],
    queryFn: async (store) => ({
      contacts: await countContacts(store, query),
      deals: await countMapDeals(store, query),
    }),
    keepsPreviousData: true,
  });
}
