import type { ReactNode } from 'react';
import { ColorDot } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { LocalDate } from '@/domain/dates';
import { joinNonEmpty } from '@/domain/text';
import { getWeekdayColor } from './weekdayColors';

export function DayHeader({
  date,
  details,
}: {
  date: LocalDate;
  details: (string | null)[];
}): ReactNode {
  const { formatLongDate } = useI18n();
  return (
    <Row gap={10}>
      <ColorDot color={getWeekdayColor(date)} size={12} />
      <Column fill>
        <Text role="heading" variant="bodyStrong">
          {formatLongDate(date)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {joinNonEmpty(details)}
        </Text>
      </Column>
    </Row>
  );
}
