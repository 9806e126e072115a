import { type ReactNode, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { EMPTY_FILTER, type RecordFilter } from '@/domain/filters/recordFilter';
import type { Circle } from '@/domain/geo/circle';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Region } from '@/domain/geo/region';
import type { MapLayer, PinRecord } from '@/domain/map/pins';
import { createRequiredContext } from './createRequiredContext';

export interface PinPlacement {
  contactId: string;
  /** The proposed position. Null proposes the center of the map. */
  coordinates: Coordinates | null;
}

interface LassoSelection {
  contactIds: ReadonlySet<string>;
  /** Empty when the contacts were selected without drawing. */
  outline: Coordinates[];
}

/** The part of the Map screen's state that other screens and panels can set. */
export interface MapState {
  /** A position or a region that the camera has yet to move to. */
  cameraTarget: Coordinates | Region | null;
  placement: PinPlacement | null;
  layer: MapLayer;
  filter: RecordFilter;
  nearbyCircle: Circle | null;
  isDrawingLasso: boolean;
  lassoSelection: LassoSelection | null;
}

const INITIAL_STATE: MapState = {
  cameraTarget: null,
  placement: null,
  layer: 'contacts',
  filter: EMPTY_FILTER,
  nearbyCircle: null,
  isDrawingLasso: false,
  lassoSelection: null,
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

/** True when the lasso has selected at least one of `records`. */
export function useIsInLasso(records: PinRecord[]): boolean {
  return useStore(
    useMapStore(),
    ({ lassoSelection }) =>
      lassoSelection !== null &&
      records.some(({ contactId }) => lassoSelection.contactIds.has(contactId)),
  );
}
