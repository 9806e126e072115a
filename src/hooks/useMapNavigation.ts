import { useNavigation } from '@react-navigation/native';
import { useInspector } from '@/context/InspectorContext';
import { type PinPlacement, useSetMapState } from '@/context/MapStateContext';
import type { Contact } from '@/domain/contacts/contact';
import { formatCustomerName } from '@/domain/contacts/names';
import { type Coordinates, getCoordinates } from '@/domain/geo/coordinates';
import { findRecord } from '@/services/database/recordReads';
import { useStoreMutation } from './useStoreMutation';

export interface MapNavigation {
  showOnMap: (coordinates: Coordinates) => void;
  showNearby: (contact: Contact, coordinates: Coordinates) => Promise<void>;
  showNearbyUser: () => Promise<void>;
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
    async showNearby(contact, coordinates) {
      const originContact = { name: formatCustomerName(contact), coordinates };
      if (await inspector.closeAllPanels()) {
        openMap();
        inspector.pushPanel('Nearby', { contactId: contact.id, contact: originContact });
      }
    },
    async showNearbyUser() {
      if (await inspector.closeAllPanels()) {
        openMap();
        inspector.pushPanel('Nearby', {});
      }
    },
    async startPinPlacement(placement) {
      if (await inspector.closeAllPanels()) {
        setMapState({ placement, cameraTarget: placement.coordinates, isDrawingLasso: false });
        openMap();
      }
    },
  };
}

export function useZoomToContact(): (contactId: string) => void {
  const setMapState = useSetMapState();
  return useStoreMutation(async (store, contactId: string) => {
    const contact = await findRecord(store, 'contact', contactId);
    setMapState({ cameraTarget: contact && getCoordinates(contact) });
  }).mutate;
}
