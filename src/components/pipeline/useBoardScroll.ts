import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';
import { type BoardGeometry, calculateOffsetForColumn } from '@/domain/pipeline/boardGeometry';

export interface BoardScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  scrollToColumn: (index: number) => void;
  /** Scrolls no further than necessary. */
  scrollColumnIntoView: (index: number) => void;
}

export function useBoardScroll(geometry: BoardGeometry): BoardScroll {
  const { columnInterval, maxScrollOffset } = geometry;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  return {
    scrollRef,
    scrollOffset,
    scrollToColumn: (index) =>
      scrollRef.current?.scrollTo({ x: Math.min(index * columnInterval, maxScrollOffset) }),
    scrollColumnIntoView: (index) =>
      scrollRef.current?.scrollTo({
        x: calculateOffsetForColumn(geometry, index, scrollOffset.get()),
      }),
  };
}
