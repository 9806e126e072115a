import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { useIsInLasso } from '@/context/MapStateContext';
import { useAdapters } from '@/context/ServicesContext';
import { getLayer, type Pin, type PinRecord } from '@/domain/map/pins';
import { getPinColor } from '@/domain/map/stageMix';
import type { Stage } from '@/domain/stages/stage';
import { playImpactHaptic } from '@/services/device/haptics';
import type { MarkerDrag } from '@/services/device/map';
import { GroupMarker } from './GroupMarker';
import { PIN_ANCHOR, PinShape } from './PinShape';

export const SELECTED_PIN_SIZE = 66;

export interface PinHandlers {
  onPinPress: (records: Pin['records']) => void;
  onPinDragEnd: (record: PinRecord, drag: MarkerDrag) => void;
}

interface Props extends PinHandlers {
  records: Pin['records'];
  stages: Stage[];
  isSelected?: boolean;
}

/** Compares `records` by value, because every index rebuild regroups them. */
export const PinMarker = memo(function PinMarker({
  records,
  stages,
  isSelected,
  onPinPress,
  onPinDragEnd,
}: Props): ReactNode {
  const { t } = useI18n();
  const { Marker } = useAdapters().map;
  const isInLasso = useIsInLasso(records);
  const [record] = records;
  const color = getPinColor(record, stages);

  if (records.length > 1) {
    return (
      <GroupMarker
        coordinates={record}
        records={records}
        stages={stages}
        label={t(`map.atThisPosition.${getLayer(record)}`, { count: records.length })}
        onPress={() => onPinPress(records)}
      />
    );
  }
  return (
    <Marker
      key={`${color},${isInLasso}`}
      coordinates={record}
      label={isSelected ? t('map.selectedPin', { name: record.label }) : record.label}
      anchor={PIN_ANCHOR}
      zIndex={isSelected ? 2 : 0}
      onPress={() => onPinPress(records)}
      onDragStart={playImpactHaptic}
      onDragEnd={(drag) => onPinDragEnd(record, drag)}
    >
      <PinShape
        color={color}
        size={isSelected ? SELECTED_PIN_SIZE : undefined}
        isChecked={isInLasso}
      />
    </Marker>
  );
}, isEqual);
