import type { ReactNode } from 'react';
import { RouteMap } from '@/components/routes/RouteMap';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { ActivitySummary } from '@/domain/activities/activity';
import { formatCustomerName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';
import { getCoordinates } from '@/domain/geo/coordinates';
import { listWaypoints } from '@/domain/routes/routePath';
import type { WeekDay } from '@/domain/week/week';
import { VisitPin } from './VisitPin';
import { WeekdayRouteLayers } from './WeekdayRouteLayers';

export function WeekMap({ days }: { days: WeekDay[] }): ReactNode {
  const plans = days.flatMap((day) => day.plans);
  const visits = days.flatMap((day) => day.visits);
  const visitPoints = visits.flatMap((visit) => getCoordinates(visit.contact) ?? []);
  return (
    <RouteMap points={[...plans.flatMap(listWaypoints), ...visitPoints]}>
      <WeekdayRouteLayers plans={plans} />
      {visits.map((visit) => (
        <ActivityPin key={visit.id} visit={visit} />
      ))}
    </RouteMap>
  );
}

function ActivityPin({ visit: { at, contact } }: { visit: ActivitySummary }): ReactNode {
  const { t, formatWeekday } = useI18n();
  const inspector = useInspector();
  const date = toLocalDate(new Date(at));
  return (
    <VisitPin
      coordinates={getCoordinates(contact)}
      date={date}
      label={t('routes.week.visitMarker', {
        weekday: formatWeekday(date),
        name: formatCustomerName(contact),
      })}
      onPress={() => inspector.openPanel('Contact', { contactId: contact.id })}
    />
  );
}
