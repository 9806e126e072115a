import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Chip } from '@/components/ui/Chip';
import type { BoardGeometry } from '@/domain/pipeline/boardGeometry';
import { MAX_STAGE_COUNT, type Stage } from '@/domain/stages/stage';
import type { BoardScroll } from './useBoardScroll';

interface Props {
  stages: Stage[];
  geometry: BoardGeometry;
  scroll: BoardScroll;
}

/** Marks the columns that a narrow board shows, and scrolls to another. */
export function StagePager({ stages, geometry, scroll }: Props): ReactNode {
  const { scrollOffset, scrollToColumn } = scroll;
  const listRef = useRef<FlatList<Stage>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pageIndex = Math.max(0, Math.min(scrolledIndex, stages.length - 1));

  useAnimatedReaction(
    () => Math.round(scrollOffset.get() / geometry.columnInterval),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setScrolledIndex, index);
      }
    },
  );

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: pageIndex, viewPosition: 0.5 });
  }, [pageIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={stages}
      initialNumToRender={MAX_STAGE_COUNT}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginTop: -4, marginBottom: 4 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: geometry.padding }}
      // It fails only before the first layout, when the first chip is in view anyway.
      onScrollToIndexFailed={noop}
      renderItem={({ item: stage, index }) => (
        <Chip
          label={stage.name}
          dotColor={stage.color}
          isSelected={index >= pageIndex && index < pageIndex + geometry.visibleColumnCount}
          onPress={() => scrollToColumn(index)}
        />
      )}
    />
  );
}
