import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ACTIVITY_ICONS } from '@/components/activities/activityIcons';
import { RoutePhasePill } from '@/components/routes/RoutePhasePill';
import { describeTravel } from '@/components/routes/travelText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import { formatCustomerName } from '@/domain/contacts/names';
import { parseLocalDate } from '@/domain/dates';
import { listStopCities } from '@/domain/routes/routePlan';
import { joinNonEmpty } from '@/domain/text';
import { countVisits, sumTravel, type WeekDay } from '@/domain/week/week';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { DayHeader } from './DayHeader';

/** One day's totals, routes and other visits. */
export function DaySection({ day }: { day: WeekDay }): ReactNode {
  const i18n = useI18n();
  const { t, formatLongDate, formatTime } = i18n;
  const inspector = useInspector();
  const { openRoute } = useRouteNavigation();
  return (
    <Column role="group" aria-label={formatLongDate(day.date)} gap={8} style={styles.section}>
      <DayHeader
        date={day.date}
        details={[
          t('routes.week.visitCount', { count: countVisits(day) }),
          describeTravel(sumTravel(day.plans), i18n),
        ]}
      />
      <ListGroup>
        {day.plans.map((plan) => (
          <ListRow
            key={plan.id}
            icon="navigate-outline"
            title={t('routes.week.route', { count: plan.stops.length })}
            subtitle={joinNonEmpty([
              formatTime(parseLocalDate(plan.date, plan.startTime)),
              i18n.formatList(listStopCities(plan.stops)),
            ])}
            value={<RoutePhasePill route={plan} />}
            onPress={() => openRoute(plan.id)}
          />
        ))}
        {day.visits.map(({ id, at, contact }) => (
          <ListRow
            key={id}
            icon={ACTIVITY_ICONS.visit}
            title={formatCustomerName(contact)}
            subtitle={joinNonEmpty([formatTime(new Date(at)), contact.address?.city])}
            onPress={() => inspector.openPanel('Contact', { contactId: contact.id })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 20 } });
