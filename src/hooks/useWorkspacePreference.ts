import { useWorkspaceStore } from '@/context/WorkspaceContext';
import { usePreference } from './usePreference';

/** A preference that has a separate value in each workspace. */
export function useWorkspacePreference<Value>(
  key: string,
): ReturnType<typeof usePreference<Value>> {
  return usePreference<Value>(`${useWorkspaceStore().workspaceId}/${key}`);
}
