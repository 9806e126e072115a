import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';

/** Like `useState`, for a JSON value that is kept on this device across restarts. */
export function usePreference<Value>(key: string): [Value | null, (value: Value | null) => void] {
  const { preferences } = useServices();
  const value = useStore(preferences, (values) => (values[key] ?? null) as Value | null);
  const setValue = useCallback(
    (nextValue: Value | null) => preferences.setState({ [key]: nextValue }),
    [preferences, key],
  );
  return [value, setValue];
}
