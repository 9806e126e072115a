import type { Workspace } from './workspace';

/**
 * Returns the id of the workspace to open after sign-in, or null to let the user choose. A user
 * who comes from a solo workspace always chooses, because uploading it is one of the options.
 */
export function selectWorkspaceAfterSignIn(
  visibleWorkspaces: Pick<Workspace, 'id' | 'isSolo'>[],
  previousWorkspaceId: string | null,
): string | null {
  const workspace =
    visibleWorkspaces.find(({ id }) => id === previousWorkspaceId) ??
    visibleWorkspaces.find(({ isSolo }) => !isSolo);
  return workspace && !workspace.isSolo ? workspace.id : null;
}
