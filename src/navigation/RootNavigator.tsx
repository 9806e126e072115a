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
  const { data: active, isError, refetch } = useActiveWorkspace();

  if (active === undefined) {
    return isError && <ErrorState onRetry={refetch} />;
  }
  return (
    <NavigationContainer key={active?.workspace.id} theme={navigationTheme}>
      {active ? (
        <WorkspaceProvider workspace={active.workspace} userId={active.userId}>
          <WorkspaceNavigator />
        </WorkspaceProvider>
      ) : (
        <AccountNavigator />
      )}
    </NavigationContainer>
  );
}
