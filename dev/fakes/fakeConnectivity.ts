import { createStore } from 'zustand';
import type { Connectivity } from '@/services/device/connectivity';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const { getState, setState, subscribe } = createStore<boolean>(() => true);
  return { isOnline: getState, isMetered: () => false, setOnline: setState, subscribe };
}
