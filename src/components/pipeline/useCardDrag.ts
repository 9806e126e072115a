import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import type { DealSummary } from '@/services/database/repositories/dealSummaries';
import { useBoardDrag } from './BoardDragContext';

export const MAX_TAP_DURATION_MS = 250;
const LONG_PRESS_MS = 320;

export function useCardDrag(deal: DealSummary): { gesture: PanGesture; isDragged: boolean } {
  const { store, viewportRef, position, activeDealId, startDrag, finishDrag } = useBoardDrag();
  const dealId = deal.id;
  const isDragged = useStore(store, (state) => state.deal?.id === dealId);
  const startCardDrag = (): void => startDrag(deal);

  // A synced change can remove the card during its drag, and a removed gesture reports no end.
  useEffect(
    () => (): void => {
      if (store.getState().deal?.id === dealId) {
        finishDrag(false);
      }
    },
    [store, dealId, finishDrag],
  );

  const gesture = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const viewport = measure(viewportRef);
      if (viewport && activeDealId.get() === null) {
        const start = { x: absoluteX - viewport.pageX, y: absoluteY - viewport.pageY };
        activeDealId.set(dealId);
        position.set({ cardOrigin: { x: start.x - x, y: start.y - y }, start, pointer: start });
        scheduleOnRN(startCardDrag);
      }
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      // Window coordinates, because auto-scrolling moves the card that the translation refers to.
      const viewport = measure(viewportRef);
      if (viewport && activeDealId.get() === dealId) {
        const pointer = { x: absoluteX - viewport.pageX, y: absoluteY - viewport.pageY };
        position.set({ ...position.get(), pointer });
      }
    })
    .onEnd((_event, isDropped) => {
      if (activeDealId.get() === dealId) {
        scheduleOnRN(finishDrag, isDropped);
      }
    });

  return { gesture, isDragged };
}
