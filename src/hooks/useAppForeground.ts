import { useEffect } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Calls `onForeground` each time the user returns to the app. */
export function useAppForeground(onForeground: () => void): void {
  const listener = useLatestCallback(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
