import { noop } from 'es-toolkit';
import type { Adapters } from '@/services/device/adapters';
import type { Connectivity } from '@/services/device/connectivity';
import { encodeDestination, type Links } from '@/services/device/links';
import type { LocationAdapter } from '@/services/device/location';
import type { SecureStorage } from '@/services/device/secureStorage';
import { DEMO_USER_LOCATION } from '../demo/towns';
import { createFakeConnectivity } from '../fakes/fakeConnectivity';
import { createFakeNotifications } from '../fakes/fakeNotifications';
import { browserAddressBook } from './browserAddressBook';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles } from './browserFiles';
import { browserPhotoPicker, browserPhotoStorage } from './browserPhotos';
import { openBrowserSqlConnection } from './browserSqlConnection';
import { LeafletMapView } from './map/LeafletMapView';
import { LeafletMarker } from './map/LeafletMarker';
import { LeafletPolyline } from './map/LeafletPolyline';
import { getSimulatedPermission } from './simulatedPermissions';

export function createBrowserAdapters(): Adapters {
  return {
    openSqlConnection: openBrowserSqlConnection,
    setAppearance: noop,
    addressBook: browserAddressBook,
    connectivity: createBrowserConnectivity(),
    dateTimePicker: { presentation: 'inline', Picker: BrowserDateTimePicker },
    files: browserFiles,
    links: loggingLinks,
    location: createFakeLocation(),
    map: { MapView: LeafletMapView, Marker: LeafletMarker, Polyline: LeafletPolyline },
    notifications: createFakeNotifications(
      () => getSimulatedPermission('notifications') === 'granted',
    ),
    photoPicker: browserPhotoPicker,
    photoStorage: browserPhotoStorage,
    secureStorage: fakeSecureStorage,
  };
}

function createBrowserConnectivity(): Connectivity {
  const connectivity = createFakeConnectivity();
  const updateState = (): void => connectivity.setOnline(navigator.onLine);
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  updateState();
  return connectivity;
}

/** Logs each hand-off to the console, because a desktop has no dialer. */
const loggingLinks: Links = {
  openUrl: async (url) => console.info(`open ${url}`),
  openDirections: async (destination) =>
    console.info(`open directions:${encodeDestination(destination)}`),
  openSystemSettings: async () => console.info('open settings:'),
};

function createFakeLocation(): LocationAdapter {
  let isGranted = false;
  return {
    async requestPermission() {
      isGranted = getSimulatedPermission('location') === 'granted';
      return isGranted;
    },
    isAvailable: async () => isGranted,
    getCurrentCoordinates: async () => DEMO_USER_LOCATION,
  };
}

const fakeSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure.${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};
