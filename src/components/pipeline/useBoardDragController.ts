import { useMemo, useState } from 'react';
import type { View } from 'react-native';
import { type SharedValue, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { createStore } from 'zustand';
import { type BoardGeometry, findTargetIndex } from '@/domain/pipeline/boardGeometry';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import { playImpactHaptic } from '@/services/device/haptics';
import type { BoardDrag, DragPosition, DragState } from './BoardDragContext';

const IDLE_STATE: DragState = { deal: null, targetIndex: null };
const ORIGIN = { x: 0, y: 0 };
const INITIAL_POSITION: DragPosition = { cardOrigin: ORIGIN, start: ORIGIN, pointer: ORIGIN };

interface Options {
  geometry: BoardGeometry;
  scrollOffset: SharedValue<number>;
  /** `targetIndex` is null when the drag was cancelled or ended outside the board. */
  onDragEnd: (deal: DealSummary, targetIndex: number | null) => void;
}

export function useBoardDragController({ geometry, scrollOffset, onDragEnd }: Options): BoardDrag {
  const [store] = useState(() => createStore(() => IDLE_STATE));
  const viewportRef = useAnimatedRef<View>();
  const position = useSharedValue(INITIAL_POSITION);
  const activeDealId = useSharedValue<string | null>(null);

  const startDrag = useLatestCallback((deal: DealSummary) => {
    playImpactHaptic();
    store.setState({ deal });
  });

  const finishDrag = useLatestCallback((isDropped: boolean) => {
    const { deal } = store.getState();
    activeDealId.set(null);
    if (deal) {
      const targetIndex = findTargetIndex(geometry, position.get().pointer, scrollOffset.get());
      playImpactHaptic();
      store.setState(IDLE_STATE);
      onDragEnd(deal, isDropped ? targetIndex : null);
    }
  });

  return useMemo(
    () => ({ store, viewportRef, position, activeDealId, startDrag, finishDrag }),
    [store, viewportRef, position, activeDealId, startDrag, finishDrag],
  );
}
