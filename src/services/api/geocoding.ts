import type { Address } from '@/domain/contacts/address';
import type { GeocodeMatch } from '@/domain/contacts/position';
import type { ApiClient, ApiSchemas } from './apiClient';
import { ApiError, hasErrorCode } from './apiError';

/** Returns null only when the server reports that no such address exists. */
export async function geocodeAddress(
  client: ApiClient,
  address: Address,
): Promise<GeocodeMatch | null> {
  const body: ApiSchemas['Address'] = address;
  try {
    const { data, status } = await client.post<ApiSchemas['GeocodeMatch'] | null>('/geocode', body);
    // A captive portal can also answer with JSON.
    if (typeof data?.lat !== 'number') {
      throw new ApiError('invalid_response', 'expected a body with coordinates', status);
    }
    return data;
  } catch (error) {
    if (hasErrorCode(error, 'address_not_found')) {
      return null;
    }
    throw error;
  }
}
