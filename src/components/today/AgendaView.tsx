import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NextStopCard } from '@/components/routes/NextStopCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Stack';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { AgendaFilter, SectionName } from '@/domain/today/agenda';
import { useLayout } from '@/hooks/useLayout';
import { useViewWidth } from '@/hooks/useViewWidth';
import type { Agenda } from '@/services/database/repositories/agenda';
import { AgendaList } from './AgendaList';
import { DaySummaryCard } from './DaySummaryCard';
import { RecentActivityCard } from './RecentActivityCard';

/** The space that two columns below a fixed summary need at the default text size. */
const TWO_COLUMN_MIN_SIZE = { width: 640, height: 560 };

interface Props {
  agenda: Agenda;
  filter: AgendaFilter;
  onExpandSection: (section: SectionName) => void;
}

export function AgendaView({ filter, ...listProps }: Props): ReactNode {
  const { t } = useI18n();
  const { gutter } = useLayout();
  const inspector = useInspector();
  const { height, fontScale } = useWindowDimensions();
  const [width, measureWidth] = useViewWidth();
  const hasTwoColumns =
    width >= TWO_COLUMN_MIN_SIZE.width * fontScale &&
    height >= TWO_COLUMN_MIN_SIZE.height * fontScale;

  const summary = <NextStopCard fallback={<DaySummaryCard agenda={listProps.agenda} />} />;
  const noFollowUps = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('today.noFollowUps.title')}
      message={t('today.noFollowUps.message')}
      secondaryAction={{
        label: t('activities.log'),
        onPress: () => inspector.openPanel('ActivityForm', {}),
      }}
    />
  );

  return (
    <Column fill onLayout={measureWidth}>
      {hasTwoColumns && (
        <Row
          align="stretch"
          gap={2 * gutter}
          style={[styles.summary, { paddingHorizontal: gutter }]}
        >
          <Column fill>{summary}</Column>
          <Column fill>
            <RecentActivityCard filter={filter} />
          </Column>
        </Row>
      )}
      <Row fill align="stretch" gap={0}>
        <AgendaList
          {...listProps}
          sections={
            hasTwoColumns
              ? ['overdue', 'dueToday', 'upcoming']
              : ['overdue', 'dueToday', 'appointments', 'dueVisits', 'deals', 'upcoming']
          }
          header={hasTwoColumns ? undefined : summary}
          emptyState={noFollowUps}
        />
        {hasTwoColumns && (
          <AgendaList
            {...listProps}
            sections={['appointments', 'dueVisits', 'deals']}
            emptyState={
              <EmptyState
                icon="calendar-clear-outline"
                title={t('today.noAppointments.title')}
                message={t('today.noAppointments.message')}
              />
            }
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: 8 } });
