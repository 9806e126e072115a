import { useEffect, useState } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useSetMapState } from '@/context/MapStateContext';
import { type Circle, getCircleBounds } from '@/domain/geo/circle';
import { type Coordinates, METERS_PER_UNIT } from '@/domain/geo/coordinates';
import { scaleRegion, WORLD_REGION } from '@/domain/geo/region';
import { useStoredViewport } from './useMapCamera';
import { useSettings } from './useSettings';
import { useLocateUser, useUserLocation } from './useUserLocation';

/** In the user's distance unit. */
const RADIUS_OPTIONS = [1, 2, 5, 10, 25, 50];
const DEFAULT_RADIUS = 5;
const CAMERA_MARGIN_SCALE = 1.15;

type NearbyOrigin = 'contact' | 'user' | 'mapCenter';

export interface OriginContact {
  name: string;
  coordinates: Coordinates;
}

export interface NearbyArea extends Circle {
  origin: NearbyOrigin;
  originOptions: NearbyOrigin[];
  /** In meters. */
  radiusOptions: number[];
  formatOrigin: (origin: NearbyOrigin) => string;
  selectOrigin: (origin: NearbyOrigin) => void;
  selectRadius: (meters: number) => void;
}

/**
 * The circle that Nearby searches, which the map shows while the hook is mounted. Its center is
 * fixed when an origin is selected, so the list does not change when the camera moves.
 */
export function useNearbyArea(contact?: OriginContact): NearbyArea {
  const { t } = useI18n();
  const [{ units }] = useSettings();
  const [viewport] = useStoredViewport();
  const userLocation = useUserLocation();
  const locateUser = useLocateUser();
  const setMapState = useSetMapState();
  const { lat, lng } = viewport ?? WORLD_REGION;
  const defaultOrigin = userLocation ? 'user' : 'mapCenter';
  const [origin, setOrigin] = useState<NearbyOrigin>(contact ? 'contact' : defaultOrigin);
  const [center, setCenter] = useState(contact?.coordinates ?? userLocation ?? { lat, lng });
  const [radiusMeters, selectRadius] = useState(DEFAULT_RADIUS * METERS_PER_UNIT[units]);

  useEffect(() => {
    const nearbyCircle = { center, radiusMeters };
    const cameraTarget = scaleRegion(getCircleBounds(nearbyCircle), CAMERA_MARGIN_SCALE);
    setMapState({ nearbyCircle, cameraTarget });
    return () => setMapState({ nearbyCircle: null });
  }, [center, radiusMeters, setMapState]);

  function selectOrigin(nextOrigin: NearbyOrigin): void {
    function moveCenter(nextCenter?: Coordinates | null): void {
      if (nextCenter) {
        setOrigin(nextOrigin);
        setCenter(nextCenter);
      }
    }
    if (nextOrigin === 'user') {
      locateUser.mutate(undefined, { onSuccess: moveCenter });
    } else {
      moveCenter(nextOrigin === 'contact' ? contact?.coordinates : { lat, lng });
    }
  }

  return {
    origin,
    center,
    radiusMeters,
    originOptions: contact ? ['contact', 'user', 'mapCenter'] : ['user', 'mapCenter'],
    radiusOptions: RADIUS_OPTIONS.map((radius) => radius * METERS_PER_UNIT[units]),
    formatOrigin: (option) =>
      option === 'contact' ? (contact?.name ?? '') : t(`map.nearby.${option}`),
    selectOrigin,
    selectRadius,
  };
}
