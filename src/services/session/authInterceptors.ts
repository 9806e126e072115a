import { HttpStatusCode } from 'axios';
import type { ApiClient } from '../api/apiClient';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The access token that the server refused on the first attempt of this request. */
    rejectedToken?: string;
  }
}

/** Returns a valid access token. With `rejectedToken`, returns a newer one of the same account. */
export type GetAccessToken = (rejectedToken?: string) => Promise<string>;

const BEARER_PREFIX = 'Bearer ';
// Geocoding and routing stay anonymous, so that the server cannot link an address to an account.
const ANONYMOUS_PATH_PATTERN = /^\/(auth|geocode|route)(\/|$)/;

/** Adds the access token to each request, and repeats a request once after a 401. */
export function addAuthInterceptors(client: ApiClient, getAccessToken: GetAccessToken): void {
  client.interceptors.request.use(async (config) => {
    if (ANONYMOUS_PATH_PATTERN.test(config.url ?? '')) {
      return config;
    }
    config.headers.Authorization = BEARER_PREFIX + (await getAccessToken(config.rejectedToken));
    config.validateStatus = config.rejectedToken ? isSuccess : isSuccessOrUnauthorized;
    return config;
  });

  client.interceptors.response.use((response) => {
    if (response.status !== HttpStatusCode.Unauthorized) {
      return response;
    }
    const rejectedToken = String(response.config.headers.Authorization).slice(BEARER_PREFIX.length);
    return client.request({ ...response.config, rejectedToken });
  });
}

function isSuccess(status: number): boolean {
  return status >= HttpStatusCode.Ok && status < HttpStatusCode.MultipleChoices;
}

function isSuccessOrUnauthorized(status: number): boolean {
  return isSuccess(status) || status === HttpStatusCode.Unauthorized;
}
