import type { WorkspaceStore } from '@/services/database/workspaceStore';
import type { Connectivity } from '@/services/device/connectivity';
import { startRetryingQueue } from '@/services/retryingQueue';
import { type GeocodeFunction, geocodePendingAddresses } from './geocodePendingAddresses';

/**
 * Geocodes pending contacts. The queue is the `pending` status in the database, so it survives a
 * restart. Returns a function that stops it.
 */
export function startGeocodeQueue(
  store: WorkspaceStore,
  geocode: GeocodeFunction,
  connectivity: Connectivity,
): () => void {
  return startRetryingQueue({
    database: store.database,
    connectivity,
    topics: ['contact'],
    processQueue: (signal) => geocodePendingAddresses(store, geocode, signal),
  });
}
