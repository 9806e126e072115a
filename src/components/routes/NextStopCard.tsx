import type { ReactNode } from 'react';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useMeasuredRoute } from '@/hooks/useRoutePaths';
import { useCurrentRoute } from '@/hooks/useRoutes';
import { useToday } from '@/hooks/useToday';
import { DrivingCard } from './DrivingCard';

/** Today's route, or `fallback` if the user has none. */
export function NextStopCard({ fallback }: { fallback?: ReactNode }): ReactNode {
  const { data: plan, isPending } = useCurrentRoute(useToday());
  if (isPending) {
    return null;
  }
  return plan ? <MeasuredCard storedPlan={plan} /> : fallback;
}

function MeasuredCard({ storedPlan }: { storedPlan: RoutePlan }): ReactNode {
  const { plan } = useMeasuredRoute(storedPlan);
  const { openRoute } = useRouteNavigation();
  return <DrivingCard plan={plan} onPress={() => openRoute(plan.id)} />;
}
