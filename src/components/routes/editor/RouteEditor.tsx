import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { DateField } from '@/components/ui/DateField';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { findNextStop } from '@/domain/routes/driving';
import { getCurrentPath } from '@/domain/routes/routePath';
import {
  getOrigin,
  getStartCoordinates,
  type PlanStop,
  type RoutePlan,
} from '@/domain/routes/routePlan';
import { calculateSchedule, sumDwellSeconds } from '@/domain/routes/schedule';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useOptimizeRoute } from '@/hooks/useRouteOptimization';
import { useMeasuredRoute } from '@/hooks/useRoutePaths';
import { useIsOwnRoute, useUpdateRoute } from '@/hooks/useRoutes';
import { useStartPointPicker } from '@/hooks/useStartPointPicker';
import { useStraightLineOrder } from '@/hooks/useStraightLineOrder';
import { useCurrentMinute } from '@/hooks/useToday';
import { DrivingCard } from '../DrivingCard';
import { ROUTE_PANEL_PADDING, RouteMapLayout } from '../RouteMapLayout';
import { RouteTotals } from '../RouteTotals';
import { RouteViewTabs } from '../RouteViewTabs';
import { AlongTheWay } from './AlongTheWay';
import { EditorFooter } from './EditorFooter';
import { EditorHeader } from './EditorHeader';
import { EditorMap } from './EditorMap';
import { OptimizationBanner } from './OptimizationBanner';
import { RouteNotices } from './RouteNotices';
import { RouteTimeline } from './RouteTimeline';
import { StartPointSheets } from './StartPointSheets';
import { StopSheet } from './StopSheet';

export function RouteEditor({ storedPlan }: { storedPlan: RoutePlan }): ReactNode {
  const { t, formatDuration } = useI18n();
  const isOnline = useIsOnline();
  const inspector = useInspector();
  const { openWeek } = useRouteNavigation();
  const measuredRoute = useMeasuredRoute(storedPlan);
  const { plan } = measuredRoute;
  const schedule = calculateSchedule(plan, new Date(useCurrentMinute()));
  const isOwnRoute = useIsOwnRoute(plan);
  const routeUpdate = useUpdateRoute(plan.id);
  const optimization = useOptimizeRoute(plan.id);
  const startPicker = useStartPointPicker({
    origin: getOrigin(plan),
    returnToStart: plan.returnToStart,
    saveChanges: routeUpdate.mutate,
  });
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [selectedContactId, setSelectedContactId] = useState<string>();
  const selectedStop = plan.stops.find((stop) => stop.contactId === selectedContactId);
  const isChoosingStart = startPicker.step === 'map';
  const nextStop = findNextStop(plan);
  useStraightLineOrder(plan);

  function openStop({ contactId }: PlanStop): void {
    if (isOwnRoute) {
      setSelectedContactId(contactId);
    } else {
      void inspector.openPanel('Contact', { contactId });
    }
  }

  function optimizeOrder(): void {
    if (isOnline && !getStartCoordinates(plan)) {
      startPicker.openPicker(() => optimization.mutate());
    } else {
      optimization.mutate();
    }
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <RouteMapLayout
      map={<EditorMap plan={plan} startPicker={startPicker} onPressStop={openStop} />}
      mapControl={<RouteViewTabs value="day" onSwitch={() => openWeek(plan.date)} />}
      needsExpandedMap={isChoosingStart}
    >
      <EditorHeader plan={plan} schedule={schedule} />
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.body}>
        {isOwnRoute && plan.startedAt !== null && (
          <DrivingCard plan={plan} onPress={nextStop ? () => openStop(nextStop) : undefined} />
        )}
        <RouteTotals
          travel={getCurrentPath(plan)}
          visitsText={formatDuration(sumDwellSeconds(plan))}
        />
        {optimization.data && <OptimizationBanner plan={plan} optimization={optimization.data} />}
        <RouteNotices {...measuredRoute} schedule={schedule} />
        {plan.status === 'draft' && (
          <DateField
            label={t('routes.editor.date')}
            value={plan.date}
            onChange={(date) => routeUpdate.mutate({ date })}
          />
        )}
        <RouteTimeline
          plan={plan}
          schedule={schedule}
          scrollRef={scrollRef}
          onPressStart={() => startPicker.openPicker()}
          onPressStop={openStop}
        />
        <AlongTheWay plan={plan} />
      </Animated.ScrollView>
      {isOwnRoute && !isChoosingStart && (
        <EditorFooter
          plan={plan}
          isOptimizing={optimization.isPending}
          onOptimize={optimizeOrder}
        />
      )}
      <StartPointSheets
        picker={startPicker}
        countryCode={plan.stops[0]?.contact.address?.countryCode}
      />
      {selectedStop && (
        <StopSheet
          plan={plan}
          stop={selectedStop}
          schedule={schedule}
          onClose={() => setSelectedContactId(undefined)}
        />
      )}
    </RouteMapLayout>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, paddingHorizontal: ROUTE_PANEL_PADDING, paddingBottom: 12 },
});
