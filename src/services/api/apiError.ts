import { isAxiosError } from 'axios';
import type { components } from './generated/schema';

/** A failed request. `code` is the server's, or `network_error`, `timeout` or `invalid_response`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status: number | null = null,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<components['schemas']['ErrorBody']> | null>(error)) {
    return error;
  }
  if (!error.response) {
    return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', error.message);
  }
  const { data, status, headers } = error.response;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError(
    data?.code ?? 'invalid_response',
    data?.message ?? error.message,
    status,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  );
}
