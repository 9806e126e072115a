import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { PagedList } from '@/components/ui/PagedList';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useI18n } from '@/context/I18nContext';
import { useInspector } from '@/context/InspectorContext';
import type { LocalDate } from '@/domain/dates';
import type { DealTotals } from '@/domain/pipeline/totals';
import type { Stage } from '@/domain/stages/stage';
import { usePipelineDeals } from '@/hooks/usePipeline';
import type { PipelineQuery } from '@/services/database/repositories/pipeline';
import { BoardCard } from './BoardCard';
import { useBoardDrag } from './BoardDragContext';
import { ColumnHeader } from './ColumnHeader';

export const COLUMN_PADDING = 8;

interface Props {
  stage: Stage;
  index: number;
  totals: DealTotals | undefined;
  query: PipelineQuery;
  today: LocalDate;
}

export const BoardColumn = memo(function BoardColumn({
  stage,
  index,
  totals,
  query,
  today,
}: Props): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const inspector = useInspector();
  const dealsQuery = usePipelineDeals({ ...query, stageId: stage.id });
  return (
    <Column role="group" aria-label={stage.name} fill style={styles.column}>
      <ColumnBackground index={index} />
      <ColumnHeader stage={stage} totals={totals} />
      <PagedList
        query={dealsQuery}
        contentStyle={styles.list}
        emptyState={
          <Column align="center" style={styles.emptyState}>
            <Text variant="secondary" color="textMuted" align="center">
              {t('pipeline.emptyStage')}
            </Text>
            <Button
              label={t('deals.add')}
              icon="add"
              variant="text"
              isCompact
              onPress={() => inspector.openPanel('DealForm', { stageId: stage.id })}
            />
          </Column>
        }
        renderItem={(deal) => <BoardCard deal={deal} today={today} />}
      />
    </Column>
  );
});

function ColumnBackground({ index }: { index: number }): ReactNode {
  const styles = useStyles();
  const isTarget = useStore(
    useBoardDrag().store,
    ({ deal, targetIndex }) => deal !== null && targetIndex === index,
  );
  return <View style={[styles.background, isTarget && styles.target]} />;
}

const useStyles = createStyles(({ colors }) => ({
  column: { paddingBottom: COLUMN_PADDING },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceLow,
  },
  target: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  list: { paddingHorizontal: COLUMN_PADDING },
  emptyState: { paddingHorizontal: 16, paddingTop: 32 },
}));
