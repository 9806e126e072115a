import type { View } from 'react-native';
import type { AnimatedRef, SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand';
import { createRequiredContext } from '@/context/createRequiredContext';
import type { Point } from '@/domain/pipeline/boardGeometry';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';

export interface DragState {
  deal: DealSummary | null;
  targetIndex: number | null;
}

/** Every point is relative to the board's viewport. */
export interface DragPosition {
  cardOrigin: Point;
  start: Point;
  pointer: Point;
}

/** Keeps its identity, so a drag renders only the components that select from `store`. */
export interface BoardDrag {
  store: StoreApi<DragState>;
  viewportRef: AnimatedRef<View>;
  position: SharedValue<DragPosition>;
  /** The dragged deal as the UI thread knows it, so that a second finger starts no second drag. */
  activeDealId: SharedValue<string | null>;
  startDrag: (deal: DealSummary) => void;
  /** Without `isDropped`, the drag is cancelled. */
  finishDrag: (isDropped: boolean) => void;
}

export const [BoardDragContext, useBoardDrag] =
  createRequiredContext<BoardDrag>('BoardDragContext');
