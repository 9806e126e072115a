import { useNavigation } from '@react-navigation/native';
import { useInspector } from '@/context/InspectorContext';
import { type PinPlacement, useSetMapState } from '@/context/MapStateContext';
import type { Coordinates } from '@/domain/geo/coordinates';

export interface MapNavigation {
  showOnMap: (coordinates: Coordinates) => void;
  startPinPlacement: (placement: PinPlacement) => Promise<void>;
}

export function useMapNavigation(): MapNavigation {
  const navigation = useNavigation();
  const inspector = useInspector();
  const setMapState = useSetMapState();
  const openMap = (): void => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });

  return {
    showOnMap(coordinates) {
      setMapState({ cameraTarget: coordinates });
      openMap();
    },
    async startPinPlacement(placement) {
      if (await inspector.closeAllPanels()) {
        setMapState({ placement, cameraTarget: placement.coordinates });
        openMap();
      }
    },
  };
}
