import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RouteViewTabs } from '@/components/routes/RouteViewTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SelectField } from '@/components/ui/SelectField';
import { Column, Row } from '@/components/ui/Stack';
import { DayToggle } from '@/components/week/DayToggle';
import { WeekAgenda } from '@/components/week/WeekAgenda';
import { WeekHeader } from '@/components/week/WeekHeader';
import { WeekMap } from '@/components/week/WeekMap';
import { useOwnerOptions } from '@/components/workspaces/OwnerField';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import type { LocalDate } from '@/domain/dates';
import { groupByDay, hasRecords } from '@/domain/week/week';
import { useMeasuredRoutes } from '@/hooks/useRoutePaths';
import { useWeekRecords, useWeekStart } from '@/hooks/useWeek';
import type { AppParamList } from '@/navigation/types';

export function WeekScreen({
  route,
  navigation,
}: NativeStackScreenProps<AppParamList, 'Week'>): ReactNode {
  const { t } = useI18n();
  const ownerOptions = useOwnerOptions();
  const [ownerId, setOwnerId] = useState(useWorkspaceStore().userId);
  const [hiddenDates, setHiddenDates] = useState<LocalDate[]>([]);
  const firstDate = useWeekStart(route.params.date);
  const query = useWeekRecords(ownerId, firstDate);
  const plans = useMeasuredRoutes(query.data?.plans ?? []);
  const days = groupByDay(firstDate, { plans, visits: query.data?.visits ?? [] });
  const shownDays = days.filter((day) => hasRecords(day) && !hiddenDates.includes(day.date));
  const coversEditor = navigation.getState().routes.at(-2)?.name === 'RouteEditor';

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
      action={{
        label: t('routes.list.openMap'),
        icon: 'map-outline',
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );

  return (
    <RouteMapLayout
      map={<WeekMap days={shownDays} />}
      phoneMapSize="medium"
      mapControl={coversEditor && <RouteViewTabs value="week" onSwitch={navigation.goBack} />}
    >
      <WeekHeader firstDate={firstDate} onChange={(date) => navigation.setParams({ date })} />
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
              day={day}
              isShown={!hiddenDates.includes(day.date)}
              onPress={() => setHiddenDates(xor(hiddenDates, [day.date]))}
            />
          ))}
        </Row>
      </Column>
      <QueryView query={query}>
        {() => <WeekAgenda days={shownDays} emptyState={emptyState} />}
      </QueryView>
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: ROUTE_PANEL_PADDING, paddingBottom: 12 },
});
