import type { ReactNode } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { getTint } from '@/components/ui/tint';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import { fitRegion } from '@/domain/geo/region';

const SIZE = 56;
const DRAWING_SIZE = 48;

/** The shape of a route. */
export function RouteThumbnail({
  points,
  color,
}: {
  points: Coordinates[];
  color: string;
}): ReactNode {
  const tint = getTint(color, useTheme());
  const positions = points.length > 0 ? projectPoints(points) : [];
  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={RADIUS.input} fill={tint.background} />
      <Polyline
        points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={tint.text}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
      {positions.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.5} fill={tint.text} />
      ))}
    </Svg>
  );
}

function projectPoints(points: Coordinates[]): { x: number; y: number }[] {
  const region = fitRegion(points);
  const lngScale = Math.cos((region.lat * Math.PI) / 180);
  const scale = DRAWING_SIZE / Math.max(region.latDelta, region.lngDelta * lngScale);
  return points.map(({ lat, lng }) => ({
    x: SIZE / 2 + (lng - region.lng) * lngScale * scale,
    y: SIZE / 2 - (lat - region.lat) * scale,
  }));
}
