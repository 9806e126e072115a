import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useInspector } from '@/context/InspectorContext';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { toggleSelection } from '@/domain/map/lasso';
import { isStationaryDrag } from '@/domain/map/pinDrag';
import { getLayer, type Pin, type PinCluster, type PinRecord } from '@/domain/map/pins';
import type { Stage } from '@/domain/stages/stage';
import type { MapCamera } from '@/hooks/useMapCamera';
import { useMapSelection } from '@/hooks/useMapSelection';
import { useOpenRecord } from '@/hooks/useOpenRecord';
import { useAddToRouteDraft } from '@/hooks/useRoutePlanning';
import { useStages } from '@/hooks/useStages';
import { useUserLocation } from '@/hooks/useUserLocation';
import { useViewWidth } from '@/hooks/useViewWidth';
import type { MapViewProps, MarkerDrag } from '@/services/device/map';
import { AreaOutlines } from './AreaOutlines';
import { ClusteredPinMap } from './ClusteredPinMap';
import { PlacementMarker } from './PinPlacement';
import { SelectedPin } from './SelectedPin';

const NO_STAGES: Stage[] = [];

interface Props extends Pick<MapViewProps, 'padding'> {
  records: PinRecord[];
  camera: MapCamera;
}

/** The Map screen's map: its pins and overlays, and what their gestures do. */
export function PinMap({ records, camera, padding }: Props): ReactNode {
  const inspector = useInspector();
  const openRecord = useOpenRecord();
  const userLocation = useUserLocation();
  const { data: stages = NO_STAGES } = useStages();
  const selection = useMapSelection(stages);
  const placement = useMapState('placement');
  const lassoSelection = useMapState('lassoSelection');
  const setMapState = useSetMapState();
  const addToRouteDraft = useAddToRouteDraft();
  const [mapWidth, measureWidth] = useViewWidth();
  const { attachMap, viewport } = camera;

  const revealSelection = useEffectEvent(() => selection && camera.revealPoint(selection.record));
  useEffect(() => void revealSelection(), [selection?.record.lat, selection?.record.lng]);

  function handleMapPress({ lat, lng }: Coordinates): void {
    Keyboard.dismiss();
    if (placement) {
      setMapState({ placement: { ...placement, coordinates: { lat, lng } } });
    } else {
      void inspector.closeAllPanels();
    }
  }

  const onPinPress = useLatestCallback((pinRecords: Pin['records']) => {
    if (placement) {
      handleMapPress(pinRecords[0]);
    } else if (lassoSelection) {
      const contactIds = toggleSelection(lassoSelection.contactIds, pinRecords);
      setMapState({ lassoSelection: { ...lassoSelection, contactIds } });
    } else if (pinRecords.length > 1) {
      const ids = pinRecords.map((record) => record.dealId ?? record.contactId);
      void inspector.openPanel('PinList', { layer: getLayer(pinRecords[0]), ids });
    } else {
      void openRecord(pinRecords[0]);
    }
  });

  const onPinDragEnd = useLatestCallback(async ({ contactId }: PinRecord, drag: MarkerDrag) => {
    if (isStationaryDrag(drag, viewport, mapWidth - padding.right)) {
      addToRouteDraft([contactId]);
    } else if (await inspector.closeAllPanels()) {
      setMapState({ placement: { contactId, coordinates: drag.end } });
    }
  });

  const zoomToCluster = useLatestCallback((cluster: PinCluster) =>
    camera.fitPoints(cluster.records),
  );
  const pinProps = { stages, onPinPress, onPinDragEnd };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={measureWidth}>
      <ClusteredPinMap
        {...pinProps}
        ref={attachMap}
        records={records}
        initialRegion={viewport}
        padding={padding}
        userLocation={userLocation}
        onClusterPress={zoomToCluster}
        onRegionChange={camera.setViewport}
        onPress={handleMapPress}
      >
        <AreaOutlines />
        {selection && <SelectedPin {...pinProps} {...selection} />}
        {placement && (
          <PlacementMarker {...placement} coordinates={placement.coordinates ?? viewport} />
        )}
      </ClusteredPinMap>
    </View>
  );
}
