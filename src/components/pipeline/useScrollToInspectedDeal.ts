import { useEffect, useEffectEvent } from 'react';
import { useInspectedId } from '@/context/InspectorContext';
import type { Stage } from '@/domain/stages/stage';
import { useDeal } from '@/hooks/useDeals';
import type { BoardScroll } from './useBoardScroll';

/** Keeps the open deal's column in view when the inspector narrows the board. */
export function useScrollToInspectedDeal(
  stages: Stage[],
  viewportWidth: number,
  scroll: BoardScroll,
): void {
  const deal = useDeal(useInspectedId('dealId')).data;
  const scrollToDeal = useEffectEvent(() => {
    const index = stages.findIndex((stage) => stage.id === deal?.stageId);
    if (index >= 0) {
      scroll.scrollColumnIntoView(index);
    }
  });

  // A change of stage does not scroll, so the user can continue with the column's next deal.
  useEffect(() => scrollToDeal(), [deal?.id, viewportWidth]);
}
