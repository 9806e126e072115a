import { type ReactNode, useRef } from 'react';
import { Button } from '@/components/ui/Button';
import { useI18n } from '@/context/I18nContext';
import { findNextStop, getRoutePhase } from '@/domain/routes/driving';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useRouteDriving } from '@/hooks/useRouteDriving';
import { useOptimizeRemainingStops } from '@/hooks/useRouteOptimization';
import { useUndoableRouteEdit } from '@/hooks/useUndoableRouteEdit';
import { RoutePanelFooter } from '../RoutePanelFooter';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface Props {
  plan: RoutePlan;
  isOptimizing: boolean;
  onOptimize: () => void;
}

export function EditorFooter(props: Props): ReactNode {
  const phase = getRoutePhase(props.plan);
  if (phase === 'done' || !findNextStop(props.plan)) {
    return null;
  }
  return (
    <RoutePanelFooter>
      {phase === 'driving' ? (
        <RemainingStopsButton plan={props.plan} />
      ) : (
        <PlanningButtons {...props} />
      )}
    </RoutePanelFooter>
  );
}

function PlanningButtons({ plan, isOptimizing, onOptimize }: Props): ReactNode {
  const { t } = useI18n();
  const { startRoute } = useRouteDriving(plan);
  const applyUndoableEdit = useUndoableRouteEdit(plan);
  const saveTime = useRef(0);

  // Start replaces Save in the same position, so a double tap on Save would start the route.
  function startSavedRoute(): void {
    if (Date.now() - saveTime.current > DOUBLE_TAP_INTERVAL_MS) {
      void startRoute();
    }
  }

  function saveDraft(): void {
    saveTime.current = Date.now();
    applyUndoableEdit({
      changes: { status: 'planned', date: plan.date },
      message: t('routes.editor.saved'),
    });
  }

  return (
    <>
      <Button
        label={t('routes.optimization.optimize')}
        icon="sparkles-outline"
        variant="tonal"
        isLoading={isOptimizing}
        fill
        onPress={onOptimize}
      />
      {plan.status === 'draft' ? (
        <Button label={t('routes.editor.save')} icon="checkmark" fill onPress={saveDraft} />
      ) : (
        <Button label={t('routes.driving.start')} icon="navigate" fill onPress={startSavedRoute} />
      )}
    </>
  );
}

function RemainingStopsButton({ plan }: { plan: RoutePlan }): ReactNode {
  const { t } = useI18n();
  const optimization = useOptimizeRemainingStops(plan.id);
  return (
    <Button
      label={t('routes.optimization.optimizeRemaining')}
      icon="sparkles-outline"
      variant="tonal"
      isLoading={optimization.isPending}
      fill
      onPress={optimization.mutate}
    />
  );
}
