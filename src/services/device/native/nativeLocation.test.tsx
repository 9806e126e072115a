import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { nativeLocation } from './nativeLocation';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 52.5, longitude: 13.4 } } as Location.LocationObject;

const library = jest.mocked(Location);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  library.getCurrentPositionAsync.mockResolvedValue(POSITION);
});

test('returns a recent position without requesting a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await nativeLocation.getCurrentCoordinates()).toEqual({ lat: 52.5, lng: 13.4 });
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a GPS position on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeLocation.getCurrentCoordinates();

  expect(library.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.High }),
  );
});

test.each([
  { hasServicesEnabled: true, mayShowUserSettingsDialog: false },
  { hasServicesEnabled: false, mayShowUserSettingsDialog: true },
])(
  'allows the settings dialog only while location services are off: %j',
  async ({ hasServicesEnabled, mayShowUserSettingsDialog }) => {
    library.hasServicesEnabledAsync.mockResolvedValue(hasServicesEnabled);

    await nativeLocation.getCurrentCoordinates();

    expect(library.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog }),
    );
  },
);
