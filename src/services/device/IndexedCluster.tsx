import { attempt, flatMap } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import type Supercluster from 'supercluster';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getPositionKey, type PinIndex } from '@/domain/map/pins';
import type { MapViewProps } from './map';

interface Props extends Coordinates, Pick<MapViewProps, 'renderCluster'> {
  index: PinIndex;
  clusterId: number;
}

/** Memoized, so that a pan or a selection neither reads nor renders a cluster that stays in view. */
const IndexedCluster = memo(function IndexedCluster({
  index,
  clusterId,
  lat,
  lng,
  renderCluster,
}: Props): ReactNode {
  // A pan that ends during a rebuild makes the native library report clusters of the old index.
  const [, leaves] = attempt(() => index.getLeaves(clusterId, Infinity));
  if (!leaves) {
    return null;
  }
  return renderCluster?.({
    lat,
    lng,
    records: flatMap(leaves, (leaf) => leaf.properties.pin.records),
  });
});

export function renderClusterFeature(
  feature: Supercluster.ClusterFeature<object>,
  index: PinIndex,
  renderCluster: Props['renderCluster'],
): ReactNode {
  const [lng = 0, lat = 0] = feature.geometry.coordinates;
  return (
    <IndexedCluster
      // A rebuilt index renumbers its clusters, and a new key would make their markers flicker.
      key={`cluster,${getPositionKey({ lat, lng })}`}
      index={index}
      clusterId={feature.properties.cluster_id}
      lat={lat}
      lng={lng}
      renderCluster={renderCluster}
    />
  );
}
