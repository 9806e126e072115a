import type { Address } from '@/domain/contacts/address';
import type { GeocodeMatch } from '@/domain/contacts/position';
import type { ApiClient, ApiSchemas } from './apiClient';
import { hasErrorCode } from './apiError';

/** Returns null only when the server reports that no such address exists. */
export async function geocodeAddress(
  client: ApiClient,
  address: Address,
): Promise<GeocodeMatch | null> {
  const body: ApiSchemas['Address'] = address;
  try {
    return (await client.post<ApiSchemas['GeocodeMatch']>('/geocode', body)).data;
  } catch (error) {
    if (hasErrorCode(error, 'address_not_found')) {
      return null;
    }
    throw error;
  }
}
