import type { UseQueryResult } from '@tanstack/react-query';
import type { Deal } from '@/domain/deals/deal';
import {
  createDeal,
  type DealUpdate,
  findDeal,
  listContactDeals,
  type NewDeal,
  updateDeal,
} from '@/services/database/repositories/deals';
import { type StoreMutation, useStoreMutation } from './useStoreMutation';
import { useStoreQuery } from './useStoreQuery';

const dealQueryKeys = {
  detail: (id: string | null) => ['deals', 'detail', id],
  byContact: (contactId: string | null) => ['deals', 'byContact', contactId],
};

export function useDeal(id: string | null): UseQueryResult<Deal | null> {
  return useStoreQuery({
    queryKey: dealQueryKeys.detail(id),
    topics: ['deal', 'contact'],
    queryFn: async (store) => (id === null ? null : findDeal(store, id)),
  });
}

export function useContactDeals(contactId: string | null): UseQueryResult<Deal[]> {
  return useStoreQuery({
    queryKey: dealQueryKeys.byContact(contactId),
    topics: ['deal'],
    queryFn: async (store) => (contactId === null ? [] : listContactDeals(store, contactId)),
  });
}

export function useCreateDeal(): StoreMutation<NewDeal, Deal> {
  return useStoreMutation(createDeal);
}

export function useUpdateDeal(): StoreMutation<DealUpdate> {
  return useStoreMutation(updateDeal);
}
