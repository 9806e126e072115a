import type { Instant } from '../records';

const MAX_ROUND_TRIP_MS = 15_000;

/** The device times at which a request was sent and its response was read. */
export interface RoundTrip {
  sentAtMs: number;
  receivedAtMs: number;
}

/**
 * Returns server time minus device time, or null when the app was suspended or the device clock
 * was changed during the request. The server reads its clock just before it responds, so the
 * corrected clock lags by the download time and never runs ahead.
 */
export function calculateClockOffset(
  serverTime: Instant,
  { sentAtMs, receivedAtMs }: RoundTrip,
): number | null {
  const durationMs = receivedAtMs - sentAtMs;
  const isReliable = durationMs >= 0 && durationMs <= MAX_ROUND_TRIP_MS;
  return isReliable ? Date.parse(serverTime) - receivedAtMs : null;
}
