import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { calculateBoardGeometry, COLUMN_GAP } from '@/domain/pipeline/boardGeometry';
import type { PipelineTotals } from '@/domain/pipeline/totals';
import { resolveStage, type Stage } from '@/domain/stages/stage';
import { useDealActions } from '@/hooks/useDealActions';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import type { PipelineQuery } from '@/services/database/repositories/pipeline';
import { BoardColumn } from './BoardColumn';
import { BoardDragContext } from './BoardDragContext';
import { DragOverlay } from './DragOverlay';
import { StagePager } from './StagePager';
import { useBoardDragController } from './useBoardDragController';
import { useBoardScroll } from './useBoardScroll';

interface Props {
  stages: Stage[];
  totals: PipelineTotals;
  query: PipelineQuery;
  width: number;
}

export function PipelineBoard({ stages, totals, query, width }: Props): ReactNode {
  const { isPhone, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { moveDeal } = useDealActions();
  const today = useToday();
  const geometry = calculateBoardGeometry({
    viewportWidth: width,
    padding: gutter,
    columnCount: stages.length,
    isPaged: isPhone,
    fontScale,
  });
  const scroll = useBoardScroll(geometry);
  const { scrollRef, scrollOffset, scrollToColumn } = scroll;

  function dropDeal(deal: DealSummary, targetIndex: number | null): void {
    const targetStage = targetIndex === null ? undefined : stages[targetIndex];
    if (targetStage) {
      moveDeal(deal, targetStage);
    }
    if (isPhone) {
      scrollToColumn(stages.indexOf(targetStage ?? resolveStage(stages, deal.stageId)));
    }
  }

  const drag = useBoardDragController({ geometry, scrollOffset, onDragEnd: dropDeal });
  const { viewportRef } = drag;

  return (
    <BoardDragContext value={drag}>
      {isPhone && <StagePager stages={stages} geometry={geometry} scroll={scroll} />}
      <View ref={viewportRef} collapsable={false} style={{ flex: 1 }}>
        <Animated.ScrollView
          ref={scrollRef}
          horizontal
          showsHorizontalScrollIndicator={!isPhone}
          keyboardShouldPersistTaps="handled"
          snapToInterval={isPhone ? geometry.columnInterval : undefined}
          disableIntervalMomentum
          decelerationRate="fast"
          contentContainerStyle={{ gap: COLUMN_GAP, paddingHorizontal: gutter }}
        >
          {stages.map((stage, index) => (
            <View key={stage.id} style={{ width: geometry.columnWidth }}>
              <BoardColumn
                stage={stage}
                index={index}
                totals={totals.byStageId[stage.id]}
                query={query}
                today={today}
              />
            </View>
          ))}
        </Animated.ScrollView>
        <DragOverlay geometry={geometry} scroll={scroll} today={today} />
      </View>
    </BoardDragContext>
  );
}
