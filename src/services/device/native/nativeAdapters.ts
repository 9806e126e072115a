import type { Adapters } from '../adapters';
import { NativeMapView } from './map/NativeMapView';
import { NativeMarker } from './map/NativeMarker';
import { NativePolyline } from './map/NativePolyline';
import { nativeAddressBook } from './nativeAddressBook';
import { setNativeAppearance } from './nativeAppearance';
import { createNativeConnectivity } from './nativeConnectivity';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeFiles } from './nativeFiles';
import { nativeLinks } from './nativeLinks';
import { nativeLocation } from './nativeLocation';
import { createNativeNotifications } from './nativeNotifications';
import { nativePhotoPicker, nativePhotoStorage } from './nativePhotos';
import { nativeSecureStorage } from './nativeSecureStorage';
import { openNativeSqlConnection } from './nativeSqlite';

export function createNativeAdapters(): Adapters {
  return {
    openSqlConnection: openNativeSqlConnection,
    setAppearance: setNativeAppearance,
    addressBook: nativeAddressBook,
    connectivity: createNativeConnectivity(),
    dateTimePicker: nativeDateTimePicker,
    files: nativeFiles,
    links: nativeLinks,
    location: nativeLocation,
    map: { MapView: NativeMapView, Marker: NativeMarker, Polyline: NativePolyline },
    notifications: createNativeNotifications(),
    photoPicker: nativePhotoPicker,
    photoStorage: nativePhotoStorage,
    secureStorage: nativeSecureStorage,
  };
}
