import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { DateTimeDialog } from '@/components/ui/DateTimeDialog';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { parseLocalDate, toLocalTime } from '@/domain/dates';
import { getStartCoordinates, type RoutePlan } from '@/domain/routes/routePlan';
import { useIsRouteEditable, useUpdateRoute } from '@/hooks/useRoutes';
import { StartBadge } from '../StopBadge';
import { TIMELINE_CARD_PADDING, TimelineCard } from './TimelineCard';

export function StartRow({ plan, onPress }: { plan: RoutePlan; onPress: () => void }): ReactNode {
  const { t, formatTime } = useI18n();
  const isEditable = useIsRouteEditable(plan);
  const routeUpdate = useUpdateRoute(plan.id);
  const [isTimeDialogOpen, setIsTimeDialogOpen] = useState(false);
  const departure = parseLocalDate(plan.date, plan.startTime);
  const hasStart = getStartCoordinates(plan) !== null;
  const missingStartTitle = t(isEditable ? 'routes.start.choose' : 'routes.start.title');

  return (
    <>
      <TimelineCard
        badge={<StartBadge />}
        title={hasStart ? plan.startLabel || t('routes.start.unnamed') : missingStartTitle}
        subtitle={t(hasStart ? 'routes.start.title' : 'routes.start.atFirstStop')}
        control={
          <Column
            role="group"
            aria-label={t('routes.start.time')}
            justify="center"
            style={styles.time}
          >
            {isEditable ? (
              <Chip label={formatTime(departure)} onPress={() => setIsTimeDialogOpen(true)} />
            ) : (
              <Text variant="bodyStrong">{formatTime(departure)}</Text>
            )}
          </Column>
        }
        onPress={isEditable ? onPress : undefined}
      />
      {isTimeDialogOpen && (
        <DateTimeDialog
          title={t('routes.start.time')}
          mode="time"
          initialValue={departure}
          onSelect={(time) => routeUpdate.mutate({ startTime: toLocalTime(time) })}
          onClose={() => setIsTimeDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ time: { paddingHorizontal: TIMELINE_CARD_PADDING } });
