import type { Address } from '@/domain/contacts/address';
import type { GeocodeMatch } from '@/domain/contacts/position';
import { hasErrorCode } from '@/services/api/apiError';
import {
  applyGeocodeResults,
  type GeocodeResult,
  listPendingAddresses,
} from '@/services/database/repositories/contactPositions';
import type { WorkspaceStore } from '@/services/database/workspaceStore';

export type GeocodeFunction = (address: Address) => Promise<GeocodeMatch | null>;

const CONCURRENT_REQUEST_COUNT = 8;

/**
 * Geocodes pending contacts in batches until none is left or `signal` aborts. When a request
 * fails, it stores the other results of that batch and rethrows the error.
 */
export async function geocodePendingAddresses(
  store: WorkspaceStore,
  geocode: GeocodeFunction,
  signal: AbortSignal,
): Promise<void> {
  // An address that the server refuses stays pending, but must not block the rest of the queue.
  const refusedIds = new Set<string>();

  while (!signal.aborted) {
    const pending = await listPendingAddresses(store, CONCURRENT_REQUEST_COUNT + refusedIds.size);
    const batch = pending.filter(({ contactId }) => !refusedIds.has(contactId));
    if (batch.length === 0) {
      return;
    }

    const results: GeocodeResult[] = [];
    const errors: unknown[] = [];
    await Promise.all(
      batch.map(async ({ contactId, address }) => {
        try {
          results.push({ contactId, address, match: await geocode(address) });
        } catch (error) {
          if (hasErrorCode(error, 'invalid_request')) {
            refusedIds.add(contactId);
          } else {
            errors.push(error);
          }
        }
      }),
    );
    await applyGeocodeResults(store, results);
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
