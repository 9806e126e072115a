import { Fragment, type ReactNode, useEffect, useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import type { Pin } from '@/domain/map/pins';
import { renderClusterFeature } from '@/services/device/IndexedCluster';
import { CLUSTER_RADIUS, type MapViewProps, MAX_CLUSTER_ZOOM } from '@/services/device/map';
import { useLeafletMap } from './leafletContext';

export function ClusterLayer({ pins, renderPin, renderCluster }: MapViewProps): ReactNode {
  const map = useLeafletMap();
  const [view, setView] = useState(() => ({ bounds: map.getBounds(), zoom: map.getZoom() }));

  useEffect(() => {
    const updateView = (): void => setView({ bounds: map.getBounds(), zoom: map.getZoom() });
    map.on('moveend', updateView);
    return () => void map.off('moveend', updateView);
  }, [map]);

  const index = useMemo(
    () =>
      new Supercluster<{ pin: Pin }>({ radius: CLUSTER_RADIUS, maxZoom: MAX_CLUSTER_ZOOM }).load(
        (pins ?? []).map((pin) => ({
          type: 'Feature',
          geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
          properties: { pin },
        })),
      ),
    [pins],
  );

  const { bounds, zoom } = view;
  // Leaflet counts zoom levels with 256 px tiles, and supercluster with 512 px tiles.
  const features = index.getClusters(
    [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    Math.floor(zoom - 1),
  );
  return features.map((feature) =>
    isCluster(feature) ? (
      renderClusterFeature(feature, index, renderCluster)
    ) : (
      <Fragment key={feature.properties.pin.id}>{renderPin?.(feature.properties.pin)}</Fragment>
    ),
  );
}

function isCluster(feature: {
  properties: object;
}): feature is Supercluster.ClusterFeature<Supercluster.AnyProps> {
  return 'cluster_id' in feature.properties;
}
