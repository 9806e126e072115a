import type { UseQueryResult } from '@tanstack/react-query';
import { useStoreQuery } from './useStoreQuery';
import type { PinRecord } from '@/domain/map/pins';
import { listPinRecords } from '@/services/database/repositories/pinRecords';

export function usePinRecords(): UseQueryResult<PinRecord[]> {
  return useStoreQuery({
    queryKey: ['pinRecords'],
    topics: ['contact', 'deal', 'stage'],
    queryFn: listPinRecords,
  });
}
