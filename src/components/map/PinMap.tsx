import { type ReactNode, useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ClusterMarker } from './ClusterMarker';
import { PinMarker } from './PinMarker';
import { PlacementMarker } from './PinPlacement';
import { SelectedPin } from './SelectedPin';
import { useInspectedId, useInspector } from '@/context/InspectorContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { containsPoint } from '@/domain/geo/region';
import { isStationaryDrag } from '@/domain/map/pinDrag';
import { groupRecordsByPosition, type Pin, type PinRecord } from '@/domain/map/pins';
import type { MapCamera } from '@/hooks/useMapCamera';
import { useUserLocation } from '@/hooks/useUserLocation';
import type { MapViewProps, MarkerDrag } from '@/services/device/map';

interface Props extends Pick<MapViewProps, 'padding'> {
  records: PinRecord[];
  camera: MapCamera;
}

/** The Map screen's map: clustered pins, the selection, and what their gestures do. */
export function PinMap({ records, camera, padding }: Props): ReactNode {
  const theme = useTheme();
  const { MapView } = useAdapters().map;
  const inspector = useInspector();
  const userLocation = useUserLocation();
  const placement = useMapState('placement');
  const setMapState = useSetMapState();
  const selectedId = useInspectedId('contactId');
  const [mapSize, setMapSize] = useState({ width: 1, height: 1 });
  const { attachMap, viewport, pinWindow } = camera;

  const pins = useMemo(
    () => groupRecordsByPosition(records.filter((record) => containsPoint(pinWindow, record))),
    [records, pinWindow],
  );
  const selectedRecord = useMemo(
    () => records.find((record) => record.contactId === selectedId),
    [records, selectedId],
  );

  const revealSelection = useEffectEvent(
    () => selectedRecord && camera.revealPoint(selectedRecord),
  );
  useEffect(() => void revealSelection(), [selectedRecord?.lat, selectedRecord?.lng]);

  const openPin = useLatestCallback(({ records: pinRecords }: Pick<Pin, 'records'>) =>
    pinRecords.length === 1
      ? inspector.openPanel('Contact', { contactId: pinRecords[0].contactId })
      : inspector.openPanel('PinList', {
          contactIds: pinRecords.map((record) => record.contactId),
        }),
  );

  const handleDragEnd = useLatestCallback(async (record: PinRecord, drag: MarkerDrag) => {
    if (isStationaryDrag(drag, viewport, mapSize)) {
      await openPin({ records: [record] });
    } else if (await inspector.closeAllPanels()) {
      setMapState({ placement: { contactId: record.contactId, coordinates: drag.end } });
    }
  });

  const renderPin = useCallback(
    (pin: Pin) => <PinMarker pin={pin} onPress={openPin} onDragEnd={handleDragEnd} />,
    [openPin, handleDragEnd],
  );

  function handleMapPress(coordinates: Coordinates): void {
    Keyboard.dismiss();
    if (placement) {
      setMapState({ placement: { ...placement, coordinates } });
    } else {
      void inspector.closeAllPanels();
    }
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
    >
      <MapView
        ref={attachMap}
        initialRegion={viewport}
        theme={theme}
        padding={padding}
        userLocation={userLocation}
        pins={pins}
        renderPin={renderPin}
        renderCluster={(cluster) => (
          <ClusterMarker cluster={cluster} onPress={() => camera.fitPoints(cluster.pins)} />
        )}
        onRegionChange={camera.setViewport}
        onPress={handleMapPress}
      >
        {selectedRecord && (
          <SelectedPin record={selectedRecord} onPress={openPin} onDragEnd={handleDragEnd} />
        )}
        {placement && (
          <PlacementMarker {...placement} coordinates={placement.coordinates ?? viewport} />
        )}
      </MapView>
    </View>
  );
}
