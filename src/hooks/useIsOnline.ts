import { useSyncExternalStore } from 'react';
import { useAdapters } from '@/context/ServicesContext';

export function useIsOnline(): boolean {
  const { connectivity } = useAdapters();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
