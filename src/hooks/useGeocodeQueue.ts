import { useEffect } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { geocodeAddress } from '@/services/api/geocoding';
import { startGeocodeQueue } from '@/services/geocoding/geocodeQueue';

export function useGeocodeQueue(): void {
  const { adapters, apiClient } = useServices();
  const store = useWorkspaceStore();
  useEffect(
    () =>
      startGeocodeQueue(
        store,
        (address) => geocodeAddress(apiClient, address),
        adapters.connectivity,
      ),
    [store, apiClient, adapters],
  );
}
