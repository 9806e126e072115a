import axios, { type AxiosInstance, type AxiosResponse, HttpStatusCode } from 'axios';
import { ApiError, toApiError } from './apiError';
import type { components } from './generated/schema';

export type ApiClient = AxiosInstance;
export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 15_000;

/** Creates the HTTP client. Every failed request rejects with an `ApiError`. */
export function createApiClient(baseUrl: string): ApiClient {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(requireJsonResponse, (error: unknown) =>
    Promise.reject(toApiError(error)),
  );
  return client;
}

/** A captive portal answers any request with 200 and an HTML page. */
function requireJsonResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const { status, data } = response;
  if (status !== HttpStatusCode.NoContent && typeof data !== 'object') {
    throw new ApiError('invalid_response', `expected a JSON body with status ${status}`, status);
  }
  return response;
}
