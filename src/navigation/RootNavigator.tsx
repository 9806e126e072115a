import { NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { AccountNavigator } from './AccountNavigator';
import { WorkspaceNavigator } from './WorkspaceNavigator';
import { ErrorState } from '@/components/ui/EmptyState';
import { buildNavigationTheme } from '@/config/libraryThemes';
import { useTheme } from '@/context/ThemeContext';
import { WorkspaceProvider } from '@/context/WorkspaceProvider';
import { useActiveWorkspace } from '@/hooks/useSession';

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const { data: workspace, isError, refetch } = useActiveWorkspace();

  if (workspace === undefined) {
    return isError && <ErrorState onRetry={refetch} />;
  }
  return (
    <NavigationContainer key={workspace?.id} theme={navigationTheme}>
      {workspace ? (
        <WorkspaceProvider workspace={workspace} userId={workspace.ownerId}>
          <WorkspaceNavigator />
        </WorkspaceProvider>
      ) : (
        <AccountNavigator />
      )}
    </NavigationContainer>
  );
}
