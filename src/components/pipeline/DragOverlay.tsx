import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  scrollTo,
  useAnimatedReaction,
  useAnimatedStyle,
  useFrameCallback,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/context/ThemeContext';
import type { LocalDate } from '@/domain/dates';
import {
  type BoardGeometry,
  calculateAutoScrollOffset,
  findTargetIndex,
} from '@/domain/pipeline/boardGeometry';
import { playSelectionHaptic } from '@/services/device/haptics';
import { BoardCardContent, type BoardCardProps } from './BoardCardContent';
import { COLUMN_PADDING } from './BoardColumn';
import { useBoardDrag } from './BoardDragContext';
import type { BoardScroll } from './useBoardScroll';

interface Props {
  geometry: BoardGeometry;
  scroll: BoardScroll;
  today: LocalDate;
}

export function DragOverlay(props: Props): ReactNode {
  const deal = useStore(useBoardDrag().store, (state) => state.deal);
  return deal && <DraggedCard {...props} deal={deal} />;
}

/** Follows the pointer, scrolls the board at its edges and reports the column under the pointer. */
function DraggedCard({ geometry, scroll, ...card }: Props & BoardCardProps): ReactNode {
  const { colors } = useTheme();
  const { store, position } = useBoardDrag();
  const { scrollRef, scrollOffset } = scroll;

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const { start, pointer } = position.get();
    const offset = calculateAutoScrollOffset(
      geometry,
      { startX: start.x, pointerX: pointer.x },
      scrollOffset.get(),
      timeSincePreviousFrame ?? 0,
    );
    if (offset !== scrollOffset.get()) {
      scrollOffset.set(offset);
      scrollTo(scrollRef, offset, 0, false);
    }
  });

  function highlightTarget(targetIndex: number | null): void {
    playSelectionHaptic();
    store.setState({ targetIndex });
  }

  useAnimatedReaction(
    () => findTargetIndex(geometry, position.get().pointer, scrollOffset.get()),
    (targetIndex, previousIndex) => {
      if (targetIndex !== previousIndex) {
        scheduleOnRN(highlightTarget, targetIndex);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { cardOrigin, start, pointer } = position.get();
    return {
      transform: [
        { translateX: cardOrigin.x + pointer.x - start.x },
        { translateY: cardOrigin.y + pointer.y - start.y },
        { rotate: '3deg' },
      ],
    };
  });

  const width = geometry.columnWidth - 2 * COLUMN_PADDING;
  return (
    <Animated.View aria-hidden style={[styles.card, { width }, animatedStyle]}>
      <Card isFloating style={{ borderColor: colors.inputBorder }}>
        <BoardCardContent {...card} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
