import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand';
import type { Connectivity } from '../connectivity';

interface Connection {
  isOnline: boolean;
  isMetered: boolean;
}

export function createNativeConnectivity(): Connectivity {
  // NetInfo's reachability probe would send requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const connection = createStore<Connection>(() => ({ isOnline: true, isMetered: true }));
  NetInfo.addEventListener((state) => {
    const nextConnection = toConnection(state);
    if (!isEqual(nextConnection, connection.getState())) {
      connection.setState(nextConnection);
    }
  });
  return {
    isOnline: () => connection.getState().isOnline,
    isMetered: () => connection.getState().isMetered,
    subscribe: connection.subscribe,
  };
}

function toConnection({ type, details }: NetInfoState): Connection {
  return {
    // `isConnected` is also false for a working transport that NetInfo does not know, such as USB.
    isOnline: type !== NetInfoStateType.none,
    isMetered: details?.isConnectionExpensive ?? true,
  };
}
