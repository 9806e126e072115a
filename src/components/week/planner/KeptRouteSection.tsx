import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import type { RoutePlan } from '@/domain/routes/routePlan';
import { DayHeader } from '../DayHeader';

export function KeptRouteSection({ route }: { route: RoutePlan }): ReactNode {
  const { t, formatLongDate } = useI18n();
  return (
    <Column role="group" aria-label={formatLongDate(route.date)} gap={8}>
      <DayHeader
        date={route.date}
        details={[t('routes.week.route', { count: route.stops.length })]}
      />
      <Banner
        icon="lock-closed-outline"
        tone="neutral"
        message={t('visits.proposal.keepsRoutes')}
      />
    </Column>
  );
}
