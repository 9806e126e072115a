import { without } from 'es-toolkit';
import { type ReactNode, useEffect, useId, useState } from 'react';
import { Portal } from 'react-native-paper';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createRequiredContext } from '@/context/createRequiredContext';
import { CoverableView } from './CoverableView';

const [OverlayIdsContext, useOverlayIds] =
  createRequiredContext<StoreApi<string[]>>('OverlayIdsContext');

/** Renders the overlays of `children` above them. A screen reader reaches the top one only. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayIds] = useState(() => createStore<string[]>(() => []));
  const hasOverlay = useStore(overlayIds, (ids) => ids.length > 0);
  return (
    <OverlayIdsContext value={overlayIds}>
      <Portal.Host>
        <CoverableView isCovered={hasOverlay} style={{ flex: 1 }}>
          {children}
        </CoverableView>
      </Portal.Host>
    </OverlayIdsContext>
  );
}

/** Registers the calling overlay with its host while it is mounted. */
export function useOverlayRegistration(): { isCovered: boolean } {
  const overlayIds = useOverlayIds();
  const id = useId();
  useEffect(() => {
    overlayIds.setState((ids) => [...ids, id], true);
    return () => overlayIds.setState((ids) => without(ids, id), true);
  }, [overlayIds, id]);
  return { isCovered: useStore(overlayIds, (ids) => ids.slice(0, -1).includes(id)) };
}
