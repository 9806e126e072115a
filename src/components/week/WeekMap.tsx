import type { ReactNode } from 'react';
import { getWeekdayColor } from './weekdayColors';
import { WeekdayRouteLayers } from './WeekdayRouteLayers';
import { PIN_ANCHOR } from '@/components/map/PinShape';
import { RouteMap } from '@/components/routes/RouteMap';
import { SmallPin } from '@/components/routes/SmallPin';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { useAdapters } from '@/context/ServicesContext';
import type { ActivitySummary } from '@/domain/activities/activity';
import { formatCustomerName } from '@/domain/contacts/names';
import { toLocalDate } from '@/domain/dates';
import { getCoordinates } from '@/domain/geo/coordinates';
import { listWaypoints } from '@/domain/routes/routePath';
import type { WeekDay } from '@/domain/week/week';

export function WeekMap({ days }: { days: WeekDay[] }): ReactNode {
  const plans = days.flatMap((day) => day.plans);
  const visits = days.flatMap((day) => day.visits);
  const visitPoints = visits.flatMap((visit) => getCoordinates(visit.contact) ?? []);
  return (
    <RouteMap points={[...plans.flatMap(listWaypoints), ...visitPoints]}>
      <WeekdayRouteLayers plans={plans} />
      {visits.map((visit) => (
        <VisitPin key={visit.id} visit={visit} />
      ))}
    </RouteMap>
  );
}

function VisitPin({ visit: { at, contact } }: { visit: ActivitySummary }): ReactNode {
  const { t, formatWeekday } = useI18n();
  const { Marker } = useAdapters().map;
  const inspector = useInspector();
  const coordinates = getCoordinates(contact);
  const date = toLocalDate(new Date(at));
  return (
    coordinates && (
      <Marker
        key={date}
        coordinates={coordinates}
        label={t('routes.week.visitMarker', {
          weekday: formatWeekday(date),
          name: formatCustomerName(contact),
        })}
        anchor={PIN_ANCHOR}
        onPress={() => inspector.openPanel('Contact', { contactId: contact.id })}
      >
        <SmallPin color={getWeekdayColor(date)} />
      </Marker>
    )
  );
}
