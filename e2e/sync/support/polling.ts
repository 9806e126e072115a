import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 3000;

/** Polls with real timers, so it also works in a test that fakes them. */
export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (await isSatisfied()) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`condition is still false after ${MAX_POLL_COUNT} polls: ${isSatisfied}`);
}
