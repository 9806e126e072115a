import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import type { PlanFields, PlanStop } from '@/domain/routes/routePlan';
import { getLateMinutes, getVisitStart, type Schedule } from '@/domain/routes/schedule';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  plan: PlanFields;
  stop: PlanStop;
  schedule: Schedule | null;
}

/** When a visit starts, and its length or how late it is. */
export function StopTimes({ plan, stop, schedule }: Props): ReactNode {
  const { t, formatDuration, formatTime } = useI18n();
  const visitStart = getVisitStart(plan, schedule, stop);
  const lateMinutes = getLateMinutes(schedule, stop);
  const { hasLargeText } = useLayout();
  const isLate = lateMinutes > 0;
  return (
    <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
      {visitStart && (
        <Row gap={4}>
          {stop.appointmentTime !== null && (
            <View role="img" aria-label={t('routes.stop.appointment')}>
              <Icon name="lock-closed" size={13} color={isLate ? 'warning' : 'primary'} />
            </View>
          )}
          <Text variant="bodyStrong" color={isLate ? 'warning' : 'text'} shrink>
            {formatTime(visitStart)}
          </Text>
        </Row>
      )}
      <Text
        variant="secondary"
        color={isLate ? 'warning' : 'textMuted'}
        align={hasLargeText ? 'left' : 'right'}
      >
        {isLate
          ? t('routes.stop.late', { duration: formatDuration(lateMinutes * 60) })
          : formatDuration(stop.dwellMinutes * 60)}
      </Text>
    </Column>
  );
}
