import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ClusterMarker } from './ClusterMarker';
import { type PinHandlers, PinMarker } from './PinMarker';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { containsPoint, type Region } from '@/domain/geo/region';
import {
  groupRecordsByPosition,
  type Pin,
  type PinCluster,
  type PinRecord,
} from '@/domain/map/pins';
import { updatePinWindow } from '@/domain/map/pinWindow';
import type { Stage } from '@/domain/stages/stage';
import type { MapViewProps } from '@/services/device/map';

interface Props
  extends PinHandlers, Omit<MapViewProps, 'theme' | 'pins' | 'renderPin' | 'renderCluster'> {
  records: PinRecord[];
  stages: Stage[];
  onClusterPress: (cluster: PinCluster) => void;
}

/** Clusters the `records` around the viewport. The pin and cluster handlers must be stable. */
export function ClusteredPinMap({
  records,
  stages,
  onPinPress,
  onPinDragEnd,
  onClusterPress,
  ...mapProps
}: Props): ReactNode {
  const theme = useTheme();
  const { MapView } = useAdapters().map;
  const [pinWindow, setPinWindow] = useState(() => updatePinWindow(null, mapProps.initialRegion));

  const pins = useMemo(
    () => groupRecordsByPosition(records.filter((record) => containsPoint(pinWindow, record))),
    [records, pinWindow],
  );
  const renderPin = useCallback(
    (pin: Pin) => (
      <PinMarker
        records={pin.records}
        stages={stages}
        onPinPress={onPinPress}
        onPinDragEnd={onPinDragEnd}
      />
    ),
    [stages, onPinPress, onPinDragEnd],
  );
  const renderCluster = useCallback(
    (cluster: PinCluster) => (
      <ClusterMarker cluster={cluster} stages={stages} onPress={onClusterPress} />
    ),
    [stages, onClusterPress],
  );

  function handleRegionChange(region: Region): void {
    setPinWindow(updatePinWindow(pinWindow, region));
    mapProps.onRegionChange?.(region);
  }

  return (
    <MapView
      {...mapProps}
      theme={theme}
      pins={pins}
      renderPin={renderPin}
      renderCluster={renderCluster}
      onRegionChange={handleRegionChange}
    />
  );
}
