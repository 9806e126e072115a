import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { containsPoint, type Region } from '@/domain/geo/region';
import { calculateCellSize, groupRecordsByCell } from '@/domain/map/pinGrid';
import { isAtOnePosition, type Pin, type PinCluster, type PinRecord } from '@/domain/map/pins';
import { updatePinWindow } from '@/domain/map/pinWindow';
import type { Stage } from '@/domain/stages/stage';
import { CLUSTER_RADIUS, type MapViewProps } from '@/services/device/map';
import { ClusterMarker } from './ClusterMarker';
import { type PinHandlers, PinMarker } from './PinMarker';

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
  const cellFraction = CLUSTER_RADIUS / useWindowDimensions().width;
  const [pinWindow, setPinWindow] = useState(() => updatePinWindow(null, mapProps.initialRegion));
  const [cellSize, setCellSize] = useState(() =>
    calculateCellSize(mapProps.initialRegion, cellFraction),
  );

  // The cluster index is slow to build, so it gets one pin for records that it would merge anyway.
  const pins = useMemo(() => {
    const windowRecords = records.filter((record) => containsPoint(pinWindow, record));
    return groupRecordsByCell(windowRecords, cellSize);
  }, [records, pinWindow, cellSize]);

  const renderCluster = useCallback(
    (cluster: PinCluster) => (
      <ClusterMarker cluster={cluster} stages={stages} onPress={onClusterPress} />
    ),
    [stages, onClusterPress],
  );
  const renderPin = useCallback(
    (pin: Pin) =>
      isAtOnePosition(pin.records) ? (
        <PinMarker
          records={pin.records}
          stages={stages}
          onPinPress={onPinPress}
          onPinDragEnd={onPinDragEnd}
        />
      ) : (
        renderCluster({ lat: pin.lat, lng: pin.lng, records: pin.records })
      ),
    [stages, onPinPress, onPinDragEnd, renderCluster],
  );

  function handleRegionChange(region: Region): void {
    setPinWindow(updatePinWindow(pinWindow, region));
    setCellSize(calculateCellSize(region, cellFraction));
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
