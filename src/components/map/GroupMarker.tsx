import type { ReactNode } from 'react';
import { useIsInLasso } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { PinRecord } from '@/domain/map/pins';
import { calculateStageMix } from '@/domain/map/stageMix';
import type { Stage } from '@/domain/stages/stage';
import { StageRing } from './StageRing';

const ANCHOR = { x: 0.5, y: 0.5 };

interface Props {
  coordinates: Coordinates;
  records: PinRecord[];
  stages: Stage[];
  label: string;
  onPress: () => void;
}

export function GroupMarker({ records, stages, ...marker }: Props): ReactNode {
  const { Marker } = useAdapters().map;
  const ring = {
    count: records.length,
    segments: calculateStageMix(records, stages),
    isChecked: useIsInLasso(records),
  };
  return (
    <Marker key={JSON.stringify(ring)} {...marker} anchor={ANCHOR} zIndex={1}>
      <StageRing {...ring} />
    </Marker>
  );
}
