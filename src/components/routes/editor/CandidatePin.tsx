import type { ReactNode } from 'react';
import { PIN_ANCHOR, PinShape } from '@/components/map/PinShape';
import { Column } from '@/components/ui/Stack';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/theme';
import { useAdapters } from '@/context/ServicesContext';
import { useStage } from '@/hooks/useStages';
import type { StopCandidate } from '@/services/database/repositories/stopCandidates';

const FADED_SIZE = 32;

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
      <Column
        align="center"
        justify="flex-end"
        style={{ width: TOUCH_TARGET, height: TOUCH_TARGET, opacity: isSelected ? 1 : 0.55 }}
      >
        <PinShape color={color} size={isSelected ? TOUCH_TARGET : FADED_SIZE} />
      </Column>
    </Marker>
  );
}
