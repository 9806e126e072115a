import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { DateCount } from '@/domain/activities/activity';
import { type AgendaFilter, INITIAL_SECTION_LIMITS, type SectionName } from '@/domain/today/agenda';
import { PAGE_SIZE } from '@/services/database/paging';
import {
  type Agenda,
  countRecentActivities,
  loadAgenda,
} from '@/services/database/repositories/agenda';
import { ACTIVITY_TOPICS } from './useActivities';
import { useStoreQuery } from './useStoreQuery';

interface ExpandableAgenda {
  agendaQuery: UseQueryResult<Agenda>;
  expandSection: (name: SectionName) => void;
}

export function useAgenda(filter: AgendaFilter): ExpandableAgenda {
  const [limits, setLimits] = useState(INITIAL_SECTION_LIMITS);
  const agendaQuery = useStoreQuery({
    queryKey: ['agenda', filter, limits],
    topics: [...ACTIVITY_TOPICS, 'route'],
    // A hidden tab stays mounted, and would otherwise refetch after every write.
    enabled: useIsFocused(),
    queryFn: (store) => loadAgenda(store, filter, limits),
    keepsPreviousData: true,
  });
  return {
    agendaQuery,
    expandSection: (name) => setLimits({ ...limits, [name]: limits[name] + PAGE_SIZE }),
  };
}

export function useRecentActivityCounts(filter: AgendaFilter): UseQueryResult<DateCount[]> {
  return useStoreQuery({
    queryKey: ['recentActivityCounts', filter],
    topics: ['activity', 'contact'],
    enabled: useIsFocused(),
    queryFn: (store) => countRecentActivities(store, filter),
    keepsPreviousData: true,
  });
}
