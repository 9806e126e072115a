import type { UseQueryResult } from '@tanstack/react-query';
import {
  countNearbyContacts,
  listNearbyContacts,
  type NearbyContact,
  type NearbyQuery,
} from '@/services/database/repositories/nearbyContacts';
import { getPinTopics } from './usePinRecords';
import { type PagedQueryResult, usePagedStoreQuery, useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

export function useNearbyContacts(query: NearbyQuery): PagedQueryResult<NearbyContact> {
  return usePagedStoreQuery({
    queryKey: ['nearby', 'list', query, useToday()],
    topics: getPinTopics(query.filter),
    queryFn: (store, page) => listNearbyContacts(store, query, page),
  });
}

export function useNearbyCount(query: NearbyQuery): UseQueryResult<number> {
  return useStoreQuery({
    queryKey: ['nearby', 'count', query, useToday()],
    topics: getPinTopics(query.filter),
    queryFn: (store) => countNearbyContacts(store, query),
    keepsPreviousData: true,
  });
}
