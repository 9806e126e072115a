import type { UseQueryResult } from '@tanstack/react-query';
import { useMapState } from '@/context/MapStateContext';
import type { RecordFilter } from '@/domain/filters/recordFilter';
import { arePinRecordsEqual, type PinRecord } from '@/domain/map/pins';
import type { ChangeTopic } from '@/services/database/database';
import { listContactPins, listDealPins } from '@/services/database/repositories/pinRecords';
import { useStoreQuery } from './useStoreQuery';
import { useToday } from './useToday';

const PIN_TOPICS: ChangeTopic[] = ['contact', 'deal', 'stage'];

export function getPinTopics(filter: RecordFilter): ChangeTopic[] {
  if (filter.isVisitDue) {
    return [...PIN_TOPICS, 'activity', 'route'];
  }
  return filter.hasOpenFollowUp ? [...PIN_TOPICS, 'activity'] : PIN_TOPICS;
}

/** The records of the map's current layer that match its filter. */
export function usePinRecords(): UseQueryResult<PinRecord[]> {
  const layer = useMapState('layer');
  const filter = useMapState('filter');
  const listPins = layer === 'deals' ? listDealPins : listContactPins;
  return useStoreQuery({
    // A visit becomes due at midnight, without any write.
    queryKey: ['pinRecords', layer, filter, useToday()],
    topics: getPinTopics(filter),
    queryFn: (store) => listPins(store, filter),
    keepsPreviousData: true,
    isEqualResult: arePinRecordsEqual,
  });
}
