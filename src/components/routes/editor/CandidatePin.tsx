import type { ReactNode } from 'react';
import { PIN_ANCHOR, PinShape } from '@/components/map/PinShape';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { useAdapters } from '@/context/ServicesContext';
import { useStage } from '@/hooks/useStages';
import type { StopCandidate } from '@/services/database/repositories/stopCandidates';
import { SmallPin } from '../SmallPin';

interface Props {
  record: StopCandidate;
  isSelected: boolean;
  onPress: () => void;
}

/** A contact near the route. It is faded until it is selected. */
export function CandidatePin({ record, isSelected, onPress }: Props): ReactNode {
  const { Marker } = useAdapters().map;
  const color = useStage(record.stageId)?.color ?? NO_DEAL_COLOR;
  return (
    <Marker
      key={`${color},${isSelected}`}
      coordinates={record}
      label={record.label}
      anchor={PIN_ANCHOR}
      onPress={onPress}
    >
      {isSelected ? <PinShape color={color} /> : <SmallPin color={color} isFaded />}
    </Marker>
  );
}
