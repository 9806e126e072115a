import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';

/** Small device-local values by key, held in memory and written through to AsyncStorage. */
export type PreferenceStore = StoreApi<Record<string, unknown>>;

const STORAGE_KEY = 'preferences';

export async function loadPreferenceStore(): Promise<PreferenceStore> {
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  const store = createStore<Record<string, unknown>>(() => JSON.parse(storedJson ?? '{}'));
  store.subscribe((values) => void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(values)));
  return store;
}
