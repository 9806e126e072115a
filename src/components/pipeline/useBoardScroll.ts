import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  type SharedValue,
  useAnimatedRef,
  useScrollOffset,
} from 'react-native-reanimated';
import type { BoardGeometry } from '@/domain/pipeline/boardGeometry';

export interface BoardScroll {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollOffset: SharedValue<number>;
  scrollToColumn: (index: number) => void;
}

export function useBoardScroll({ columnInterval, maxScrollOffset }: BoardGeometry): BoardScroll {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  return {
    scrollRef,
    scrollOffset,
    scrollToColumn: (index) =>
      scrollRef.current?.scrollTo({ x: Math.min(index * columnInterval, maxScrollOffset) }),
  };
}
