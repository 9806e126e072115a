import type { ReactNode } from 'react';
import { PIN_ANCHOR } from '@/components/map/PinShape';
import { SmallPin } from '@/components/routes/SmallPin';
import { NO_DEAL_COLOR } from '@/constants/colors';
import { useAdapters } from '@/context/ServicesContext';
import type { LocalDate } from '@/domain/dates';
import type { Coordinates } from '@/domain/geo/coordinates';
import { getWeekdayColor } from './weekdayColors';

interface Props {
  coordinates: Coordinates | null;
  date: LocalDate | null;
  label: string;
  isFaded?: boolean;
  onPress: () => void;
}

/** A visit that is not a stop, in its weekday's color, or gray without a date. */
export function VisitPin({ coordinates, date, label, isFaded, onPress }: Props): ReactNode {
  const { Marker } = useAdapters().map;
  return (
    coordinates && (
      <Marker
        key={`${date},${isFaded}`}
        coordinates={coordinates}
        label={label}
        anchor={PIN_ANCHOR}
        onPress={onPress}
      >
        <SmallPin color={date ? getWeekdayColor(date) : NO_DEAL_COLOR} isFaded={isFaded} />
      </Marker>
    )
  );
}
