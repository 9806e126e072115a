import * as Location from 'expo-location';
import type { LocationAdapter } from '../location';

const MAX_POSITION_AGE_MS = 30_000;

export const nativeLocation: LocationAdapter = {
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  isAvailable: async () =>
    (await Location.getForegroundPermissionsAsync()).granted && Location.hasServicesEnabledAsync(),
  async getCurrentCoordinates() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
