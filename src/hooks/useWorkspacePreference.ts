import { usePreference } from './usePreference';
import { useWorkspaceStore } from '@/context/WorkspaceContext';

/** A preference that has a separate value in each workspace. */
export function useWorkspacePreference<Value>(
  key: string,
): ReturnType<typeof usePreference<Value>> {
  return usePreference<Value>(`${useWorkspaceStore().workspaceId}/${key}`);
}
