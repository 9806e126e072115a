import { useStore } from 'zustand';
import { useInspector } from '@/context/InspectorContext';

interface DealSelection {
  isSelected: boolean;
  openDeal: () => void;
}

/** Each card subscribes on its own, so a new selection renders two cards and not their lists. */
export function useDealSelection(dealId: string): DealSelection {
  const inspector = useInspector();
  const isSelected = useStore(inspector.stack, (entries) =>
    entries.some(({ props }) => 'dealId' in props && props.dealId === dealId),
  );
  return { isSelected, openDeal: () => inspector.openPanel('Deal', { dealId }) };
}
