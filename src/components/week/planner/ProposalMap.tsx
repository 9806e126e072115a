import type { ReactNode } from 'react';
import { RouteLayer } from '@/components/routes/RouteLayer';
import { RouteMap } from '@/components/routes/RouteMap';
import { useI18n } from '@/context/I18nContext';
import { listWaypoints } from '@/domain/routes/routePath';
import type { PlanFields } from '@/domain/routes/routePlan';
import type { UnplannedVisit } from '@/domain/week/proposal';
import type { ProposedStop } from '@/domain/week/proposalEdits';
import { VisitPin } from '../VisitPin';
import { getWeekdayColor } from '../weekdayColors';

interface Props {
  plans: PlanFields[];
  unplannedVisits: UnplannedVisit[];
  onPressStop: (stop: ProposedStop) => void;
  onPressVisit: (visit: UnplannedVisit) => void;
}

export function ProposalMap({
  plans,
  unplannedVisits,
  onPressStop,
  onPressVisit,
}: Props): ReactNode {
  const { t } = useI18n();
  const unplannedPoints = unplannedVisits.flatMap(({ stop }) => stop.coordinates ?? []);
  return (
    <RouteMap points={[...plans.flatMap(listWaypoints), ...unplannedPoints]}>
      {unplannedVisits.map((visit, index) => (
        <VisitPin
          key={index}
          coordinates={visit.stop.coordinates}
          date={null}
          isFaded={plans.length > 0}
          label={t('visits.unplanned.marker', { name: visit.stop.name })}
          onPress={() => onPressVisit(visit)}
        />
      ))}
      {plans.map((plan) => (
        <RouteLayer
          key={`${plan.date}/${plans.length}`}
          plan={plan}
          color={getWeekdayColor(plan.date)}
          isCompact={plans.length > 1}
          onPressStop={(stop) => onPressStop({ stop, date: plan.date })}
        />
      ))}
    </RouteMap>
  );
}
