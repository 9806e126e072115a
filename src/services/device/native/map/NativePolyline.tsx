import { getPathLength } from 'geolib';
import type { ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { MapPolylineProps } from '../../map';
import { toLatLng } from './conversions';

const DASH_LENGTH = 8;
const DASHES_PER_PATH = 80;

export function NativePolyline({ points, color, width, isDashed }: MapPolylineProps): ReactNode {
  return (
    <Polyline
      // Neither platform clears a dash pattern when the prop is removed.
      key={String(isDashed)}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? buildDashPattern(points) : undefined}
    />
  );
}

/** Google Maps measures a dash in meters on iOS, and in physical pixels on Android. */
function buildDashPattern(points: Coordinates[]): number[] {
  const length =
    Platform.OS === 'ios'
      ? Math.max(1, getPathLength(points) / (2 * DASHES_PER_PATH))
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);
  return [length, length];
}
