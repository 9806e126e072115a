import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { StopBadge } from '../StopBadge';
import { LegRow } from './LegRow';
import { TimelineCard } from './TimelineCard';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { getStartCoordinates, type PlanStop, type RoutePlan } from '@/domain/routes/routePlan';
import {
  findStopProblem,
  getLateMinutes,
  getVisitStart,
  type Schedule,
} from '@/domain/routes/schedule';
import { useIsRouteEditable } from '@/hooks/useRoutes';

interface StopProps {
  plan: RoutePlan;
  stop: PlanStop;
  schedule: Schedule | null;
}

/** A stop, below the leg that leads to it. */
export function StopRow({
  index,
  onPress,
  ...props
}: StopProps & { index: number; onPress: () => void }): ReactNode {
  const { plan, stop, schedule } = props;
  const { t } = useI18n();
  const isEditable = useIsRouteEditable(plan);
  const timing = schedule?.timingsByContactId.get(stop.contactId);
  const isOrigin = index === 0 && !getStartCoordinates(plan);
  const problem = findStopProblem(schedule, stop);
  const remark = stop.status === 'pending' ? problem : stop.status;
  const { address } = stop.contact;

  return (
    <View
      role="listitem"
      aria-label={t('routes.stop.marker', { number: index + 1, name: stop.name })}
    >
      <LegRow leg={isOrigin ? null : timing?.leg} waitMinutes={timing?.waitMinutes} />
      <TimelineCard
        badge={<StopBadge number={index + 1} status={stop.status} />}
        title={stop.name}
        subtitle={remark ? t(`routes.stop.${remark}`) : address?.line1 || address?.city}
        hasWarning={problem !== null}
        details={stop.status === 'pending' && <StopTimes {...props} />}
        control={
          isEditable &&
          stop.status === 'pending' && (
            <Sortable.Handle>
              <View
                aria-label={t('routes.stop.dragHandle', { name: stop.name })}
                style={styles.handle}
              >
                <Icon name="reorder-three-outline" size={24} color="textMuted" />
              </View>
            </Sortable.Handle>
          )
        }
        onPress={onPress}
      />
    </View>
  );
}

function StopTimes({ plan, stop, schedule }: StopProps): ReactNode {
  const { t, formatDuration, formatTime } = useI18n();
  const visitStart = getVisitStart(plan, schedule, stop);
  const lateMinutes = getLateMinutes(schedule, stop);
  const isLate = lateMinutes > 0;
  return (
    <Column align="flex-end" style={styles.times}>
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
      <Text variant="secondary" color={isLate ? 'warning' : 'textMuted'} align="right">
        {isLate
          ? t('routes.stop.late', { duration: formatDuration(lateMinutes * 60) })
          : formatDuration(stop.dwellMinutes * 60)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  handle: { flex: 1, width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  times: { maxWidth: '40%' },
});
