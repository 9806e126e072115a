import type { ReactNode } from 'react';
import { Pill } from '@/components/ui/Pill';
import { RECORD_COLORS } from '@/constants/colors';
import { useI18n } from '@/context/I18nContext';
import { getRoutePhase, type RoutePhase } from '@/domain/routes/driving';
import type { Route } from '@/domain/routes/route';

const PHASE_COLORS: Record<RoutePhase, string> = {
  draft: RECORD_COLORS.slate,
  planned: RECORD_COLORS.blue,
  driving: RECORD_COLORS.amber,
  done: RECORD_COLORS.green,
};

export function RoutePhasePill({ route }: { route: Route }): ReactNode {
  const { t } = useI18n();
  const phase = getRoutePhase(route);
  return <Pill variant="badge" label={t(`routes.phases.${phase}`)} color={PHASE_COLORS[phase]} />;
}
