import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';
import { INSPECTOR_WIDTH, SHELL_GAP } from '@/constants/layout';
import { useInspector } from '@/context/InspectorContext';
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
import { useScrollToInspectedDeal } from './useScrollToInspectedDeal';

interface Props {
  stages: Stage[];
  totals: PipelineTotals;
  query: PipelineQuery;
  width: number;
}

export function PipelineBoard({ stages, totals, query, width }: Props): ReactNode {
  const { isPhone, hasInspectorColumn, gutter } = useLayout();
  const { fontScale } = useWindowDimensions();
  const { moveDeal } = useDealActions();
  const today = useToday();
  const isInspectorOpen = useStore(useInspector().stack, (entries) => entries.length > 0);
  // The board ends at an overlaid inspector, so that its last columns can be scrolled into view.
  const isOverlaid = isInspectorOpen && !isPhone && !hasInspectorColumn;
  const coveredWidth = isOverlaid ? INSPECTOR_WIDTH + SHELL_GAP : 0;
  const geometry = calculateBoardGeometry({
    viewportWidth: width - coveredWidth,
    padding: gutter,
    columnCount: stages.length,
    isPaged: isPhone,
    fontScale,
  });
  const scroll = useBoardScroll(geometry);
  const { scrollRef, scrollOffset, scrollToColumn } = scroll;
  useScrollToInspectedDeal(stages, geometry.viewportWidth, scroll);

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
      <View style={{ flex: 1, marginRight: coveredWidth }}>
        {!hasInspectorColumn && <StagePager stages={stages} geometry={geometry} scroll={scroll} />}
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
      </View>
    </BoardDragContext>
  );
}
