import { startOfMinute } from 'date-fns';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type LocalDate, toLocalDate } from '@/domain/dates';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current date. It changes after midnight and when the app returns on a later day. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

/** The start of the current minute, in milliseconds since the epoch. */
export function useCurrentMinute(): number {
  return useSyncExternalStore(subscribeToClock, () => startOfMinute(new Date()).getTime());
}
