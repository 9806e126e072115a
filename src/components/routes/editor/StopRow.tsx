import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '@/components/ui/Icon';
import { TOUCH_TARGET } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { getStartCoordinates, type PlanStop, type RoutePlan } from '@/domain/routes/routePlan';
import { findStopProblem, type Schedule } from '@/domain/routes/schedule';
import { useIsRouteEditable } from '@/hooks/useRoutes';
import { StopBadge } from '../StopBadge';
import { StopTimes } from '../StopTimes';
import { LegRow } from './LegRow';
import { TimelineCard } from './TimelineCard';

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
                role="img"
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

const styles = StyleSheet.create({
  handle: { flex: 1, width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
