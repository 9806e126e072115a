import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(): Connectivity {
  // NetInfo's reachability probe would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineState = createStore<boolean>(() => true);
  // `isConnected` is null while the state is unknown; requests are attempted in that case.
  NetInfo.addEventListener(({ isConnected }) => onlineState.setState(isConnected !== false));
  return { isOnline: onlineState.getState, subscribe: onlineState.subscribe };
}
