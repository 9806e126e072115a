import { addHours, startOfHour } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { isPlanned } from '@/domain/activities/activity';
import { formatCustomerName } from '@/domain/contacts/names';
import { usePlanRoute } from '@/hooks/useRoutePlanning';
import { useCurrentMinute, useToday } from '@/hooks/useToday';
import type { Agenda } from '@/services/database/repositories/agenda';

export function DaySummaryCard({ agenda }: { agenda: Agenda }): ReactNode {
  const { t, formatTime } = useI18n();
  const styles = useStyles();
  const inspector = useInspector();
  const { userId } = useWorkspaceStore();
  const planRoute = usePlanRoute();
  const today = useToday();
  const currentMinute = useCurrentMinute();
  const dueCount = agenda.overdue.totalCount + agenda.dueToday.totalCount;
  const remainingAppointments = agenda.appointments.items.filter((appointment) =>
    isPlanned(appointment, currentMinute),
  );
  const [nextAppointment] = remainingAppointments;
  const hasOwnVisits = remainingAppointments.some(
    ({ type, authorId }) => type === 'visit' && authorId === userId,
  );

  function planVisit(): void {
    const at = startOfHour(addHours(currentMinute, 1)).toISOString();
    const titleKey = 'today.summary.planVisit';
    void inspector.openPanel('ActivityForm', { type: 'visit', at, titleKey });
  }

  return (
    <Column gap={16} justify="space-between" style={styles.card}>
      <View style={styles.circle} />
      <Column gap={2}>
        <Text variant="largeTitle" color="onBrand">
          {dueCount > 0
            ? t('today.summary.followUpCount', { count: dueCount })
            : t('today.summary.noFollowUps')}
        </Text>
        <Text color="onBrandMuted" numberOfLines={2}>
          {nextAppointment
            ? t('today.summary.nextAppointment', {
                name: formatCustomerName(nextAppointment.contact),
                time: formatTime(new Date(nextAppointment.at)),
              })
            : t('today.summary.noAppointment')}
        </Text>
      </Column>
      <Row align="stretch" wrap>
        {hasOwnVisits && (
          <Button
            label={t('today.summary.planRoute')}
            icon="navigate"
            variant="onBrand"
            isLoading={planRoute.isPending}
            fill
            onPress={() => planRoute.mutate({ date: today })}
          />
        )}
        <Button
          label={t('today.summary.planVisit')}
          icon={hasOwnVisits ? undefined : 'add'}
          variant={hasOwnVisits ? 'onBrandTonal' : 'onBrand'}
          fill={hasOwnVisits}
          onPress={planVisit}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.brand,
  },
  circle: {
    position: 'absolute',
    top: -144,
    right: -60,
    width: 220,
    height: 220,
    borderRadius: RADIUS.round,
    backgroundColor: colors.onBrand,
    opacity: 0.07,
  },
}));
