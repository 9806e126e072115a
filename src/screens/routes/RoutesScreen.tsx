import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RouteCard } from '@/components/routes/list/RouteCard';
import { RouteListMap } from '@/components/routes/list/RouteListMap';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '@/components/routes/RouteMapLayout';
import { RoutePanelFooter } from '@/components/routes/RoutePanelFooter';
import { RoutePanelHeader } from '@/components/routes/RoutePanelHeader';
import { StopPickerSheet } from '@/components/routes/StopPickerSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { useLayout } from '@/hooks/useLayout';
import { useMembers } from '@/hooks/useMembers';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { usePlanRouteDraft } from '@/hooks/useRoutePlanning';
import { useRouteList } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useToday';
import type { RouteListQuery } from '@/services/database/repositories/routePlans';

const PERIODS = ['upcoming', 'past'] as const;

export function RoutesScreen(): ReactNode {
  const { t } = useI18n();
  const { isPhone } = useLayout();
  const { userId } = useWorkspaceStore();
  const today = useToday();
  const navigation = useNavigation();
  const { openWeek } = useRouteNavigation();
  const draftPlanning = usePlanRouteDraft();
  const hasTeammates = useMembers().data?.some((member) => member.userId !== userId);
  const [period, setPeriod] = useState<RouteListQuery['period']>('upcoming');
  const [showsTeam, setShowsTeam] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const routeList = useRouteList({ period, today, ownerId: showsTeam ? null : userId });

  const emptyState =
    period === 'past' ? (
      <EmptyState icon="time-outline" tone="neutral" title={t('routes.list.noPastRoutes')} />
    ) : (
      <EmptyState
        icon="navigate-outline"
        title={t('routes.list.emptyTitle')}
        message={t('routes.list.emptyMessage')}
        secondaryAction={{
          label: t('routes.list.openMap'),
          icon: 'map-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
        }}
      />
    );

  return (
    <RouteMapLayout map={!isPhone && <RouteListMap plans={routeList.data ?? []} />}>
      <RoutePanelHeader
        title={t('navigation.Routes')}
        hasBackButton={isPhone}
        actions={
          <Button
            label={t('routes.week.title')}
            icon="calendar-outline"
            variant="tonal"
            isCompact
            onPress={() => openWeek(today)}
          />
        }
      />
      <Column gap={4} style={styles.filters}>
        <SegmentedTabs
          options={PERIODS.map((value) => ({ value, label: t(`routes.list.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {hasTeammates && (
          <Row wrap>
            <Chip
              label={t('routes.list.own')}
              isSelected={!showsTeam}
              onPress={() => setShowsTeam(false)}
            />
            <Chip
              label={t('routes.list.team')}
              isSelected={showsTeam}
              onPress={() => setShowsTeam(true)}
            />
          </Row>
        )}
      </Column>
      <PagedList
        query={routeList}
        contentStyle={styles.list}
        emptyState={emptyState}
        renderItem={(plan) => <RouteCard storedPlan={plan} />}
      />
      <RoutePanelFooter>
        <Button
          label={t('visits.planner.title')}
          icon="sparkles-outline"
          variant="tonal"
          fill
          onPress={() => openWeek(today, { opensPlanner: true })}
        />
        <Button
          label={t('routes.list.add')}
          icon="add"
          fill
          onPress={() => setIsPickerOpen(true)}
        />
      </RoutePanelFooter>
      {isPickerOpen && (
        <StopPickerSheet onAdd={draftPlanning.mutate} onClose={() => setIsPickerOpen(false)} />
      )}
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: ROUTE_PANEL_PADDING, paddingBottom: 12 },
  list: { paddingHorizontal: ROUTE_PANEL_PADDING },
});
