import 'leaflet/dist/leaflet.css';
import { map as createMap, type Map as LeafletMap, type LeafletMouseEvent } from 'leaflet';
import { type ReactNode, useCallback, useEffect, useImperativeHandle, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { RECORD_COLORS } from '@/constants/colors';
import type { MapHandle, MapViewProps } from '@/services/device/map';
import { createBasemapLayer } from './basemapLayer';
import { getVisibleRegion, setCenter, showRegion } from './camera';
import { ClusterLayer } from './ClusterLayer';
import { LeafletContext } from './leafletContext';
import { LeafletMarker } from './LeafletMarker';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  fadeAnimation: false,
  zoomAnimation: false,
  trackResize: false,
  keyboard: false,
  zoomSnap: 0,
  minZoom: 1,
  maxZoom: 19,
};

const LOCATION_DOT_STYLE = {
  width: 12,
  height: 12,
  border: '3px solid white',
  borderRadius: '50%',
  background: RECORD_COLORS.blue,
  boxShadow: `0 0 0 14px ${RECORD_COLORS.blue}26`,
};

/** Stands in for Google Maps, with a basemap that needs no network. */
export function LeafletMapView({ ref, ...props }: MapViewProps): ReactNode {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const getProps = useLatestCallback(() => props);
  const { theme, padding } = props;

  const mountMap = useCallback(
    (container: HTMLDivElement) => {
      const newMap = createMap(container, MAP_OPTIONS);
      newMap.on('moveend', () =>
        getProps().onRegionChange?.(getVisibleRegion(newMap, getProps().padding)),
      );
      newMap.on('click', ({ latlng, originalEvent }: LeafletMouseEvent) => {
        if (!newMap.getPanes().markerPane.contains(originalEvent.target as Node)) {
          getProps().onPress?.({ lat: latlng.lat, lng: latlng.lng });
        }
      });

      let hasView = false;
      const resizeObserver = new ResizeObserver(() => {
        // A hidden screen has no size.
        if (container.clientWidth === 0 || container.clientHeight === 0) {
          return;
        }
        if (hasView) {
          newMap.invalidateSize();
        } else {
          hasView = true;
          showRegion(newMap, getProps().initialRegion, getProps().padding);
          setMap(newMap);
        }
      });
      resizeObserver.observe(container);
      return () => {
        resizeObserver.disconnect();
        newMap.off().remove();
      };
    },
    [getProps],
  );

  useImperativeHandle<MapHandle | null, MapHandle | null>(
    ref,
    () =>
      map && {
        showRegion: (region) => showRegion(map, region, getProps().padding),
        setCenter: (coordinates) => setCenter(map, coordinates, getProps().padding),
        unprojectPoint: async ({ x, y }) => map.containerPointToLatLng([x, y]),
      },
    [map, getProps],
  );

  // The visible region excludes the padding.
  useEffect(() => void map?.fire('moveend'), [map, padding.top, padding.right, padding.bottom]);

  useEffect(() => {
    const layer = map && createBasemapLayer(theme).addTo(map);
    return () => void layer?.remove();
  }, [map, theme]);

  return (
    <>
      <div
        ref={mountMap}
        role="region"
        aria-label="Map view"
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: theme.colors.mapWater }}
      />
      {map && (
        <LeafletContext value={map}>
          <ClusterLayer {...props} />
          {props.userLocation && (
            <LeafletMarker
              coordinates={props.userLocation}
              label="Your location"
              anchor={{ x: 0.5, y: 0.5 }}
              zIndex={-1}
            >
              <div style={LOCATION_DOT_STYLE} />
            </LeafletMarker>
          )}
          {props.children}
        </LeafletContext>
      )}
    </>
  );
}
