import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { SectionHeader } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { joinNonEmpty } from '@/domain/text';
import type { SectionName } from '@/domain/today/agenda';
import { useLayout } from '@/hooks/useLayout';
import { useRouteNavigation } from '@/hooks/useRouteNavigation';
import { useToday } from '@/hooks/useToday';
import type { Agenda } from '@/services/database/repositories/agenda';
import { AgendaDealCard } from './AgendaDealCard';
import { type AgendaRow, buildAgendaRows } from './agendaRows';
import { AppointmentCard } from './AppointmentCard';
import { DueVisitCard } from './DueVisitCard';
import { FollowUpCard } from './FollowUpCard';

interface Props {
  agenda: Agenda;
  sections: SectionName[];
  header?: ReactElement;
  emptyState: ReactElement;
  onExpandSection: (section: SectionName) => void;
}

export function AgendaList({
  agenda,
  sections,
  header,
  emptyState,
  onExpandSection,
}: Props): ReactNode {
  const { t, formatNumber } = useI18n();
  const { gutter } = useLayout();
  const today = useToday();
  const { openWeek } = useRouteNavigation();
  const planWeekAction = {
    label: t('visits.planner.title'),
    onPress: () => openWeek(today, { opensPlanner: true }),
  };

  function renderRow(row: AgendaRow): ReactNode {
    switch (row.kind) {
      case 'header':
        return (
          <SectionHeader
            title={joinNonEmpty([t(`today.sections.${row.section}`), formatNumber(row.totalCount)])}
            color={row.section === 'overdue' ? 'error' : 'textMuted'}
            action={row.section === 'dueVisits' ? planWeekAction : undefined}
          />
        );
      case 'followUp':
        return <FollowUpCard followUp={row.followUp} status={row.status} />;
      case 'appointment':
        return <AppointmentCard appointment={row.appointment} />;
      case 'dueVisit':
        return <DueVisitCard contact={row.contact} />;
      case 'deal':
        return <AgendaDealCard deal={row.deal} />;
      case 'showMore':
        return (
          <Button
            label={t('today.showMore')}
            icon="chevron-down"
            variant="text"
            isCompact
            onPress={() => onExpandSection(row.section)}
          />
        );
    }
  }

  return (
    <Column fill>
      <RecyclingList
        data={buildAgendaRows(agenda, sections)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.emptyState}>{emptyState}</View>}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: 24 }}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: 8 }, emptyState: { paddingTop: 72 } });
