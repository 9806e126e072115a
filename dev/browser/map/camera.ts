import { latLngBounds, type Map as LeafletMap, point } from 'leaflet';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Region } from '@/domain/geo/region';
import type { MapViewProps } from '@/services/device/map';

type Padding = MapViewProps['padding'];

export function getVisibleRegion(map: LeafletMap, padding: Padding): Region {
  const size = map.getSize();
  const bounds = latLngBounds(
    map.containerPointToLatLng([0, size.y - padding.bottom]),
    map.containerPointToLatLng([size.x - padding.right, padding.top]),
  );
  const { lat, lng } = bounds.getCenter();
  return {
    lat,
    lng,
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lngDelta: bounds.getEast() - bounds.getWest(),
  };
}

export function showRegion(
  map: LeafletMap,
  { lat, lng, latDelta, lngDelta }: Region,
  padding: Padding,
): void {
  map.invalidateSize({ pan: false, debounceMoveend: true });
  map.fitBounds(
    latLngBounds(
      [lat - latDelta / 2, lng - lngDelta / 2],
      [lat + latDelta / 2, lng + lngDelta / 2],
    ),
    {
      paddingTopLeft: [0, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    },
  );
}

export function setCenter(map: LeafletMap, { lat, lng }: Coordinates, padding: Padding): void {
  const offset = point(padding.right, padding.bottom - padding.top).divideBy(2);
  map.panTo(map.unproject(map.project([lat, lng]).add(offset)), { animate: false });
}
