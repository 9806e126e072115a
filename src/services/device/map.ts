import type { ComponentType, ReactNode, Ref } from 'react';
import type { Theme } from '@/constants/theme';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { Region } from '@/domain/geo/region';
import type { Pin, PinCluster } from '@/domain/map/pins';

/** Clustering parameters in supercluster's units: points on screen, and zoom with 512 px tiles. */
export const CLUSTER_RADIUS = 52;
export const MAX_CLUSTER_ZOOM = 15;

/** A position in points from the top left corner of the map view. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface MapHandle {
  showRegion: (region: Region) => void;
  /** Moves the camera and keeps the zoom. */
  setCenter: (coordinates: Coordinates) => void;
  unprojectPoint: (point: ViewPoint) => Promise<Coordinates>;
}

export interface MapViewProps {
  /** Receives the handle once the map can move its camera. */
  ref?: Ref<MapHandle>;
  initialRegion: Region;
  theme: Theme;
  /** The edges that overlays cover. The camera, regions and the provider's logo exclude them. */
  padding: { top: number; right: number; bottom: number };
  userLocation?: Coordinates | null;
  /** Clustered. The cluster index is rebuilt when `pins` or `renderPin` changes identity. */
  pins?: Pin[];
  renderPin?: (pin: Pin) => ReactNode;
  renderCluster?: (cluster: PinCluster) => ReactNode;
  /** Markers and polylines that are never clustered. */
  children?: ReactNode;
  onRegionChange?: (region: Region) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export interface MarkerDrag {
  start: Coordinates;
  end: Coordinates;
}

/** The native map rasterizes `children` once per theme: give the marker a new `key` to redraw it. */
export interface MapMarkerProps {
  coordinates: Coordinates;
  label: string;
  /** The point of `children` that lies on `coordinates`, as fractions of its size. */
  anchor: { x: number; y: number };
  zIndex?: number;
  children: ReactNode;
  onPress?: () => void;
  /** Called when a long press lifts the marker. */
  onDragStart?: () => void;
  /** Makes the marker draggable. It returns to `coordinates` after the drag. */
  onDragEnd?: (drag: MarkerDrag) => void;
}

export interface MapPolylineProps {
  points: Coordinates[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}
