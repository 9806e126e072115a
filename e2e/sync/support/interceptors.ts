import { ApiError } from '@/services/api/apiError';
import type { SyncRequest } from '@/services/api/sync';
import type { SyncInterceptor, TestDevice } from './TestDevice';

export const dropRequest: SyncInterceptor = async () => {
  throw new ApiError('network_error', 'the request was dropped');
};

export const dropResponse: SyncInterceptor = async (forwardRequest) => {
  await forwardRequest();
  throw new ApiError('timeout', 'the response was dropped');
};

/** Applies `interceptor` to one request, counted from 0, and forwards the others. */
export function interceptRequestAt(index: number, interceptor: SyncInterceptor): SyncInterceptor {
  let requestIndex = -1;
  return (forwardRequest, request) => {
    requestIndex += 1;
    return requestIndex === index ? interceptor(forwardRequest, request) : forwardRequest();
  };
}

/** Runs `action` after the server has answered, and before the device sees the response. */
export function delayResponseUntil(action: () => Promise<unknown>): SyncInterceptor {
  return async (forwardRequest) => {
    const response = await forwardRequest();
    await action();
    return response;
  };
}

/** Returns a list to which the device's later sync requests are appended. */
export function recordRequests(device: TestDevice): SyncRequest[] {
  const requests: SyncRequest[] = [];
  device.interceptSync = (forwardRequest, request) => {
    requests.push(request);
    return forwardRequest();
  };
  return requests;
}
