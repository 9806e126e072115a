import { type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createRequiredContext } from './createRequiredContext';
import { EMPTY_FILTER, type RecordFilter } from '@/domain/filters/recordFilter';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { MapLayer } from '@/domain/map/pins';

export interface PinPlacement {
  contactId: string;
  /** The proposed position. Null proposes the center of the map. */
  coordinates: Coordinates | null;
}

/** The part of the Map screen's state that other screens and panels can set. */
export interface MapState {
  /** A position that the camera has yet to move to. */
  cameraTarget: Coordinates | null;
  placement: PinPlacement | null;
  layer: MapLayer;
  filter: RecordFilter;
}

const INITIAL_STATE: MapState = {
  cameraTarget: null,
  placement: null,
  layer: 'contacts',
  filter: EMPTY_FILTER,
};

const [MapStateContext, useMapStore] = createRequiredContext<StoreApi<MapState>>('MapStateContext');

export function MapStateProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(() => INITIAL_STATE));
  return <MapStateContext value={store}>{children}</MapStateContext>;
}

export function useMapState<Key extends keyof MapState>(key: Key): MapState[Key] {
  return useStore(useMapStore(), (state) => state[key]);
}

export function useSetMapState(): (changes: Partial<MapState>) => void {
  return useMapStore().setState;
}
