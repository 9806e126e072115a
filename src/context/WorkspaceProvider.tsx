import { type ReactNode, useMemo } from 'react';
import { SyncProvider } from '@/components/sync/SyncProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import type { Workspace } from '@/domain/workspaces/workspace';
import { createWorkspaceStore } from '@/services/database/workspaceStore';
import { InspectorProvider } from './InspectorContext';
import { MapStateProvider } from './MapStateContext';
import { useServices } from './ServicesContext';
import { WorkspaceContext, WorkspaceStoreContext } from './WorkspaceContext';

interface Props {
  workspace: Workspace;
  userId: string;
  children: ReactNode;
}

export function WorkspaceProvider({ workspace, userId, children }: Props): ReactNode {
  const { database } = useServices();
  const store = useMemo(
    () => createWorkspaceStore(database, workspace.id, userId),
    [database, workspace.id, userId],
  );
  return (
    <WorkspaceContext value={workspace}>
      <WorkspaceStoreContext value={store}>
        <InspectorProvider>
          <MapStateProvider>
            <SyncProvider>
              {/* Sheets and menus render here, where they can read the workspace. */}
              <OverlayHost>{children}</OverlayHost>
            </SyncProvider>
          </MapStateProvider>
        </InspectorProvider>
      </WorkspaceStoreContext>
    </WorkspaceContext>
  );
}
