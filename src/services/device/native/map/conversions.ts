import type { LatLng, Region as NativeRegion } from 'react-native-maps';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Region } from '@/domain/geo/region';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function toNativeRegion(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

export function fromNativeRegion(region: NativeRegion): Region {
  // The delta is negative when the viewport crosses the antimeridian.
  const lngDelta = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { ...fromLatLng(region), latDelta: region.latitudeDelta, lngDelta };
}
