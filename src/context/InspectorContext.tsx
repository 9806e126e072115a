import { type ReactNode, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { createRequiredContext } from './createRequiredContext';
import { createInspector, type Inspector } from './inspectorStore';

export type PanelPresentation = 'column' | 'overlay' | 'sheet' | 'screen';

interface PanelInfo {
  panelKey: number;
  hasPanelBelow: boolean;
  presentation: PanelPresentation;
}

const [InspectorContext, useInspector] = createRequiredContext<Inspector>('InspectorContext');

export { useInspector };
export const [PanelContext, usePanelInfo] = createRequiredContext<PanelInfo>('PanelContext');

export function InspectorProvider({ children }: { children: ReactNode }): ReactNode {
  const confirmDiscard = useLatestCallback(useDiscardConfirmation());
  const [inspector] = useState(() => createInspector(confirmDiscard));
  return <InspectorContext value={inspector}>{children}</InspectorContext>;
}

/** Returns the value of `idProp` in the topmost open panel that has it. */
export function useInspectedId(idProp: 'contactId' | 'dealId'): string | null {
  return useStore(useInspector().stack, (entries) => {
    const ids = entries.map((entry) => (entry.props as Record<string, string | undefined>)[idProp]);
    return ids.findLast(Boolean) ?? null;
  });
}
