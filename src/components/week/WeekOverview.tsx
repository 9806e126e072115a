import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RoutePanelFooter } from '@/components/routes/RoutePanelFooter';
import { RouteViewTabs } from '@/components/routes/RouteViewTabs';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { LocalDate } from '@/domain/dates';
import { getWeekEnd, groupByDay, hasRecords } from '@/domain/week/week';
import { useMeasuredRoutes } from '@/hooks/useRoutePaths';
import { useToday } from '@/hooks/useToday';
import { useWeekRecords } from '@/hooks/useWeek';
import { DayToggle } from './DayToggle';
import { WeekAgenda } from './WeekAgenda';
import { WeekHeader } from './WeekHeader';
import { WeekMap } from './WeekMap';

interface Props {
  firstDate: LocalDate;
  /** True if going back returns to the route editor. */
  coversEditor: boolean;
  onChangeWeek: (firstDate: LocalDate) => void;
  onPlanWeek: () => void;
}

export function WeekOverview({
  firstDate,
  coversEditor,
  onChangeWeek,
  onPlanWeek,
}: Props): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const { userId } = useWorkspaceStore();
  const ownerOptions = useOwnerOptions();
  const [ownerId, setOwnerId] = useState(userId);
  const [hiddenDates, setHiddenDates] = useState<LocalDate[]>([]);
  const query = useWeekRecords(ownerId, firstDate);
  const plans = useMeasuredRoutes(query.data?.plans ?? []);
  const days = groupByDay(firstDate, { plans, visits: query.data?.visits ?? [] });
  const shownDays = days.filter((day) => hasRecords(day) && !hiddenDates.includes(day.date));

  const emptyState = days.some(hasRecords) ? (
    <EmptyState
      icon="eye-off-outline"
      tone="neutral"
      title={t('routes.week.allDaysHidden')}
      secondaryAction={{ label: t('routes.week.showAllDays'), onPress: () => setHiddenDates([]) }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('routes.week.emptyTitle')}
      message={t('routes.week.emptyMessage')}
      secondaryAction={{
        label: t('routes.list.openMap'),
        icon: 'map-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true }),
      }}
    />
  );

  return (
    <RouteMapLayout
      map={<WeekMap days={shownDays} />}
      mapControl={coversEditor && <RouteViewTabs value="week" onSwitch={navigation.goBack} />}
    >
      <WeekHeader firstDate={firstDate} onChange={onChangeWeek} />
      <Column gap={12} style={styles.filters}>
        {ownerOptions.length > 0 && (
          <SelectField
            label={t('routes.week.member')}
            options={ownerOptions}
            value={ownerId}
            onChange={setOwnerId}
          />
        )}
        <Row gap={4} align="stretch">
          {days.map((day) => (
            <DayToggle
              key={day.date}
              date={day.date}
              hasDot={hasRecords(day)}
              isChecked={!hiddenDates.includes(day.date)}
              onPress={() => setHiddenDates(xor(hiddenDates, [day.date]))}
            />
          ))}
        </Row>
      </Column>
      <Column fill>
        <QueryView query={query}>
          {() => <WeekAgenda days={shownDays} emptyState={emptyState} />}
        </QueryView>
      </Column>
      {ownerId === userId && getWeekEnd(firstDate) >= today && (
        <RoutePanelFooter>
          <Button label={t('visits.planner.title')} icon="sparkles" fill onPress={onPlanWeek} />
        </RoutePanelFooter>
      )}
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: ROUTE_PANEL_PADDING, paddingBottom: 12 },
});
