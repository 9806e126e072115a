import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useI18n } from '@/context/I18nContext';
import { getCurrentPath } from '@/domain/routes/routePath';
import { listContactIds, type PlanStop, type RoutePlan } from '@/domain/routes/routePlan';
import type { Schedule } from '@/domain/routes/schedule';
import { arrangeStops } from '@/domain/routes/stopEdits';
import { useAddToRoute } from '@/hooks/useRoutePlanning';
import { useIsRouteEditable, useUpdateRoute } from '@/hooks/useRoutes';
import { playImpactHaptic, playSelectionHaptic } from '@/services/device/haptics';
import { StartBadge } from '../StopBadge';
import { StopPickerSheet } from '../StopPickerSheet';
import { LegRow } from './LegRow';
import { StartRow } from './StartRow';
import { StopRow } from './StopRow';
import { TimelineCard } from './TimelineCard';

interface Props {
  plan: RoutePlan;
  schedule: Schedule | null;
  /** The view that scrolls while a stop is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onPressStart: () => void;
  onPressStop: (stop: PlanStop) => void;
}

/** The start point, the stops with the legs between them, and the return. */
export function RouteTimeline({
  plan,
  schedule,
  scrollRef,
  onPressStart,
  onPressStop,
}: Props): ReactNode {
  const { t, formatTime } = useI18n();
  const isEditable = useIsRouteEditable(plan);
  const routeUpdate = useUpdateRoute(plan.id);
  const addToRoute = useAddToRoute(plan.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <View>
      <StartRow plan={plan} onPress={onPressStart} />
      <View role="list">
        <Sortable.Grid
          data={plan.stops}
          keyExtractor={(stop) => stop.contactId}
          renderItem={({ item, index }) => (
            <StopRow
              plan={plan}
              stop={item}
              index={index}
              schedule={schedule}
              onPress={() => onPressStop(item)}
            />
          )}
          customHandle
          dragActivationDelay={0}
          // By default, a drag that moves 5 points before the next frame is cancelled.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          activeItemShadowOpacity={0}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scrollRef}
          onDragStart={playImpactHaptic}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ data, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) {
              playImpactHaptic();
              routeUpdate.mutate((current) => arrangeStops(current, listContactIds(data)));
            }
          }}
        />
      </View>
      {plan.returnToStart && (
        <>
          <LegRow leg={getCurrentPath(plan)?.returnLeg} />
          <TimelineCard
            badge={<StartBadge />}
            title={t('routes.start.returnToStart')}
            details={schedule && <Text variant="bodyStrong">{formatTime(schedule.end)}</Text>}
          />
        </>
      )}
      {isEditable && (
        <Button
          label={t('routes.editor.addStop')}
          icon="add-circle-outline"
          variant="text"
          style={styles.addButton}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <StopPickerSheet onAdd={addToRoute} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginTop: 4, marginLeft: 4 },
});
