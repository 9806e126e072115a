import { NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { ErrorState } from '@/components/ui/EmptyState';
import { InviteLinkPrompt } from '@/components/workspaces/InviteLinkPrompt';
import { buildNavigationTheme } from '@/config/libraryThemes';
import { InviteLinkProvider } from '@/context/InviteLinkContext';
import { useTheme } from '@/context/ThemeContext';
import { WorkspaceProvider } from '@/context/WorkspaceProvider';
import { useMailLanguageSync } from '@/hooks/useAccount';
import { useReminderCleanup } from '@/hooks/useReminders';
import { useActiveWorkspace, useVisibleWorkspaces } from '@/hooks/useSession';
import { useWorkspaceRefresh } from '@/hooks/useWorkspaceRefresh';
import { AccountNavigator } from './AccountNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { data: workspaces, isError, refetch } = useVisibleWorkspaces();
  const active = useActiveWorkspace();
  useReminderCleanup(workspaces !== undefined && !active);

  if (workspaces === undefined) {
    return isError && <ErrorState onRetry={refetch} />;
  }
  return (
    <InviteLinkProvider>
      <AccountTasks />
      <NavigationContainer
        key={`${active?.workspace.id}/${active?.userId}`}
        theme={navigationTheme}
      >
        {active ? (
          <WorkspaceProvider workspace={active.workspace} userId={active.userId}>
            <WorkspaceNavigator />
          </WorkspaceProvider>
        ) : (
          <AccountNavigator />
        )}
        <InviteLinkPrompt />
      </NavigationContainer>
    </InviteLinkProvider>
  );
}

/** The work that runs while a user is signed in, with or without an open workspace. */
function AccountTasks(): null {
  useMailLanguageSync();
  useWorkspaceRefresh();
  return null;
}
