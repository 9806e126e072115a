import { debounce } from 'es-toolkit';
import type MapView from 'react-native-maps';
import type { Region } from '@/domain/geo/region';
import type { MapHandle } from '../../map';
import { fromLatLng, toLatLng, toNativeRegion } from './conversions';

/**
 * On Android a change of `mapPadding` moves the camera, which cancels a running animation. A
 * command therefore waits until the padding and the layout of the same render have been applied.
 */
const COMMAND_DELAY_MS = 50;
const ANIMATION_DURATION_MS = 400;

export function createMapHandle(
  map: Pick<MapView, 'animateToRegion' | 'animateCamera' | 'coordinateForPoint'>,
): MapHandle {
  let targetRegion: Region | null = null;
  const scheduleCommand = debounce((command: () => void) => command(), COMMAND_DELAY_MS);
  const scheduleTargetReset = debounce(
    () => (targetRegion = null),
    COMMAND_DELAY_MS + ANIMATION_DURATION_MS,
  );

  function showRegion(region: Region): void {
    targetRegion = region;
    scheduleTargetReset();
    scheduleCommand(() => map.animateToRegion(toNativeRegion(region), ANIMATION_DURATION_MS));
  }

  return {
    showRegion,
    setCenter({ lat, lng }) {
      if (targetRegion) {
        // `animateCamera` would stop a running zoom halfway.
        showRegion({ ...targetRegion, lat, lng });
      } else {
        scheduleCommand(() =>
          map.animateCamera(
            { center: toLatLng({ lat, lng }) },
            { duration: ANIMATION_DURATION_MS },
          ),
        );
      }
    },
    unprojectPoint: async (point) => fromLatLng(await map.coordinateForPoint(point)),
  };
}
