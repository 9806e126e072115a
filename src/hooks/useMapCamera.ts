import { useIsFocused } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMapState, useSetMapState } from '@/context/MapStateContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import {
  containsPoint,
  fitRegion,
  type Region,
  scaleRegion,
  WORLD_REGION,
} from '@/domain/geo/region';
import type { MapHandle, ViewPoint } from '@/services/device/map';
import { useLayout } from './useLayout';
import { useWorkspacePreference } from './useWorkspacePreference';

const NEIGHBORHOOD_DELTA = 0.03;
const MAX_REGIONAL_DELTA = 3;
/** The central part of the viewport that stays visible when the inspector column opens. */
const CENTRAL_SCALE = 0.6;
/** The width of the map's buttons in a narrow window, relative to the rest of the map. */
const CONTROLS_WIDTH_FRACTION = 0.22;

export interface MapCamera {
  attachMap: (map: MapHandle | null) => void;
  viewport: Region;
  setViewport: (region: Region) => void;
  fitPoints: (points: Coordinates[]) => void;
  unprojectPath: (path: ViewPoint[]) => Promise<Coordinates[]>;
  /** Moves the camera only as much as is needed to see `point` beside the inspector. */
  revealPoint: (point: Coordinates) => void;
}

export function useStoredViewport(): [Region | null, (viewport: Region) => void] {
  return useWorkspacePreference<Region>('mapViewport');
}

/** Restores the last viewport, or fits `points` when the workspace has none yet. */
export function useMapCamera(points: Coordinates[]): MapCamera {
  const isFocused = useIsFocused();
  const { hasInspectorColumn } = useLayout();
  const cameraTarget = useMapState('cameraTarget');
  const setMapState = useSetMapState();
  const [map, attachMap] = useState<MapHandle | null>(null);
  const [storedViewport, storeViewport] = useStoredViewport();
  const [viewport, setCurrentViewport] = useState(storedViewport ?? WORLD_REGION);

  const zoomToPoint = (point: Coordinates): void =>
    map?.showRegion(fitRegion([point], NEIGHBORHOOD_DELTA));

  const avoidControls = (region: Region): Region =>
    hasInspectorColumn ? region : extendEastward(region, CONTROLS_WIDTH_FRACTION);

  const fitFirstPoints = useEffectEvent(() => {
    const region = avoidControls(fitRegion(points, NEIGHBORHOOD_DELTA));
    storeViewport(region);
    map?.showRegion(region);
  });
  const canMoveCamera = map !== null && isFocused;
  const needsFirstFit = storedViewport === null && points.length > 0;

  useEffect(() => {
    if (canMoveCamera && needsFirstFit) {
      fitFirstPoints();
    }
  }, [canMoveCamera, needsFirstFit]);

  const showCameraTarget = useEffectEvent((target: Coordinates | Region) =>
    'latDelta' in target ? map?.showRegion(target) : zoomToPoint(target),
  );
  useEffect(() => {
    if (canMoveCamera && cameraTarget) {
      showCameraTarget(cameraTarget);
      setMapState({ cameraTarget: null });
    }
  }, [canMoveCamera, cameraTarget, setMapState]);

  return {
    attachMap,
    viewport,
    unprojectPath: async (path) => (map ? Promise.all(path.map(map.unprojectPoint)) : []),
    fitPoints: (targetPoints) => map?.showRegion(avoidControls(fitRegion(targetPoints))),
    setViewport(region) {
      setCurrentViewport(region);
      if (storedViewport) {
        storeViewport(region);
      }
    },
    revealPoint(point) {
      if (!canMoveCamera) {
        return;
      }
      if (viewport.latDelta > MAX_REGIONAL_DELTA) {
        zoomToPoint(point);
      } else if (
        !hasInspectorColumn ||
        !containsPoint(scaleRegion(viewport, CENTRAL_SCALE), point)
      ) {
        map.setCenter(point);
      }
    },
  };
}

/** Widens `region` by `fraction` on its east side, at most to the antimeridian. */
function extendEastward(region: Region, fraction: number): Region {
  const eastLng = region.lng + region.lngDelta / 2;
  const addedDelta = clamp(180 - eastLng, 0, region.lngDelta * fraction);
  return { ...region, lng: region.lng + addedDelta / 2, lngDelta: region.lngDelta + addedDelta };
}
