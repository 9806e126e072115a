import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';
import { createNativeConnectivity } from './nativeConnectivity';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const CELLULAR = { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } };

let connectivity: Connectivity;

beforeEach(() => {
  connectivity = createNativeConnectivity();
});

function emitState(state: object) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  listener(state as NetInfoState);
}

test('is offline without a network', () => {
  emitState({ type: 'none', isConnected: false, details: null });

  expect(connectivity.isOnline()).toBe(false);
});

test('is online on a network of an unknown type', () => {
  emitState({ type: 'unknown', isConnected: false, details: {} });

  expect(connectivity.isOnline()).toBe(true);
});

test.each([
  { state: WIFI, isMetered: false },
  { state: CELLULAR, isMetered: true },
])('sets isMetered to $isMetered on $state.type', ({ state, isMetered }) => {
  emitState(state);

  expect(connectivity.isMetered?.()).toBe(isMetered);
});

test('notifies once of a change from cellular to Wi-Fi that NetInfo reports twice', () => {
  const listener = jest.fn();
  emitState(CELLULAR);
  connectivity.subscribe(listener);

  emitState(WIFI);
  emitState(WIFI);

  expect(listener).toHaveBeenCalledTimes(1);
});
