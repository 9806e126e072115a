import { memo, type ReactNode } from 'react';
import { useMapState } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { buildCircleOutline } from '@/domain/geo/circle';
import type { Coordinates } from '@/domain/geo/coordinates';

/** The borders of the Nearby radius and of the lasso selection. */
export const AreaOutlines = memo(function AreaOutlines(): ReactNode {
  const nearbyCircle = useMapState('nearbyCircle');
  const lassoOutline = useMapState('lassoSelection')?.outline ?? [];
  return (
    <>
      {nearbyCircle && <Outline vertices={buildCircleOutline(nearbyCircle)} />}
      {lassoOutline.length > 0 && <Outline vertices={lassoOutline} />}
    </>
  );
});

function Outline({ vertices }: { vertices: Coordinates[] }): ReactNode {
  const { colors } = useTheme();
  const { Polyline } = useAdapters().map;
  return (
    <Polyline points={[...vertices, ...vertices.slice(0, 1)]} color={colors.primary} width={2} />
  );
}
