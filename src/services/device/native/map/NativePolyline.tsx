import type { ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '../../map';
import { toLatLng } from './conversions';

const DASH_PATTERN = [12, 10];

export function NativePolyline({ points, color, width, isDashed }: MapPolylineProps): ReactNode {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}
