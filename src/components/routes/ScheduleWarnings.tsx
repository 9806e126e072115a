import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useI18n } from '@/context/I18nContext';
import { getCurrentPath } from '@/domain/routes/routePath';
import { listStopNames, type PlanFields } from '@/domain/routes/routePlan';
import { listLateStops, type Schedule } from '@/domain/routes/schedule';

/** Names the stops that no road leads to, and the appointments that the route misses. */
export function ScheduleWarnings({
  plan,
  schedule,
}: {
  plan: PlanFields;
  schedule: Schedule | null;
}): ReactNode {
  const { t, formatList } = useI18n();
  const unreachableStops = getCurrentPath(plan)?.unreachableStops ?? [];
  const lateStops = listLateStops(plan, schedule);
  return (
    <>
      {unreachableStops.length > 0 && (
        <Banner
          icon="alert-circle"
          tone="warning"
          message={t('routes.notices.unreachable', {
            names: formatList(listStopNames(unreachableStops)),
          })}
        />
      )}
      {lateStops.length > 0 && (
        <Banner
          icon="alarm-outline"
          tone="warning"
          message={t('routes.notices.late', {
            count: lateStops.length,
            names: formatList(listStopNames(lateStops)),
          })}
        />
      )}
    </>
  );
}
