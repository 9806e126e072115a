import { sumBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ROUTE_PANEL_PADDING } from '@/components/routes/RouteMapLayout';
import { RouteTotals } from '@/components/routes/RouteTotals';
import { useI18n } from '@/context/I18nContext';
import { countVisits, sumTravel, type WeekDay } from '@/domain/week/week';
import { DaySection } from './DaySection';

/** The totals of `days`, and a section for each. */
export function WeekAgenda({
  days,
  emptyState,
}: {
  days: WeekDay[];
  emptyState: ReactElement;
}): ReactNode {
  const { formatNumber } = useI18n();
  const totals = (
    <RouteTotals
      travel={sumTravel(days.flatMap((day) => day.plans))}
      visitsText={formatNumber(sumBy(days, countVisits))}
    />
  );
  return (
    <FlatList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={({ item }) => <DaySection day={item} />}
      ListHeaderComponent={days.length > 0 ? totals : null}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: ROUTE_PANEL_PADDING, paddingTop: 0 },
});
