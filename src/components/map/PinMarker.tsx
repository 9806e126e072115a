import type { ReactNode } from 'react';
import { BADGE_ANCHOR, CountBadge } from './CountBadge';
import { PIN_ANCHOR, PinShape } from './PinShape';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import { useAdapters } from '@/context/ServicesContext';
import type { Pin, PinRecord } from '@/domain/map/pins';
import { useStage } from '@/hooks/useStages';
import { playImpactHaptic } from '@/services/device/haptics';
import type { MarkerDrag } from '@/services/device/map';

export const SELECTED_PIN_SIZE = 66;

export interface PinHandlers {
  onPress: (pin: Pin) => void;
  onDragEnd: (record: PinRecord, drag: MarkerDrag) => void;
}

interface Props extends PinHandlers {
  pin: Pin;
  isSelected?: boolean;
}

export function PinMarker({ pin, isSelected, onPress, onDragEnd }: Props): ReactNode {
  const { t } = useI18n();
  const { Marker } = useAdapters().map;
  const [record] = pin.records;
  const color = useStage(record.stageId)?.color ?? NO_DEAL_COLOR;
  const count = pin.records.length;

  if (count > 1) {
    return (
      <Marker
        key={count}
        coordinates={pin}
        label={t('map.atThisPosition', { count })}
        anchor={BADGE_ANCHOR}
        onPress={() => onPress(pin)}
      >
        <CountBadge count={count} />
      </Marker>
    );
  }
  return (
    <Marker
      key={color}
      coordinates={pin}
      label={isSelected ? t('map.selectedPin', { name: record.label }) : record.label}
      anchor={PIN_ANCHOR}
      zIndex={isSelected ? 2 : 0}
      onPress={() => onPress(pin)}
      onDragStart={playImpactHaptic}
      onDragEnd={(drag) => onDragEnd(record, drag)}
    >
      <PinShape color={color} size={isSelected ? SELECTED_PIN_SIZE : undefined} />
    </Marker>
  );
}
