import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useI18n } from '@/context/I18nContext';
import { getRoutePhase } from '@/domain/routes/driving';
import type { RoutePlan } from '@/domain/routes/routePlan';
import type { Schedule } from '@/domain/routes/schedule';
import { joinNonEmpty } from '@/domain/text';
import { useLayout } from '@/hooks/useLayout';
import { RouteMenu } from '../RouteMenu';
import { RoutePanelHeader } from '../RoutePanelHeader';
import { RoutePhasePill } from '../RoutePhasePill';

export function EditorHeader({
  plan,
  schedule,
}: {
  plan: RoutePlan;
  schedule: Schedule | null;
}): ReactNode {
  const { t, formatDate, formatLongDate, formatTime } = useI18n();
  const { hasLargeText } = useLayout();
  const navigation = useNavigation();
  const shortTitle = joinNonEmpty([
    formatDate(plan.date),
    t(`routes.phases.${getRoutePhase(plan)}`),
  ]);
  return (
    <RoutePanelHeader
      title={hasLargeText ? shortTitle : formatLongDate(plan.date)}
      subtitle={joinNonEmpty([
        t('routes.stopCount', { count: plan.stops.length }),
        schedule && plan.status !== 'done'
          ? t('routes.editor.endTime', { time: formatTime(schedule.end) })
          : null,
      ])}
      badge={!hasLargeText && <RoutePhasePill route={plan} />}
      actions={<RouteMenu plan={plan} onDeleted={navigation.goBack} />}
    />
  );
}
