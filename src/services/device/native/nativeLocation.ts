import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAdapter } from '../location';

const MAX_POSITION_AGE_MS = 30_000;

export const nativeLocation: LocationAdapter = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  isAvailable: async () =>
    (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync(),
  async getCurrentCoordinates() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await requestPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  },
};

async function requestPosition(): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({
    // Below `High`, Android locates by Wi-Fi and cell towers, which fails without a connection.
    accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // By default, Android shows the dialog on every call while Google Location Accuracy is off.
    mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
  });
}
